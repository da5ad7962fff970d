"""Cancellations, refunds and flagged payments, as staff handle them. Each function commits.

The order stays locked while the gateway moves money, so two staff cannot both move it.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress

from kargha.accounts.audit import record_audit_entry
from kargha.accounts.models import User
from kargha.core.database import db
from kargha.core.errors import ConflictError, InvalidInputError, UnavailableError
from kargha.core.money import format_dollars
from kargha.orders.enums import CancellationReason, OrderFlag, OrderStatus
from kargha.orders.fulfillment import StaleOrderError
from kargha.orders.models import Order
from kargha.orders.queries import lock_order
from kargha.orders.reconciliation import revoke_session
from kargha.orders.settlement import apply_payment
from kargha.orders.transitions import InvalidTransitionError, get_allowed_statuses, transition_order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import (
    GatewayRejectedError,
    GatewayUnavailableError,
    PaymentGatewayError,
)
from kargha.payments.gateway import Payment
from kargha.payments.service import get_payment_gateway

GATEWAY_TIMEOUT_SECONDS = 20


def is_cancellable(order: Order) -> bool:
    return OrderStatus.CANCELLED in get_allowed_statuses(order)


def get_refundable_cents(order: Order) -> int:
    return order.received_cents - order.refunded_cents


def cancel_order(actor: User, order_id: int, note: str | None = None) -> bool:
    """Cancel and refund in full. Return False while the gateway has not confirmed the refund.

    Such an order is flagged, and becomes cancelled by itself when the confirmation arrives.
    """
    deadline = Deadline(GATEWAY_TIMEOUT_SECONDS)
    with _translate_gateway_errors():
        order = lock_order(order_id)
        if order.payment_ref is None and order.checkout_session_id is not None:
            revoke_session(order_id, order.checkout_session_id, deadline)
            order = lock_order(order_id)
        if order.status is not OrderStatus.CANCELLED:
            _start_cancellation(order, note or None, deadline)
            record_audit_entry(actor, "cancel", "order", order_id, {})
        db.session.commit()
    _check_confirmation(order_id, deadline)
    return order.status is OrderStatus.CANCELLED


def refund_order(
    actor: User,
    order_id: int,
    amount_cents: int,
    expected_refunded_cents: int,
    note: str | None = None,
) -> bool:
    """Refund part or all of the payment. Return False while the gateway has not confirmed it.

    `expected_refunded_cents` is the order's `refunded_cents` when staff loaded the form.
    """
    deadline = Deadline(GATEWAY_TIMEOUT_SECONDS)
    target_cents = expected_refunded_cents + amount_cents
    with _translate_gateway_errors():
        order = lock_order(order_id)
        payment = _refresh_payment(order, deadline)
        if amount_cents > 0 and order.refunded_cents == target_cents:
            db.session.commit()
            return True
        _validate_refund(order, amount_cents, expected_refunded_cents)

        idempotency_key = f"{order.reference}:{expected_refunded_cents}:{amount_cents}"
        get_payment_gateway().refund_payment(payment.id, amount_cents, idempotency_key, deadline)
        order.refund_note = note or None
        record_audit_entry(actor, "refund", "order", order_id, {"amount_cents": amount_cents})
        db.session.commit()
    _check_confirmation(order_id, deadline)
    return order.refunded_cents >= target_cents


def resolve_flag(actor: User, order_id: int) -> None:
    """Clear the flag. For a wrong amount or a test payment, that accepts the order as paid."""
    order = lock_order(order_id)
    if order.flag is not None:
        record_audit_entry(actor, "resolve_flag", "order", order_id, {"flag": order.flag})
        order.flag = order.refund_note = None
        if order.paid_at is None:
            transition_order(order, OrderStatus.PAID)
    db.session.commit()


def _start_cancellation(order: Order, note: str | None, deadline: Deadline) -> None:
    if not is_cancellable(order):
        raise InvalidTransitionError(f"an order with status {order.status} cannot be cancelled")
    if order.payment_ref is None:
        reason = CancellationReason.STAFF
        transition_order(order, OrderStatus.CANCELLED, note=note, cancellation_reason=reason)
        return

    payment = _refresh_payment(order, deadline)
    if not payment.is_cancelled and is_cancellable(order):
        get_payment_gateway().cancel_payment(payment.id, deadline)
        order.flag = OrderFlag.REFUND_UNCONFIRMED
        order.refund_note = note


def _validate_refund(order: Order, amount_cents: int, expected_refunded_cents: int) -> None:
    if order.refunded_cents != expected_refunded_cents:
        # Keeping the refund that was just fetched lets staff reload the form and see it.
        db.session.commit()
        raise StaleOrderError(
            f"refunded_cents is now {order.refunded_cents}, expected {expected_refunded_cents}"
        )
    refundable_cents = get_refundable_cents(order)
    if not 0 < amount_cents <= refundable_cents:
        problem = f"Enter an amount from $0.01 to {format_dollars(refundable_cents)}."
        raise InvalidInputError({"amountCents": problem})


def _refresh_payment(order: Order, deadline: Deadline) -> Payment:
    if order.payment_ref is None:
        raise InvalidTransitionError(f"order {order.order_number} has no payment")
    payment = get_payment_gateway().get_payment(order.payment_ref, deadline)
    if payment is None:
        raise GatewayRejectedError(f"payment {order.payment_ref} does not exist")
    apply_payment(order, payment)
    return payment


def _check_confirmation(order_id: int, deadline: Deadline) -> None:
    """Ask once. A confirmation that takes longer arrives by webhook or by synchronization."""
    order = lock_order(order_id)
    if order.payment_ref is not None:
        with suppress(PaymentGatewayError):
            _refresh_payment(order, deadline)
    db.session.commit()


@contextmanager
def _translate_gateway_errors() -> Iterator[None]:
    try:
        yield
    except GatewayRejectedError as error:
        raise ConflictError(f"Shopify refused: {error}", code="payment_refused") from error
    except GatewayUnavailableError as error:
        message = f"Shopify did not answer ({error}); it is safe to repeat the request"
        raise UnavailableError(message, code="payment_unavailable") from error
