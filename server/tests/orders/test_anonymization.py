from kargha.core.database import db
from kargha.media.store import get_media_store
from kargha.orders.anonymization import anonymize_customer_orders, count_undelivered_orders
from kargha.orders.enums import OrderStatus
from tests.factories.images import create_image
from tests.factories.orders import create_order
from tests.support.orders import deliver_webhooks, move_to_stage
from tests.support.tasks import run_task


def anonymize_orders(shopper):
    anonymize_customer_orders(shopper.user.id)
    db.session.commit()


def test_undelivered_orders_are_counted(shopper):
    for status in (OrderStatus.PENDING_PAYMENT, OrderStatus.SHIPPED, OrderStatus.DELIVERED):
        create_order(shopper.user, status)

    assert count_undelivered_orders(shopper.user.id) == 1


def test_amounts_remain_and_personal_data_does_not(shopper, staff_user, order):
    photo_key = create_image(is_private=True)
    move_to_stage(
        staff_user, order, OrderStatus.SHIPPED, note="For Test Customer", photo_key=photo_key
    )

    anonymize_orders(shopper)

    assert (order.total_cents, order.received_cents) == (10_000, 10_700)
    assert {order.user_id, order.address, order.tracking_number, order.checkout_url} == {None}
    assert {(event.note, event.photo_key) for event in order.events} == {(None, None)}
    assert not get_media_store().get_original_path(photo_key).exists()


def test_pending_order_is_closed_here_and_in_shopify(shopper, mocks, variant):
    order = shopper.start_checkout(variant)

    anonymize_orders(shopper)
    run_task("checkout.expire_pending_orders")

    assert (order.status, variant.stock) == (OrderStatus.CANCELLED, 5)
    assert mocks.shop.store.list_drafts() == []


def test_late_payment_does_not_restore_the_address(shopper, client, mocks, variant):
    order = shopper.start_checkout(variant)
    anonymize_orders(shopper)
    shopper.pay_order(order)

    deliver_webhooks(client, mocks.shop.sender.webhooks)

    assert (order.status, order.address) == (OrderStatus.PAID, None)


def test_shopify_customer_is_kept_while_an_order_is_open(shopper, mocks, order):
    anonymize_orders(shopper)

    run_task("orders.erase_payment_customers")

    assert mocks.shop.erased_customer_ids == set()


def test_shopify_customer_is_erased_after_the_last_delivery(shopper, staff_user, mocks, order):
    customer_id = order.payment_customer_id
    anonymize_orders(shopper)
    move_to_stage(staff_user, order, OrderStatus.DELIVERED)

    run_task("orders.erase_payment_customers")

    assert (mocks.shop.erased_customer_ids, order.payment_customer_id) == ({customer_id}, None)


def test_details_added_after_the_purge_are_erased_after_delivery(shopper, staff_user, order):
    anonymize_orders(shopper)
    photo_key = create_image(is_private=True)
    move_to_stage(staff_user, order, OrderStatus.SHIPPED)
    move_to_stage(staff_user, order, OrderStatus.DELIVERED, note="Porch", photo_key=photo_key)

    run_task("orders.erase_payment_customers")

    assert (order.tracking_number, order.events[-1].note) == (None, None)
    assert not get_media_store().get_original_path(photo_key).exists()


def test_shopify_customer_with_an_account_is_not_erased(staff_user, mocks, order):
    move_to_stage(staff_user, order, OrderStatus.DELIVERED)

    run_task("orders.erase_payment_customers")

    assert mocks.shop.erased_customer_ids == set()
