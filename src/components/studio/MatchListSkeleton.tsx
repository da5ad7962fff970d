import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/catalog/RugImage';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { MATCH_IMAGE_WIDTH } from './MatchCard';

const CARD_COUNT = 4;

function MatchCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <Skeleton width={MATCH_IMAGE_WIDTH} radius={radii.md} style={styles.image} />
        <View style={styles.lines}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="40%" height={12} />
          <Skeleton height={14} />
          <Skeleton width="75%" height={14} />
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
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  image: { aspectRatio: TILE_ASPECT_RATIO },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
