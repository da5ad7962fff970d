import { Button } from '@/components/common/Button';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { EmptyWishlist } from '@/components/wishlist/EmptyWishlist';
import { SavedRugList } from '@/components/wishlist/SavedRugList';
import { WishlistHeader } from '@/components/wishlist/WishlistHeader';
import { WishlistSkeleton } from '@/components/wishlist/WishlistSkeleton';
import { useCompareSelection } from '@/hooks/wishlist/useCompareSelection';
import { useWishlistQuery } from '@/hooks/wishlist/useWishlistQuery';
import { t } from '@/i18n';
import { MIN_COMPARED_RUGS } from '@/utils/comparison';

export function WishlistScreen() {
  const query = useWishlistQuery();
  const selection = useCompareSelection();
  const { selectedRugIds } = selection;

  const header = <WishlistHeader />;
  const canCompare = selectedRugIds !== null && selectedRugIds.length >= MIN_COMPARED_RUGS;
  const compareButton = selectedRugIds && (
    <Button
      label={
        canCompare
          ? t('wishlist.compare.submit', { rugCount: selectedRugIds.length })
          : t('wishlist.compare.start')
      }
      disabled={!canCompare}
      onPress={selection.openComparison}
    />
  );
  const skeleton = (
    <Screen header={header}>
      <WishlistSkeleton />
    </Screen>
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(savedRugs) =>
        savedRugs.length > 0 ? (
          <Screen header={header} scrollable={false} bottomBar={compareButton}>
            <SavedRugList savedRugs={savedRugs} selection={selection} onRefresh={query.refetch} />
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyWishlist />
          </Screen>
        )
      }
    </QueryBoundary>
  );
}
