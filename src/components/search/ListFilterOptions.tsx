import { StyleSheet, View } from 'react-native';

import { COLOR_FAMILIES } from '@/components/catalog/ColorSwatch';
import { useSearchLabelContext } from '@/hooks/search/useSearchLabelContext';
import type { Facets, Material, Shape, SizeBand } from '@/services/api/generatedApi';
import { describeSizeBand, formatValue } from '@/utils/searchLabels';
import {
  getSelectedValues,
  TERM_KIND_BY_FILTER,
  toggleValue,
  type ListFilter,
} from '@/utils/searchRequest';

import { OptionRow, type OptionProps } from './OptionRow';
import { SwatchOption } from './SwatchOption';
import type { SearchEditorProps } from './types';

const SIZE_BANDS: SizeBand[] = ['small', 'medium', 'large', 'oversize'];
const SHAPES: Shape[] = ['rectangle', 'runner', 'round', 'square'];
const MATERIALS: Material[] = ['wool', 'silk', 'jute'];

const FACET_BY_FILTER = {
  color: 'colors',
  sizeBand: 'sizeBands',
  shape: 'shapes',
  material: 'materials',
  categoryId: 'categoryIds',
} as const;

interface ListFilterOptionsProps extends SearchEditorProps {
  filter: ListFilter;
  facets?: Facets;
}

export function ListFilterOptions({ filter, search, facets, onChange }: ListFilterOptionsProps) {
  const context = useSearchLabelContext();
  const selectedValues = getSelectedValues(search, filter);
  const counts = facets?.[FACET_BY_FILTER[filter]];
  const getOption = (value: string): OptionProps => ({
    label: formatValue(TERM_KIND_BY_FILTER[filter], value, context),
    count: counts && (counts.find((facet) => facet.value === value)?.count ?? 0),
    selected: selectedValues.includes(value),
    onPress: () => onChange(toggleValue(search, filter, value)),
  });

  if (filter === 'color') {
    return (
      <View style={styles.swatches}>
        {COLOR_FAMILIES.map((family) => (
          <SwatchOption key={family} family={family} {...getOption(family)} />
        ))}
      </View>
    );
  }
  if (filter === 'sizeBand') {
    return SIZE_BANDS.map((band) => (
      <OptionRow
        key={band}
        hint={describeSizeBand(band, context.unitSystem)}
        {...getOption(band)}
      />
    ));
  }
  const categoryId = context.categories.map(({ id }) => id);
  const values = { shape: SHAPES, material: MATERIALS, categoryId }[filter];
  return values.map((value) => <OptionRow key={value} {...getOption(value)} />);
}

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', flexWrap: 'wrap' } });
