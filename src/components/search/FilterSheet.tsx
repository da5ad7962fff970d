import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import type { Facets } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatRugCount } from '@/utils/rugLabels';
import { clearSelections, hasSelections } from '@/utils/searchRequest';

import { FILTER_SECTIONS, type FilterSection } from './filterSections';
import { InStockOption } from './InStockOption';
import { ListFilterOptions } from './ListFilterOptions';
import { PriceOptions } from './PriceOptions';
import type { SearchEditorProps } from './types';

interface OptionsProps extends SearchEditorProps {
  facets?: Facets;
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
  const isStacked = useIsLargeText();
  const submitLabel =
    totalCount === undefined
      ? t('search.showResults')
      : t('search.showRugs', { rugCount: formatRugCount(totalCount) });

  const footer = (
    <View style={isStacked ? styles.stackedFooter : styles.footer}>
      <LinkButton
        label={t('search.clearAll')}
        disabled={!hasSelections(props.search)}
        onPress={() => props.onChange(clearSelections(props.search))}
        style={styles.clearButton}
      />
      <Button label={submitLabel} onPress={onClose} style={!isStacked && styles.submitButton} />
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

function SectionOptions({ section, facets, ...props }: OptionsProps & { section: FilterSection }) {
  if (section === 'price') return <PriceOptions {...props} />;
  if (section === 'inStock') return <InStockOption {...props} />;
  return <ListFilterOptions filter={section} facets={facets} {...props} />;
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.xl },
  stackedFooter: { flexDirection: 'column-reverse' },
  clearButton: { alignSelf: 'center' },
  submitButton: { flex: 1 },
});
