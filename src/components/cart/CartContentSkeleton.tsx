import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { RugRowSkeleton } from './RugRowSkeleton';

export function CartContentSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={104} radius={radii.lg} />
      <RugRowSkeleton />
      <RugRowSkeleton />
      <Skeleton height={76} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.xl } });
