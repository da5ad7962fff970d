import { StyleSheet } from 'react-native';

import { SkeletonGroup } from '@/components/common/SkeletonGroup';

import { cardLayout } from './cardLayout';
import { RugCardSkeleton } from './RugCardSkeleton';

const CARD_COUNT = 3;

export function RugCarouselSkeleton() {
  return (
    <SkeletonGroup style={[cardLayout.list, styles.row]}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <RugCardSkeleton key={index} style={cardLayout.carouselCell} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', overflow: 'hidden' } });
