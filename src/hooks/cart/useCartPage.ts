import { useShop } from '@/hooks/catalog/useShop';
import { useListRefresh } from '@/hooks/common/useListRefresh';
import { selectCartLines } from '@/store/cartSlice';
import { synchronizeCart } from '@/store/cartSync';
import { useAppSelector } from '@/store/hooks';

/** The cart's lines and the shop's policy, as one query for `QueryBoundary`. */
export function useCartPage() {
  const lines = useAppSelector(selectCartLines);
  const refresh = useListRefresh(synchronizeCart);
  const shopQuery = useShop();
  const shop = shopQuery.currentData;
  const hasLines = lines.length > 0 || refresh.hasLoaded;

  return {
    refreshCart: refresh.refetch,
    query: {
      currentData: shop && hasLines ? { lines, shop } : undefined,
      error: refresh.error ?? shopQuery.error,
      isFetching: refresh.isFetching || shopQuery.isFetching,
      refetch: () => Promise.all([refresh.refetch(), shopQuery.refetch()]),
    },
  };
}
