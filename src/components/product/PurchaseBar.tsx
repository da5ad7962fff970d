import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useAddToCart } from '@/hooks/cart/useAddToCart';
import { useDiscountedPrice } from '@/hooks/cart/useDiscountedPrice';
import { useIsInCart } from '@/hooks/cart/useIsInCart';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { RugDetail, Variant } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

export function PurchaseBar({ rug, variant }: { rug: RugDetail; variant: Variant }) {
  const addToCart = useAddToCart();
  const unitSystem = useUnitSystem();
  const isStacked = useIsLargeText();
  const isInCart = useIsInCart(variant.id);
  const { discountPct, discountedPriceCents } = useDiscountedPrice(variant.priceCents);
  const discountedPrice = formatCents(discountedPriceCents);

  return (
    <BottomBar style={!isStacked && styles.row}>
      <View accessible style={!isStacked && styles.column}>
        <View style={styles.priceRow}>
          <Text variant="price">{formatCents(variant.priceCents)}</Text>
          <Text variant="caption" color="foregroundMuted">
            {formatSize(variant, unitSystem, rug.shape)}
          </Text>
        </View>
        {discountPct > 0 && (
          <Text variant="caption" color="success">
            {t(isInCart ? 'product.discountedExtraPrice' : 'product.discountedPrice', {
              price: discountedPrice,
              discountPct,
            })}
          </Text>
        )}
      </View>
      <Button
        label={t('product.addToCart')}
        onPress={() => addToCart(rug, variant)}
        style={!isStacked && styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  button: { width: '44%', paddingHorizontal: spacing.sm },
});
