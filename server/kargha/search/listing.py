"""One page of rug cards, and the number of rugs that pass the filters."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    case,
    exists,
    func,
    select,
    true,
)

from kargha.catalog.cards import CARD_COLUMNS, get_card_fields
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.core.pagination import PageQuery
from kargha.search import conditions
from kargha.search.criteria import Filters, Ranking, build_chosen_filters
from kargha.search.schemas import MatchedVariant, RugListItem, RugListPage, RugListQuery, SortOrder

# ts_rank is about 0.6 for a word in the name and 0.06 for one in the description.
NAMED_RUG_SCORE = 10.0
NAMED_CATEGORY_SCORE = 0.3
ROOM_SHAPE_SCORE = 0.04
ROOM_MATERIAL_SCORE = 0.01


def list_rug_page(query: RugListQuery) -> RugListPage:
    filters = build_chosen_filters(query)
    count_statement = _build_count_statement(filters.has_variant_filter)
    total_count = db.session.execute(count_statement, vars(filters) | vars(Ranking())).scalar_one()
    return RugListPage(
        items=list_items(filters, Ranking(), query.sort, query),
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


def list_items(
    filters: Filters, ranking: Ranking, sort: SortOrder, page: PageQuery
) -> list[RugListItem]:
    statement = _build_page_statement(sort, filters.has_variant_filter, ranking != Ranking())
    parameters = vars(filters) | vars(ranking) | {"offset": page.offset, "limit": page.limit}
    return [
        _build_item(row, filters.has_variant_filter)
        for row in db.session.connection().execute(statement, parameters)
    ]


def _build_item(row: Row[Any], has_variant: bool) -> RugListItem:
    fields = get_card_fields(row)
    if has_variant:
        fields["from_price_cents"] = row.price_cents
        fields["matched_variant"] = MatchedVariant(
            id=row.variant_id, width_cm=row.width_cm, length_cm=row.length_cm
        )
    return RugListItem.model_validate(fields)


@cache
def _build_count_statement(has_variant_filter: bool) -> Select[int]:
    statement = select(func.count()).select_from(Rug).where(conditions.RUG_CONDITION)
    if has_variant_filter:
        return statement.where(
            exists().where(RugVariant.rug_id == Rug.id, conditions.VARIANT_CONDITION)
        )
    return statement


@cache
def _build_page_statement(
    sort: SortOrder, has_variant_filter: bool, is_ranked: bool
) -> Select[*tuple[Any, ...]]:
    statement = select(*CARD_COLUMNS).where(conditions.RUG_CONDITION)
    price_cents: ColumnElement[int] = Rug.from_price_cents.expression
    if has_variant_filter:
        variant = (
            select(
                RugVariant.id.label("variant_id"),
                RugVariant.width_cm,
                RugVariant.length_cm,
                RugVariant.price_cents,
            )
            .where(RugVariant.rug_id == Rug.id, conditions.VARIANT_CONDITION)
            .order_by(RugVariant.price_cents, RugVariant.id)
            .limit(1)
            .lateral()
        )
        statement = statement.add_columns(*variant.c).join_from(Rug, variant, true())
        price_cents = variant.c.price_cents
    # Rug.id ends every order, so that pages never repeat or skip a rug.
    orders: dict[SortOrder, list[Any]] = {
        SortOrder.RELEVANCE: [Rug.featured_rank, Rug.id],
        SortOrder.PRICE_ASC: [price_cents, Rug.id],
        SortOrder.PRICE_DESC: [price_cents.desc(), Rug.id.desc()],
        SortOrder.NEWEST: [Rug.published_at.desc(), Rug.id.desc()],
    }
    if is_ranked and sort == SortOrder.RELEVANCE:
        statement = statement.order_by(_build_score().desc())
    return statement.order_by(*orders[sort]).offset(bindparam("offset")).limit(bindparam("limit"))


def _build_score() -> ColumnElement[float]:
    tsquery = conditions.convert_to_tsquery(bindparam("ranking_tsquery", type_=Text))
    room_shapes = bindparam("room_shapes", type_=conditions.TEXT_ARRAY)
    room_materials = bindparam("room_materials", type_=conditions.MATERIAL_ARRAY)
    score: ColumnElement[float] = func.coalesce(func.ts_rank(Rug.search_vector, tsquery), 0.0)
    for condition, points in (
        (Rug.id == any_(conditions.NAMED_RUG_IDS), NAMED_RUG_SCORE),
        (Rug.style_category_ids.overlap(conditions.NAMED_CATEGORY_IDS), NAMED_CATEGORY_SCORE),
        (Rug.shape == any_(room_shapes), ROOM_SHAPE_SCORE),
        (Rug.materials.contained_by(room_materials), ROOM_MATERIAL_SCORE),
    ):
        score += case((condition, points), else_=0.0)
    return score
