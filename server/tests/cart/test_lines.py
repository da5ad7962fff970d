from concurrent.futures import ThreadPoolExecutor

import pytest

from kargha.cart.models import MAX_CART_LINES
from kargha.cart.service import subtract_purchased_quantities
from kargha.core.database import db
from tests.factories.accounts import create_customer
from tests.factories.cart import create_cart_item, fill_cart
from tests.factories.catalog import create_rug, create_variant
from tests.support.database import record_statements
from tests.support.orders import get_cart_quantities


def put_line(client, headers, variant_id, qty=1):
    return client.put(f"/cart/items/{variant_id}", json={"qty": qty}, headers=headers)


def test_cart_lists_current_price_availability_and_lead_time(client, customer, headers):
    variant = create_variant(price_cents=40_100, stock=2, lead_time_weeks=8)
    create_cart_item(customer, variant, qty=3)
    expected_fields = {
        "variantId": str(variant.id),
        "qty": 3,
        "unitPriceCents": 40_100,
        "availableQty": 2,
        "leadTimeWeeks": 8,
        "isRetired": False,
    }

    [line] = client.get("/cart", headers=headers).json["items"]

    assert line.items() >= expected_fields.items()


def test_cart_excludes_lines_of_another_customer(client, headers):
    create_cart_item(create_customer(), create_variant())

    assert client.get("/cart", headers=headers).json["items"] == []


def test_statement_count_is_independent_of_line_count(client, customer, headers):
    fill_cart(customer, MAX_CART_LINES)

    with record_statements() as statements:
        response = client.get("/cart", headers=headers)

    assert (len(response.json["items"]), len(statements)) == (MAX_CART_LINES, 3)


def test_repeating_a_change_leaves_the_same_quantity(client, customer, headers):
    variant = create_variant()

    responses = [put_line(client, headers, variant.id, qty=2) for _ in range(2)]

    assert [response.json["qty"] for response in responses] == [2, 2]
    assert get_cart_quantities(customer) == {variant.id: 2}


@pytest.mark.parametrize("qty", [0, 11, 1.5, "many", None])
def test_invalid_quantity_is_refused_by_field_name(client, headers, qty):
    response = put_line(client, headers, create_variant().id, qty)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]["fields"]) == ["qty"]


def test_variant_of_a_draft_rug_is_not_found(client, headers):
    draft_rug = create_rug(active=False, published_at=None)

    assert put_line(client, headers, draft_rug.variants[0].id).status_code == 404


def test_retired_variant_cannot_be_added(client, headers):
    response = put_line(client, headers, create_rug(active=False).variants[0].id)

    assert (response.status_code, response.json["error"]["code"]) == (409, "variant_retired")


def test_line_over_the_limit_is_refused_with_the_limit(client, customer, headers):
    fill_cart(customer, MAX_CART_LINES)

    error = put_line(client, headers, create_variant().id).json["error"]

    assert (error["code"], error["details"]) == ("cart_full", {"limit": 50})


def test_quantity_can_change_in_a_full_cart(client, customer, headers):
    variants = fill_cart(customer, MAX_CART_LINES)

    assert put_line(client, headers, variants[0].id, qty=4).json["qty"] == 4


def test_concurrent_additions_cannot_exceed_the_limit(app, customer, headers):
    fill_cart(customer, MAX_CART_LINES - 1)
    variant_ids = [create_variant().id for _ in range(6)]

    def add_line(variant_id):
        return put_line(app.test_client(), headers, variant_id).status_code

    with ThreadPoolExecutor(len(variant_ids)) as executor:
        status_codes = sorted(executor.map(add_line, variant_ids))

    assert status_codes == [200, 409, 409, 409, 409, 409]


def test_removing_a_line_twice_succeeds(client, customer, headers):
    variant = create_variant()
    create_cart_item(customer, variant)

    responses = [client.delete(f"/cart/items/{variant.id}", headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_cart_quantities(customer) == {}


def test_removal_leaves_the_line_of_another_customer(client, headers):
    other_customer, variant = create_customer(), create_variant()
    create_cart_item(other_customer, variant)

    client.delete(f"/cart/items/{variant.id}", headers=headers)

    assert get_cart_quantities(other_customer) == {variant.id: 1}


@pytest.mark.parametrize(
    ("cart_qty", "purchased_qty", "expected_quantities"), [(2, 2, []), (3, 1, [2]), (1, 2, [])]
)
def test_purchase_subtracts_its_quantity(customer, cart_qty, purchased_qty, expected_quantities):
    variant = create_variant()
    create_cart_item(customer, variant, cart_qty)

    subtract_purchased_quantities(customer.id, {variant.id: purchased_qty})
    db.session.commit()

    assert list(get_cart_quantities(customer).values()) == expected_quantities


def test_purchase_leaves_a_line_added_during_payment(customer):
    purchased_variant, added_variant = fill_cart(customer, 2)

    subtract_purchased_quantities(customer.id, {purchased_variant.id: 1})
    db.session.commit()

    assert get_cart_quantities(customer) == {added_variant.id: 1}
