import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useIsCompactLayout } from '@/hooks/common/useIsCompactLayout';
import { radii, spacing } from '@/theme';

import { RugRowSkeleton } from './RugRowSkeleton';

const TIER_CARD_HEIGHT = 104;
const COMPACT_TIER_CARD_HEIGHT = 122;

function AmountRowSkeleton({ height }: { height: number }) {
  return (
    <View style={styles.amountRow}>
      <Skeleton width="25%" height={height} />
      <Skeleton width="20%" height={height} />
    </View>
  );
}

export function CartContentSkeleton() {
  const tierCardHeight = useIsCompactLayout() ? COMPACT_TIER_CARD_HEIGHT : TIER_CARD_HEIGHT;
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={tierCardHeight} radius={radii.lg} />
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
