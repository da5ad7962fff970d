import json
from pathlib import Path

import pytest

from kargha.cart.pricing import DISCOUNT_TIERS, CartPricing, DiscountTier, compute_cart_pricing

# src/utils/__tests__/pricing.test.ts reads the same file.
DISCOUNT_CASES = json.loads(Path(__file__).with_name("discount_cases.json").read_text())


def test_shared_cases_use_the_served_tiers():
    case_tiers = tuple(
        DiscountTier(tier["minSubtotalCents"], tier["discountPct"])
        for tier in DISCOUNT_CASES["tiers"]
    )

    assert case_tiers == DISCOUNT_TIERS


@pytest.mark.parametrize("case", DISCOUNT_CASES["cases"], ids=lambda case: case["name"])
def test_discount_matches_shared_case(case):
    assert compute_cart_pricing(case["subtotalCents"]) == CartPricing(
        subtotal_cents=case["subtotalCents"],
        discount_pct=case["discountPct"],
        discount_cents=case["discountCents"],
        total_cents=case["totalCents"],
    )
