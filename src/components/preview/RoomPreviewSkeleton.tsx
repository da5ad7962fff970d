import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

import { PreviewPanel } from './PreviewPanel';
import { PreviewSkeleton } from './PreviewSkeleton';

export function RoomPreviewSkeleton() {
  return (
    <>
      <PreviewSkeleton />
      <PreviewPanel>
        <SkeletonGroup style={styles.rows}>
          <Skeleton width="55%" height={spacing.page} />
          <Skeleton height={sizes.chip} radius={radii.pill} />
          <Skeleton height={sizes.button} radius={radii.md} />
        </SkeletonGroup>
      </PreviewPanel>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.page, paddingTop: spacing.lg, paddingHorizontal: spacing.page },
});
