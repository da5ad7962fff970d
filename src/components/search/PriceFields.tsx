import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { CENTS_PER_DOLLAR } from '@/utils/money';
import type { PriceRange } from '@/utils/searchRequest';

const MAX_DIGIT_COUNT = 6;
/** The first digits of a valid highest price are below the lowest one, so the error is delayed. */
const ERROR_DELAY_MS = 1500;

const formatDollars = (cents: number | null) =>
  cents === null ? '' : String(Math.round(cents / CENTS_PER_DOLLAR));

function parseDollars(text: string): number | null {
  const digits = text.replace(/\.\d*/, '').replace(/\D/g, '');
  return digits ? Number(digits) * CENTS_PER_DOLLAR : null;
}

interface PriceFieldsProps {
  range: PriceRange;
  onChange: (range: PriceRange) => void;
}

export function PriceFields({ range, onChange }: PriceFieldsProps) {
  const isStacked = useIsLargeText();
  const isReversed = (range.minPriceCents ?? 0) > (range.maxPriceCents ?? Infinity);
  const hasError = useDebouncedValue(isReversed, ERROR_DELAY_MS) && isReversed;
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
    <View style={[styles.fields, !isStacked && styles.row]}>
      <TextField label={t('search.price.minLabel')} {...getFieldProps('minPriceCents')} />
      <TextField
        label={t('search.price.maxLabel')}
        error={hasError ? t('search.price.reversed') : undefined}
        {...getFieldProps('maxPriceCents')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowField: { flex: 1 },
});
