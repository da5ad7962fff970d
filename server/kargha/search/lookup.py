"""The catalog facts that a query's meaning depends on, in one statement: names, SKUs and sizes."""

from dataclasses import dataclass, field
from functools import cache
from typing import Any

from sqlalchemy import Select, Text, any_, bindparam, exists, func, select

from kargha.catalog.models import Category, Rug, RugVariant
from kargha.core.database import db
from kargha.search import conditions
from kargha.search.criteria import Filters, build_tsquery
from kargha.search.models import LOWERCASE_NAME, LOWERCASE_SKU
from kargha.search.nearest_size import IS_SIZE_UNSOLD
from kargha.search.terms import ParsedQuery, TermKind

MAX_SIMILAR_NAME_COUNT = 100
# Shorter words, such as a SKU of "8x10" or "red", count only as the whole query.
MIN_EMBEDDED_SKU_LENGTH = 7


@dataclass(frozen=True)
class CatalogFacts:
    variant_id: int | None = None
    exact_rug_ids: list[int] = field(default_factory=list)
    similar_rug_ids: list[int] = field(default_factory=list)
    category_ids: list[str] = field(default_factory=list)
    is_size_unsold: bool = False


_TSQUERY = conditions.convert_to_tsquery(bindparam("tsquery", type_=Text))
_KEYWORDS = bindparam("keywords", type_=Text)

_SKU_VARIANT_ID = select(func.min(RugVariant.id)).where(
    any_(bindparam("skus", type_=conditions.TEXT_ARRAY)) == LOWERCASE_SKU
)
_EXACT_RUG_IDS = select(Rug.id).where(Rug.active, bindparam("name") == LOWERCASE_NAME)
# A plain EXISTS is planned as a sequential scan, which reads every row when none matches.
_FULL_TEXT_MATCHES = (
    select(Rug.id)
    .where(Rug.active, Rug.search_vector.bool_op("@@")(_TSQUERY))
    .cte()
    .prefix_with("MATERIALIZED")
)
_SIMILAR_RUG_IDS = (
    select(Rug.id)
    .where(Rug.active, ~exists(select(_FULL_TEXT_MATCHES)), _KEYWORDS.bool_op("<%")(Rug.name))
    .order_by(func.word_similarity(_KEYWORDS, Rug.name).desc(), Rug.id)
    .limit(MAX_SIMILAR_NAME_COUNT)
)
_CATEGORY_IDS = select(Category.id).where(
    func.to_tsvector("english", Category.name).bool_op("@@")(_TSQUERY)
)


def fetch_catalog_facts(text: str, parsed_query: ParsedQuery, filters: Filters) -> CatalogFacts:
    """Look up cleaned `text` as a name or SKU, its keywords as a misspelled name, and its size."""
    keywords = " ".join(parsed_query.get_values(TermKind.KEYWORD))
    statement = _build_statement(bool(keywords), filters.length_cm is not None)
    parameters = vars(filters) | {
        "name": text,
        "skus": [text, *(word for word in text.split() if len(word) >= MIN_EMBEDDED_SKU_LENGTH)],
        "keywords": keywords,
        "tsquery": build_tsquery(parsed_query),
    }
    return CatalogFacts(**db.session.connection().execute(statement, parameters).one()._asdict())


@cache
def _build_statement(has_keywords: bool, has_size: bool) -> Select[*tuple[Any, ...]]:
    """The column names are the fields of CatalogFacts."""
    statement: Select[*tuple[Any, ...]] = select(
        _SKU_VARIANT_ID.label("variant_id"),
        func.array(_EXACT_RUG_IDS.scalar_subquery()).label("exact_rug_ids"),
    )
    if has_keywords:
        statement = statement.add_columns(
            func.array(_SIMILAR_RUG_IDS.scalar_subquery()).label("similar_rug_ids"),
            func.array(_CATEGORY_IDS.scalar_subquery()).label("category_ids"),
        )
    return statement.add_columns(IS_SIZE_UNSOLD.label("is_size_unsold")) if has_size else statement
