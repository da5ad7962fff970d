import { useGetShopQuery } from '@/services/api/generatedApi';

/** Returns the query for the discount tiers and the shop's policies. */
export function useShop() {
  return useGetShopQuery();
}
