import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsCompactLayout } from '@/hooks/common/useIsCompactLayout';
import { t } from '@/i18n';
import type { OrderStatus, OrderSummary } from '@/services/api/generatedApi';
import { spacing, type ColorToken } from '@/theme';
import { formatCents } from '@/utils/money';
import { getOrderTotalCents } from '@/utils/orders';

import { formatOrderDateLine } from './orderLabels';

export const ORDER_CARD_IMAGE_WIDTH = 72;

const STATUS_COLORS: Record<OrderStatus, ColorToken> = {
  pending_payment: 'warning',
  paid: 'primary',
  weaving: 'primary',
  finishing: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'foregroundMuted',
  refunded: 'foregroundMuted',
};

export function OrderCard({ order }: { order: OrderSummary }) {
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const [firstLine, ...otherLines] = order.items;
  const name = firstLine.rugName;

  return (
    <PressableScale
      role="link"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Card style={styles.card}>
        <RugImage rug={firstLine} style={styles.image} />
        <View style={styles.details}>
          <Text variant="overline" color={STATUS_COLORS[order.status]}>
            {order.isPaymentUnderReview
              ? t('orders.underReviewHeadline')
              : t(`orders.status.${order.status}`)}
          </Text>
          <Text variant="heading">
            {otherLines.length > 0
              ? t('orders.moreRugs', { name, count: otherLines.length })
              : name}
          </Text>
          <Text variant="caption">{formatOrderDateLine(order)}</Text>
          <Text variant="caption" color="foregroundMuted">
            {order.orderNumber} · {formatCents(getOrderTotalCents(order))}
          </Text>
        </View>
        {!isCompactLayout && <Icon icon={ChevronRight} size={18} color="foregroundMuted" />}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  image: { width: ORDER_CARD_IMAGE_WIDTH },
  details: { flex: 1, gap: spacing.xxs },
});
