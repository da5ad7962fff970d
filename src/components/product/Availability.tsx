import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useShop } from '@/hooks/catalog/useShop';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import type { Shop, Variant } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

function describeAvailability({ stock, leadTimeWeeks }: Variant, shop: Shop | undefined): string {
  if (stock === 0) return t('product.madeToOrder', { count: leadTimeWeeks });
  if (!shop) return t('product.inStock');
  const dayRange = [...new Set([shop.dispatchMinDays, shop.dispatchMaxDays])].join('–');
  return t('product.inStockShipping', { dayRange });
}

export function Availability({ variant }: { variant: Variant }) {
  const message = describeAvailability(variant, useShop().data);
  const isInStock = variant.stock > 0;
  const color = isInStock ? 'success' : 'warning';
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon icon={isInStock ? Check : Clock} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  message: { flex: 1 },
});
