import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme';

interface AvailabilityProps {
  qty?: number;
  availableQty: number;
  leadTimeWeeks: number;
}

function describeAvailability({
  qty = 1,
  availableQty,
  leadTimeWeeks,
}: AvailabilityProps): [string, ColorToken] {
  if (availableQty >= qty) return [t('cart.line.inStock'), 'success'];
  if (availableQty === 0) return [t('cart.line.madeToOrder', { count: leadTimeWeeks }), 'warning'];
  const values = {
    stockQty: availableQty,
    madeToOrderQty: qty - availableQty,
    count: leadTimeWeeks,
  };
  return [t('cart.line.partlyInStock', values), 'warning'];
}

export function Availability(props: AvailabilityProps) {
  const [label, color] = describeAvailability(props);
  return (
    <Text variant="caption" color={color}>
      {label}
    </Text>
  );
}
