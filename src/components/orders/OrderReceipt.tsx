import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet } from 'react-native';

import { PriceSummary } from '@/components/cart/PriceSummary';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';
import type { OrderDetail } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

import { formatEstimate } from './orderLabels';
import { OrderLines } from './OrderLines';

export function OrderReceipt({ order }: { order: OrderDetail }) {
  return (
    <Card style={styles.card}>
      <ListRow icon={Truck} title={formatEstimate(order)} subtitle={t('orders.success.estimate')} />
      <Divider />
      <OrderLines order={order} />
      <Divider />
      <PriceSummary amounts={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, paddingTop: spacing.sm } });
