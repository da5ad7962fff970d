import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, sizes, spacing } from '@/theme';

import { ReelOverlay } from './ReelOverlay';

export function ReelSkeleton() {
  return (
    <ReelOverlay>
      <SkeletonGroup>
        <View style={styles.row}>
          <View style={styles.caption}>
            <Skeleton width="55%" height={10} />
            <Skeleton width="80%" height={22} />
            <Skeleton width="70%" height={12} />
            <Skeleton width="60%" height={12} />
          </View>
          <Skeleton width={96} height={sizes.touchTarget} radius={radii.md} />
        </View>
        <Skeleton height={3} style={styles.progress} />
      </SkeletonGroup>
    </ReelOverlay>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  caption: { flex: 1, gap: spacing.sm },
  progress: { marginTop: spacing.lg },
});
