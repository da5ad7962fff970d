from enum import StrEnum

from pydantic import Field, field_validator

from kargha.cart.models import MAX_CART_LINES, MAX_LINE_QTY
from kargha.core.schemas import Id, RequestSchema, Schema


class CheckoutHeaders(RequestSchema):
    idempotency_key: str = Field(alias="Idempotency-Key", min_length=1, max_length=255)


class CheckoutItem(RequestSchema):
    variant_id: Id
    qty: int = Field(ge=1, le=MAX_LINE_QTY, strict=True)
    unit_price_cents: int = Field(ge=0, strict=True, description="The price that the shopper saw.")
    made_to_order_qty: int | None = Field(
        default=None,
        ge=0,
        le=MAX_LINE_QTY,
        strict=True,
        description="The units that the shopper saw as made to order. Omit it to accept any.",
    )


class CheckoutRequest(RequestSchema):
    address_id: Id
    items: list[CheckoutItem] = Field(min_length=1, max_length=MAX_CART_LINES)

    @field_validator("items")
    @classmethod
    def reject_repeated_variant(cls, items: list[CheckoutItem]) -> list[CheckoutItem]:
        if len({item.variant_id for item in items}) < len(items):
            raise ValueError("each variantId may appear only once")
        return items


class CheckoutResponse(Schema):
    order_id: Id
    checkout_url: str


class CartChangeKind(StrEnum):
    PRICE = "price"
    AVAILABILITY = "availability"
    RETIRED = "retired"


class CartChange(Schema):
    """An entry of `details.changes` in a cart_changed error, with the current values."""

    variant_id: Id
    kind: CartChangeKind
    unit_price_cents: int | None = None
    made_to_order_qty: int | None = None
