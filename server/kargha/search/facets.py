"""The result count and every facet count, in one statement and one pass over the rugs.

A facet is counted under all filters but its own, so that it shows what choosing a value gives.
"""

from collections import Counter
from functools import cache
from itertools import combinations
from typing import Any

from sqlalchemy import (
    CTE,
    CompoundSelect,
    Select,
    and_,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import array

from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.search import conditions
from kargha.search.criteria import Filters, Ranking
from kargha.search.schemas import FacetCount, Facets

# Counts by facet name and value.
FacetCounts = Counter[tuple[str, str]]

IN_STOCK_KEY = ("in_stock", "true")

_ARRAY_FACETS = ("materials", "category_ids")
_RUG_FACET_COLUMNS = {
    "colors": Rug.color_family,
    "shapes": Rug.shape,
    "materials": Rug.materials,
    "category_ids": Rug.style_category_ids,
}


def count_facets(filters: Filters, ranking: Ranking) -> FacetCounts:
    statement = _build_statement(filters.has_variant_filter)
    counts = FacetCounts()
    rows = db.session.connection().execute(statement, vars(filters) | vars(ranking))
    for facet_name, values, rug_count in rows:
        for value in set(values):
            counts[facet_name, value] += rug_count
    return counts


def get_total_count(counts: FacetCounts, filters: Filters) -> int:
    """A rug has exactly one color, so the counts of the chosen colors add up to the total."""
    return sum(
        count
        for (facet_name, value), count in counts.items()
        if facet_name == "colors" and (filters.colors is None or value in filters.colors)
    )


def build_facets(counts: FacetCounts) -> Facets:
    def list_counts(name: str) -> list[FacetCount]:
        return [
            FacetCount(value=value, count=count)
            for (facet_name, value), count in sorted(counts.items())
            if facet_name == name
        ]

    return Facets(
        colors=list_counts("colors"),
        shapes=list_counts("shapes"),
        materials=list_counts("materials"),
        size_bands=list_counts("size_bands"),
        category_ids=list_counts("category_ids"),
        in_stock_count=counts[IN_STOCK_KEY],
    )


@cache
def _build_statement(has_variant_filter: bool) -> CompoundSelect[*tuple[Any, ...]]:
    candidates = _build_candidates(has_variant_filter)
    return union_all(
        *(_count_rug_facet(candidates, name) for name in _RUG_FACET_COLUMNS),
        *_count_variant_facets(candidates),
    )


def _build_candidates(has_variant_filter: bool) -> CTE:
    """The rugs that fail at most one faceted filter, with a flag for each filter."""
    faceted = conditions.FACETED_RUG_CONDITIONS
    has_variant = exists().where(RugVariant.rug_id == Rug.id, conditions.VARIANT_CONDITION)
    return (
        select(
            Rug.id,
            *(column.label(name) for name, column in _RUG_FACET_COLUMNS.items()),
            *(condition.label(f"passes_{name}") for name, condition in faceted.items()),
            (has_variant if has_variant_filter else true()).label("has_variant"),
        )
        .where(
            conditions.FIXED_RUG_CONDITION,
            *(or_(first, second) for first, second in combinations(faceted.values(), 2)),
        )
        .cte("candidates")
    )


def _pass_other_filters(candidates: CTE, facet_name: str | None = None) -> conditions.Condition:
    return and_(
        *(candidates.c[f"passes_{name}"] for name in _RUG_FACET_COLUMNS if name != facet_name)
    )


def _count_rug_facet(candidates: CTE, name: str) -> Select[*tuple[Any, ...]]:
    column = candidates.c[name]
    values = column if name in _ARRAY_FACETS else array([column])
    return (
        select(literal(name), cast(values, conditions.TEXT_ARRAY), func.count())
        .where(candidates.c.has_variant, _pass_other_filters(candidates, name))
        .group_by(column)
    )


def _count_variant_facets(candidates: CTE) -> list[Select[*tuple[Any, ...]]]:
    variants = (
        select(
            RugVariant.rug_id,
            conditions.VARIANT_SIZE_BAND.label("size_band"),
            conditions.STOCK_CONDITION.label("passes_stock"),
            and_(conditions.SIZE_CONDITION, RugVariant.stock > 0).label("is_in_stock"),
        )
        .join(candidates, candidates.c.id == RugVariant.rug_id)
        .where(_pass_other_filters(candidates), conditions.FIXED_VARIANT_CONDITION)
        .cte("variants")
    )
    rug_count = func.count(variants.c.rug_id.distinct())
    facet_name, value = IN_STOCK_KEY
    return [
        select(literal("size_bands"), array([variants.c.size_band]), rug_count)
        .where(variants.c.passes_stock)
        .group_by(variants.c.size_band),
        select(literal(facet_name), array([value]), rug_count).where(variants.c.is_in_stock),
    ]
