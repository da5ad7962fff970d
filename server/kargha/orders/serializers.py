"""Builds the API's responses from orders."""

from typing import cast

from kargha.core.schemas import Schema
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url, build_signed_image_url
from kargha.orders.carriers import build_tracking_url
from kargha.orders.enums import OPEN_STATUSES, OrderStatus
from kargha.orders.models import Order, OrderEvent, OrderLine
from kargha.orders.schemas import OrderDetail, OrderItem, OrderSummary, OrderTimelineEvent


def build_order_summary(order: Order) -> OrderSummary:
    return OrderSummary.model_validate(
        _get_fields(OrderSummary, order, **_derive_summary_fields(order))
    )


def build_order_detail(order: Order) -> OrderDetail:
    is_payable = order.status is OrderStatus.PENDING_PAYMENT and order.payment_ref is None
    fields = _get_fields(
        OrderDetail,
        order,
        **_derive_summary_fields(order),
        events=[_build_event(event) for event in order.events],
        checkout_url=order.checkout_url if is_payable else None,
        tracking_url=build_tracking_url(order.carrier, order.tracking_number),
    )
    return OrderDetail.model_validate(fields)


def _derive_summary_fields(order: Order) -> dict[str, object]:
    return {
        "items": [_build_item(line, is_open=order.status in OPEN_STATUSES) for line in order.lines],
        "is_payment_under_review": order.paid_at is None and order.flag is not None,
    }


def _build_item(line: OrderLine, *, is_open: bool) -> OrderItem:
    fields = _get_fields(
        OrderItem,
        line,
        made_to_order_qty=line.qty - line.reserved_qty if is_open else 0,
        # Only a published rug can be ordered, and a constraint gives it an image.
        image_url=build_image_url(cast(str, line.rug.image_key), Rendition.CARD),
        image_placeholder=line.rug.image_placeholder,
        image_aspect_ratio=line.rug.image_aspect_ratio,
    )
    return OrderItem.model_validate(fields)


def _build_event(event: OrderEvent) -> OrderTimelineEvent:
    photo_url = (
        build_signed_image_url(event.photo_key, Rendition.GALLERY) if event.photo_key else None
    )
    return OrderTimelineEvent.model_validate(
        _get_fields(OrderTimelineEvent, event, photo_url=photo_url)
    )


def _get_fields(schema: type[Schema], row: object, **derived_fields: object) -> dict[str, object]:
    """Return `derived_fields`, and the attributes of `row` for the schema's other fields."""
    stored_names = schema.model_fields.keys() - derived_fields.keys()
    return {name: getattr(row, name) for name in stored_names} | derived_fields
