"""Answers a search: interprets the text, applies the chosen filters and explains the result."""

from dataclasses import replace

from kargha.catalog.categories import list_category_tiles
from kargha.catalog.schemas import CategoryTile
from kargha.search import criteria
from kargha.search.facets import build_facets
from kargha.search.interpretation import interpret_text
from kargha.search.listing import list_items
from kargha.search.nearest_size import find_nearest_size
from kargha.search.parser import remove_term
from kargha.search.relaxation import Match, find_match
from kargha.search.schemas import (
    QueryInterpretation,
    QueryTerm,
    SearchQuery,
    SearchResults,
    SortOrder,
    TermStatus,
)
from kargha.search.terms import ParsedQuery, Term, TermKind

MAX_NEARBY_CATEGORY_COUNT = 4


def search_catalog(query: SearchQuery) -> SearchResults:
    parsed_query, filters, ranking, is_size_unsold = interpret_text(query.q)
    nearest_size = find_nearest_size(filters) if is_size_unsold and not query.size_band else None
    if nearest_size:
        filters = replace(filters, width_cm=nearest_size.width_cm, length_cm=nearest_size.length_cm)

    chosen_filters = criteria.build_chosen_filters(query)
    chosen_kinds = criteria.list_active_kinds(chosen_filters)
    filters = criteria.copy_kinds(filters, chosen_filters, chosen_kinds)
    parsed_kinds = {term.kind for term in parsed_query.terms if not term.is_negated}
    filtering_kinds = parsed_kinds.intersection(criteria.list_active_kinds(filters))
    match = find_match(filters, ranking, filtering_kinds.difference(chosen_kinds))

    is_low_price_first = query.sort == SortOrder.RELEVANCE and TermKind.LOW_PRICE in parsed_kinds
    sort = SortOrder.PRICE_ASC if is_low_price_first else query.sort
    statuses = dict.fromkeys(chosen_kinds, TermStatus.OVERRIDDEN)
    statuses |= dict.fromkeys(match.dropped_kinds, TermStatus.DROPPED)
    return SearchResults(
        items=list_items(match.filters, ranking, sort, query) if match.total_count else [],
        total_count=match.total_count,
        next_cursor=query.get_next_cursor(match.total_count),
        facets=build_facets(match.facet_counts),
        parsed_query=_describe_query(parsed_query, statuses),
        nearest_size=nearest_size if match.filters.length_cm else None,
        nearby_categories=[] if match.total_count else _list_nearby_categories(match),
    )


def _describe_query(
    parsed_query: ParsedQuery, statuses: dict[TermKind, TermStatus]
) -> QueryInterpretation:
    def describe_term(term: Term) -> QueryTerm:
        status = None if term.is_negated else statuses.get(term.kind)
        return QueryTerm(
            kind=term.kind,
            value=term.value,
            is_negated=term.is_negated,
            status=status or TermStatus.APPLIED,
            query_without_term=remove_term(parsed_query, term),
        )

    return QueryInterpretation.model_validate(
        {
            **vars(parsed_query),
            "colors": parsed_query.get_values(TermKind.COLOR),
            "shapes": parsed_query.get_values(TermKind.SHAPE),
            "materials": parsed_query.get_values(TermKind.MATERIAL),
            "category_ids": parsed_query.get_values(TermKind.CATEGORY),
            "room_type": next(iter(parsed_query.get_values(TermKind.ROOM)), None),
            "keywords": parsed_query.get_values(TermKind.KEYWORD),
            "terms": [describe_term(term) for term in parsed_query.terms],
        }
    )


def _list_nearby_categories(match: Match) -> list[CategoryTile]:
    """Prefer categories that pass the other filters, then those related to the requested ones."""
    requested_ids = match.filters.category_ids or []
    skipped_ids = requested_ids + (match.filters.excluded_category_ids or [])
    tiles = list_category_tiles()
    related_ids = {
        related_id
        for tile in tiles
        if tile.id in requested_ids
        for related_id in tile.related_category_ids
    }
    nearby_tiles = sorted(
        (tile for tile in tiles if tile.id not in skipped_ids),
        key=lambda tile: (
            match.facet_counts["category_ids", tile.id] == 0,
            tile.id not in related_ids,
        ),
    )
    return nearby_tiles[:MAX_NEARBY_CATEGORY_COUNT]
