"""Each test stops a process at a known point with SIGKILL, then lets the shop recover."""

import pytest

from dev.mocks.faults import FaultMode
from kargha.accounts.models import AuditEntry
from kargha.checkout.models import CheckoutAttempt
from kargha.core.database import db
from kargha.notifications.models import Notification
from kargha.orders.queries import count_orders
from tests.factories.catalog import create_variant
from tests.faults.harness.locks import block_writes
from tests.faults.harness.staff import StaffClient
from tests.faults.harness.waiting import wait_for_email, wait_for_status, wait_until
from tests.support.orders import (
    count_notifications,
    inject_shopify_fault,
    list_status_changes,
    post_webhook,
)
from tests.support.shopper import build_item


@pytest.mark.slow
def test_checkout_killed_before_its_commit_can_be_repeated(cluster, remote_shopper, executor):
    variant = create_variant(stock=5)
    items = [build_item(variant)]
    with block_writes(CheckoutAttempt) as wait_until_blocked:
        executor.submit(remote_shopper.post_checkout, items, "key")
        wait_until_blocked()
        cluster.api.kill()
    cluster.api.start()

    response = remote_shopper.post_checkout(items, "key")

    db.session.rollback()
    assert (response.status_code, count_orders(), variant.stock) == (200, 1, 4)


def test_checkout_killed_during_the_shopify_call_continues_its_order(
    cluster, remote_shopper, mocks, executor
):
    variant = create_variant(stock=5)
    inject_shopify_fault(mocks, FaultMode.TIMEOUT)
    executor.submit(remote_shopper.post_checkout, [build_item(variant)], "key")
    wait_until(mocks.shop.store.list_drafts, "the draft exists")
    cluster.api.kill()
    cluster.api.start()

    order = remote_shopper.start_checkout(variant, key="key")
    remote_shopper.pay_order(order)

    assert remote_shopper.fetch_order(order)["status"] == "paid"
    assert (count_orders(), variant.stock) == (1, 4)


@pytest.mark.slow
def test_killed_stage_change_applies_once_when_repeated(cluster, remote_shopper, executor):
    order = remote_shopper.buy_variant(create_variant())
    staff_client = StaffClient(cluster)
    cluster.wait_until_idle()
    with block_writes(Notification) as wait_until_blocked:
        executor.submit(staff_client.submit_stage, order.id, "paid", "weaving")
        wait_until_blocked()
        cluster.api.kill()
    assert list_status_changes(order) == ["pending_payment", "paid"]
    cluster.api.start()

    staff_client.submit_stage(order.id, "paid", "weaving")

    assert list_status_changes(order) == ["pending_payment", "paid", "weaving"]
    assert count_notifications(order, "weaving") == 1


@pytest.mark.slow
def test_killed_refund_is_not_paid_twice_when_repeated(cluster, remote_shopper, mocks, executor):
    order = remote_shopper.buy_variant(create_variant())
    staff_client = StaffClient(cluster)
    with block_writes(AuditEntry) as wait_until_blocked:
        executor.submit(staff_client.submit_refund, order.id, "10")
        wait_until_blocked()
        cluster.api.kill()
    cluster.api.start()

    staff_client.submit_refund(order.id, "10")

    db.session.rollback()
    assert order.refunded_cents == 1_000
    assert mocks.shop.store.get_order(order.payment_ref).refunded_cents == 1_000


def test_payment_is_recorded_once_after_the_worker_is_killed(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    with block_writes(Notification) as wait_until_blocked:
        post_webhook(cluster.client, mocks.shop.sender.webhooks[0])
        wait_until_blocked()
        cluster.kill_worker()
    cluster.worker.start()

    cluster.enqueue_task("checkout.sweep_webhooks")

    wait_for_status(order, "paid")
    wait_for_email(mocks, remote_shopper.user)
    assert count_notifications(order, "paid") == 1


@pytest.mark.slow
def test_stage_change_is_announced_once_the_worker_is_back(cluster, remote_shopper, mocks):
    order = remote_shopper.buy_variant(create_variant())
    cluster.wait_until_idle()
    mocks.inbox.clear()
    cluster.kill_worker()
    StaffClient(cluster).submit_stage(
        order.id, "paid", "shipped", carrier="UPS", tracking_number="1Z"
    )
    cluster.empty_redis()
    cluster.worker.start()

    cluster.enqueue_task("notifications.enqueue_due_notifications")

    assert wait_for_email(mocks, remote_shopper.user).subject.startswith("On its way")
