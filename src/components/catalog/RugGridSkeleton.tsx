import { StyleSheet } from 'react-native';

import { SkeletonGroup } from '@/components/common/SkeletonGroup';

import { cardLayout } from './cardLayout';
import { RugCardSkeleton } from './RugCardSkeleton';

export function RugGridSkeleton({ cardCount = 6 }: { cardCount?: number }) {
  return (
    <SkeletonGroup style={[cardLayout.list, styles.grid]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <RugCardSkeleton key={index} style={[cardLayout.gridCell, styles.cell]} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  cell: { width: '50%' },
});
