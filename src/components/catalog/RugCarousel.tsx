import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';

import type { RugCard as RugCardData } from '@/services/api/generatedApi';

import { cardLayout } from './cardLayout';
import { RugCard } from './RugCard';

const getRugKey = (rug: RugCardData) => rug.id;

function renderItem({ item }: { item: RugCardData }) {
  return (
    <View style={cardLayout.carouselCell}>
      <RugCard rug={item} />
    </View>
  );
}

/** A row of cards that runs to both edges of the screen; it brings its own page padding. */
export const RugCarousel = memo(function RugCarousel({ rugs }: { rugs: readonly RugCardData[] }) {
  return (
    <FlashList
      horizontal
      data={rugs}
      keyExtractor={getRugKey}
      renderItem={renderItem}
      showsHorizontalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={cardLayout.list}
    />
  );
});
