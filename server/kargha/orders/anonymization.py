"""What happens to orders when their customer's account is deleted."""

import logging

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from kargha.accounts.audit import erase_audit_changes
from kargha.core.database import db
from kargha.media.store import get_media_store
from kargha.orders.enums import (
    OPEN_STATUSES,
    UNDELIVERED_STATUSES,
    CancellationReason,
    OrderStatus,
)
from kargha.orders.models import Order
from kargha.orders.queries import count_orders, lock_orders
from kargha.orders.transitions import transition_order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import GatewayRejectedError
from kargha.payments.service import get_payment_gateway

logger = logging.getLogger(__name__)


def count_undelivered_orders(user_id: int) -> int:
    return count_orders(Order.user_id == user_id, Order.status.in_(UNDELIVERED_STATUSES))


def anonymize_customer_orders(user_id: int) -> None:
    """Keep the amounts, lines and stages, and remove the rest. The caller commits.

    The scheduled expiry revokes the payment page of the pending order that this cancels.
    """
    orders = lock_orders(Order.user_id == user_id)
    for order in orders:
        if order.status is OrderStatus.PENDING_PAYMENT and order.payment_ref is None:
            reason = CancellationReason.ACCOUNT_DELETED
            transition_order(order, OrderStatus.CANCELLED, cancellation_reason=reason)
    _erase_personal_data(orders)
    db.session.flush()


def erase_payment_customers() -> None:
    """Ask the gateway to erase each deleted customer who has no open order left."""
    other_order = aliased(Order)
    has_open_order = exists().where(
        other_order.payment_customer_id == Order.payment_customer_id,
        other_order.status.in_(OPEN_STATUSES) | other_order.flag.is_not(None),
    )
    customer_ids = db.session.scalars(
        select(Order.payment_customer_id).where(Order.user_id.is_(None), ~has_open_order).distinct()
    ).all()
    db.session.commit()
    for customer_id in filter(None, customer_ids):
        _erase_payment_customer(customer_id)


def _erase_payment_customer(customer_id: str) -> None:
    try:
        get_payment_gateway().erase_customer(customer_id, Deadline())
    except GatewayRejectedError as error:
        logger.warning("erasure of %s was refused and will be repeated: %s", customer_id, error)
        return
    orders = lock_orders(Order.user_id.is_(None), Order.payment_customer_id == customer_id)
    # An order that was open at the purge has since gained a tracking number, notes and photos.
    _erase_personal_data(orders)
    for order in orders:
        order.payment_customer_id = None
    db.session.commit()


def _erase_personal_data(orders: list[Order]) -> None:
    for order in orders:
        order.user = order.address = order.checkout_url = None
        order.tracking_number = order.refund_note = None
        for event in order.events:
            if event.photo_key is not None:
                get_media_store().delete(event.photo_key)
            event.note = event.photo_key = None
    erase_audit_changes("order", [order.id for order in orders])
