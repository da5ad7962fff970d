import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { TextField } from '@/components/common/TextField';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatPriceRange } from '@/utils/searchLabels';
import type { PriceRange } from '@/utils/searchRequest';

const CENTS_PER_DOLLAR = 100;
const MAX_DIGIT_COUNT = 6;
const PRESET_MAX_PRICES_CENTS = [25_000, 50_000, 100_000, 200_000];

const formatDollars = (cents: number | null) =>
  cents === null ? '' : String(Math.round(cents / CENTS_PER_DOLLAR));

function parseDollars(text: string): number | null {
  const digits = text.replace(/\.\d*/, '').replace(/\D/g, '');
  return digits ? Number(digits) * CENTS_PER_DOLLAR : null;
}

interface PriceOptionsProps {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}

export function PriceOptions({ range, onChange }: PriceOptionsProps) {
  const isStacked = useIsLargeText();
  const isReversed = (range.minPriceCents ?? 0) > (range.maxPriceCents ?? Infinity);
  const getFieldProps = (bound: keyof PriceRange) =>
    ({
      value: formatDollars(range[bound]),
      onChangeText: (text: string) => onChange({ ...range, [bound]: parseDollars(text) }),
      placeholder: t('search.price.noLimit'),
      inputMode: 'numeric',
      maxLength: MAX_DIGIT_COUNT,
      containerStyle: !isStacked && styles.rowField,
    }) as const;

  return (
    <View style={styles.container}>
      <View style={[styles.fields, !isStacked && styles.row]}>
        <TextField label={t('search.price.minLabel')} {...getFieldProps('minPriceCents')} />
        <TextField
          label={t('search.price.maxLabel')}
          error={isReversed ? t('search.price.reversed') : undefined}
          {...getFieldProps('maxPriceCents')}
        />
      </View>
      <View style={styles.presets}>
        {PRESET_MAX_PRICES_CENTS.map((maxPriceCents) => {
          const preset = { minPriceCents: null, maxPriceCents };
          const isSelected = !range.minPriceCents && range.maxPriceCents === maxPriceCents;
          return (
            <Chip
              key={maxPriceCents}
              role="checkbox"
              label={formatPriceRange(preset)}
              selected={isSelected}
              onPress={() => onChange(isSelected ? { ...preset, maxPriceCents: null } : preset)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowField: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
