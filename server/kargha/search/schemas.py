from enum import StrEnum
from typing import Annotated

from pydantic import Field

from kargha.catalog.enums import ColorFamily, Material, RoomType, Shape, SizeBand
from kargha.catalog.schemas import CategoryTile, RugCard
from kargha.core.pagination import Page, PageQuery
from kargha.core.schemas import Id, RequestSchema, Schema
from kargha.search.prices import MAX_PRICE_CENTS
from kargha.search.terms import TermKind

MAX_QUERY_LENGTH = 200
MAX_FILTER_VALUE_COUNT = 30
MAX_CATEGORY_ID_LENGTH = 100


class SortOrder(StrEnum):
    RELEVANCE = "relevance"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    NEWEST = "newest"


class TermStatus(StrEnum):
    APPLIED = "applied"
    # Nothing matched with this term, so the results ignore it.
    DROPPED = "dropped"
    # A filter parameter of the same kind takes its place.
    OVERRIDDEN = "overridden"


class RugListQuery(PageQuery):
    color: list[ColorFamily] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    shape: list[Shape] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    material: list[Material] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    size_band: list[SizeBand] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    category_id: list[Annotated[str, Field(max_length=MAX_CATEGORY_ID_LENGTH)]] = Field(
        default=[], max_length=MAX_FILTER_VALUE_COUNT
    )
    min_price_cents: int | None = Field(default=None, ge=0, le=MAX_PRICE_CENTS)
    max_price_cents: int | None = Field(default=None, ge=0, le=MAX_PRICE_CENTS)
    in_stock: bool = False
    sort: SortOrder = SortOrder.RELEVANCE


class SearchQuery(RugListQuery):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)


class SuggestionQuery(RequestSchema):
    q: str = Field(max_length=MAX_QUERY_LENGTH)


class MatchedVariant(Schema):
    id: Id
    width_cm: int
    length_cm: int


class RugListItem(RugCard):
    """With `matchedVariant`, the cheapest size that passes the filters, the price is its price."""

    matched_variant: MatchedVariant | None = None


class RugListPage(Page[RugListItem]):
    pass


class FacetCount(Schema):
    value: str
    count: int


class Facets(Schema):
    """The result count if a value were the only choice in its filter. Zero counts are omitted."""

    colors: list[FacetCount]
    shapes: list[FacetCount]
    materials: list[FacetCount]
    size_bands: list[FacetCount]
    category_ids: list[FacetCount]


class QueryTerm(Schema):
    kind: TermKind
    value: str = Field(description="Empty for the size, price, low_price and in_stock kinds.")
    is_negated: bool
    status: TermStatus
    query_without_term: str


class SpellingCorrection(Schema):
    original: str
    corrected: str


class QueryInterpretation(Schema):
    """What `q` asked for, before any override, dropped term or size substitution."""

    colors: list[ColorFamily]
    shapes: list[Shape]
    materials: list[Material]
    category_ids: list[str]
    room_type: RoomType | None
    width_cm: int | None
    length_cm: int | None
    min_price_cents: int | None
    max_price_cents: int | None
    keywords: list[str]
    terms: list[QueryTerm]
    corrections: list[SpellingCorrection]


class SoldSize(Schema):
    width_cm: int | None
    length_cm: int


class SearchResults(RugListPage):
    facets: Facets
    parsed_query: QueryInterpretation
    nearest_size: SoldSize | None = Field(description="Replaces a requested size that is not sold.")
    nearby_categories: list[CategoryTile] = Field(description="Empty unless no rug matches.")


class Suggestions(Schema):
    queries: list[str]
    rugs: list[RugCard]
