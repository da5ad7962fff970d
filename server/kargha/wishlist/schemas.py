from datetime import datetime

from pydantic import Field

from kargha.catalog.schemas import RugCard, Variant
from kargha.core.schemas import Id, RequestSchema, Schema
from kargha.wishlist.models import MAX_WISHLIST_RUGS


class SavedRugPath(RequestSchema):
    rug_id: Id


class SavedRugRequest(RequestSchema):
    variant_id: Id | None = None


class GuestSavedRug(RequestSchema):
    rug_id: Id
    variant_id: Id | None = None


class GuestWishlist(RequestSchema):
    items: list[GuestSavedRug] = Field(max_length=MAX_WISHLIST_RUGS)

    def get_variant_ids(self) -> dict[int, int | None]:
        """The chosen variant id by rug id, in request order."""
        return {item.rug_id: item.variant_id for item in self.items}


class SavedRug(Schema):
    rug: RugCard
    variant: Variant | None = Field(description="The chosen size, while it is sold.")
    share_url: str
    is_retired: bool
    added_at: datetime


class Wishlist(Schema):
    items: list[SavedRug]


class MergedWishlist(Wishlist):
    omitted_count: int = Field(description="Guest rugs that were over the limit or unknown.")
