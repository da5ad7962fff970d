import { RequireSignIn } from '@/components/account/RequireSignIn';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { EmptyOrderList } from '@/components/orders/EmptyOrderList';
import { OrderList } from '@/components/orders/OrderList';
import { OrderListSkeleton } from '@/components/orders/OrderListSkeleton';
import { useOrderPages } from '@/hooks/orders/useOrderQueries';
import { t } from '@/i18n';

function CustomerOrders() {
  const query = useOrderPages();
  const header = <StackHeader title={t('orders.title')} />;
  const skeleton = (
    <Screen header={header}>
      <OrderListSkeleton cardCount={4} />
    </Screen>
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {({ pages }) => {
        const orders = pages.flatMap((page) => page.items);
        return orders.length > 0 ? (
          <Screen header={header} scrollable={false}>
            <OrderList
              orders={orders}
              isFetchingNextPage={query.isFetchingNextPage}
              onRefresh={query.refetch}
              onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            />
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyOrderList />
          </Screen>
        );
      }}
    </QueryBoundary>
  );
}

export function OrdersScreen() {
  return (
    <RequireSignIn title={t('orders.title')}>
      <CustomerOrders />
    </RequireSignIn>
  );
}
