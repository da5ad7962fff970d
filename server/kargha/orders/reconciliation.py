"""Asks the gateway about orders. No database connection is held while it answers."""

import logging

from kargha.core.database import db
from kargha.orders.models import Order
from kargha.orders.queries import get_customer_order, lock_order, lock_orders
from kargha.orders.settlement import apply_payment
from kargha.payments.deadline import Deadline
from kargha.payments.errors import PaymentGatewayError
from kargha.payments.gateway import CheckoutSession, Payment, PaymentState
from kargha.payments.service import get_payment_gateway

logger = logging.getLogger(__name__)

# The app polls an unpaid order, so the stored status is a better answer than a slow one.
READ_TIMEOUT_SECONDS = 2.5


def get_reconciled_order(user_id: int, order_id: int) -> Order:
    """Return the customer's order, first asking the gateway whether an unpaid one has been paid."""
    order = get_customer_order(user_id, order_id)
    session_id = order.checkout_session_id
    if order.paid_at is not None or session_id is None:
        return order

    db.session.commit()
    try:
        session = get_payment_gateway().get_session(session_id, Deadline(READ_TIMEOUT_SECONDS))
    except PaymentGatewayError as error:
        logger.warning("could not reconcile order %d: %s", order_id, error)
    else:
        if session is None or session.payment is not None:
            _apply_session(order_id, session_id, session)
    return get_customer_order(user_id, order_id)


def reconcile_payment(payment: Payment) -> None:
    """Apply a payment to its order and commit. The store's other payments are ignored."""
    is_its_order = (Order.payment_ref == payment.id) | (Order.reference == payment.reference)
    for order in lock_orders(is_its_order)[:1]:
        apply_payment(order, payment)
    db.session.commit()


def revoke_session(order_id: int, session_id: str, deadline: Deadline) -> Payment | None:
    """Delete an unused payment page, or apply and return the payment made on it. This commits.

    A payment between the two gateway calls arrives later, by webhook or by synchronization.
    """
    db.session.commit()
    gateway = get_payment_gateway()
    session = gateway.get_session(session_id, deadline)
    if session is not None and session.payment is None:
        gateway.delete_session(session_id, deadline)
        session = None
    return _apply_session(order_id, session_id, session)


def _apply_session(
    order_id: int, session_id: str, session: CheckoutSession | None
) -> Payment | None:
    """Apply a completed session, or forget one that is deleted or whose payment failed."""
    order = lock_order(order_id)
    payment = session.payment if session else None
    if payment is not None and payment.state is PaymentState.FAILED:
        payment = None

    if payment is not None:
        apply_payment(order, payment)
    elif order.checkout_session_id == session_id:
        order.checkout_session_id = order.checkout_url = None
    db.session.commit()
    return payment
