import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { WishlistToggle } from '@/components/wishlist/WishlistToggle';
import { useOpenRug } from '@/hooks/catalog/useOpenRug';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import type { RugCard as ApiRugCard } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatCount, formatRating } from '@/utils/numbers';
import { formatFromPrice, formatMaterials, formatReviewCount } from '@/utils/rugLabels';

import { RugImage } from './RugImage';

/** At a larger scale, a ten-letter word is wider than the card and breaks in the middle. */
const MAX_NAME_FONT_SCALE = 1.75;

export type RugCardData = Omit<ApiRugCard, 'slug' | 'colorFamily'>;

interface RugCardProps {
  rug: RugCardData;
  /** Replaces the materials and size count. */
  subtitle?: string;
  /** Replaces the "From" price. */
  priceLabel?: string;
  /** The size that Product opens on and that the heart saves. */
  variantId?: string;
}

function describeRating({ ratingAvg, ratingCount }: RugCardData): string[] {
  if (ratingCount === 0) return [];
  const stars = t('common.starRating', { rating: formatRating(ratingAvg) });
  return [stars, formatReviewCount(ratingCount)];
}

export const RugCard = memo(function RugCard({
  rug,
  subtitle = `${formatMaterials(rug.materials)} · ${t('catalog.sizeCount', { count: rug.variantCount })}`,
  priceLabel = formatFromPrice(rug),
  variantId,
}: RugCardProps) {
  const openRug = useOpenRug();
  const extraLineCount = useIsLargeText() ? 1 : 0;

  return (
    <View testID="rug-card">
      <PressableScale
        aria-label={[rug.name, subtitle, priceLabel, ...describeRating(rug)].join(', ')}
        onPress={() => openRug(rug, variantId)}
      >
        <RugImage rug={rug} style={styles.image} />
        <Text
          variant="heading"
          numberOfLines={2 + extraLineCount}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        >
          {rug.name}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={1 + extraLineCount}>
          {subtitle}
        </Text>
        <View style={styles.footer}>
          <Text variant="bodyStrong">{priceLabel}</Text>
          {rug.ratingCount > 0 && (
            <View style={styles.rating}>
              <Icon icon={Star} size={12} color="warning" fill />
              <Text variant="caption" color="foregroundMuted">
                {formatRating(rug.ratingAvg)} ({formatCount(rug.ratingCount)})
              </Text>
            </View>
          )}
        </View>
      </PressableScale>
      <WishlistToggle rug={rug} variantId={variantId} variant="card" style={styles.heart} />
    </View>
  );
});

const styles = StyleSheet.create({
  image: { marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heart: { position: 'absolute', top: 0, right: 0 },
});
