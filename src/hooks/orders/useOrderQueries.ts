import { useGetOrderQuery } from '@/services/api/generatedApi';
import { useListOrderPagesInfiniteQuery } from '@/services/api/ordersApi';

import { useOrderUpdates } from './useOrderUpdates';

const FRESH_DATA_OPTIONS = { refetchOnFocus: true, refetchOnMountOrArgChange: true };

export function useOrderPages() {
  useOrderUpdates();
  return useListOrderPagesInfiniteQuery(undefined, FRESH_DATA_OPTIONS);
}

export function useOrder(orderId: string) {
  useOrderUpdates();
  return useGetOrderQuery({ orderId }, FRESH_DATA_OPTIONS);
}
