from typing import Literal

from pydantic import Field

from kargha.catalog.enums import ColorFamily, Material, Shape
from kargha.core.schemas import Id, RequestSchema, Schema


class RugPath(RequestSchema):
    rug_id: str = Field(max_length=200, description="The rug's id or slug.")


class RugCard(Schema):
    id: Id
    slug: str
    name: str
    image_url: str
    image_placeholder: str
    image_aspect_ratio: float
    from_price_cents: int
    variant_count: int
    color_family: ColorFamily
    materials: list[Material]
    shape: Shape
    rating_avg: float
    rating_count: int


class Variant(Schema):
    id: Id
    sku: str
    width_cm: int
    length_cm: int
    price_cents: int
    currency: Literal["USD"] = "USD"
    stock: int
    lead_time_weeks: int


class CategoryTile(Schema):
    id: str
    name: str
    sort_order: int
    hero_image_url: str
    related_category_ids: list[str]
    rug_count: int
