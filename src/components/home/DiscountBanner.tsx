import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useShop } from '@/hooks/catalog/useShop';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

export function DiscountBanner() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tiers = useShop().data?.discountTiers ?? [];
  const highestTier = tiers.at(-1);
  if (!highestTier) return null;

  return (
    <View style={styles.banner}>
      <Text variant="overline" color="foregroundMuted">
        {t('home.discountOverline')}
      </Text>
      <Text variant="title">
        {t('home.discountTitle', { discountPct: highestTier.discountPct })}
      </Text>
      <Text color="foregroundMuted">{t('home.discountMessage')}</Text>
      <View style={[styles.tiers, !isLargeText && styles.tierRow]}>
        {tiers.map(({ discountPct, minSubtotalCents }) => (
          <View
            key={minSubtotalCents}
            accessible
            style={[styles.tier, !isLargeText && styles.rowTier]}
          >
            <Text variant="heading" color="primary">
              {t('home.tierDiscount', { discountPct })}
            </Text>
            <Text variant="caption" color="foregroundMuted">
              {t('home.tierMinimum', { amount: formatCents(minSubtotalCents) })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    gap: spacing.xs,
    marginHorizontal: spacing.page,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primarySoft,
  },
  tiers: { gap: spacing.sm, marginTop: spacing.md },
  tierRow: { flexDirection: 'row' },
  rowTier: { flex: 1 },
  tier: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
