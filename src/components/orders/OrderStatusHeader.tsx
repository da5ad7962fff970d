import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import type { OrderDetail } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';

import { formatOrderDateLine } from './orderLabels';

function getPaymentMessage(order: OrderDetail): string | undefined {
  if (order.isPaymentUnderReview) return t('orders.underReview');
  if (order.checkoutUrl) return t('orders.unpaid');
  const reason = order.status === 'cancelled' ? order.cancellationReason : null;
  return reason === 'expired' || reason === 'replaced' ? t(`orders.${reason}`) : undefined;
}

function formatOverline(order: OrderDetail): string {
  const deliveryEvent = order.events.find((event) => event.status === 'delivered');
  return order.status === 'delivered' && deliveryEvent
    ? t('orders.delivered', { date: formatDate(deliveryEvent.occurredAt) })
    : formatOrderDateLine(order);
}

export function OrderStatusHeader({ order }: { order: OrderDetail }) {
  const headline = order.isPaymentUnderReview
    ? t('orders.underReviewHeadline')
    : t(`orders.headline.${order.status}`);
  const paymentMessage = getPaymentMessage(order);
  useAnnouncement(headline);

  return (
    <View style={styles.header}>
      <Text variant="overline" color="foregroundMuted">
        {formatOverline(order)}
      </Text>
      <Text variant="display">{headline}</Text>
      {paymentMessage && <Notice message={paymentMessage} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs },
  notice: { marginTop: spacing.md },
});
