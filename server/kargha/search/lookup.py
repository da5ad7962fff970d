"""The catalog facts that a query's meaning depends on: names, SKUs and sold sizes."""

from dataclasses import dataclass, field

from sqlalchemy import (
    Double,
    Exists,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    exists,
    func,
    select,
    true,
)

from kargha.catalog.models import Category, Rug, RugVariant
from kargha.core.database import db
from kargha.search import conditions
from kargha.search.criteria import Filters, build_tsquery
from kargha.search.models import LOWERCASE_NAME, LOWERCASE_SKU
from kargha.search.schemas import SoldSize
from kargha.search.terms import ParsedQuery, TermKind

MAX_SIMILAR_NAME_COUNT = 100
# Shorter words, such as a SKU of "8x10" or "red", count only as the whole query.
MIN_EMBEDDED_SKU_LENGTH = 7


@dataclass(frozen=True)
class NameMatches:
    variant_id: int | None = None
    exact_rug_ids: list[int] = field(default_factory=list)
    similar_rug_ids: list[int] = field(default_factory=list)
    category_ids: list[str] = field(default_factory=list)


def _has_rows(rows: Select[int]) -> Exists:
    """A plain EXISTS is planned as a sequential scan, which reads every row when none matches."""
    return exists(select(rows.cte().prefix_with("MATERIALIZED")))


_TSQUERY = conditions.convert_to_tsquery(bindparam("tsquery", type_=Text))
_KEYWORDS = bindparam("keywords", type_=Text)
_HAS_FULL_TEXT_MATCH = _has_rows(
    select(Rug.id).where(Rug.active, Rug.search_vector.bool_op("@@")(_TSQUERY))
)
_NAME_STATEMENT = select(
    select(func.min(RugVariant.id))
    .where(any_(bindparam("skus", type_=conditions.TEXT_ARRAY)) == LOWERCASE_SKU)
    .scalar_subquery(),
    func.array(
        select(Rug.id).where(Rug.active, bindparam("name") == LOWERCASE_NAME).scalar_subquery()
    ),
    func.array(
        select(Rug.id)
        .where(Rug.active, ~_HAS_FULL_TEXT_MATCH, _KEYWORDS.bool_op("<%")(Rug.name))
        .order_by(func.word_similarity(_KEYWORDS, Rug.name).desc(), Rug.id)
        .limit(MAX_SIMILAR_NAME_COUNT)
        .scalar_subquery()
    ),
    func.array(
        select(Category.id)
        .where(func.to_tsvector("english", Category.name).bool_op("@@")(_TSQUERY))
        .scalar_subquery()
    ),
)

_RUG_IDS_OF_SHAPES = select(Rug.id).where(Rug.active, conditions.FACETED_RUG_CONDITIONS["shapes"])
_EXACT_SIZE_STATEMENT = select(
    _has_rows(
        select(RugVariant.id)
        .where(RugVariant.active, conditions.SIZE_CONDITION)
        .where(_RUG_IDS_OF_SHAPES.where(Rug.id == RugVariant.rug_id).exists())
    )
)
_SIZES = select(RugVariant.width_cm, RugVariant.length_cm).distinct().subquery()
# The distance is a sum of log ratios, so 30 cm matters more on a doormat than on a 9x12.
_WIDTH_DISTANCE, _LENGTH_DISTANCE = (
    func.abs(func.ln(cast(column, Double) / bindparam(column.name, type_=Integer)))
    for column in _SIZES.c
)
_DISTANCE = (func.coalesce(_WIDTH_DISTANCE, 0) + _LENGTH_DISTANCE).label("distance")
_SORTED_SIZES = select(_SIZES, _DISTANCE).order_by(_DISTANCE, *_SIZES.c).subquery()
_SOLD_VARIANT = (
    select(RugVariant.id)
    .where(
        RugVariant.active,
        RugVariant.width_cm == _SORTED_SIZES.c.width_cm,
        RugVariant.length_cm == _SORTED_SIZES.c.length_cm,
        # IS TRUE makes PostgreSQL hash the ids once, instead of joining again for each size.
        RugVariant.rug_id.in_(_RUG_IDS_OF_SHAPES).is_(True),
    )
    .limit(1)
    .lateral()
)
# Sizes are tried from the nearest, and the first one that is sold ends the statement.
_NEAREST_SIZE_STATEMENT = (
    select(_SORTED_SIZES)
    .join(_SOLD_VARIANT, true())
    .order_by(_SORTED_SIZES.c.distance, _SORTED_SIZES.c.width_cm, _SORTED_SIZES.c.length_cm)
    .limit(1)
)


def find_name_matches(text: str, parsed_query: ParsedQuery) -> NameMatches:
    """Look up cleaned `text` as a name or SKU, and its keywords as a misspelled name."""
    keywords = " ".join(parsed_query.get_values(TermKind.KEYWORD))
    parameters = {
        "name": text,
        "skus": [text, *(word for word in text.split() if len(word) >= MIN_EMBEDDED_SKU_LENGTH)],
        "keywords": keywords or None,
        "tsquery": build_tsquery(parsed_query) if keywords else None,
    }
    return NameMatches(*db.session.connection().execute(_NAME_STATEMENT, parameters).one())


def find_nearest_size(filters: Filters) -> SoldSize | None:
    """Return the closest size sold in `filters.shapes`, or None if the requested one is sold."""
    connection = db.session.connection()
    if filters.length_cm is None or connection.scalar(_EXACT_SIZE_STATEMENT, vars(filters)):
        return None
    row = connection.execute(_NEAREST_SIZE_STATEMENT, vars(filters)).first()
    if row is None:
        return None
    return SoldSize(width_cm=row.width_cm if filters.width_cm else None, length_cm=row.length_cm)
