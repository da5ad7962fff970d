import { t } from '@/i18n';
import type { OrderSummary } from '@/services/api/generatedApi';
import { formatDate, formatDateRange } from '@/utils/dates';
import { isAwaitingDelivery } from '@/utils/orders';

export function formatEstimate(order: OrderSummary): string {
  return formatDateRange(order.estimatedDeliveryFrom, order.estimatedDeliveryTo);
}

/** The delivery estimate while there is one, otherwise the date of the order. */
export function formatOrderDateLine(order: OrderSummary): string {
  return isAwaitingDelivery(order.status)
    ? t('orders.arrives', { range: formatEstimate(order) })
    : t('orders.placed', { date: formatDate(order.createdAt) });
}
