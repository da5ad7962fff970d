import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import type { Facets } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatRugCount } from '@/utils/rugLabels';

import { FilterBar } from './FilterBar';
import type { FilterSection } from './filterSections';
import { FilterSheet } from './FilterSheet';
import { SortButton } from './SortButton';
import type { SearchEditorProps } from './types';

interface SearchControlsProps extends SearchEditorProps {
  facets?: Facets;
  totalCount?: number;
}

/** The chips, result count and sort button above the results, with the sheets that they open. */
export function SearchControls({ search, facets, totalCount, onChange }: SearchControlsProps) {
  const [sheet, setSheet] = useState<{ visible: boolean; section?: FilterSection }>({
    visible: false,
  });
  const countLabel = totalCount === undefined ? undefined : formatRugCount(totalCount);
  useAnnouncement(countLabel);

  return (
    <>
      <FilterBar
        search={search}
        onChange={onChange}
        onOpenSection={(section) => setSheet({ visible: true, section })}
      />
      <View style={styles.summary}>
        <Text color="foregroundMuted" style={styles.count}>
          {countLabel}
        </Text>
        <SortButton
          sort={search.request.sort}
          onChange={(sort) => onChange({ ...search.request, sort })}
        />
        <IconButton
          compact
          icon={SlidersHorizontal}
          label={t('search.allFilters')}
          onPress={() => setSheet({ visible: true })}
        />
      </View>
      <FilterSheet
        {...sheet}
        search={search}
        facets={facets}
        totalCount={totalCount}
        onChange={onChange}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: spacing.md,
  },
  count: { flexGrow: 1 },
});
