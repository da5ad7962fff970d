import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { Facets } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatRugCount } from '@/utils/rugLabels';
import {
  clearFilters,
  getPriceRange,
  hasFilters,
  setPriceRange,
  type InterpretedRequest,
  type SearchRequest,
} from '@/utils/searchRequest';

import { FILTER_SECTIONS, type FilterSection } from './filterSections';
import { InStockOption } from './InStockOption';
import { ListFilterOptions } from './ListFilterOptions';
import { PriceOptions } from './PriceOptions';

interface OptionsProps {
  search: InterpretedRequest;
  facets?: Facets;
  onChange: (request: SearchRequest) => void;
}

interface FilterSheetProps extends OptionsProps {
  visible: boolean;
  /** Omit it to show every section. */
  section?: FilterSection;
  totalCount?: number;
  onClose: () => void;
}

/** Each choice applies at once, so that the counts and the button show what it gives. */
export function FilterSheet({ visible, section, totalCount, onClose, ...props }: FilterSheetProps) {
  const { request } = props.search;
  const submitLabel =
    totalCount === undefined
      ? t('search.showResults')
      : t('search.showRugs', { rugCount: formatRugCount(totalCount) });

  const footer = (
    <View style={styles.footer}>
      {hasFilters(request) && (
        <LinkButton
          label={t('search.clearAll')}
          onPress={() => props.onChange(clearFilters(request))}
        />
      )}
      <Button label={submitLabel} onPress={onClose} style={styles.submitButton} />
    </View>
  );

  return (
    <Sheet
      visible={visible}
      title={section ? t(`search.filters.${section}`) : t('search.allFilters')}
      footer={footer}
      onClose={onClose}
    >
      {(section ? [section] : FILTER_SECTIONS).map((name) => (
        <View key={name}>
          {!section && (
            <Text role="heading" variant="heading" style={styles.heading}>
              {t(`search.filters.${name}`)}
            </Text>
          )}
          <SectionOptions section={name} {...props} />
        </View>
      ))}
    </Sheet>
  );
}

function SectionOptions({ section, ...props }: OptionsProps & { section: FilterSection }) {
  const { search, onChange } = props;
  if (section === 'price') {
    return (
      <PriceOptions
        range={getPriceRange(search)}
        onChange={(range) => onChange(setPriceRange(search, range))}
      />
    );
  }
  if (section === 'inStock') return <InStockOption search={search} onChange={onChange} />;
  return <ListFilterOptions filter={section} {...props} />;
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  submitButton: { flexGrow: 1 },
});
