"""Closes abandoned checkouts, never without asking the gateway whether they were paid."""

import logging

from sqlalchemy import and_, or_, select

from kargha.checkout.pending_orders import PENDING_ORDER_LIFETIME
from kargha.core.database import db, get_current_time
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.models import Order
from kargha.orders.queries import IS_PENDING, lock_order
from kargha.orders.reconciliation import revoke_session
from kargha.orders.transitions import transition_order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import PaymentGatewayError

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# For the whole batch, so that an outage does not occupy the worker. The next run does the rest.
TIMEOUT_SECONDS = 20


def expire_pending_orders() -> None:
    """Cancel expired orders, and revoke the payment page of any order cancelled without that."""
    is_expired = and_(IS_PENDING, Order.created_at <= get_current_time() - PENDING_ORDER_LIFETIME)
    has_leftover_session = and_(
        Order.status == OrderStatus.CANCELLED, Order.checkout_session_id.is_not(None)
    )
    rows = db.session.execute(
        select(Order.id, Order.checkout_session_id)
        .where(Order.payment_ref.is_(None), or_(is_expired, has_leftover_session))
        .order_by(IS_PENDING.desc(), Order.id)
        .limit(BATCH_SIZE)
    ).all()
    deadline = Deadline(TIMEOUT_SECONDS)
    for order_id, session_id in rows:
        try:
            _expire_order(order_id, session_id, deadline)
        except PaymentGatewayError as error:
            logger.warning("order %d cannot expire yet: %s", order_id, error)


def _expire_order(order_id: int, session_id: str | None, deadline: Deadline) -> None:
    if session_id is not None:
        revoke_session(order_id, session_id, deadline)
    order = lock_order(order_id)
    # A payment that is still being processed reinstates the order if it succeeds.
    if order.status is OrderStatus.PENDING_PAYMENT and order.payment_ref is None:
        reason = CancellationReason.EXPIRED
        transition_order(order, OrderStatus.CANCELLED, cancellation_reason=reason)
    db.session.commit()
