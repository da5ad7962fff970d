import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import type { OrderSummary } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

import { OrderCard } from './OrderCard';
import { OrderListSkeleton } from './OrderListSkeleton';

interface OrderListProps {
  orders: OrderSummary[];
  isFetchingNextPage: boolean;
  onRefresh: () => unknown;
  onEndReached?: () => void;
}

export function OrderList({ orders, isFetchingNextPage, onRefresh, onEndReached }: OrderListProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  const { bottom } = useScreenInsets();

  return (
    <FlashList
      data={orders}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <OrderCard order={item} />
        </View>
      )}
      refreshControl={<RefreshControl {...refreshProps} />}
      // A new order must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ListFooterComponent={isFetchingNextPage ? <OrderListSkeleton cardCount={1} /> : null}
      contentContainerStyle={{
        paddingHorizontal: spacing.page,
        paddingTop: spacing.sm,
        paddingBottom: bottom + spacing.md,
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
