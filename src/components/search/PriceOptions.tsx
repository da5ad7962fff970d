import { StyleSheet, View } from 'react-native';

import { useOptionCount } from '@/hooks/search/useOptionCount';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatPriceRange } from '@/utils/searchLabels';
import {
  ANY_PRICE,
  getPriceRange,
  hasPriceLimit,
  setPriceRange,
  type PriceRange,
} from '@/utils/searchRequest';

import { OptionRow } from './OptionRow';
import { PriceFields } from './PriceFields';
import type { SearchEditorProps } from './types';

const PRESET_RANGES: PriceRange[] = [
  ANY_PRICE,
  { minPriceCents: null, maxPriceCents: 25_000 },
  { minPriceCents: 25_000, maxPriceCents: 50_000 },
  { minPriceCents: 50_000, maxPriceCents: 100_000 },
  { minPriceCents: 100_000, maxPriceCents: 200_000 },
  { minPriceCents: 200_000, maxPriceCents: null },
];

export function PriceOptions({ search, onChange }: SearchEditorProps) {
  return (
    <View style={styles.container}>
      <PriceFields
        range={getPriceRange(search)}
        onChange={(range) => onChange(setPriceRange(search, range))}
      />
      <View role="radiogroup" aria-label={t('search.filters.price')}>
        {PRESET_RANGES.map((range) => (
          <PresetOption
            key={formatPriceRange(range)}
            range={range}
            search={search}
            onChange={onChange}
          />
        ))}
      </View>
    </View>
  );
}

function PresetOption({ range, search, onChange }: SearchEditorProps & { range: PriceRange }) {
  const { minPriceCents, maxPriceCents } = getPriceRange(search);
  const optionRequest = setPriceRange(search, range);
  const count = useOptionCount(search, optionRequest);
  return (
    <OptionRow
      role="radio"
      label={hasPriceLimit(range) ? formatPriceRange(range) : t('search.price.any')}
      count={count}
      selected={minPriceCents === range.minPriceCents && maxPriceCents === range.maxPriceCents}
      onPress={() => onChange(optionRequest)}
    />
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
