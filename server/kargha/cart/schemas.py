from datetime import datetime
from typing import Annotated

from pydantic import Field

from kargha.cart.models import MAX_CART_LINES, MAX_LINE_QTY
from kargha.catalog.schemas import RugCard
from kargha.core.schemas import Id, RequestSchema, Schema

LineQty = Annotated[int, Field(ge=1, le=MAX_LINE_QTY)]


class CartLinePath(RequestSchema):
    variant_id: Id


class CartLineRequest(RequestSchema):
    qty: LineQty


class GuestCartLine(RequestSchema):
    variant_id: Id
    qty: LineQty


class GuestCart(RequestSchema):
    items: list[GuestCartLine] = Field(max_length=MAX_CART_LINES)

    def get_quantities(self) -> dict[int, int]:
        """The quantity by variant id. A repeated variant keeps its largest quantity."""
        return {item.variant_id: item.qty for item in sorted(self.items, key=lambda item: item.qty)}


class CartLine(Schema):
    variant_id: Id
    qty: int
    rug: RugCard
    width_cm: int
    length_cm: int
    unit_price_cents: int
    available_qty: int = Field(
        description="Stock plus the customer's own reservation. Further units are made to order."
    )
    lead_time_weeks: int
    is_retired: bool
    added_at: datetime


class Cart(Schema):
    items: list[CartLine]


class MergedCart(Cart):
    omitted_count: int = Field(description="Guest lines that were over the limit or unknown.")
