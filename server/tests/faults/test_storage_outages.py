import pytest

from kargha.checkout.models import CheckoutAttempt
from kargha.core.database import db
from kargha.notifications.models import Notification
from kargha.orders.queries import count_orders
from tests.factories.catalog import create_variant
from tests.faults.harness.locks import block_writes
from tests.faults.harness.waiting import wait_for_email, wait_for_status
from tests.support.orders import count_notifications, post_webhook
from tests.support.shopper import build_item


def test_browsing_works_while_redis_is_down(cluster):
    rug_id = create_variant().rug_id
    paths = ["/health", "/home", "/categories", "/rugs", "/search?q=blue", f"/rugs/{rug_id}"]
    cluster.redis.kill()

    statuses = {path: cluster.client.get(path).status_code for path in paths}

    assert statuses == dict.fromkeys(paths, 200)


def test_purchase_made_while_redis_is_down_is_confirmed_afterwards(cluster, remote_shopper, mocks):
    cluster.redis.kill()
    order = remote_shopper.buy_variant(create_variant())
    cluster.redis.start()

    cluster.enqueue_task("notifications.enqueue_due_notifications")

    assert order.order_number in wait_for_email(mocks, remote_shopper.user).subject


@pytest.mark.slow
def test_scheduler_recovers_a_webhook_after_redis_is_emptied(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    cluster.kill_worker()
    post_webhook(cluster.client, mocks.shop.sender.webhooks[0])
    cluster.empty_redis()

    cluster.worker.start()
    cluster.scheduler.start()

    wait_for_status(order, "paid")
    assert order.order_number in wait_for_email(mocks, remote_shopper.user).subject


def test_running_worker_continues_after_redis_is_emptied(cluster, remote_shopper, webhook_delivery):
    order = remote_shopper.start_checkout(create_variant())
    cluster.empty_redis()

    remote_shopper.pay_order(order)

    wait_for_status(order, "paid")
    assert count_notifications(order, "paid") == 1


def test_checkout_interrupted_by_a_postgresql_restart_can_be_repeated(
    cluster, remote_shopper, executor
):
    variant = create_variant(stock=5)
    items = [build_item(variant)]
    with block_writes(CheckoutAttempt) as wait_until_blocked:
        interrupted_request = executor.submit(remote_shopper.post_checkout, items, "key")
        wait_until_blocked()
        cluster.database_proxy.stop()
        assert interrupted_request.result().status_code == 503
    cluster.database_proxy.start()

    response = remote_shopper.post_checkout(items, "key")

    db.session.rollback()
    assert (response.status_code, count_orders(), variant.stock) == (200, 1, 4)


def test_webhook_is_refused_for_a_retry_while_postgresql_is_down(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    [webhook] = mocks.shop.sender.webhooks
    cluster.database_proxy.stop()
    refused_response = post_webhook(cluster.client, webhook)
    cluster.database_proxy.start()

    post_webhook(cluster.client, webhook)

    wait_for_status(order, "paid")
    assert refused_response.status_code == 503


def test_worker_finishes_a_payment_after_a_postgresql_restart(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    with block_writes(Notification) as wait_until_blocked:
        post_webhook(cluster.client, mocks.shop.sender.webhooks[0])
        wait_until_blocked()
        cluster.database_proxy.stop()
    cluster.database_proxy.start()

    cluster.enqueue_task("checkout.sweep_webhooks")

    wait_for_status(order, "paid")
    assert count_notifications(order, "paid") == 1
