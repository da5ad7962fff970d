"""Brings a locked order into line with its payment. Applying a payment twice changes nothing."""

from kargha.core.settings import get_settings
from kargha.orders.enums import (
    FULFILLMENT_STATUSES,
    UNSHIPPED_STATUSES,
    CancellationReason,
    OrderEventKind,
    OrderFlag,
    OrderStatus,
)
from kargha.orders.models import Order
from kargha.orders.transitions import record_event, transition_order
from kargha.payments.gateway import CURRENCY, Payment, PaymentState


def apply_payment(order: Order, payment: Payment) -> None:
    """`payment` may be older than one applied before, so no amount or status ever moves back."""
    if payment.state is not PaymentState.CAPTURED:
        return
    if order.payment_ref not in (None, payment.id):
        _flag_duplicate_payment(order, payment)
        return

    order.received_cents = max(order.received_cents, payment.received_cents)
    # Staff can refund more than was received in Shopify's own admin.
    refunded_cents = min(payment.refunded_cents, order.received_cents)
    new_refund_cents = max(0, refunded_cents - order.refunded_cents)
    if order.paid_at is None:
        _record_payment(order, payment)
    order.refunded_cents += new_refund_cents

    if order.paid_at is None:
        _apply_refund_of_flagged_payment(order)
    elif order.status in FULFILLMENT_STATUSES:
        _apply_refund(order, payment, new_refund_cents)


def _record_payment(order: Order, payment: Payment) -> None:
    order.payment_ref = payment.id
    order.payment_customer_id = payment.customer_id
    order.shipping_cents = payment.shipping_cents
    order.tax_cents = payment.tax_cents
    if order.user_id is not None and payment.address is not None:
        # The customer can edit the address on the payment page.
        order.address = payment.address

    order.flag = _find_payment_problem(order, payment)
    if order.flag is None:
        transition_order(order, OrderStatus.PAID)


def _find_payment_problem(order: Order, payment: Payment) -> OrderFlag | None:
    if payment.is_test and not get_settings().shopify_accepts_test_payments:
        return OrderFlag.TEST_PAYMENT
    is_amount_correct = (
        payment.currency == CURRENCY
        and payment.subtotal_cents == order.total_cents
        and payment.received_cents >= payment.total_cents
    )
    return None if is_amount_correct else OrderFlag.WRONG_AMOUNT


def _apply_refund(order: Order, payment: Payment, new_refund_cents: int) -> None:
    is_fully_refunded = order.refunded_cents == order.received_cents
    if is_fully_refunded:
        # Shopify reports the cancellation and its refund separately, in either order.
        is_cancelled = payment.is_cancelled or order.flag is OrderFlag.REFUND_UNCONFIRMED
        _close_refunded_order(
            order,
            new_refund_cents,
            is_cancelled=is_cancelled and order.status in UNSHIPPED_STATUSES,
        )
        return
    if new_refund_cents > 0:
        note = _take_refund_note(order)
        record_event(order, OrderEventKind.PARTIAL_REFUND, note=note, refund_cents=new_refund_cents)
    if payment.is_cancelled:
        order.flag = OrderFlag.REFUND_UNCONFIRMED


def _apply_refund_of_flagged_payment(order: Order) -> None:
    if order.refunded_cents < order.received_cents:
        return
    order.flag = None
    if order.status is OrderStatus.PENDING_PAYMENT:
        _close_refunded_order(order, order.refunded_cents, is_cancelled=True)


def _close_refunded_order(order: Order, refund_cents: int, *, is_cancelled: bool) -> None:
    if order.flag is OrderFlag.REFUND_UNCONFIRMED:
        order.flag = None
    transition_order(
        order,
        OrderStatus.CANCELLED if is_cancelled else OrderStatus.REFUNDED,
        note=_take_refund_note(order),
        refund_cents=refund_cents,
        cancellation_reason=CancellationReason.STAFF if is_cancelled else None,
    )


def _flag_duplicate_payment(order: Order, payment: Payment) -> None:
    if payment.refunded_cents < payment.received_cents:
        order.flag = order.flag or OrderFlag.DUPLICATE_PAYMENT
    elif order.flag is OrderFlag.DUPLICATE_PAYMENT:
        order.flag = None


def _take_refund_note(order: Order) -> str | None:
    note, order.refund_note = order.refund_note, None
    return note
