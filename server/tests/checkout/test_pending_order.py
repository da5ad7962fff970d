import httpx
import pytest

from dev.mocks.faults import FaultMode
from kargha.core.database import db
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.queries import count_orders
from tests.factories.accounts import create_address
from tests.factories.catalog import create_variant
from tests.support.orders import backdate_order, count_notifications, inject_shopify_fault
from tests.support.shopper import build_item


def test_same_items_and_address_resume_the_order(shopper, variant, order):
    response = shopper.post_checkout([build_item(variant)])

    assert response.json == {"orderId": str(order.id), "checkoutUrl": order.checkout_url}


def test_own_reservation_counts_as_available_at_checkout(shopper, variant, order):
    response = shopper.post_checkout([build_item(variant, qty=2, madeToOrderQty=1)])

    assert response.status_code == 200


def test_own_reservation_counts_as_available_in_the_cart(shopper, client, variant, order):
    shopper.add_to_cart(variant)

    [line] = client.get("/cart", headers=shopper.headers).json["items"]

    assert line["availableQty"] == 1


def test_resuming_reserves_stock_that_arrived_since(shopper):
    variant = create_variant(stock=0)
    order = shopper.start_checkout(variant)
    variant.stock = 3
    db.session.commit()

    shopper.start_checkout(variant)

    assert (order.lines[0].reserved_qty, variant.stock) == (1, 2)


def test_other_items_replace_the_order_and_release_its_stock(shopper, variant, order):
    shopper.start_checkout(create_variant())

    assert order.status is OrderStatus.CANCELLED
    assert order.cancellation_reason is CancellationReason.REPLACED
    assert variant.stock == 1


def test_another_address_replaces_the_order(shopper, variant, order):
    address = create_address(shopper.user, city="Salem")

    response = shopper.post_checkout([build_item(variant)], address_id=address.id)

    assert response.json["orderId"] != str(order.id)


def test_expired_order_is_replaced_rather_than_resumed(shopper, variant, order):
    backdate_order(order)

    assert shopper.start_checkout(variant).id != order.id


def test_replaced_order_can_no_longer_be_paid(shopper, variant, order):
    checkout_url = order.checkout_url

    shopper.start_checkout(variant, qty=2)

    assert httpx.get(checkout_url).status_code == 404


def test_replacement_does_not_notify_the_customer(shopper, variant, order):
    shopper.start_checkout(variant, qty=2)

    assert count_notifications(order, "cancelled") == 0


def test_order_that_was_paid_meanwhile_is_not_replaced(shopper, variant, order):
    shopper.pay_order(order)

    error = shopper.post_checkout([build_item(variant, qty=2)]).json["error"]

    assert (error["code"], error["details"]) == ("order_already_paid", {"orderId": str(order.id)})
    assert (order.status, count_orders()) == (OrderStatus.PAID, 1)


def test_order_is_not_replaced_while_its_card_is_being_charged(shopper, mocks, variant, order):
    draft = shopper.get_draft(order)
    mocks.shop.store.save_draft(draft.model_copy(update={"is_payment_processing": True}))

    response = shopper.post_checkout([build_item(variant, qty=2)])

    assert response.json["error"]["code"] == "payment_in_progress"


@pytest.mark.parametrize("payment_fields", [{"financial_status": "PENDING"}, {"subtotal_cents": 1}])
def test_order_with_an_unsettled_payment_is_not_replaced(shopper, variant, order, payment_fields):
    shopper.pay_order(order, **payment_fields)

    response = shopper.post_checkout([build_item(variant, qty=2)])

    assert response.json["error"]["code"] == "payment_in_progress"


def test_order_is_not_replaced_while_shopify_is_down(shopper, mocks, variant, order):
    inject_shopify_fault(mocks, FaultMode.ERROR, count=None)

    response = shopper.post_checkout([build_item(variant, qty=2)])

    assert (response.status_code, order.status) == (503, OrderStatus.PENDING_PAYMENT)


def test_failed_payment_gets_a_new_payment_page(shopper, variant, order):
    failed_url = order.checkout_url
    shopper.pay_order(order, financial_status="VOIDED", received_cents=0)
    shopper.fetch_order(order)

    resumed_order = shopper.start_checkout(variant)

    assert resumed_order.id == order.id
    assert resumed_order.checkout_url not in (None, failed_url)
