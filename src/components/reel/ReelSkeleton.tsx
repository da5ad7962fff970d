import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { spacing } from '@/theme';

import { ReelOverlay } from './ReelOverlay';

export function ReelSkeleton() {
  return (
    <ReelOverlay>
      <SkeletonGroup style={styles.caption}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="45%" height={14} />
        <Skeleton height={3} style={styles.progress} />
      </SkeletonGroup>
    </ReelOverlay>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.sm },
  progress: { marginTop: spacing.xl },
});
