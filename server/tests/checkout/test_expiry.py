from datetime import timedelta

from dev.mocks.faults import FaultMode
from kargha.orders.enums import CancellationReason, OrderFlag, OrderStatus
from tests.support.orders import (
    backdate_order,
    deliver_webhooks,
    expire_order,
    fail_next_shopify_call,
    inject_shopify_fault,
    list_status_changes,
)
from tests.support.shopper import Shopper
from tests.support.tasks import run_task


def test_order_expires_after_24_hours(mocks, variant, order):
    expire_order(order)

    assert order.cancellation_reason is CancellationReason.EXPIRED
    assert (variant.stock, mocks.shop.store.list_drafts()) == (1, [])


def test_order_stays_pending_before_24_hours(order):
    backdate_order(order, timedelta(hours=23, minutes=59))

    run_task("checkout.expire_pending_orders")

    assert order.status is OrderStatus.PENDING_PAYMENT


def test_expiry_records_an_unreported_payment(shopper, order):
    shopper.pay_order(order)

    expire_order(order)

    assert list_status_changes(order) == ["pending_payment", "paid"]


def test_order_does_not_expire_while_shopify_is_down(mocks, order):
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)

    expire_order(order)

    assert order.status is OrderStatus.PENDING_PAYMENT


def test_failing_order_does_not_block_the_expiry_of_others(client, mocks, variant, order):
    later_order = Shopper(client, mocks.shop).start_checkout(variant)
    backdate_order(order)
    fail_next_shopify_call(mocks)

    expire_order(later_order)

    assert (order.status, later_order.status) == ("pending_payment", "cancelled")


def test_order_with_a_wrong_payment_waits_for_staff(shopper, order):
    shopper.pay_order(order, subtotal_cents=1)

    expire_order(order)

    assert (order.status, order.flag) == (OrderStatus.PENDING_PAYMENT, OrderFlag.WRONG_AMOUNT)


def test_late_payment_reinstates_an_expired_order(shopper, client, mocks, variant, order):
    draft = shopper.get_draft(order)
    expire_order(order)
    payment = mocks.shop.complete_draft(draft)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert list_status_changes(order) == ["pending_payment", "cancelled", "paid"]
    assert (order.payment_ref, order.cancellation_reason, variant.stock) == (payment.id, None, 0)


def test_reinstated_order_is_made_to_order_if_its_unit_was_sold(
    shopper, client, mocks, variant, order
):
    draft = shopper.get_draft(order)
    expire_order(order)
    Shopper(client, mocks.shop).buy_variant(variant)
    mocks.shop.complete_draft(draft)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert shopper.fetch_order(order)["items"][0]["madeToOrderQty"] == 1
    assert variant.stock == 0


def test_slow_payment_method_reinstates_the_order_when_it_clears(shopper, client, mocks, order):
    payment = shopper.pay_order(order, financial_status="PENDING", received_cents=0)
    expire_order(order)
    mocks.shop.capture_order(payment.id)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert list_status_changes(order) == ["pending_payment", "cancelled", "paid"]
