from datetime import date, datetime

from pydantic import Field

from kargha.catalog.enums import Shape
from kargha.core.pagination import Page
from kargha.core.schemas import Id, RequestSchema, Schema
from kargha.orders.enums import CancellationReason, OrderEventKind, OrderStatus


class OrderPath(RequestSchema):
    order_id: Id


class OrderAddress(Schema):
    recipient_name: str
    phone: str
    line1: str
    line2: str | None
    city: str
    region: str
    postal_code: str
    country: str


class OrderItem(Schema):
    id: Id
    rug_id: Id
    variant_id: Id
    rug_name: str
    shape: Shape
    width_cm: int
    length_cm: int
    unit_price_cents: int
    qty: int
    made_to_order_qty: int
    lead_time_weeks: int
    image_url: str
    image_placeholder: str
    image_aspect_ratio: float


class OrderTimelineEvent(Schema):
    id: Id
    kind: OrderEventKind
    status: OrderStatus = Field(description="The order's status after the event.")
    occurred_at: datetime
    note: str | None
    photo_url: str | None
    refund_cents: int | None


class OrderSummary(Schema):
    id: Id
    order_number: str
    status: OrderStatus
    is_payment_under_review: bool = Field(description="Money arrived, but staff must check it.")
    created_at: datetime
    subtotal_cents: int
    discount_pct: int
    discount_cents: int
    total_cents: int = Field(description="The subtotal minus the discount.")
    shipping_cents: int
    tax_cents: int
    received_cents: int = Field(description="What was charged, with shipping and tax.")
    refunded_cents: int
    estimated_delivery_from: date
    estimated_delivery_to: date
    items: list[OrderItem]


class OrderPage(Page[OrderSummary]):
    pass


class OrderDetail(OrderSummary):
    address: OrderAddress | None
    payment_ref: str | None
    checkout_url: str | None = Field(description="Set while the payment can be resumed.")
    cancellation_reason: CancellationReason | None
    carrier: str | None
    tracking_number: str | None
    tracking_url: str | None
    events: list[OrderTimelineEvent] = Field(description="Oldest first.")
