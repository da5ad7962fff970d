import { useListRefresh } from '@/hooks/common/useListRefresh';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { wishlist } from '@/store/wishlistSlice';
import { synchronizeWishlist } from '@/store/wishlistSync';

import { useSavedRugs } from './useWishlist';

/** The saved rugs, as a query for `QueryBoundary`. */
export function useWishlistQuery() {
  const savedRugs = useSavedRugs();
  const { hasLoaded, ...refresh } = useListRefresh(synchronizeWishlist);
  return { ...refresh, currentData: savedRugs.length > 0 || hasLoaded ? savedRugs : undefined };
}

/** The number of a guest's rugs that did not fit into the account's wishlist. */
export function useWishlistOmission() {
  const dispatch = useAppDispatch();
  return {
    omittedCount: useAppSelector((state) => wishlist.selectState(state).omittedCount),
    dismissOmission: () => dispatch(wishlist.actions.omissionDismissed()),
  };
}
