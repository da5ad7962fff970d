/** The rows of the comparison, each of which renders one fact of one rug. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { RugDetail, Variant } from '@/services/api/generatedApi';
import { radii, spacing } from '@/theme';
import { formatRating } from '@/utils/numbers';
import { formatMaterials, formatReviewCount } from '@/utils/rugLabels';

export interface ComparedRug {
  rug: RugDetail;
  variant: Variant;
}

interface ComparisonFact {
  label: string;
  renderValue: (comparedRug: ComparedRug) => ReactNode;
}

function formatKnotDensity({ knotsPerSqIn }: RugDetail): string {
  if (!knotsPerSqIn) return t('wishlist.compare.unknown');
  return t('wishlist.compare.knotsValue', { knots: knotsPerSqIn });
}

function formatRatingSummary({ ratingAvg, ratingCount }: RugDetail): string {
  if (ratingCount === 0) return t('wishlist.compare.noReviews');
  const values = { rating: formatRating(ratingAvg), reviews: formatReviewCount(ratingCount) };
  return t('wishlist.compare.ratingValue', values);
}

function StockStatus({ variant }: { variant: Variant }) {
  if (variant.stock > 0) return <Text color="success">{t('cart.line.inStock')}</Text>;
  return (
    <>
      <Text color="warning">{t('wishlist.compare.madeToOrder')}</Text>
      <Text variant="caption" color="foregroundMuted">
        {t('wishlist.compare.leadTime', { count: variant.leadTimeWeeks })}
      </Text>
    </>
  );
}

function ColorShares({ rug }: { rug: RugDetail }) {
  return (
    <>
      <Text>{t(`catalog.color.${rug.colorFamily}`)}</Text>
      <View style={styles.colorBar}>
        {rug.colors.map(({ hex, share }) => (
          <View key={hex} style={{ flex: share, backgroundColor: hex }} />
        ))}
      </View>
    </>
  );
}

export const COMPARISON_FACTS: ComparisonFact[] = [
  {
    label: t('wishlist.compare.availability'),
    renderValue: ({ variant }) => <StockStatus variant={variant} />,
  },
  {
    label: t('wishlist.compare.material'),
    renderValue: ({ rug }) => <Text>{formatMaterials(rug.materials)}</Text>,
  },
  {
    label: t('wishlist.compare.knots'),
    renderValue: ({ rug }) => <Text>{formatKnotDensity(rug)}</Text>,
  },
  { label: t('wishlist.compare.colors'), renderValue: ({ rug }) => <ColorShares rug={rug} /> },
  {
    label: t('wishlist.compare.origin'),
    renderValue: ({ rug }) => <Text>{rug.origin || t('wishlist.compare.unknown')}</Text>,
  },
  {
    label: t('wishlist.compare.rating'),
    renderValue: ({ rug }) => <Text>{formatRatingSummary(rug)}</Text>,
  },
];

const styles = StyleSheet.create({
  colorBar: {
    height: 12,
    flexDirection: 'row',
    overflow: 'hidden',
    marginTop: spacing.xs,
    borderRadius: radii.pill,
  },
});
