import { StyleSheet } from 'react-native';

import { SkeletonGroup } from '@/components/common/SkeletonGroup';

import { cardLayout } from './cardLayout';
import { RugCardSkeleton } from './RugCardSkeleton';
import { useGridColumnCount } from './useGridColumnCount';

export function RugGridSkeleton({ cardCount = 6 }: { cardCount?: number }) {
  const width = `${100 / useGridColumnCount()}%` as const;
  return (
    <SkeletonGroup style={[cardLayout.list, cardLayout.grid, styles.grid]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <RugCardSkeleton key={index} style={[cardLayout.gridCell, { width }]} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
});
