import { StyleSheet } from 'react-native';

import { RugRowSkeleton } from '@/components/cart/RugRowSkeleton';
import { Divider } from '@/components/common/Divider';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { spacing } from '@/theme';

export function WishlistSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton width="30%" height={18} style={styles.rugCount} />
      <RugRowSkeleton />
      <Divider />
      <RugRowSkeleton />
      <Divider />
      <RugRowSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  rugCount: { marginTop: spacing.sm, marginBottom: spacing.xxs },
});
