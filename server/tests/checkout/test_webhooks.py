import pytest
from sqlalchemy import select

from dev.mocks.faults import FaultMode
from dev.mocks.shopify import records
from dev.mocks.shopify.webhooks import build_webhook
from kargha.checkout.models import PaymentWebhook
from kargha.checkout.webhooks import RETENTION_PERIOD
from kargha.core.database import db, get_current_time
from kargha.orders.enums import OrderStatus
from kargha.payments.errors import GatewayUnavailableError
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
