import random

from dev.mocks.shopify import records
from dev.mocks.shopify.webhooks import Webhook, build_webhook
from kargha.core.database import db
from kargha.orders.enums import OrderFlag, OrderStatus
from tests.factories.catalog import create_variant
from tests.faults.harness.waiting import wait_for_status
from tests.support.orders import (
    backdate_order,
    count_notifications,
    list_status_changes,
    post_webhook,
)
from tests.support.shopper import Shopper


def post_and_process(cluster, webhooks):
    responses = [post_webhook(cluster.client, webhook) for webhook in webhooks]
    cluster.wait_until_idle()
    db.session.rollback()
    return responses


def test_webhook_alone_pays_the_order(remote_shopper, webhook_delivery):
    order = remote_shopper.start_checkout(create_variant())

    remote_shopper.pay_order(order)

    wait_for_status(order, "paid")
    assert count_notifications(order, "paid") == 1


def test_repeated_and_shuffled_webhooks_apply_each_change_once(cluster, mocks):
    variant = create_variant(stock=5)
    shoppers = [Shopper(cluster.client, mocks.shop) for _ in range(3)]
    orders = [shopper.start_checkout(variant) for shopper in shoppers]
    payments = [shopper.pay_order(order) for shopper, order in zip(shoppers, orders, strict=True)]
    mocks.shop.refund_order(payments[1].id, payments[1].received_cents)
    mocks.shop.cancel_order(payments[2].id)
    webhooks = mocks.shop.sender.webhooks * 2
    random.Random(1).shuffle(webhooks)

    post_and_process(cluster, webhooks)

    assert [list_status_changes(order)[1:] for order in orders] == [
        ["paid"],
        ["paid", "refunded"],
        ["paid", "cancelled"],
    ]
    assert variant.stock == 4


def test_late_webhook_reinstates_an_expired_order(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    draft = remote_shopper.get_draft(order)
    backdate_order(order)
    cluster.enqueue_task("checkout.expire_pending_orders")
    wait_for_status(order, "cancelled")
    mocks.shop.complete_draft(draft)

    post_and_process(cluster, mocks.shop.sender.webhooks)

    assert list_status_changes(order) == ["pending_payment", "cancelled", "paid"]


def test_unsigned_webhook_changes_nothing(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    [webhook] = mocks.shop.sender.webhooks
    headers = {name: value for name, value in webhook.headers.items() if "Hmac" not in name}

    [response] = post_and_process(cluster, [Webhook(headers, webhook.body)])

    assert (response.status_code, order.status) == (401, OrderStatus.PENDING_PAYMENT)


def test_webhook_for_an_order_of_another_shop_changes_nothing(cluster, remote_shopper):
    order = remote_shopper.start_checkout(create_variant())
    foreign_order = records.Order(
        subtotal_cents=order.total_cents, received_cents=order.total_cents
    )
    payload = {
        "id": foreign_order.legacy_id,
        "financial_status": "paid",
        "note_attributes": [{"name": "kargha_reference", "value": str(order.reference)}],
    }

    [response] = post_and_process(cluster, [build_webhook("orders/paid", payload)])

    assert (response.status_code, order.status) == (200, OrderStatus.PENDING_PAYMENT)


def test_webhook_with_the_wrong_amount_flags_the_order(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order, subtotal_cents=order.total_cents - 1)

    post_and_process(cluster, mocks.shop.sender.webhooks)

    assert (order.status, order.flag) == (OrderStatus.PENDING_PAYMENT, OrderFlag.WRONG_AMOUNT)


def test_order_is_paid_when_no_webhook_arrives(cluster, remote_shopper):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)

    cluster.enqueue_task("checkout.synchronize_payments")

    wait_for_status(order, "paid")
    assert count_notifications(order, "paid") == 1
