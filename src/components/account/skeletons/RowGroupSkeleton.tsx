import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';
import { RowGroup } from '../RowGroup';

interface RowGroupSkeletonProps {
  rowCount: number;
  subtitleLineCount?: number;
}

export function RowGroupSkeleton({ rowCount, subtitleLineCount = 1 }: RowGroupSkeletonProps) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <LineSkeleton width="40%" />
          {Array.from({ length: subtitleLineCount }, (_, lineIndex) => (
            <LineSkeleton key={lineIndex} variant="caption" width="75%" />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, justifyContent: 'center', paddingVertical: spacing.md },
});
