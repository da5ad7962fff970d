"""What a query's text asks for, given the names, SKUs and sizes in the catalog."""

from dataclasses import replace
from typing import NamedTuple

from kargha.search.criteria import Filters, Ranking, build_parsed_filters, build_ranking
from kargha.search.lookup import CatalogFacts, fetch_catalog_facts
from kargha.search.normalization import clean_text
from kargha.search.parser import parse_as_keywords, parse_query
from kargha.search.terms import ParsedQuery, TermKind


class Interpretation(NamedTuple):
    parsed_query: ParsedQuery
    filters: Filters
    ranking: Ranking
    is_size_unsold: bool = False


def interpret_text(query_text: str) -> Interpretation:
    text = clean_text(query_text)
    parsed_query = parse_query(query_text)
    filters = build_parsed_filters(parsed_query)
    # "blue" means the color even if a rug has that name.
    is_filter_name = any(
        term.value == text and term.kind != TermKind.KEYWORD for term in parsed_query.terms
    )
    if not text or is_filter_name:
        return Interpretation(parsed_query, filters, build_ranking(parsed_query))

    facts = fetch_catalog_facts(text, parsed_query, filters)
    if facts.variant_id:
        return Interpretation(ParsedQuery(text), Filters(variant_id=facts.variant_id), Ranking())
    if facts.exact_rug_ids:
        name_query = parse_as_keywords(text)
        name_filters = build_parsed_filters(name_query)
        return Interpretation(name_query, name_filters, _build_name_ranking(name_query, facts))
    ranking = _build_name_ranking(parsed_query, facts)
    return Interpretation(parsed_query, filters, ranking, facts.is_size_unsold)


def _build_name_ranking(parsed_query: ParsedQuery, facts: CatalogFacts) -> Ranking:
    return replace(
        build_ranking(parsed_query),
        named_rug_ids=facts.exact_rug_ids or facts.similar_rug_ids or None,
        named_category_ids=facts.category_ids or None,
    )
