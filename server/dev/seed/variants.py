"""The sizes of a demo rug, with their prices, stock and lead times."""

import random
from dataclasses import dataclass
from math import ceil, pi, prod

from dev.seed.construction import Construction
from kargha.catalog.enums import Shape

SizeCm = tuple[int, int]

MAX_VARIANT_COUNT = 7
# Every rug of a shape comes in its standard sizes, and in some of its optional sizes.
STANDARD_SIZES: dict[Shape, list[SizeCm]] = {
    Shape.RECTANGLE: [(60, 90), (120, 180), (160, 230), (240, 300)],
    Shape.RUNNER: [(75, 180), (75, 240), (75, 300), (75, 360)],
    Shape.ROUND: [(90, 90), (150, 150), (180, 180), (240, 240)],
    Shape.SQUARE: [(120, 120), (150, 150), (180, 180), (240, 240)],
}
OPTIONAL_SIZES: dict[Shape, list[SizeCm]] = {
    Shape.RECTANGLE: [
        (90, 150),
        (150, 210),
        (150, 240),
        (180, 270),
        (270, 360),
        (300, 420),
        (360, 450),
    ],
    Shape.RUNNER: [],
    Shape.ROUND: [(120, 120), (300, 300)],
    Shape.SQUARE: [(300, 300)],
}

TRADE_SQ_CM_PER_SQ_FT = 30 * 30
SQ_CM_PER_SQ_IN = 2.54**2
ENTRY_PRICE_DOLLARS = 89
# A smallest size that would cost up to this much sells at the entry price.
MAX_ENTRY_VALUE_DOLLARS = 125

FINISHING_WEEKS = 6
KNOTS_PER_WEAVER_WEEK = 60_000
LOOM_WIDTH_PER_WEAVER_CM = 80
MAX_WEAVER_COUNT = 4
# A size that takes this long to knot is never in stock.
NEVER_STOCKED_WEAVING_WEEKS = 22
STOCK_RANGE = (1, 14)


@dataclass(frozen=True)
class DemoVariant:
    width_cm: int
    length_cm: int
    price_cents: int
    stock: int
    lead_time_weeks: int


def plan_variants(
    shape: Shape, construction: Construction, generator: random.Random
) -> list[DemoVariant]:
    """Return four to seven variants, smallest first."""
    variants = []
    for width_cm, length_cm in choose_sizes(shape, generator):
        area_sq_cm = width_cm * length_cm * (pi / 4 if shape is Shape.ROUND else 1)
        knot_count = area_sq_cm / SQ_CM_PER_SQ_IN * construction.knots_per_sq_in
        lead_time_weeks = compute_lead_time_weeks(knot_count, width_cm)
        # The longer a rug takes to knot, the less likely the shop is to keep one ready.
        weaving_weeks = lead_time_weeks - FINISHING_WEEKS
        is_made_to_order = generator.random() < weaving_weeks / NEVER_STOCKED_WEAVING_WEEKS
        variants.append(
            DemoVariant(
                width_cm=width_cm,
                length_cm=length_cm,
                price_cents=compute_price_cents(area_sq_cm, construction.dollars_per_sq_ft),
                stock=0 if is_made_to_order else generator.randint(*STOCK_RANGE),
                lead_time_weeks=lead_time_weeks,
            )
        )
    return variants


def choose_sizes(shape: Shape, generator: random.Random) -> list[SizeCm]:
    standard_sizes, optional_sizes = STANDARD_SIZES[shape], OPTIONAL_SIZES[shape]
    max_optional_count = min(len(optional_sizes), MAX_VARIANT_COUNT - len(standard_sizes))
    optional_count = round(generator.triangular(0, max_optional_count, max_optional_count))
    sizes = standard_sizes + generator.sample(optional_sizes, optional_count)
    return sorted(sizes, key=prod)


def compute_price_cents(area_sq_cm: float, dollars_per_sq_ft: int) -> int:
    """Return a price that ends in 9 dollars."""
    value_dollars = area_sq_cm / TRADE_SQ_CM_PER_SQ_FT * dollars_per_sq_ft
    if value_dollars <= MAX_ENTRY_VALUE_DOLLARS:
        return ENTRY_PRICE_DOLLARS * 100
    return (round(value_dollars / 10) * 10 - 1) * 100


def compute_lead_time_weeks(knot_count: float, width_cm: int) -> int:
    weaver_count = min(MAX_WEAVER_COUNT, ceil(width_cm / LOOM_WIDTH_PER_WEAVER_CM))
    return round(FINISHING_WEEKS + knot_count / (KNOTS_PER_WEAVER_WEEK * weaver_count))
