import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/catalog/RugImage';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { radii, spacing } from '@/theme';

import { MATCH_IMAGE_WIDTH, WIDE_TILE_ASPECT_RATIO } from './MatchCard';

const CARD_COUNT = 4;

function MatchCardSkeleton() {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={[styles.body, !isLargeText && styles.bodyRow]}>
        <Skeleton radius={radii.md} style={isLargeText ? styles.wideImage : styles.image} />
        <View style={[styles.lines, !isLargeText && styles.textColumn]}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="40%" height={12} />
          <Skeleton height={14} />
          <Skeleton width="75%" height={14} />
          <Skeleton width="45%" height={16} style={styles.action} />
        </View>
      </View>
      <Skeleton height={spacing.page} />
    </Card>
  );
}

export function MatchListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width="45%" height={spacing.page} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <MatchCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
  },
  card: { gap: spacing.md, padding: spacing.md },
  body: { gap: spacing.md },
  bodyRow: { flexDirection: 'row', alignItems: 'flex-start' },
  image: { width: MATCH_IMAGE_WIDTH, aspectRatio: TILE_ASPECT_RATIO },
  wideImage: { aspectRatio: WIDE_TILE_ASPECT_RATIO },
  lines: { gap: spacing.sm, paddingTop: spacing.xs },
  action: { marginVertical: spacing.md },
  textColumn: { flex: 1 },
});
