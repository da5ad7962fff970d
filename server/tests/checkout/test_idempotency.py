from kargha.core.database import db
from kargha.orders.queries import count_orders
from tests.factories.catalog import create_variant
from tests.support.orders import expire_order
from tests.support.shopper import Shopper, build_item


def test_idempotency_key_is_required(shopper, client):
    body = {"addressId": str(shopper.address_id), "items": [build_item(create_variant())]}

    response = client.post("/checkout", headers=shopper.headers, json=body)

    assert list(response.json["error"]["details"]["fields"]) == ["Idempotency-Key"]


def test_repeated_request_returns_the_same_order_and_url(shopper):
    variant = create_variant(stock=5)
    items = [build_item(variant)]

    first_response = shopper.post_checkout(items, key="key")
    second_response = shopper.post_checkout(items, key="key")

    assert second_response.json == first_response.json
    assert (count_orders(), variant.stock) == (1, 4)


def test_repeated_request_keeps_its_order_after_a_price_change(shopper):
    variant = create_variant()
    items = [build_item(variant)]
    first_response = shopper.post_checkout(items, key="key")
    variant.price_cents += 100
    db.session.commit()

    assert shopper.post_checkout(items, key="key").json == first_response.json


def test_key_cannot_be_reused_with_another_body(shopper):
    variant = create_variant()
    shopper.start_checkout(variant, key="key")

    response = shopper.post_checkout([build_item(variant, qty=2)], key="key")

    assert (response.status_code, response.json["error"]["code"]) == (409, "idempotency_key_reused")


def test_key_of_a_paid_order_names_that_order(shopper):
    variant = create_variant()
    order = shopper.start_checkout(variant, key="key")
    shopper.pay_order(order)
    shopper.fetch_order(order)

    error = shopper.post_checkout([build_item(variant)], key="key").json["error"]

    assert (error["code"], error["details"]) == ("order_already_paid", {"orderId": str(order.id)})


def test_key_of_an_expired_order_is_a_conflict(shopper):
    variant = create_variant()
    expire_order(shopper.start_checkout(variant, key="key"))

    response = shopper.post_checkout([build_item(variant)], key="key")

    assert (response.status_code, response.json["error"]["code"]) == (409, "order_closed")


def test_key_is_scoped_to_the_customer(shopper, client, mocks):
    variant = create_variant()
    order = shopper.start_checkout(variant, key="key")

    other_order = Shopper(client, mocks.shop).start_checkout(variant, key="key")

    assert other_order.id != order.id
