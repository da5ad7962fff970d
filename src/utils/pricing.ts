/** The tiered discount, for display. The server applies the same rule and its value is final. */

export interface DiscountTier {
  minSubtotalCents: number;
  discountPct: number;
}

export interface CartPricing {
  subtotalCents: number;
  discountPct: number;
  discountCents: number;
  totalCents: number;
  /** Null once the subtotal reaches the highest tier. */
  nextTier: { discountPct: number; remainingCents: number } | null;
}

/** `tiers` must be in ascending order, as the server sends them. */
export function computeCartPricing(
  subtotalCents: number,
  tiers: readonly DiscountTier[],
): CartPricing {
  const reachedTiers = tiers.filter((tier) => subtotalCents >= tier.minSubtotalCents);
  const nextTier = tiers[reachedTiers.length];
  const discountPct = reachedTiers.at(-1)?.discountPct ?? 0;
  const discountCents = Math.floor((subtotalCents * discountPct + 50) / 100);

  return {
    subtotalCents,
    discountPct,
    discountCents,
    totalCents: subtotalCents - discountCents,
    nextTier: nextTier
      ? {
          discountPct: nextTier.discountPct,
          remainingCents: nextTier.minSubtotalCents - subtotalCents,
        }
      : null,
  };
}
