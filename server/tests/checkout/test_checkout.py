from datetime import timedelta

import httpx
import pytest

from dev.mocks.shopify.checkout_page import APPROVED_CARD_NUMBER
from kargha.catalog.shop import get_shop_settings
from kargha.core.database import db, get_current_time
from kargha.orders.queries import count_orders
from tests.factories.accounts import create_address, create_customer
from tests.factories.catalog import create_variant
from tests.support.database import record_statements
from tests.support.orders import get_cart_quantities
from tests.support.shopper import Shopper, build_item


def test_acceptance_9_paying_with_a_test_card_marks_the_order_paid_and_empties_the_cart(shopper):
    variant = create_variant()
    shopper.add_to_cart(variant)
    order = shopper.start_checkout(variant)

    httpx.post(order.checkout_url, data={"cardNumber": APPROVED_CARD_NUMBER})

    assert shopper.fetch_order(order)["status"] == "paid"
    assert get_cart_quantities(shopper.user) == {}


@pytest.mark.parametrize(
    ("price_cents", "expected_amounts"),
    [
        (49_999, (0, 0, 49_999)),
        (50_005, (10, 5_001, 45_004)),
        (105_000, (20, 21_000, 84_000)),
        (200_000, (30, 60_000, 140_000)),
    ],
)
def test_shopify_charges_the_total_that_the_server_computes(shopper, price_cents, expected_amounts):
    order = shopper.start_checkout(create_variant(price_cents=price_cents))

    assert (order.discount_pct, order.discount_cents, order.total_cents) == expected_amounts
    assert shopper.get_draft(order).subtotal_cents == order.total_cents


def test_shipping_and_tax_are_read_back_from_the_payment(shopper):
    get_shop_settings().shipping_cents = 2_500

    order = shopper.buy_variant(create_variant(price_cents=10_000))

    assert (order.total_cents, order.shipping_cents, order.tax_cents) == (10_000, 2_500, 700)
    assert order.received_cents == 13_200


def test_items_added_during_payment_stay_in_the_cart(shopper):
    ordered_variant, added_variant = create_variant(), create_variant()
    shopper.add_to_cart(ordered_variant)
    order = shopper.start_checkout(ordered_variant)
    shopper.add_to_cart(ordered_variant, 3)
    shopper.add_to_cart(added_variant)

    shopper.pay_order(order)

    items = shopper.fetch_order(order)["items"]
    assert [(item["variantId"], item["qty"]) for item in items] == [(str(ordered_variant.id), 1)]
    assert get_cart_quantities(shopper.user) == {ordered_variant.id: 2, added_variant.id: 1}


def test_quantity_beyond_stock_is_made_to_order(shopper):
    variant = create_variant(stock=2)

    order = shopper.start_checkout(variant, qty=5)

    assert (variant.stock, order.lines[0].reserved_qty) == (0, 2)


@pytest.mark.parametrize(("stock", "expected_days"), [(1, (8, 15)), (0, (75, 80))])
def test_estimate_includes_the_lead_time_only_when_made_to_order(shopper, stock, expected_days):
    order = shopper.buy_variant(create_variant(stock=stock, lead_time_weeks=10))

    expected_dates = [get_current_time().date() + timedelta(days) for days in expected_days]
    assert [order.estimated_delivery_from, order.estimated_delivery_to] == expected_dates


def test_statement_count_does_not_grow_with_the_cart(client, mocks):
    statement_counts = set()
    for line_count in (1, 8):
        items = [build_item(create_variant()) for _ in range(line_count)]
        shopper = Shopper(client, mocks.shop)
        with record_statements() as statements:
            assert shopper.post_checkout(items).status_code == 200
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1


def test_conflict_names_a_changed_price(shopper):
    variant = create_variant(price_cents=54_900)

    response = shopper.post_checkout([build_item(variant, unitPriceCents=49_900)])

    assert (response.status_code, response.json["error"]["code"]) == (409, "cart_changed")
    assert response.json["error"]["details"]["changes"] == [
        {
            "variantId": str(variant.id),
            "kind": "price",
            "unitPriceCents": 54_900,
            "madeToOrderQty": 0,
        }
    ]


def test_conflict_names_a_changed_availability(shopper):
    variant = create_variant(stock=1)

    response = shopper.post_checkout([build_item(variant, 3, madeToOrderQty=0)])

    [change] = response.json["error"]["details"]["changes"]
    assert (change["kind"], change["madeToOrderQty"]) == ("availability", 2)


def test_conflict_names_each_item_that_is_no_longer_sold(shopper):
    retired_size, size_of_retired_rug = create_variant(), create_variant()
    retired_size.active = size_of_retired_rug.rug.active = False
    db.session.commit()
    unknown_item = {"variantId": "999999999", "qty": 1, "unitPriceCents": 100}

    response = shopper.post_checkout(
        [build_item(retired_size), build_item(size_of_retired_rug), unknown_item]
    )

    changes = response.json["error"]["details"]["changes"]
    assert [change["kind"] for change in changes] == ["retired"] * 3


def test_conflict_reserves_nothing(shopper):
    unchanged_variant = create_variant(stock=5)

    shopper.post_checkout(
        [build_item(unchanged_variant), build_item(create_variant(), unitPriceCents=1)]
    )

    assert (unchanged_variant.stock, count_orders()) == (5, 0)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"qty": 0}, "items.0.qty"),
        ({"qty": 11}, "items.0.qty"),
        ({"qty": 1.5}, "items.0.qty"),
        ({"unitPriceCents": -1}, "items.0.unitPriceCents"),
        ({"variantId": "rug"}, "items.0.variantId"),
    ],
)
def test_invalid_item_is_refused_by_field(shopper, fields, expected_field):
    response = shopper.post_checkout([{**build_item(create_variant()), **fields}])

    assert response.status_code == 422
    assert list(response.json["error"]["details"]["fields"]) == [expected_field]


@pytest.mark.parametrize("variant_ids", [[], [1, 1], range(1, 52)])
def test_empty_repeated_or_too_many_items_are_refused(shopper, variant_ids):
    items = [{"variantId": str(number), "qty": 1, "unitPriceCents": 1} for number in variant_ids]

    response = shopper.post_checkout(items)

    assert list(response.json["error"]["details"]["fields"]) == ["items"]


def test_address_of_another_customer_is_not_found(shopper):
    address = create_address(create_customer())

    response = shopper.post_checkout([build_item(create_variant())], address_id=address.id)

    assert response.status_code == 404
