import { useListRefresh } from '@/hooks/common/useListRefresh';
import { synchronizeWishlist } from '@/store/wishlistSync';

import { useSavedRugs } from './useWishlist';

/** The saved rugs, as a query for `QueryBoundary`. */
export function useWishlistQuery() {
  const savedRugs = useSavedRugs();
  const { hasLoaded, ...refresh } = useListRefresh(synchronizeWishlist);
  return { ...refresh, currentData: savedRugs.length > 0 || hasLoaded ? savedRugs : undefined };
}
