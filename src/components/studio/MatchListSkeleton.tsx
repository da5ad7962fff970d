import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

const CARD_COUNT = 4;
const CARD_HEIGHT = 190;

export function MatchListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width="45%" height={spacing.page} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={CARD_HEIGHT} radius={radii.lg} />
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
});
