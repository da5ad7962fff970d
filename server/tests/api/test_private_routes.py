"""Walks every operation in openapi.json, so that a new route is covered without a new test."""

import json

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.factories.reviews import REVIEW_BODY, create_delivered_line
from tests.support.shopper import Shopper

PATHS = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
OPERATIONS = {
    operation["operationId"]: (method.upper(), path, "security" in operation)
    for path, methods in PATHS.items()
    for method, operation in methods.items()
}
PRIVATE_OPERATION_IDS = [name for name, (*_, is_private) in OPERATIONS.items() if is_private]
PUBLIC_OPERATION_IDS = {
    "getAddressRules",
    "getCatalogIndex",
    "getHealth",
    "getHome",
    "getReel",
    "getRug",
    "getShop",
    "listCategories",
    "listReviews",
    "listRugs",
    "listSimilarRugs",
    "listSuggestions",
    "listVariantScenes",
    "quoteCart",
    "quoteWishlist",
    "requestSignInCode",
    "searchRugs",
    "verifySignInCode",
}
OWNED_PATHS = ["/account", "/addresses", "/cart", "/wishlist", "/orders", "/reviews/lines"]


@pytest.fixture
def other_shopper(client, mocks):
    return Shopper(client, mocks.shop)


def build_bodies(ids):
    """A valid body for each operation that takes one, naming the owner's records where it can."""
    line = {"variantId": ids["variantId"], "qty": 9}
    address = {"recipientName": "A", "phone": "+14155550100", "line1": "1 Main St", "city": "Reno"}
    address |= {"region": "NV", "postalCode": "89501", "country": "US", "isDefault": True}
    return {
        "createAddress": address,
        "updateAddress": address,
        "updateAccount": {"displayName": "Changed"},
        "registerPushToken": {"token": "ExponentPushToken[other]"},
        "setCartLine": {"qty": 9},
        "mergeCart": {"items": [line]},
        "setSavedRug": {"variantId": ids["variantId"]},
        "mergeWishlist": {"items": [{"rugId": ids["rugId"], "variantId": ids["variantId"]}]},
        "createCheckout": {
            "addressId": ids["addressId"],
            "items": [line | {"unitPriceCents": 54_900}],
        },
        "createReview": {"orderLineId": ids["orderLineId"], "stars": 1, "body": REVIEW_BODY},
    }


def send_request(client, operation_id, ids, headers):
    method, path, _ = OPERATIONS[operation_id]
    return client.open(
        path.format(**ids),
        method=method,
        query_string={"orderId": ids["orderId"]},
        headers={**headers, "Idempotency-Key": "key"},
        json=build_bodies(ids).get(operation_id),
    )


def read_owned_records(shopper):
    return [shopper.client.get(path, headers=shopper.headers).json for path in OWNED_PATHS]


def test_only_the_listed_operations_are_public():
    assert OPERATIONS.keys() - PRIVATE_OPERATION_IDS == PUBLIC_OPERATION_IDS


def test_every_private_operation_refuses_a_guest(client, owned_records):
    statuses = {
        name: send_request(client, name, owned_records, {}).status_code
        for name in PRIVATE_OPERATION_IDS
    }

    assert statuses == dict.fromkeys(PRIVATE_OPERATION_IDS, 401)


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_operation_cannot_change_another_customers_records(
    client, shopper, other_shopper, owned_records, operation_id
):
    records_before = read_owned_records(shopper)

    send_request(client, operation_id, owned_records, other_shopper.headers)

    assert read_owned_records(shopper) == records_before


@pytest.mark.parametrize(
    "operation_id", [name for name in PRIVATE_OPERATION_IDS if OPERATIONS[name][0] == "GET"]
)
def test_operation_cannot_read_another_customers_records(
    client, shopper, other_shopper, owned_records, operation_id
):
    owner_values = [shopper.user.email, f'"id":"{owned_records["addressId"]}","recipientName"']
    # Every cart line, saved rug, order line and reviewable line shows the rug's image.
    owner_values.append("imageUrl")

    response = send_request(client, operation_id, owned_records, other_shopper.headers)

    assert [value for value in owner_values if value in response.text] == []


def test_customer_cannot_attach_another_customers_photo(client, other_shopper, owned_records):
    body = {
        "orderLineId": str(create_delivered_line(other_shopper.user).id),
        "stars": 5,
        "body": REVIEW_BODY,
        "photoKeys": [owned_records["photoKey"]],
    }

    assert client.post("/reviews", headers=other_shopper.headers, json=body).status_code == 422
