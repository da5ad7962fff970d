import pytest

from dev.mocks.faults import FaultMode
from kargha.core.database import db
from kargha.core.errors import InvalidInputError, UnavailableError
from kargha.orders.enums import OrderFlag, OrderStatus
from kargha.orders.fulfillment import StaleOrderError
from kargha.orders.reconciliation import reconcile_payment
from kargha.orders.refunds import cancel_order, refund_order, resolve_flag
from kargha.orders.transitions import InvalidTransitionError
from kargha.payments.deadline import Deadline
from kargha.payments.service import get_payment_gateway
from tests.support.orders import (
    count_notifications,
    deliver_webhooks,
    inject_shopify_fault,
    list_status_changes,
    move_to_stage,
)

RECEIVED_CENTS = 10_700


@pytest.fixture
def flagged_order(shopper, variant):
    order = shopper.start_checkout(variant)
    shopper.pay_order(order, subtotal_cents=9_000, tax_cents=0, received_cents=9_000)
    shopper.fetch_order(order)
    return order


def get_shopify_refunded_cents(mocks, order):
    return mocks.shop.store.get_order(order.payment_ref).refunded_cents


def test_cancellation_refunds_in_full(staff_user, mocks, order):
    assert cancel_order(staff_user, order.id, "The dye lot failed.")

    assert (order.status, order.events[-1].note) == (OrderStatus.CANCELLED, "The dye lot failed.")
    assert order.refunded_cents == get_shopify_refunded_cents(mocks, order) == RECEIVED_CENTS


def test_cancellation_releases_only_the_reserved_units(shopper, staff_user, variant):
    order = shopper.buy_variant(variant, qty=8)

    cancel_order(staff_user, order.id)

    assert variant.stock == 5


def test_repeated_cancellation_and_its_webhooks_cause_one_event(staff_user, client, mocks, order):
    cancel_order(staff_user, order.id)
    cancel_order(staff_user, order.id)
    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert list_status_changes(order) == ["pending_payment", "paid", "cancelled"]
    assert count_notifications(order, "cancelled") == 1


def test_status_waits_for_shopify_to_confirm_a_cancellation(staff_user, mocks, order):
    mocks.shop.defers_cancellations = True

    assert not cancel_order(staff_user, order.id)

    assert (order.status, order.flag) == (OrderStatus.PAID, OrderFlag.REFUND_UNCONFIRMED)


def test_late_confirmation_completes_the_cancellation(staff_user, client, mocks, order):
    mocks.shop.defers_cancellations = True
    cancel_order(staff_user, order.id, "Sorry.")
    mocks.shop.cancel_order(order.payment_ref)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert (order.status, order.flag, order.events[-1].note) == ("cancelled", None, "Sorry.")


def test_cancellation_in_shopify_without_a_refund_is_flagged(client, mocks, order):
    mocks.shop.cancel_order(order.payment_ref, is_refunded=False)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert (order.status, order.flag) == (OrderStatus.PAID, OrderFlag.REFUND_UNCONFIRMED)


def test_shipped_order_cannot_be_cancelled(staff_user, order):
    move_to_stage(staff_user, order, OrderStatus.SHIPPED)

    with pytest.raises(InvalidTransitionError):
        cancel_order(staff_user, order.id)


def test_cancelling_an_unpaid_order_deletes_its_payment_page(shopper, staff_user, mocks, variant):
    order = shopper.start_checkout(variant)

    assert cancel_order(staff_user, order.id)

    assert mocks.shop.store.list_drafts() == []


def test_cancelling_an_order_that_was_just_paid_refunds_it(shopper, staff_user, variant):
    order = shopper.start_checkout(variant)
    shopper.pay_order(order)

    cancel_order(staff_user, order.id)

    assert (order.status, order.refunded_cents) == (OrderStatus.CANCELLED, RECEIVED_CENTS)


def test_shopify_outage_leaves_the_order_unchanged(staff_user, mocks, order):
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)

    with pytest.raises(UnavailableError):
        cancel_order(staff_user, order.id)

    db.session.rollback()
    assert (order.status, order.flag) == (OrderStatus.PAID, None)


def test_partial_refund_changes_no_status(shopper, staff_user, order):
    assert refund_order(staff_user, order.id, 1_000, 0, "For the delay.")

    body = shopper.fetch_order(order)
    event = body["events"][-1]
    assert (body["status"], body["refundedCents"]) == ("paid", 1_000)
    assert (event["kind"], event["refundCents"], event["note"]) == (
        "partial_refund",
        1_000,
        "For the delay.",
    )


def test_double_submit_refunds_once(staff_user, mocks, order):
    for _ in range(2):
        refund_order(staff_user, order.id, 1_000, 0)

    assert get_shopify_refunded_cents(mocks, order) == 1_000


def test_form_loaded_before_a_refund_in_shopify_is_refused(staff_user, mocks, order):
    mocks.shop.refund_order(order.payment_ref, 500)

    with pytest.raises(StaleOrderError):
        refund_order(staff_user, order.id, 1_000, 0)

    db.session.rollback()
    assert order.refunded_cents == 500


@pytest.mark.parametrize("amount_cents", [0, -1, RECEIVED_CENTS + 1])
def test_refund_outside_the_refundable_amount_is_refused(staff_user, order, amount_cents):
    with pytest.raises(InvalidInputError, match=r"\$107\.00"):
        refund_order(staff_user, order.id, amount_cents, 0)


@pytest.mark.parametrize(
    ("stage", "expected_stock"), [(OrderStatus.FINISHING, 5), (OrderStatus.SHIPPED, 4)]
)
def test_full_refund_releases_stock_only_before_shipping(
    staff_user, variant, order, stage, expected_stock
):
    move_to_stage(staff_user, order, stage)

    refund_order(staff_user, order.id, RECEIVED_CENTS, 0)

    assert (order.status, variant.stock) == (OrderStatus.REFUNDED, expected_stock)


def test_outdated_payment_does_not_undo_a_refund(staff_user, order):
    outdated_payment = get_payment_gateway().get_payment(order.payment_ref, Deadline())
    cancel_order(staff_user, order.id)

    reconcile_payment(outdated_payment)

    assert (order.status, order.refunded_cents) == (OrderStatus.CANCELLED, RECEIVED_CENTS)


def test_staff_can_accept_a_flagged_payment(staff_user, client, mocks, flagged_order):
    resolve_flag(staff_user, flagged_order.id)
    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert (flagged_order.status, flagged_order.flag) == (OrderStatus.PAID, None)


def test_staff_can_return_a_flagged_payment(staff_user, client, mocks, flagged_order):
    cancel_order(staff_user, flagged_order.id)
    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert list_status_changes(flagged_order) == ["pending_payment", "cancelled"]
    assert (flagged_order.refunded_cents, flagged_order.flag) == (9_000, None)
