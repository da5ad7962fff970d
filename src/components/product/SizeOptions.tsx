import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

import type { VariantSelection } from './types';

/** An option centered within this share of the window is fully visible. */
const VISIBLE_WIDTH_SHARE = 0.72;

/** A row of sizes that runs to the edges of the screen and keeps the selected one in view. */
export function SizeOptions({ rug, variant: selectedVariant, onVariantChange }: VariantSelection) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centersByVariantId, setCentersByVariantId] = useState<Record<string, number>>({});
  const selectedCenterX = centersByVariantId[selectedVariant.id] ?? 0;

  useEffect(() => {
    const isVisibleAtStart = selectedCenterX < windowWidth * VISIBLE_WIDTH_SHARE;
    const x = isVisibleAtStart ? 0 : selectedCenterX - windowWidth / 2;
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenterX, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('product.size')} style={styles.row}>
        {rug.variants.map((variant) => {
          const isSelected = variant.id === selectedVariant.id;
          const size = formatSize(variant, unitSystem, rug.shape);
          const price = formatCents(variant.priceCents);
          return (
            <PressableScale
              key={variant.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${size}, ${price}`}
              onPress={() => onVariantChange(variant.id)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentersByVariantId((centers) => ({
                  ...centers,
                  [variant.id]: layout.x + layout.width / 2,
                }))
              }
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="bodyStrong">{size}</Text>
              <Text variant="caption" color={isSelected ? 'foreground' : 'foregroundMuted'}>
                {price}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.page },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.page },
  option: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
