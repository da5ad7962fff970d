import { useShop } from '@/hooks/catalog/useShop';
import { computeCartPricing } from '@/utils/pricing';

import { useCartSubtotalCents } from './useCart';

/** Returns what one more item at `priceCents` would cost, given the cart's discount with it. */
export function useDiscountedPrice(priceCents: number) {
  const tiers = useShop().data?.discountTiers ?? [];
  const { discountPct } = computeCartPricing(useCartSubtotalCents() + priceCents, tiers);
  const { totalCents } = computeCartPricing(priceCents, [{ minSubtotalCents: 0, discountPct }]);
  return { discountPct, discountedPriceCents: totalCents };
}
