import { PushPrompt } from '@/components/account/PushPrompt';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { OrderBoundary } from '@/components/orders/OrderBoundary';
import { OrderPage } from '@/components/orders/OrderPage';
import { OrderReceipt } from '@/components/orders/OrderReceipt';
import { PaymentConfirmation } from '@/components/orders/PaymentConfirmation';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';

export function OrderConfirmedScreen({
  navigation,
  route,
}: RootStackScreenProps<'OrderConfirmed'>) {
  const { orderId } = route.params;
  const openTab = useOpenTab();
  const actions = (
    <>
      <Button
        label={t('orders.success.viewOrder')}
        onPress={() => navigation.replace('OrderDetail', { orderId })}
      />
      <Button
        compact
        variant="ghost"
        label={t('orders.success.keepShopping')}
        onPress={() => openTab('Home')}
      />
    </>
  );

  return (
    <OrderBoundary orderId={orderId}>
      {(order) =>
        // A link can open this screen for an order in any status.
        order.status === 'paid' ? (
          <Screen bottomBar={actions}>
            <PaymentConfirmation orderNumber={order.orderNumber} />
            <PushPrompt />
            <OrderReceipt order={order} />
          </Screen>
        ) : (
          <OrderPage order={order} />
        )
      }
    </OrderBoundary>
  );
}
