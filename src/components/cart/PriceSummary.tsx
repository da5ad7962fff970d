import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing, typography } from '@/theme';
import { formatAmount } from '@/utils/money';
import { getOrderTotalCents } from '@/utils/orders';

interface Amounts {
  subtotalCents: number;
  discountPct: number;
  discountCents: number;
  totalCents: number;
  shippingCents: number;
  taxCents?: number;
  refundedCents?: number;
}

interface AmountRowProps extends Pick<TextProps, 'color' | 'style'> {
  label: string;
  /** A deduction is negative. */
  cents: number;
}

function AmountRow({ label, cents, color, style }: AmountRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text color={color ?? 'foregroundMuted'} style={style}>
        {label}
      </Text>
      <Text color={color} style={style}>
        {cents < 0 ? `−${formatAmount(-cents)}` : formatAmount(cents)}
      </Text>
    </View>
  );
}

/** The totals of a cart or an order. A row whose amount is zero is left out. */
export function PriceSummary({ amounts }: { amounts: Amounts }) {
  const { discountPct, discountCents, shippingCents, taxCents = 0, refundedCents = 0 } = amounts;
  return (
    <View style={styles.summary}>
      <AmountRow label={t('cart.totals.subtotal')} cents={amounts.subtotalCents} />
      {discountCents > 0 && (
        <AmountRow
          label={t('cart.totals.discount', { pct: discountPct })}
          cents={-discountCents}
          color="success"
        />
      )}
      {shippingCents > 0 && <AmountRow label={t('cart.totals.shipping')} cents={shippingCents} />}
      {taxCents > 0 && <AmountRow label={t('cart.totals.tax')} cents={taxCents} />}
      <AmountRow
        label={t('cart.totals.total')}
        cents={getOrderTotalCents(amounts)}
        color="foreground"
        style={styles.total}
      />
      {refundedCents > 0 && (
        <AmountRow label={t('cart.totals.refunded')} cents={-refundedCents} color="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  total: { ...typography.price, fontSize: 19 },
});
