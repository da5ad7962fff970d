from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dev.mocks.shopify.records import Order
from kargha.payments.deadline import Deadline
from kargha.payments.errors import AddressRejectedError, GatewayRejectedError
from kargha.payments.gateway import PaymentState
from kargha.payments.shopify.encoding import format_amount, parse_amount


@pytest.mark.parametrize(("cents", "amount"), [(0, "0.00"), (5, "0.05"), (109_029, "1090.29")])
def test_amounts_convert_exactly(cents, amount):
    assert (format_amount(cents), parse_amount(amount)) == (amount, cents)


def test_draft_charges_the_discount_that_the_shop_rounded(session, mocks):
    assert mocks.shop.store.get_draft(session.id).subtotal_cents == 45_004


def test_session_is_returned_only_once_its_draft_is_ready(gateway, session_request, mocks):
    mocks.shop.unready_query_count = 2

    session = gateway.create_session(session_request, Deadline())

    assert mocks.shop.store.get_draft(session.id).unready_query_count == 0


def test_draft_with_another_subtotal_is_rejected(gateway, session_request):
    with pytest.raises(GatewayRejectedError, match="45004 cents, expected 45005"):
        gateway.create_session(replace(session_request, total_cents=45_005), Deadline())


def test_draft_with_another_subtotal_is_deleted(gateway, session_request, mocks):
    with pytest.raises(GatewayRejectedError):
        gateway.create_session(replace(session_request, total_cents=45_005), Deadline())

    assert mocks.shop.store.list_drafts() == []


def test_address_error_is_told_apart(gateway, session_request):
    address = {**session_request.address, "phone": "555"}

    with pytest.raises(AddressRejectedError):
        gateway.create_session(replace(session_request, address=address), Deadline())


def test_unpaid_session_has_no_payment(gateway, session):
    assert gateway.get_session(session.id, Deadline()).payment is None


def test_paid_session_reports_the_payment(gateway, session, session_request, payment_id):
    payment = gateway.get_session(session.id, Deadline()).payment

    assert (payment.id, payment.reference) == (payment_id, session_request.reference)
    assert (payment.subtotal_cents, payment.shipping_cents) == (45_004, 2_500)
    assert (payment.tax_cents, payment.received_cents) == (3_150, 50_654)
    assert payment.address == session_request.address


@pytest.mark.parametrize(
    ("financial_status", "expected_state"),
    [
        ("PAID", PaymentState.CAPTURED),
        ("REFUNDED", PaymentState.CAPTURED),
        ("PENDING", PaymentState.PROCESSING),
        ("AUTHORIZED", PaymentState.PROCESSING),
        ("VOIDED", PaymentState.FAILED),
    ],
)
def test_financial_status_sets_the_state(gateway, session, mocks, financial_status, expected_state):
    draft = mocks.shop.store.get_draft(session.id)
    order = mocks.shop.complete_draft(draft, financial_status=financial_status)

    assert gateway.get_payment(order.id, Deadline()).state is expected_state


def test_deleting_a_session_twice_succeeds(gateway, session):
    gateway.delete_session(session.id, Deadline())
    gateway.delete_session(session.id, Deadline())

    assert gateway.get_session(session.id, Deadline()) is None


def test_session_cannot_be_deleted_during_its_payment(gateway, session, mocks):
    draft = mocks.shop.store.get_draft(session.id)
    mocks.shop.store.save_draft(draft.model_copy(update={"is_payment_processing": True}))

    with pytest.raises(GatewayRejectedError, match="being processed"):
        gateway.delete_session(session.id, Deadline())


def test_repeated_idempotency_key_refunds_once(gateway, payment_id):
    gateway.refund_payment(payment_id, 1_000, "key", Deadline())
    gateway.refund_payment(payment_id, 1_000, "key", Deadline())

    assert gateway.get_payment(payment_id, Deadline()).refunded_cents == 1_000


def test_refund_above_the_received_amount_is_rejected(gateway, payment_id):
    with pytest.raises(GatewayRejectedError, match="exceeds the refundable 50654"):
        gateway.refund_payment(payment_id, 50_655, "key", Deadline())


def test_cancellation_refunds_in_full(gateway, payment_id):
    gateway.cancel_payment(payment_id, Deadline())

    payment = gateway.get_payment(payment_id, Deadline())
    assert (payment.is_cancelled, payment.refunded_cents) == (True, 50_654)


def test_updated_payments_are_listed_across_pages(gateway, mocks):
    now = datetime.now(UTC)
    orders = [
        Order(subtotal_cents=100, received_cents=100, updated_at=now + timedelta(minutes=minutes))
        for minutes in range(-2, 30)
    ]
    mocks.shop.store.save_orders(orders)

    payments = gateway.list_updated_payments(now, Deadline())

    assert [payment.id for payment in payments] == [order.id for order in orders[2:]]
