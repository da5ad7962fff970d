import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { spacing } from '@/theme';

import { cardLayout } from './cardLayout';
import { RugCard, type RugCardData } from './RugCard';
import { useGridColumnCount } from './useGridColumnCount';

interface RugGridProps<Rug> extends Omit<FlashListProps<Rug>, 'data' | 'renderItem'> {
  rugs: readonly Rug[];
  /** Keep its identity stable; a new function renders every mounted cell again. */
  renderCard?: (rug: Rug) => ReactElement;
  ref?: Ref<FlashListRef<Rug>>;
}

const renderDefaultCard = (rug: RugCardData) => <RugCard rug={rug} />;
const getRugKey = (rug: RugCardData) => rug.id;

/** A recycling grid that fills a non-scrollable Screen. */
export function RugGrid<Rug extends RugCardData>({
  rugs,
  renderCard = renderDefaultCard,
  ...listProps
}: RugGridProps<Rug>) {
  const { bottom } = useScreenInsets();
  const columnCount = useGridColumnCount();
  const renderItem = useCallback(
    ({ item }: { item: Rug }) => <View style={cardLayout.gridCell}>{renderCard(item)}</View>,
    [renderCard],
  );

  return (
    <FlashList
      data={rugs}
      numColumns={columnCount}
      keyExtractor={getRugKey}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // New results start at the top, even when they contain a rug that was on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        cardLayout.list,
        cardLayout.grid,
        { paddingBottom: bottom + spacing.lg },
      ]}
      ListHeaderComponentStyle={cardLayout.gridInset}
      ListFooterComponentStyle={cardLayout.gridInset}
      {...listProps}
    />
  );
}
