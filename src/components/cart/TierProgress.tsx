import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useIsCompactLayout } from '@/hooks/common/useIsCompactLayout';
import { t } from '@/i18n';
import { createStyles, durationsMs, radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import type { CartPricing, DiscountTier } from '@/utils/pricing';

const MARKER_DIAMETER = 14;
const TRACK_HEIGHT = 6;
const LABEL_WIDTH = 64;

interface TierProgressProps {
  pricing: CartPricing;
  tiers: DiscountTier[];
}

export function TierProgress({ pricing, tiers }: TierProgressProps) {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const { subtotalCents, discountPct, nextTier } = pricing;
  const highestTierCents = Math.max(...tiers.map((tier) => tier.minSubtotalCents));
  const toTrackPct = (cents: number) => Math.min(100, (cents / highestTierCents) * 100);
  const progressPct = toTrackPct(subtotalCents);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming<DimensionValue & string>(`${progressPct}%`, { duration: durationsMs.normal }),
  }));
  const title =
    discountPct > 0
      ? t('cart.tiers.saving', { pct: discountPct })
      : t('cart.tiers.none', { pct: Math.max(...tiers.map((tier) => tier.discountPct)) });

  return (
    <Card style={styles.card}>
      <View style={!isCompactLayout && styles.inlineHeader}>
        <Text variant="bodyStrong">{title}</Text>
        {nextTier ? (
          <Text variant="caption" color="foregroundMuted">
            {t('cart.tiers.nextPrefix')}
            <Text variant="captionStrong" color="primary">
              {formatCents(nextTier.remainingCents)}
            </Text>
            {t('cart.tiers.nextSuffix', { pct: nextTier.discountPct })}
          </Text>
        ) : (
          <Text variant="captionStrong" color="success">
            {t('cart.tiers.highest')}
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('cart.tiers.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(progressPct)}
        style={styles.scale}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        {tiers.map((tier) => (
          <View
            key={tier.discountPct}
            style={[styles.tier, { left: `${toTrackPct(tier.minSubtotalCents)}%` }]}
          >
            <View
              style={[styles.marker, tier.discountPct <= discountPct && styles.reachedMarker]}
            />
            <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={1.3}>
              {t('cart.tiers.pct', { pct: tier.discountPct })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  // Not for the compact layout, where wrapping at only some tiers would move the steppers below.
  inlineHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  scale: { height: 40, marginRight: spacing.md },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (MARKER_DIAMETER - TRACK_HEIGHT) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  tier: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.foregroundMuted,
  },
  reachedMarker: { backgroundColor: colors.primary },
}));
