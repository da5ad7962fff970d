import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { radii, spacing } from '@/theme';

import { TILE_PICTURE_ASPECT_RATIO } from './OptionCard';

const TILE_COUNT = 8;

export function OptionGridSkeleton() {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Card key={index} style={[styles.tile, { flexBasis }]}>
          <Skeleton radius={radii.md} style={styles.picture} />
          <Skeleton width="55%" height={18} style={styles.label} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, padding: spacing.xs },
  picture: { aspectRatio: TILE_PICTURE_ASPECT_RATIO },
  label: { margin: spacing.sm },
});
