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
    Integer,
    Select,
    Text,
    cast,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import array

from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.sizes import BIT_BY_SIZE_BAND
from kargha.core.database import db
from kargha.search import conditions
from kargha.search.criteria import Filters, Ranking, build_parameters
from kargha.search.schemas import FacetCount, Facets

# Counts by facet name and value.
FacetCounts = Counter[tuple[str, str]]

_ARRAY_FACETS = ("materials", "category_ids")
_RUG_FACET_COLUMNS = {
    "colors": Rug.color_family,
    "shapes": Rug.shape,
    "materials": Rug.materials,
    "category_ids": Rug.style_category_ids,
}
_FACET_NAMES = (*_RUG_FACET_COLUMNS, "size_bands")


def count_facets(filters: Filters, ranking: Ranking) -> FacetCounts:
    statement = _build_statement(filters.needs_variant_rows, filters.narrows_size_bands)
    counts = FacetCounts()
    rows = db.session.connection().execute(statement, build_parameters(filters, ranking)).all()
    for facet_name, values, rug_count in rows:
        for value in _expand_size_band_mask(values) if facet_name == "size_bands" else set(values):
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
    counts_by_facet: dict[str, list[FacetCount]] = {name: [] for name in _FACET_NAMES}
    for (facet_name, value), count in sorted(counts.items()):
        counts_by_facet[facet_name].append(FacetCount(value=value, count=count))
    return Facets.model_validate(counts_by_facet)


def _expand_size_band_mask(values: list[str]) -> set[str]:
    return {band.value for band, bit in BIT_BY_SIZE_BAND.items() if int(values[0]) & bit}


@cache
def _build_statement(
    needs_variant_rows: bool, narrows_size_bands: bool
) -> CompoundSelect[*tuple[Any, ...]]:
    """Count the rugs by their combination of facet values, then add up the combinations.

    There are only hundreds of combinations, so each facet is cheap at any catalog size.
    """
    rugs = _add_size_columns(_select_rugs(), needs_variant_rows, narrows_size_bands).subquery()
    rug_count = cast(func.count(), Integer).label("rug_count")
    groups = select(*rugs.c, rug_count).group_by(*rugs.c).cte("rug_groups")
    return union_all(*(_count_facet(groups, name) for name in _FACET_NAMES))


def _select_rugs() -> Select[*tuple[Any, ...]]:
    """Each rug's facet values, and whether it passes the filter of each."""
    faceted = conditions.FACETED_RUG_CONDITIONS
    return select(
        *(column.label(name) for name, column in _RUG_FACET_COLUMNS.items()),
        *(condition.label(f"passes_{name}") for name, condition in faceted.items()),
    ).where(
        conditions.FIXED_RUG_CONDITION,
        # A rug that fails two filters counts in no facet.
        *(or_(first, second) for first, second in combinations(faceted.values(), 2)),
    )


def _add_size_columns(
    rugs: Select[*tuple[Any, ...]], needs_variant_rows: bool, narrows_size_bands: bool
) -> Select[*tuple[Any, ...]]:
    if narrows_size_bands:
        sizes = _summarize_variants().subquery()
        return rugs.add_columns(sizes.c.size_bands, sizes.c.passes_size_bands).join_from(
            Rug, sizes, sizes.c.rug_id == Rug.id
        )
    passes_size = (
        conditions.HAS_MATCHING_VARIANT
        if needs_variant_rows
        else conditions.SIZE_BAND_MASK_CONDITION
    )
    return rugs.add_columns(
        Rug.size_band_mask.label("size_bands"), passes_size.label("passes_size_bands")
    )


def _summarize_variants() -> Select[*tuple[Any, ...]]:
    """The counterpart of Rug.size_band_mask over the variants that pass price and stock."""
    return (
        select(
            RugVariant.rug_id,
            func.bit_or(conditions.VARIANT_SIZE_BAND_BIT).label("size_bands"),
            func.bool_or(conditions.SIZE_CONDITION).label("passes_size_bands"),
        )
        .where(conditions.FIXED_VARIANT_CONDITION)
        .group_by(RugVariant.rug_id)
    )


def _count_facet(groups: CTE, name: str) -> Select[*tuple[Any, ...]]:
    column = groups.c[name]
    values = (
        cast(column, conditions.TEXT_ARRAY)
        if name in _ARRAY_FACETS
        else array([cast(column, Text)])
    )
    return (
        select(literal(name), values, func.sum(groups.c.rug_count))
        .where(*(groups.c[f"passes_{other}"] for other in _FACET_NAMES if other != name))
        .group_by(column)
    )
