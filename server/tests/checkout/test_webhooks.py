from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.mocks.faults import FaultMode
from dev.mocks.shopify import records
from dev.mocks.shopify.webhooks import build_webhook
from kargha.checkout.models import PaymentSyncCursor, PaymentWebhook
from kargha.checkout.webhooks import RETENTION_PERIOD
from kargha.core.database import db, get_current_time
from kargha.orders.enums import OrderFlag, OrderStatus
from kargha.payments.errors import GatewayUnavailableError
from tests.factories.catalog import create_variant
from tests.support.database import save
from tests.support.orders import (
    count_notifications,
    deliver_webhooks,
    fail_next_shopify_call,
    inject_shopify_fault,
    list_status_changes,
    post_webhook,
)
from tests.support.tasks import run_task


@pytest.fixture
def order(shopper):
    return shopper.start_checkout(create_variant())


@pytest.fixture
def webhooks(mocks):
    return mocks.shop.sender.webhooks


def test_repeated_webhook_pays_once(shopper, client, order, webhooks):
    shopper.pay_order(order)

    deliver_webhooks(client, webhooks * 2)

    assert list_status_changes(order) == ["pending_payment", "paid"]
    assert count_notifications(order, "paid") == 1


def test_refund_webhook_can_arrive_before_the_payment_webhook(
    shopper, client, mocks, order, webhooks
):
    payment = shopper.pay_order(order)
    mocks.shop.refund_order(payment.id, payment.received_cents)

    deliver_webhooks(client, reversed(webhooks))

    assert list_status_changes(order) == ["pending_payment", "paid", "refunded"]


def test_webhook_with_a_wrong_signature_is_not_stored(shopper, client, order):
    payment = shopper.pay_order(order)

    response = post_webhook(
        client, build_webhook("orders/paid", {"id": payment.legacy_id}, "wrong")
    )

    assert response.status_code == 401
    assert db.session.scalar(select(PaymentWebhook)) is None


def test_webhook_body_is_not_trusted(shopper, client, order):
    payment = shopper.pay_order(order, financial_status="AUTHORIZED", received_cents=0)
    payload = {"id": payment.legacy_id, "financial_status": "paid"}

    deliver_webhooks(client, [build_webhook("orders/paid", payload)])

    assert order.status is OrderStatus.PENDING_PAYMENT


def test_order_from_another_sales_channel_is_ignored(client, mocks, order):
    payment = records.Order(subtotal_cents=order.total_cents, received_cents=order.total_cents)
    mocks.shop.store.save_orders([payment])

    deliver_webhooks(client, [build_webhook("orders/paid", {"id": payment.legacy_id})])

    assert order.status is OrderStatus.PENDING_PAYMENT


@pytest.mark.parametrize(
    "payment_fields",
    [
        {"subtotal_cents": 100},
        {"currency_code": "CAD"},
        {"financial_status": "PARTIALLY_PAID", "received_cents": 100},
    ],
)
def test_wrong_amount_is_flagged_and_not_paid(shopper, order, payment_fields):
    shopper.pay_order(order, **payment_fields)

    body = shopper.fetch_order(order)

    assert (body["status"], body["isPaymentUnderReview"]) == ("pending_payment", True)
    assert (body["checkoutUrl"], order.flag) == (None, OrderFlag.WRONG_AMOUNT)


def test_test_payment_is_flagged_in_production(shopper, order, override_settings):
    override_settings(shopify_accepts_test_payments=False)
    shopper.pay_order(order)

    assert shopper.fetch_order(order)["status"] == "pending_payment"
    assert order.flag is OrderFlag.TEST_PAYMENT


def test_second_payment_for_one_order_is_flagged(shopper, client, order, webhooks):
    first_payment = shopper.pay_order(order)
    shopper.pay_order(order)

    deliver_webhooks(client, webhooks)

    assert (order.payment_ref, order.flag) == (first_payment.id, OrderFlag.DUPLICATE_PAYMENT)


def test_address_edited_on_the_payment_page_is_read_back(shopper, order):
    address = shopper.get_draft(order).shipping_address.model_copy(update={"city": "Salem"})
    shopper.pay_order(order, shipping_address=address)

    assert shopper.fetch_order(order)["address"]["city"] == "Salem"


def test_sweep_processes_a_webhook_that_failed(shopper, client, mocks, order, webhooks):
    shopper.pay_order(order)
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)
    with pytest.raises(GatewayUnavailableError):
        deliver_webhooks(client, webhooks)
    mocks.faults.clear()

    run_task("checkout.sweep_webhooks")

    assert order.status is OrderStatus.PAID


def test_failing_webhook_does_not_block_the_sweep(shopper, client, mocks, order, webhooks):
    save(PaymentWebhook(delivery_id="failing", payment_id=records.generate_id("Order")))
    shopper.pay_order(order)
    post_webhook(client, webhooks[0])
    fail_next_shopify_call(mocks)

    run_task("checkout.sweep_webhooks")

    assert order.status is OrderStatus.PAID


@pytest.mark.parametrize("is_processed", [True, False])
def test_sweep_deletes_old_webhooks(app, is_processed):
    cutoff = get_current_time() - RETENTION_PERIOD
    times = {"received_at": cutoff, "processed_at": cutoff if is_processed else None}
    save(PaymentWebhook(delivery_id="old", payment_id="payment", **times))

    run_task("checkout.sweep_webhooks")

    assert db.session.scalar(select(PaymentWebhook)) is None


def test_synchronization_finds_a_payment_whose_draft_was_deleted(shopper, mocks, order):
    shopper.pay_order(order)
    mocks.shop.store.delete_draft(order.checkout_session_id)

    run_task("checkout.synchronize_payments")

    assert order.status is OrderStatus.PAID


def test_synchronization_finds_a_refund(shopper, mocks):
    order = shopper.buy_variant(create_variant())
    run_task("checkout.synchronize_payments")
    mocks.shop.refund_order(order.payment_ref, 1_000)

    run_task("checkout.synchronize_payments")

    assert order.refunded_cents == 1_000


def test_synchronization_catches_up_after_days_of_downtime(shopper, mocks, order):
    now = get_current_time()
    save(PaymentSyncCursor(id=1, synced_until=now - timedelta(days=5)))
    payment = shopper.pay_order(order).model_copy(update={"updated_at": now - timedelta(days=4)})
    mocks.shop.store.save_orders([payment])

    run_task("checkout.synchronize_payments")

    assert order.status is OrderStatus.PAID
