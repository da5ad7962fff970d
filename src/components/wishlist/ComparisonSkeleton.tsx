import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/catalog/RugImage';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

function ColumnSkeleton() {
  return (
    <View style={styles.column}>
      <Skeleton radius={radii.md} style={styles.image} />
      <Skeleton width="80%" height={20} />
      <Skeleton width="40%" height={24} />
      <Skeleton width="25%" height={12} />
      <Skeleton height={sizes.touchTarget} radius={radii.md} />
    </View>
  );
}

export function ComparisonSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton width="70%" height={sizes.chip} radius={radii.pill} />
      <View style={styles.columns}>
        <ColumnSkeleton />
        <ColumnSkeleton />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, marginTop: -spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
  image: { aspectRatio: TILE_ASPECT_RATIO },
});
