import { StyleSheet, View } from 'react-native';

import { ButtonPairSkeleton } from '@/components/common/ButtonPairSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { CATEGORY_TILE_SIZE } from './CategoryTiles';
import { HomeHeader } from './HomeHeader';
import { useHeroHeight } from './useHeroHeight';

export function HomeSkeleton() {
  const heroHeight = useHeroHeight();
  return (
    <>
      <HomeHeader overHero={false} />
      <SkeletonGroup style={styles.page}>
        <Skeleton height={heroHeight} radius={0} />
        <View style={styles.content}>
          <ButtonPairSkeleton />
          <Skeleton width={220} height={14} style={styles.rating} />
          <Skeleton width={140} height={26} />
          <View style={styles.row}>
            {[0, 1, 2].map((index) => (
              <Skeleton key={index} {...CATEGORY_TILE_SIZE} radius={radii.md} />
            ))}
          </View>
        </View>
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  content: { gap: 14, paddingTop: spacing.lg, paddingHorizontal: spacing.page },
  row: { flexDirection: 'row', gap: 10 },
  rating: { alignSelf: 'center', marginBottom: spacing.xs },
});
