"""The statement that counts every facet in one pass over the rugs.

A facet is counted under all filters but its own, so that it shows what choosing a value gives. A
rug therefore counts in every facet if it fails no filter, and in one if it fails only that filter.
"""

from functools import cache, reduce
from operator import add
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, Subquery, any_, case, func, select
from sqlalchemy.dialects.postgresql import array

from kargha.catalog.models import Rug, RugVariant
from kargha.search import conditions

FACET_NAMES = ("colors", "shapes", "materials", "category_ids", "size_bands")

_FAILURE_BIT_BY_FACET = {name: 1 << index for index, name in enumerate(FACET_NAMES)}


@cache
def build_facet_statement(
    needs_variant_rows: bool, narrows_size_bands: bool
) -> Select[*tuple[Any, ...]]:
    """Select a column for each of FACET_NAMES, and a rug count.

    Each column is its own grouping set, so the others are NULL in its rows. `materials` and
    `size_bands` hold bit masks, and `category_ids` holds arrays.
    """
    rugs = _select_rugs(needs_variant_rows, narrows_size_bands)
    failure_mask = rugs.c.failure_mask
    counted_values = (
        select(
            *(
                case((failure_mask.bitwise_and(~bit) == 0, rugs.c[name])).label(name)
                for name, bit in _FAILURE_BIT_BY_FACET.items()
            )
        )
        .where(failure_mask == any_(array([0, *_FAILURE_BIT_BY_FACET.values()])))
        .subquery()
    )
    return select(counted_values, func.count()).group_by(func.grouping_sets(*counted_values.c))


def _select_rugs(needs_variant_rows: bool, narrows_size_bands: bool) -> Subquery:
    """Each rug's facet values, and the bits of the facets whose filters it fails."""
    rugs = select(
        Rug.color_family.label("colors"),
        Rug.shape.label("shapes"),
        Rug.material_mask.label("materials"),
        Rug.style_category_ids.label("category_ids"),
    ).where(conditions.FIXED_RUG_CONDITION)

    size_band_mask: SQLColumnExpression[int] = Rug.size_band_mask
    passes_size = conditions.SIZE_BAND_MASK_CONDITION
    if narrows_size_bands:
        summaries = _summarize_variants()
        rugs = rugs.join_from(Rug, summaries, summaries.c.rug_id == Rug.id)
        size_band_mask, passes_size = summaries.c.size_band_mask, summaries.c.passes_size
    elif needs_variant_rows:
        passes_size = conditions.HAS_MATCHING_VARIANT

    condition_by_facet = conditions.FACETED_RUG_CONDITIONS | {"size_bands": passes_size}
    failure_bits = (
        case((condition_by_facet[name], 0), else_=bit)
        for name, bit in _FAILURE_BIT_BY_FACET.items()
    )
    rugs = rugs.add_columns(
        size_band_mask.label("size_bands"), reduce(add, failure_bits).label("failure_mask")
    )
    # Without OFFSET, PostgreSQL evaluates the filters again for each use of failure_mask.
    return rugs.offset(0).subquery()


def _summarize_variants() -> Subquery:
    """The counterpart of Rug.size_band_mask over the variants that pass price and stock."""
    return (
        select(
            RugVariant.rug_id,
            func.bit_or(RugVariant.size_band_bit).label("size_band_mask"),
            func.bool_or(conditions.SIZE_CONDITION).label("passes_size"),
        )
        .where(conditions.FIXED_VARIANT_CONDITION)
        .group_by(RugVariant.rug_id)
        # In index order, neither the aggregate nor the join with the rugs needs a hash table.
        .order_by(RugVariant.rug_id)
        .subquery()
    )
