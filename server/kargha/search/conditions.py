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
    String,
    Text,
    all_,
    and_,
    any_,
    bindparam,
    case,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from kargha.catalog.enums import SizeBand
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.sizes import BIT_BY_SIZE_BAND, MAX_AREA_CM2_BY_SIZE_BAND

Condition = ColumnElement[bool]

TEXT_ARRAY = ARRAY(Text)
# The overlap operator needs the exact element type of rugs.materials.
MATERIAL_ARRAY = ARRAY(String)

NAMED_RUG_IDS = bindparam("named_rug_ids", type_=ARRAY(BigInteger))
NAMED_CATEGORY_IDS = bindparam("named_category_ids", type_=TEXT_ARRAY)

VARIANT_SIZE_BAND_BIT = case(
    *(
        (RugVariant.width_cm * RugVariant.length_cm <= max_area_cm2, BIT_BY_SIZE_BAND[size_band])
        for size_band, max_area_cm2 in MAX_AREA_CM2_BY_SIZE_BAND.items()
    ),
    else_=BIT_BY_SIZE_BAND[SizeBand.OVERSIZE],
)


def build_optional_condition(
    name: str, sql_type: TypeEngine[Any], build: Callable[[BindParameter[Any]], Condition]
) -> Condition:
    parameter = bindparam(name, type_=sql_type)
    return or_(parameter.is_(None), build(parameter))


def convert_to_tsquery(tsquery: ColumnElement[str]) -> ColumnElement[str]:
    return func.to_tsquery("english", tsquery)


def _match_keywords(tsquery: BindParameter[str]) -> Condition:
    return or_(
        Rug.search_vector.bool_op("@@")(convert_to_tsquery(tsquery)),
        Rug.id == any_(NAMED_RUG_IDS),
        Rug.style_category_ids.overlap(NAMED_CATEGORY_IDS),
    )


# The rug conditions that have facet counts, by parameter name.
FACETED_RUG_CONDITIONS = {
    "colors": build_optional_condition(
        "colors", TEXT_ARRAY, lambda colors: Rug.color_family == any_(colors)
    ),
    "shapes": build_optional_condition(
        "shapes", TEXT_ARRAY, lambda shapes: Rug.shape == any_(shapes)
    ),
    "materials": build_optional_condition("materials", MATERIAL_ARRAY, Rug.materials.overlap),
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
    build_optional_condition(
        "excluded_materials", MATERIAL_ARRAY, lambda materials: ~Rug.materials.overlap(materials)
    ),
    build_optional_condition(
        "unsuitable_materials", MATERIAL_ARRAY, lambda materials: ~Rug.materials.overlap(materials)
    ),
    build_optional_condition(
        "excluded_category_ids", TEXT_ARRAY, lambda ids: ~Rug.style_category_ids.overlap(ids)
    ),
    build_optional_condition(
        "max_price_cents", Integer(), lambda cents: Rug.from_price_cents <= cents
    ),
    build_optional_condition("keyword_tsquery", Text(), _match_keywords),
)

SIZE_BAND_MASK_CONDITION = build_optional_condition(
    "size_band_mask", Integer(), lambda mask: Rug.size_band_mask.bitwise_and(mask) > 0
)

RUG_CONDITION = and_(
    FIXED_RUG_CONDITION, SIZE_BAND_MASK_CONDITION, *FACETED_RUG_CONDITIONS.values()
)

SIZE_CONDITION = and_(
    build_optional_condition(
        "size_band_mask", Integer(), lambda mask: VARIANT_SIZE_BAND_BIT.bitwise_and(mask) > 0
    ),
    build_optional_condition("width_cm", Integer(), lambda cm: RugVariant.width_cm == cm),
    build_optional_condition("length_cm", Integer(), lambda cm: RugVariant.length_cm == cm),
)

FIXED_VARIANT_CONDITION = and_(
    RugVariant.active,
    build_optional_condition("min_stock", Integer(), lambda stock: RugVariant.stock >= stock),
    build_optional_condition(
        "excluded_size_band_mask",
        Integer(),
        lambda mask: VARIANT_SIZE_BAND_BIT.bitwise_and(mask) == 0,
    ),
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
