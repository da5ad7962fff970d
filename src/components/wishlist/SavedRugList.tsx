import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import type { CompareSelection } from '@/hooks/wishlist/useCompareSelection';
import { useSavedRugActions } from '@/hooks/wishlist/useSavedRugActions';
import { spacing } from '@/theme';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { SavedRugRow } from './SavedRugRow';
import { SelectableRugRow } from './SelectableRugRow';
import { SizeChoiceSheet } from './SizeChoiceSheet';
import { WishlistListHeader } from './WishlistListHeader';

interface SavedRugListProps {
  savedRugs: StoredSavedRug[];
  selection: CompareSelection;
  onRefresh: () => unknown;
}

const RowSeparator = () => <Divider style={styles.separator} />;

export function SavedRugList({ savedRugs, selection, onRefresh }: SavedRugListProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  const { bottom } = useScreenInsets();
  const { rugAwaitingSize, moveToCart, moveVariantToCart, cancelSizeChoice, removeWithUndo } =
    useSavedRugActions();
  const { selectedRugIds, toggleRug } = selection;

  return (
    <>
      <FlashList
        data={savedRugs}
        keyExtractor={({ rug }) => rug.id}
        renderItem={({ item }) =>
          selectedRugIds ? (
            <SelectableRugRow
              savedRug={item}
              isSelected={selectedRugIds.includes(item.rug.id)}
              onToggle={toggleRug}
            />
          ) : (
            <SavedRugRow savedRug={item} onMoveToCart={moveToCart} onRemove={removeWithUndo} />
          )
        }
        refreshControl={<RefreshControl {...refreshProps} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={<WishlistListHeader savedRugs={savedRugs} selection={selection} />}
        // A rug saved on another screen must appear at the top, not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.page,
          paddingBottom: bottom + spacing.xl,
        }}
      />
      {rugAwaitingSize && (
        <SizeChoiceSheet
          rug={rugAwaitingSize.rug}
          onSelect={(variant) => moveVariantToCart(rugAwaitingSize, variant)}
          onClose={cancelSizeChoice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ separator: { marginVertical: spacing.lg } });
