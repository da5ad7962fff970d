"""One page of rug cards, and the number of rugs that pass the filters."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import (
    Row,
    Select,
    asc,
    bindparam,
    desc,
    func,
    select,
    true,
)

from kargha.catalog.cards import CARD_COLUMNS, get_card_fields
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.core.pagination import PageQuery
from kargha.search import conditions
from kargha.search.criteria import Filters, Ranking, build_chosen_filters, build_parameters
from kargha.search.relevance import RELEVANCE_SCORE
from kargha.search.schemas import MatchedVariant, RugListItem, RugListPage, RugListQuery, SortOrder

_VARIANT_COLUMNS = {
    "variant_id": RugVariant.id,
    "width_cm": RugVariant.width_cm,
    "length_cm": RugVariant.length_cm,
    "price_cents": RugVariant.price_cents,
}
_SORT_KEYS = {
    SortOrder.RELEVANCE: Rug.featured_rank,
    SortOrder.PRICE_ASC: Rug.from_price_cents,
    SortOrder.PRICE_DESC: Rug.from_price_cents,
    SortOrder.NEWEST: Rug.published_at,
}


def list_rug_page(query: RugListQuery) -> RugListPage:
    filters = build_chosen_filters(query)
    statement = _build_counted_page_statement(
        query.sort, filters.selects_variant, filters.needs_variant_rows
    )
    rows = _fetch_rows(statement, filters, Ranking(), query)
    total_count = rows[0].total_count if rows else _count_rugs(filters)
    return RugListPage(
        items=[_build_item(row, filters.selects_variant) for row in rows],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


def list_items(
    filters: Filters, ranking: Ranking, sort: SortOrder, page: PageQuery
) -> list[RugListItem]:
    statement = _build_page_statement(sort, filters.selects_variant, ranking != Ranking())
    rows = _fetch_rows(statement, filters, ranking, page)
    return [_build_item(row, filters.selects_variant) for row in rows]


def _fetch_rows(
    statement: Select[*tuple[Any, ...]], filters: Filters, ranking: Ranking, page: PageQuery
) -> Sequence[Row[Any]]:
    parameters = build_parameters(filters, ranking) | {"offset": page.offset, "limit": page.limit}
    return db.session.connection().execute(statement, parameters).all()


def _count_rugs(filters: Filters) -> int:
    statement = _build_count_statement(filters.needs_variant_rows)
    return db.session.execute(statement, build_parameters(filters, Ranking())).scalar_one()


def _build_item(row: Row[Any], has_variant: bool) -> RugListItem:
    fields = get_card_fields(row)
    if has_variant:
        fields["from_price_cents"] = row.price_cents
        fields["matched_variant"] = MatchedVariant(
            id=row.variant_id, width_cm=row.width_cm, length_cm=row.length_cm
        )
    return RugListItem.model_validate(fields)


@cache
def _build_count_statement(needs_variant_rows: bool) -> Select[int]:
    statement = select(func.count()).select_from(Rug).where(conditions.RUG_CONDITION)
    return statement.where(conditions.HAS_MATCHING_VARIANT) if needs_variant_rows else statement


@cache
def _build_counted_page_statement(
    sort: SortOrder, selects_variant: bool, needs_variant_rows: bool
) -> Select[*tuple[Any, ...]]:
    """Each row also has the total count, which saves a round trip unless the page is empty."""
    total_count = _build_count_statement(needs_variant_rows).correlate(None).label("total_count")
    return _build_page_statement(sort, selects_variant, is_ranked=False).add_columns(total_count)


@cache
def _build_page_statement(
    sort: SortOrder, selects_variant: bool, is_ranked: bool
) -> Select[*tuple[Any, ...]]:
    """Choose the page from the narrow covering indexes, then read only its rows from the tables."""
    matches = _select_matches(sort, selects_variant)
    # The id ends every order, so that pages never repeat or skip a rug.
    direction = desc if sort in (SortOrder.PRICE_DESC, SortOrder.NEWEST) else asc
    order = [(direction, "sort_key"), (direction, "id")]
    if is_ranked and sort == SortOrder.RELEVANCE:
        matches = matches.add_columns(RELEVANCE_SCORE.label("score"))
        order.insert(0, (desc, "score"))
    page = (
        matches.order_by(*(sort_by(matches.selected_columns[name]) for sort_by, name in order))
        .offset(bindparam("offset"))
        .limit(bindparam("limit"))
        .subquery()
    )
    cards = select(*CARD_COLUMNS).join_from(page, Rug, Rug.id == page.c.id)
    if selects_variant:
        variant = _select_cheapest_variant().lateral()
        cards = cards.add_columns(*variant.c).join(variant, true())
    return cards.order_by(*(sort_by(page.c[name]) for sort_by, name in order))


def _select_matches(sort: SortOrder, selects_variant: bool) -> Select[*tuple[Any, ...]]:
    """The id and the sort key of each rug that passes the filters."""
    rugs = select(Rug.id).where(conditions.RUG_CONDITION)
    if selects_variant and sort in (SortOrder.PRICE_ASC, SortOrder.PRICE_DESC):
        return (
            rugs.add_columns(func.min(RugVariant.price_cents).label("sort_key"))
            .join_from(Rug, RugVariant)
            .where(conditions.VARIANT_CONDITION)
            .group_by(Rug.id)
        )
    rugs = rugs.add_columns(_SORT_KEYS[sort].label("sort_key"))
    return rugs.where(conditions.HAS_MATCHING_VARIANT) if selects_variant else rugs


def _select_cheapest_variant() -> Select[*tuple[Any, ...]]:
    return (
        select(*(column.label(name) for name, column in _VARIANT_COLUMNS.items()))
        .where(RugVariant.rug_id == Rug.id, conditions.VARIANT_CONDITION)
        .order_by(RugVariant.price_cents, RugVariant.id)
        .limit(1)
    )
