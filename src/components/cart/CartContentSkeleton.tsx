import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { RugRowSkeleton } from './RugRowSkeleton';

const TIER_CARD_HEIGHT = 104;

function AmountRowSkeleton({ height }: { height: number }) {
  return (
    <View style={styles.amountRow}>
      <Skeleton width="25%" height={height} />
      <Skeleton width="20%" height={height} />
    </View>
  );
}

export function CartContentSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={TIER_CARD_HEIGHT} radius={radii.lg} />
      <RugRowSkeleton />
      <Divider />
      <RugRowSkeleton />
      <Divider />
      <AmountRowSkeleton height={16} />
      <AmountRowSkeleton height={22} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  amountRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
