import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ColorSwatch } from '@/components/catalog/ColorSwatch';
import { Chip } from '@/components/common/Chip';
import { useSearchLabelContext } from '@/hooks/search/useSearchLabelContext';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { listActiveChips } from '@/utils/searchChips';

import { CHIP_KINDS_BY_SECTION, FILTER_SECTIONS, type FilterSection } from './filterSections';
import type { SearchEditorProps } from './types';

interface FilterBarProps extends SearchEditorProps {
  onOpenSection: (section: FilterSection) => void;
}

/** The active terms and filters as removable chips, then a chip that opens each filter. */
export function FilterBar({ search, onChange, onOpenSection }: FilterBarProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chips = listActiveChips(search, useSearchLabelContext());
  const isInUse = (section: FilterSection) =>
    chips.some(({ kind }) => CHIP_KINDS_BY_SECTION[section].includes(kind));
  const unusedSections = FILTER_SECTIONS.filter((section) => !isInUse(section));

  // A new or changed chip is at the start, which may have been scrolled out of view.
  const chipLabels = chips.map(({ label }) => label).join();
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [chipLabels]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ kind, label, swatch, requestWithoutChip }) => (
        <Chip
          key={`${kind}:${label}`}
          selected
          label={label}
          aria-label={t('search.removeFilter', { label })}
          leading={swatch && <ColorSwatch family={swatch} />}
          trailingIcon={X}
          onPress={() => onChange(requestWithoutChip)}
        />
      ))}
      {[...unusedSections, ...FILTER_SECTIONS.filter(isInUse)].map((section) => (
        <Chip
          // A chip that moves is remounted, or focus would return to it and scroll the bar away.
          key={`${section}:${isInUse(section)}`}
          label={t(`search.filters.${section}`)}
          trailingIcon={ChevronDown}
          onPress={() => onOpenSection(section)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
