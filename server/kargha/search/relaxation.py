"""Drops parsed terms, least important first, until some rug matches."""

from dataclasses import dataclass

from kargha.search.criteria import Filters, Ranking, copy_kinds
from kargha.search.facets import FacetCounts, count_facets, get_total_count
from kargha.search.terms import TermKind

# In order of rising importance. Prices and negations are never dropped.
DROPPABLE_KINDS = (
    TermKind.KEYWORD,
    TermKind.NEED,
    TermKind.CATEGORY,
    TermKind.MATERIAL,
    TermKind.COLOR,
    TermKind.IN_STOCK,
    TermKind.SIZE_BAND,
    TermKind.SIZE,
    TermKind.SHAPE,
)


@dataclass(frozen=True)
class Match:
    filters: Filters
    dropped_kinds: list[TermKind]
    total_count: int
    facet_counts: FacetCounts


def find_match(filters: Filters, ranking: Ranking, parsed_kinds: set[TermKind]) -> Match:
    """Try `filters`, then without each one of `parsed_kinds`, then without more of them."""
    kinds = [kind for kind in DROPPABLE_KINDS if kind in parsed_kinds]
    attempts = [[], *([kind] for kind in kinds), *(kinds[:end] for end in range(2, len(kinds) + 1))]
    facet_counts = FacetCounts()
    for dropped_kinds in attempts:
        relaxed_filters = copy_kinds(filters, Filters(), dropped_kinds)
        if dropped_kinds and relaxed_filters == Filters():
            # The whole catalog is no answer to a query.
            continue
        counts = count_facets(relaxed_filters, ranking)
        # Choosing a facet value repeats these attempts and stops at its first nonzero count.
        facet_counts = FacetCounts({**+counts, **facet_counts})
        if total_count := get_total_count(counts, relaxed_filters):
            return Match(relaxed_filters, dropped_kinds, total_count, facet_counts)
    return Match(filters, [], 0, facet_counts)
