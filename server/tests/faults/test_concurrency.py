from collections import Counter

from sqlalchemy import func, select

from kargha.account_deletion.purge import purge_account
from kargha.accounts.models import DELETION_GRACE_PERIOD
from kargha.core.database import db, get_current_time
from kargha.orders.enums import OrderEventKind, OrderStatus
from kargha.orders.models import Order, OrderLine
from kargha.orders.queries import IS_PENDING, count_orders, lock_order
from tests.factories.accounts import create_customer, create_staff_user
from tests.factories.catalog import create_variant
from tests.factories.orders import create_order
from tests.faults.harness.locks import wait_for_blocked_transaction
from tests.faults.harness.staff import StaffClient
from tests.faults.harness.waiting import wait_for_status
from tests.support.orders import (
    count_notifications,
    list_status_changes,
    move_to_stage,
    post_webhook,
)
from tests.support.shopper import Shopper, build_item

CUSTOMER_COUNT = 50


def run_concurrently(executor, requests):
    """Each request is a function and its arguments."""
    futures = [executor.submit(*request) for request in requests]
    responses = [future.result() for future in futures]
    db.session.rollback()
    return responses


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def count_reserved_units():
    return db.session.scalar(select(func.sum(OrderLine.reserved_qty)))


def check_out_concurrently(cluster, mocks, executor, items):
    shoppers = [Shopper(cluster.client, mocks.shop) for _ in range(CUSTOMER_COUNT)]
    return run_concurrently(executor, [(shopper.post_checkout, items) for shopper in shoppers])


def test_one_of_50_customers_gets_the_last_unit_and_the_rest_are_told(cluster, mocks, executor):
    variant = create_variant(stock=1)

    responses = check_out_concurrently(
        cluster, mocks, executor, [build_item(variant, madeToOrderQty=0)]
    )

    assert count_statuses(responses) == {200: 1, 409: CUSTOMER_COUNT - 1}
    assert (variant.stock, count_reserved_units()) == (0, 1)


def test_50_customers_who_accept_made_to_order_share_one_unit(cluster, mocks, executor):
    variant = create_variant(stock=1)

    check_out_concurrently(cluster, mocks, executor, [build_item(variant)])

    assert count_orders(IS_PENDING) == CUSTOMER_COUNT
    assert (variant.stock, count_reserved_units()) == (0, 1)


def test_carts_in_opposite_order_do_not_deadlock(cluster, mocks, executor):
    items = [build_item(create_variant()) for _ in range(4)]
    requests = [
        (Shopper(cluster.client, mocks.shop).post_checkout, ordered_items)
        for ordered_items in [items, items[::-1]] * 4
    ]

    assert count_statuses(run_concurrently(executor, requests)) == {200: 8}


def test_double_tap_creates_one_order_with_one_url(remote_shopper, mocks, executor):
    variant = create_variant(stock=5)
    request = (remote_shopper.post_checkout, [build_item(variant)], "key")

    responses = run_concurrently(executor, [request] * 5)

    assert len({response.json()["checkoutUrl"] for response in responses}) == 1
    assert (count_orders(), variant.stock, len(mocks.shop.store.list_drafts())) == (1, 4, 1)


def test_different_carts_of_one_customer_leave_one_payable_order(remote_shopper, mocks, executor):
    variant = create_variant(stock=10)
    requests = [(remote_shopper.post_checkout, [build_item(variant, qty)]) for qty in range(1, 6)]

    responses = run_concurrently(executor, requests)

    order = db.session.scalars(select(Order).where(IS_PENDING)).one()
    assert set(count_statuses(responses)) <= {200, 409}
    assert [draft.id for draft in mocks.shop.store.list_drafts()] == [order.checkout_session_id]
    assert variant.stock == 10 - order.lines[0].qty


def test_two_webhooks_and_the_return_request_pay_once(cluster, remote_shopper, mocks, executor):
    variant = create_variant(stock=5)
    order = remote_shopper.start_checkout(variant)
    remote_shopper.pay_order(order)
    webhook_request = (post_webhook, cluster.client, mocks.shop.sender.webhooks[0])
    return_request = (remote_shopper.fetch_order, order)

    run_concurrently(executor, [webhook_request, webhook_request, return_request])

    cluster.wait_until_idle()
    wait_for_status(order, "paid")
    assert list_status_changes(order) == ["pending_payment", "paid"]
    assert (count_notifications(order, "paid"), variant.stock) == (1, 4)


def test_two_staff_at_once_cause_one_stage_event(cluster, remote_shopper, executor):
    order = remote_shopper.buy_variant(create_variant())
    requests = [
        (StaffClient(cluster).submit_stage, order.id, "paid", next_status)
        for next_status in ("weaving", "weaving", "finishing")
    ]

    run_concurrently(executor, requests)

    assert list_status_changes(order)[2:] in (["weaving"], ["finishing"])


def test_two_staff_at_once_cause_one_refund(cluster, remote_shopper, mocks, executor):
    order = remote_shopper.buy_variant(create_variant())
    requests = [
        (StaffClient(cluster).submit_refund, order.id, amount) for amount in ("10", "10", "25")
    ]

    run_concurrently(executor, requests)

    [event] = [event for event in order.events if event.kind is OrderEventKind.PARTIAL_REFUND]
    assert mocks.shop.store.get_order(order.payment_ref).refunded_cents == event.refund_cents


def test_purge_waits_for_a_stage_change_without_a_deadlock(app, executor):
    customer = create_customer(deletion_requested_at=get_current_time() - DELETION_GRACE_PERIOD)
    staff_user, order = create_staff_user(), create_order(customer)

    def run_purge(user_id):
        with app.app_context():
            purge_account(user_id)

    lock_order(order.id)
    purge = executor.submit(run_purge, customer.id)
    wait_for_blocked_transaction(db.session)
    move_to_stage(staff_user, order, OrderStatus.WEAVING)
    purge.result()

    assert (order.status, order.user_id) == (OrderStatus.WEAVING, None)
