from typing import Literal

from pydantic import Field

from kargha.catalog.enums import Material, RoomType, Shape
from kargha.catalog.schemas import CategoryTile, RugCard, Variant
from kargha.core.pagination import Page
from kargha.core.schemas import Id, Schema


class GalleryImage(Schema):
    kind: Literal["top_down", "photo", "room", "close_up"]
    url: str
    # True when the server composited the rug into a room, which the app must say.
    is_visualization: bool = False
    room_type: RoomType | None = None
    variant_id: Id | None = None


class RugCategory(Schema):
    id: str
    name: str


class ColorShare(Schema):
    hex: str
    share: float


class RugDetail(RugCard):
    # False for a retired rug, which has no variants.
    active: bool
    description: str
    categories: list[RugCategory]
    colors: list[ColorShare]
    knots_per_sq_in: int | None
    origin: str
    care_notes: str
    variants: list[Variant]
    gallery: list[GalleryImage]
    image_urls: list[str]
    # The rug's body from edge to edge, with its length along the image's height.
    texture_url: str
    reel_video_urls: list[str]
    share_url: str


class SimilarRugs(Page[RugCard]):
    pass


class CategoryList(Page[CategoryTile]):
    pass


class HomeHero(Schema):
    rug_id: Id
    rug_name: str
    image_url: str
    image_placeholder: str
    is_visualization: bool


class Home(Schema):
    hero: HomeHero | None
    categories: list[CategoryTile]
    new_rugs: list[RugCard]
    top_rated_rugs: list[RugCard]
    rug_count: int
    rating_avg: float
    rating_count: int


class ShopDiscountTier(Schema):
    min_subtotal_cents: int
    discount_pct: int


class ShopPolicy(Schema):
    support_email: str
    shipping_cents: int
    dispatch_min_days: int
    dispatch_max_days: int
    transit_min_days: int
    transit_max_days: int
    return_window_days: int
    shipping_policy: str
    returns_policy: str
    privacy_policy: str


class Shop(ShopPolicy):
    discount_tiers: list[ShopDiscountTier]


class IndexRug(Schema):
    """Colors and variants are tuples, which keeps the download and the stored copy small."""

    id: Id
    name: str
    image_url: str
    image_placeholder: str
    image_aspect_ratio: float
    shape: Shape
    materials: list[Material]
    style_category_ids: list[str]
    rating_avg: float
    rating_count: int
    colors: list[tuple[str, int]] = Field(description="Each is [hex, sharePct].")
    variants: list[tuple[Id, int, int, int]] = Field(
        description="Each is [id, widthCm, lengthCm, priceCents]."
    )


class CatalogIndex(Schema):
    categories: list[CategoryTile]
    # Featured rugs come first.
    rugs: list[IndexRug]
