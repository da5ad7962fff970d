"""The result count and the count of every facet value."""

from collections import Counter
from collections.abc import Mapping
from typing import Any

from kargha.catalog.materials import BIT_BY_MATERIAL
from kargha.catalog.sizes import BIT_BY_SIZE_BAND
from kargha.core.database import db
from kargha.search.criteria import Filters, Ranking, build_parameters
from kargha.search.facet_statement import FACET_NAMES, build_facet_statement
from kargha.search.schemas import Facets

# Counts by facet name and value.
FacetCounts = Counter[tuple[str, str]]

_MASK_BITS_BY_FACET: dict[str, Mapping[Any, int]] = {
    "materials": BIT_BY_MATERIAL,
    "size_bands": BIT_BY_SIZE_BAND,
}


def count_facets(filters: Filters, ranking: Ranking) -> FacetCounts:
    statement = build_facet_statement(filters.needs_variant_rows, filters.narrows_size_bands)
    rows = db.session.connection().execute(statement, build_parameters(filters, ranking)).all()
    counts = FacetCounts()
    for *group_keys, rug_count in rows:
        for facet_name, group_key in zip(FACET_NAMES, group_keys, strict=True):
            if group_key is not None:
                for value in _expand_group_key(facet_name, group_key):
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
    counts_by_facet: dict[str, list[dict[str, object]]] = {name: [] for name in FACET_NAMES}
    for (facet_name, value), count in sorted(counts.items()):
        counts_by_facet[facet_name].append({"value": value, "count": count})
    return Facets.model_validate(counts_by_facet)


def _expand_group_key(facet_name: str, group_key: str | list[str] | int) -> set[str]:
    """`group_key` is one facet value, an array of values or a bit mask of values."""
    if isinstance(group_key, int):
        return {value for value, bit in _MASK_BITS_BY_FACET[facet_name].items() if group_key & bit}
    return {group_key} if isinstance(group_key, str) else set(group_key)
