import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';
import { RowGroup } from '../RowGroup';

export function RowGroupSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <LineSkeleton width="40%" />
          <LineSkeleton variant="caption" width="75%" />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
