import pytest

from dev.mocks.faults import FaultMode
from kargha.orders.queries import count_orders
from tests.factories.catalog import create_variant
from tests.faults.harness.waiting import wait_for_status, wait_until
from tests.support.orders import inject_shopify_fault, post_webhook
from tests.support.shopper import Shopper, build_item

APP_TIMEOUT_SECONDS = 10
# More than the connections in the pools of both API processes.
STALLED_REQUEST_COUNT = 45


@pytest.mark.slow
@pytest.mark.parametrize("mode", list(FaultMode))
def test_checkout_answers_before_the_app_times_out(cluster, mocks, mode):
    client = cluster.create_client()
    client.timeout = APP_TIMEOUT_SECONDS
    inject_shopify_fault(mocks, mode, count=None)

    response = Shopper(client, mocks.shop).post_checkout([build_item(create_variant())])

    assert (response.status_code, response.json()["error"]["code"]) == (503, "payment_unavailable")


@pytest.mark.parametrize(
    "mode",
    [FaultMode.ERROR, FaultMode.THROTTLE, pytest.param(FaultMode.TIMEOUT, marks=pytest.mark.slow)],
)
def test_checkout_succeeds_after_one_failed_call(remote_shopper, mocks, mode):
    inject_shopify_fault(mocks, mode)

    remote_shopper.start_checkout(create_variant())

    assert (count_orders(), len(mocks.shop.store.list_drafts())) == (1, 1)


def test_webhook_received_during_an_outage_is_applied_afterwards(cluster, remote_shopper, mocks):
    order = remote_shopper.start_checkout(create_variant())
    remote_shopper.pay_order(order)
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)
    response = post_webhook(cluster.client, mocks.shop.sender.webhooks[0])
    cluster.wait_until_idle()
    mocks.faults.clear()

    cluster.enqueue_task("checkout.sweep_webhooks")

    wait_for_status(order, "paid")
    assert response.status_code == 200


@pytest.mark.slow
def test_stalled_checkouts_do_not_block_browsing(cluster, mocks, executor):
    items = [build_item(create_variant())]
    shoppers = [Shopper(cluster.client, mocks.shop) for _ in range(STALLED_REQUEST_COUNT)]
    inject_shopify_fault(mocks, FaultMode.TIMEOUT, count=None)
    checkouts = [executor.submit(shopper.post_checkout, items) for shopper in shoppers]
    wait_until(lambda: count_orders() == STALLED_REQUEST_COUNT, "every checkout is stalled")

    response = cluster.client.get("/rugs")

    assert response.status_code == 200
    assert not all(checkout.done() for checkout in checkouts)
