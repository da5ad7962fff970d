import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { isSameSize, listComparableSizes } from '@/utils/comparison';
import { formatSize, type Size } from '@/utils/sizes';

import { ComparisonTable } from './ComparisonTable';

export function Comparison({ rugs }: { rugs: RugDetail[] }) {
  const unitSystem = useUnitSystem();
  const sizes = listComparableSizes(rugs);
  const [chosenSize, setChosenSize] = useState<Size>();
  const size = chosenSize ?? sizes[Math.floor((sizes.length - 1) / 2)];

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('wishlist.compare.size')}
        showsHorizontalScrollIndicator={false}
        style={styles.sizeScroll}
        contentContainerStyle={styles.sizes}
      >
        {sizes.map((option) => (
          <Chip
            key={`${option.widthCm}x${option.lengthCm}`}
            role="radio"
            label={formatSize(option, unitSystem)}
            selected={isSameSize(option, size)}
            onPress={() => setChosenSize(option)}
          />
        ))}
      </ScrollView>
      <ComparisonTable rugs={rugs} size={size} />
    </>
  );
}

const styles = StyleSheet.create({
  sizeScroll: { flexGrow: 0 },
  sizes: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
