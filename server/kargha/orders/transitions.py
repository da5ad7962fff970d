"""The one place where an order's status changes. The caller locks the order and commits."""

from kargha.cart.service import subtract_purchased_quantities
from kargha.core.database import get_current_time
from kargha.core.errors import ConflictError
from kargha.notifications.service import record_order_notification
from kargha.orders.enums import (
    FULFILLMENT_STATUSES,
    UNSHIPPED_STATUSES,
    CancellationReason,
    OrderEventKind,
    OrderStatus,
)
from kargha.orders.estimates import estimate_delivery, estimate_transit
from kargha.orders.messages import build_notification
from kargha.orders.models import Order, OrderEvent
from kargha.orders.reservations import release_order_stock, reserve_order_stock


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


def get_later_stages(status: OrderStatus) -> list[OrderStatus]:
    """Return the fulfillment stages that can follow `status`. A stage may be skipped."""
    if status not in FULFILLMENT_STATUSES:
        return []
    return list(FULFILLMENT_STATUSES[FULFILLMENT_STATUSES.index(status) + 1 :])


def get_allowed_statuses(order: Order) -> list[OrderStatus]:
    if order.status is OrderStatus.PENDING_PAYMENT:
        return [OrderStatus.PAID, OrderStatus.CANCELLED]
    if order.status is OrderStatus.CANCELLED:
        # A late payment reinstates an order that was cancelled while unpaid.
        return [OrderStatus.PAID] if order.paid_at is None else []
    if order.status is OrderStatus.REFUNDED:
        return []
    statuses = [*get_later_stages(order.status), OrderStatus.REFUNDED]
    return [*statuses, OrderStatus.CANCELLED] if order.status in UNSHIPPED_STATUSES else statuses


def transition_order(
    order: Order,
    next_status: OrderStatus,
    *,
    note: str | None = None,
    photo_key: str | None = None,
    refund_cents: int | None = None,
    cancellation_reason: CancellationReason | None = None,
) -> None:
    """Change the status, apply its effects on stock and cart, and record the event."""
    if next_status not in get_allowed_statuses(order):
        raise InvalidTransitionError(f"status cannot change from {order.status} to {next_status}")

    if next_status is OrderStatus.PAID:
        _apply_purchase(order)
    elif next_status is OrderStatus.SHIPPED:
        order.estimated_delivery_from, order.estimated_delivery_to = estimate_transit()
    elif next_status in (OrderStatus.CANCELLED, OrderStatus.REFUNDED) and _is_unshipped(order):
        release_order_stock(order)

    order.status = next_status
    order.cancellation_reason = cancellation_reason
    record_event(
        order,
        OrderEventKind.STATUS_CHANGE,
        note=note,
        photo_key=photo_key,
        refund_cents=refund_cents,
        # An abandoned checkout is not news to the customer.
        is_notified=cancellation_reason in (None, CancellationReason.STAFF),
    )


def record_event(
    order: Order,
    kind: OrderEventKind,
    *,
    note: str | None = None,
    photo_key: str | None = None,
    refund_cents: int | None = None,
    is_notified: bool = True,
) -> None:
    event = OrderEvent(
        kind=kind,
        status=order.status,
        occurred_at=get_current_time(),
        note=note,
        photo_key=photo_key,
        refund_cents=refund_cents,
    )
    order.events.append(event)
    if is_notified and order.user is not None:
        record_order_notification(order.user, build_notification(order, event))


def _apply_purchase(order: Order) -> None:
    if order.status is OrderStatus.CANCELLED:
        reserve_order_stock(order)
    order.paid_at = get_current_time()
    order.estimated_delivery_from, order.estimated_delivery_to = estimate_delivery(order.lines)
    if order.user_id is not None:
        purchased_quantities = {line.variant_id: line.qty for line in order.lines}
        subtract_purchased_quantities(order.user_id, purchased_quantities)


def _is_unshipped(order: Order) -> bool:
    return order.status is OrderStatus.PENDING_PAYMENT or order.status in UNSHIPPED_STATUSES
