"""SQL conditions with one named parameter for each field of `Filters` and `Ranking`.

Search statements are built once, because building one costs more CPU than running it. Every
condition is therefore always present, and true when its parameter is NULL. psycopg2 sends
parameters as literals, so PostgreSQL removes the unused conditions before it plans.
"""

from collections.abc import Callable
from typing import Any

from sqlalchemy import (
    BigInteger,
    BindParameter,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    all_,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from kargha.catalog.models import Rug, RugVariant

Condition = ColumnElement[bool]

TEXT_ARRAY = ARRAY(Text)

NAMED_RUG_IDS = bindparam("named_rug_ids", type_=ARRAY(BigInteger))
NAMED_CATEGORY_IDS = bindparam("named_category_ids", type_=TEXT_ARRAY)


def build_optional_condition(
    name: str, sql_type: TypeEngine[Any], build: Callable[[BindParameter[Any]], Condition]
) -> Condition:
    parameter = bindparam(name, type_=sql_type)
    return or_(parameter.is_(None), build(parameter))


def _require_any_bit(name: str, column: SQLColumnExpression[int]) -> Condition:
    return build_optional_condition(name, Integer(), lambda mask: column.bitwise_and(mask) > 0)


def _exclude_all_bits(name: str, column: SQLColumnExpression[int]) -> Condition:
    # A mask is never negative, so this means "= 0", which PostgreSQL would estimate to keep 0.5%
    # of the rows and then join by nested loops.
    return build_optional_condition(name, Integer(), lambda mask: column.bitwise_and(mask) <= 0)


def convert_to_tsquery(tsquery: ColumnElement[str]) -> ColumnElement[str]:
    return func.to_tsquery("english", tsquery)


def _match_keywords(tsquery: BindParameter[str]) -> Condition:
    return or_(
        Rug.search_vector.bool_op("@@")(convert_to_tsquery(tsquery)),
        Rug.id == any_(NAMED_RUG_IDS),
        Rug.style_category_ids.overlap(NAMED_CATEGORY_IDS),
    )


# The rug conditions that have facet counts, by facet name.
FACETED_RUG_CONDITIONS = {
    "colors": build_optional_condition(
        "colors", TEXT_ARRAY, lambda colors: Rug.color_family == any_(colors)
    ),
    "shapes": build_optional_condition(
        "shapes", TEXT_ARRAY, lambda shapes: Rug.shape == any_(shapes)
    ),
    "materials": _require_any_bit("material_mask", Rug.material_mask),
    "category_ids": build_optional_condition(
        "category_ids", TEXT_ARRAY, Rug.style_category_ids.overlap
    ),
}

FIXED_RUG_CONDITION = and_(
    Rug.active,
    build_optional_condition(
        "excluded_colors", TEXT_ARRAY, lambda colors: Rug.color_family != all_(colors)
    ),
    build_optional_condition(
        "excluded_shapes", TEXT_ARRAY, lambda shapes: Rug.shape != all_(shapes)
    ),
    _exclude_all_bits("excluded_material_mask", Rug.material_mask),
    _exclude_all_bits("unsuitable_material_mask", Rug.material_mask),
    build_optional_condition(
        "excluded_category_ids", TEXT_ARRAY, lambda ids: ~Rug.style_category_ids.overlap(ids)
    ),
    build_optional_condition(
        "max_price_cents", Integer(), lambda cents: Rug.from_price_cents <= cents
    ),
    build_optional_condition("keyword_tsquery", Text(), _match_keywords),
)

SIZE_BAND_MASK_CONDITION = _require_any_bit("size_band_mask", Rug.size_band_mask)

RUG_CONDITION = and_(
    FIXED_RUG_CONDITION, SIZE_BAND_MASK_CONDITION, *FACETED_RUG_CONDITIONS.values()
)

SIZE_CONDITION = and_(
    _require_any_bit("size_band_mask", RugVariant.size_band_bit),
    build_optional_condition("width_cm", Integer(), lambda cm: RugVariant.width_cm == cm),
    build_optional_condition("length_cm", Integer(), lambda cm: RugVariant.length_cm == cm),
)

FIXED_VARIANT_CONDITION = and_(
    RugVariant.active,
    build_optional_condition("min_stock", Integer(), lambda stock: RugVariant.stock >= stock),
    _exclude_all_bits("excluded_size_band_mask", RugVariant.size_band_bit),
    build_optional_condition(
        "min_price_cents", Integer(), lambda cents: RugVariant.price_cents >= cents
    ),
    build_optional_condition(
        "max_price_cents", Integer(), lambda cents: RugVariant.price_cents <= cents
    ),
    build_optional_condition(
        "variant_id", BigInteger(), lambda variant_id: RugVariant.id == variant_id
    ),
)

VARIANT_CONDITION = and_(FIXED_VARIANT_CONDITION, SIZE_CONDITION)

HAS_MATCHING_VARIANT = Rug.id.in_(select(RugVariant.rug_id).where(VARIANT_CONDITION))
