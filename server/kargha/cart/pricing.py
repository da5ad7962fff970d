"""The tiered discount. `src/utils/pricing.ts` applies the same rule to the tiers served here."""

from dataclasses import dataclass


@dataclass(frozen=True)
class DiscountTier:
    min_subtotal_cents: int
    discount_pct: int


@dataclass(frozen=True)
class CartPricing:
    subtotal_cents: int
    discount_pct: int
    discount_cents: int
    total_cents: int


DISCOUNT_TIERS = (
    DiscountTier(min_subtotal_cents=50_000, discount_pct=10),
    DiscountTier(min_subtotal_cents=100_000, discount_pct=20),
    DiscountTier(min_subtotal_cents=200_000, discount_pct=30),
)


def compute_cart_pricing(subtotal_cents: int) -> CartPricing:
    """Apply the highest tier that `subtotal_cents` reaches, rounding the discount half up."""
    discount_pct = max(
        (tier.discount_pct for tier in DISCOUNT_TIERS if subtotal_cents >= tier.min_subtotal_cents),
        default=0,
    )
    # Integer arithmetic, because round() rounds half to even.
    discount_cents = (subtotal_cents * discount_pct + 50) // 100
    return CartPricing(
        subtotal_cents=subtotal_cents,
        discount_pct=discount_pct,
        discount_cents=discount_cents,
        total_cents=subtotal_cents - discount_cents,
    )
