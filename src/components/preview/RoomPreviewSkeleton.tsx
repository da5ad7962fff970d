import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

import { PreviewPanel } from './PreviewPanel';
import { PreviewSkeleton } from './PreviewSkeleton';
import { SHUTTER_DIAMETER } from './ShutterButton';

export function RoomPreviewSkeleton() {
  return (
    <>
      <PreviewSkeleton />
      <PreviewPanel>
        <SkeletonGroup style={styles.rows}>
          <Skeleton width="55%" height={spacing.page} />
          <Skeleton height={sizes.chip} radius={radii.pill} />
          <View style={styles.actions}>
            <Skeleton width="30%" height={sizes.touchTarget} radius={radii.md} />
            <Skeleton width={SHUTTER_DIAMETER} height={SHUTTER_DIAMETER} radius={radii.pill} />
            <Skeleton width="30%" height={sizes.touchTarget} radius={radii.md} />
          </View>
        </SkeletonGroup>
      </PreviewPanel>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.page },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
