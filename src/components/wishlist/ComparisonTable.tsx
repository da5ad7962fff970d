import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { RugDetail } from '@/services/api/generatedApi';
import { createStyles, spacing } from '@/theme';
import type { Size } from '@/utils/sizes';
import { findClosestSize } from '@/utils/variants';

import { ComparedRugActions } from './ComparedRugActions';
import { ComparedRugHeading } from './ComparedRugHeading';
import { COMPARISON_FACTS, type ComparedRug } from './ComparisonFacts';

const COLUMN_GAP = spacing.md;
/** Part of the next column stays visible, which shows that the table scrolls. */
const MAX_VISIBLE_COLUMNS = 2.3;
const LARGE_TEXT_VISIBLE_COLUMNS = 1.3;

export function ComparisonTable({ rugs, size }: { rugs: RugDetail[]; size: Size }) {
  const styles = useStyles();
  const visibleColumns = useIsLargeText()
    ? LARGE_TEXT_VISIBLE_COLUMNS
    : Math.min(rugs.length, MAX_VISIBLE_COLUMNS);
  const tableWidth = useWindowDimensions().width - 2 * spacing.page;
  const columnWidth = (tableWidth + COLUMN_GAP) / visibleColumns - COLUMN_GAP;
  const columns = rugs.flatMap((rug) => {
    const variant = findClosestSize(rug.variants, size);
    return variant ? [{ rug, variant }] : [];
  });

  const renderCells = (renderCell: (column: ComparedRug) => ReactNode) =>
    columns.map((column) => (
      <View key={column.rug.id} style={{ width: columnWidth }}>
        {renderCell(column)}
      </View>
    ));

  return (
    <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
      <View>
        <View style={styles.row}>
          {renderCells((column) => (
            <ComparedRugHeading {...column} size={size} />
          ))}
        </View>
        <View style={styles.row}>
          {renderCells((column) => (
            <ComparedRugActions {...column} />
          ))}
        </View>
        {COMPARISON_FACTS.map(({ label, renderValue }) => (
          <View key={label} style={[styles.row, styles.factRow]}>
            {renderCells((column) => (
              <View accessible>
                <Text
                  variant="overline"
                  color="foregroundMuted"
                  aria-label={`${column.rug.name}, ${label}`}
                >
                  {label}
                </Text>
                {renderValue(column)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { paddingHorizontal: spacing.page },
  row: { flexDirection: 'row', gap: COLUMN_GAP, paddingBottom: spacing.md },
  factRow: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
