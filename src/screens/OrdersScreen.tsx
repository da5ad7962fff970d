import { RequireSignIn } from '@/components/account/RequireSignIn';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { OrderList } from '@/components/orders/OrderList';
import { t } from '@/i18n';

export function OrdersScreen() {
  return (
    <RequireSignIn title={t('orders.title')}>
      <Screen scrollable={false} header={<StackHeader title={t('orders.title')} />}>
        <OrderList />
      </Screen>
    </RequireSignIn>
  );
}
