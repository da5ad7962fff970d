import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useOrderPages } from '@/hooks/orders/useOrderQueries';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

import { OrderCard } from './OrderCard';

const CARD_HEIGHT = 116;

function OrderCardsSkeleton({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={CARD_HEIGHT} radius={radii.lg} style={styles.item} />
      ))}
    </SkeletonGroup>
  );
}

function NoOrders() {
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration="loom"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      actionLabel={t('orders.empty.action')}
      onActionPress={() => openTab('Search')}
    />
  );
}

export function OrderList() {
  const query = useOrderPages();
  const refreshProps = usePullToRefresh(query.refetch);
  const { bottom } = useScreenInsets();

  return (
    <QueryBoundary query={query} skeleton={<OrderCardsSkeleton count={4} />}>
      {({ pages }) => {
        const orders = pages.flatMap((page) => page.items);
        if (orders.length === 0) return <NoOrders />;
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
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            ListFooterComponent={query.isFetchingNextPage ? <OrderCardsSkeleton count={1} /> : null}
            contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
          />
        );
      }}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
