import pytest

from kargha.cart.models import MAX_CART_LINES
from kargha.core.schemas import MAX_ID
from tests.factories.cart import create_cart_item, fill_cart
from tests.factories.catalog import build_variant, create_rug, create_variant
from tests.support.database import record_statements
from tests.support.orders import get_cart_quantities


def build_guest_cart(*lines):
    return {"items": [{"variantId": str(variant_id), "qty": qty} for variant_id, qty in lines]}


def test_merging_twice_keeps_the_larger_quantities(client, customer, headers):
    variant_a, variant_b = create_variant(), create_variant()
    create_cart_item(customer, variant_a, qty=10)
    guest_cart = build_guest_cart((variant_a.id, 7), (variant_b.id, 1))

    for _ in range(2):
        response = client.post("/cart/merge", json=guest_cart, headers=headers)

        assert response.status_code == 200
        assert get_cart_quantities(customer) == {variant_a.id: 10, variant_b.id: 1}


def test_merge_keeps_the_largest_quantity_of_a_repeated_variant(client, customer, headers):
    variant = create_variant()
    guest_cart = build_guest_cart((variant.id, 5), (variant.id, 2))

    client.post("/cart/merge", json=guest_cart, headers=headers)

    assert get_cart_quantities(customer) == {variant.id: 5}


def test_merge_reports_lines_over_the_limit(client, customer, headers):
    fill_cart(customer, MAX_CART_LINES - 1)
    guest_cart = build_guest_cart(*[(create_variant().id, 1) for _ in range(3)])

    cart = client.post("/cart/merge", json=guest_cart, headers=headers).json

    assert (len(cart["items"]), cart["omittedCount"]) == (MAX_CART_LINES, 2)


def test_merge_reports_an_unknown_variant(client, headers):
    response = client.post("/cart/merge", json=build_guest_cart((MAX_ID, 1)), headers=headers)

    assert response.json == {"items": [], "omittedCount": 1}


def test_quote_gives_a_guest_the_current_price(app, client):
    variant = create_variant(price_cents=8_900)

    [line] = client.post("/cart/quote", json=build_guest_cart((variant.id, 2))).json["items"]

    assert (line["unitPriceCents"], line["qty"]) == (8_900, 2)


@pytest.mark.parametrize(("is_rug_active", "is_variant_active"), [(False, True), (True, False)])
def test_quote_marks_a_retired_line(client, is_rug_active, is_variant_active):
    variant = build_variant(active=is_variant_active)
    create_rug([variant, build_variant(length_cm=300)], active=is_rug_active)

    [line] = client.post("/cart/quote", json=build_guest_cart((variant.id, 1))).json["items"]

    assert line["isRetired"] is True


def test_quote_omits_a_draft_rug(client):
    variant = create_rug(active=False, published_at=None).variants[0]

    assert client.post("/cart/quote", json=build_guest_cart((variant.id, 1))).json["items"] == []


def test_quote_refuses_more_lines_than_the_limit(client):
    guest_cart = build_guest_cart(*[(index + 1, 1) for index in range(MAX_CART_LINES + 1)])

    response = client.post("/cart/quote", json=guest_cart)

    assert "at most 50" in response.json["error"]["details"]["fields"]["items"]


def test_quote_runs_one_statement(client):
    guest_cart = build_guest_cart(*[(create_variant().id, 1) for _ in range(5)])

    with record_statements() as statements:
        client.post("/cart/quote", json=guest_cart)

    assert len(statements) == 1
