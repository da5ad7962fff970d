"""Commits a pending order and gives it its payment page."""

import logging
from contextlib import suppress

from kargha.checkout.errors import build_unpayable_order_error
from kargha.core.database import db
from kargha.core.errors import ConflictError, InvalidInputError
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.messages import describe_line
from kargha.orders.models import Order
from kargha.orders.queries import lock_order
from kargha.orders.transitions import transition_order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import AddressRejectedError, GatewayRejectedError, PaymentGatewayError
from kargha.payments.gateway import CheckoutSession, SessionLine, SessionRequest
from kargha.payments.service import get_payment_gateway

logger = logging.getLogger(__name__)


def get_or_create_checkout_url(order: Order, deadline: Deadline) -> str:
    if (checkout_url := order.checkout_url) is not None:
        db.session.commit()
        return checkout_url

    order_id, request = order.id, build_session_request(order)
    # Ending the transaction frees its locks and its connection while the gateway answers.
    db.session.commit()
    session = _create_session(order_id, request, deadline)

    checkout_url = _attach_session(order_id, session)
    if checkout_url != session.url:
        # Nobody has this page's URL, so it does no harm if it cannot be deleted.
        with suppress(PaymentGatewayError):
            get_payment_gateway().delete_session(session.id, deadline)
    if checkout_url is None:
        raise build_unpayable_order_error(order)
    return checkout_url


def build_session_request(order: Order) -> SessionRequest:
    if order.user is None or order.address is None:
        raise build_unpayable_order_error(order)
    return SessionRequest(
        reference=order.reference,
        order_number=order.order_number,
        email=order.user.email,
        address=order.address,
        lines=[
            SessionLine(
                title=describe_line(line.rug_name, line.width_cm, line.length_cm),
                sku=line.sku,
                unit_price_cents=line.unit_price_cents,
                qty=line.qty,
            )
            for line in order.lines
        ],
        discount_pct=order.discount_pct,
        discount_cents=order.discount_cents,
        total_cents=order.total_cents,
        shipping_cents=order.shipping_cents,
    )


def _create_session(order_id: int, request: SessionRequest, deadline: Deadline) -> CheckoutSession:
    """A rejection is final, so it cancels the order. After an outage the order stays resumable."""
    try:
        return get_payment_gateway().create_session(request, deadline)
    except AddressRejectedError as error:
        _cancel_rejected_order(order_id, CancellationReason.ADDRESS_REJECTED)
        raise InvalidInputError({"addressId": str(error)}, code="address_rejected") from None
    except GatewayRejectedError as error:
        logger.error("the payment gateway rejected order %s: %s", request.order_number, error)
        _cancel_rejected_order(order_id, CancellationReason.CHECKOUT_REJECTED)
        raise ConflictError(
            f"the payment service rejected order {request.order_number}", code="checkout_rejected"
        ) from None


def _attach_session(order_id: int, session: CheckoutSession) -> str | None:
    """Return the order's URL. A concurrent request may have set another or closed the order."""
    order = lock_order(order_id)
    is_pending = order.status is OrderStatus.PENDING_PAYMENT
    if is_pending and order.checkout_session_id is None:
        order.checkout_session_id = session.id
        order.checkout_url = session.url
        order.payment_customer_id = session.customer_id
    checkout_url = order.checkout_url if is_pending else None
    db.session.commit()
    return checkout_url


def _cancel_rejected_order(order_id: int, reason: CancellationReason) -> None:
    order = lock_order(order_id)
    # A concurrent request may have obtained a payment page, on which the customer can still pay.
    if order.status is OrderStatus.PENDING_PAYMENT and order.checkout_session_id is None:
        transition_order(order, OrderStatus.CANCELLED, cancellation_reason=reason)
    db.session.commit()
