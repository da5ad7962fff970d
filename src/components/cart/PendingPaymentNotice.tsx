import { Notice } from '@/components/common/Notice';
import { usePayOrder } from '@/hooks/cart/usePayOrder';
import { usePendingOrder } from '@/hooks/cart/usePendingOrder';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useOrderUpdates } from '@/hooks/orders/useOrderUpdates';
import { t } from '@/i18n';
import type { OrderDetail } from '@/services/api/generatedApi';
import { formatCents } from '@/utils/money';
import { getOrderTotalCents } from '@/utils/orders';

function ResumeNotice({ order, checkoutUrl }: { order: OrderDetail; checkoutUrl: string }) {
  const [resumePayment] = useExclusiveAction(usePayOrder());
  // A payment can settle after its page was closed.
  useOrderUpdates();

  return (
    <Notice
      title={t('cart.checkout.pendingTitle')}
      message={t('cart.checkout.pendingMessage', {
        orderNumber: order.orderNumber,
        total: formatCents(getOrderTotalCents(order)),
      })}
      actionLabel={t('cart.checkout.resume')}
      onActionPress={() => resumePayment(order.id, checkoutUrl)}
    />
  );
}

export function PendingPaymentNotice() {
  const order = usePendingOrder().currentData;
  if (order?.isPaymentUnderReview) return <Notice message={t('orders.underReview')} />;
  return order?.checkoutUrl ? <ResumeNotice order={order} checkoutUrl={order.checkoutUrl} /> : null;
}
