import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories.accounts import create_address, create_customer
from tests.support.database import record_statements

ADDRESS = {
    "recipientName": "Test Customer",
    "phone": "(503) 555-0142",
    "line1": "1221 SW Salmon St",
    "city": "Portland",
    "region": "OR",
    "postalCode": "97205",
    "country": "US",
}


def post_address(client, headers, **fields):
    return client.post("/addresses", json={**ADDRESS, **fields}, headers=headers)


def list_default_lines(client, headers):
    items = client.get("/addresses", headers=headers).json["items"]
    return [address["line1"] for address in items if address["isDefault"]]


def test_address_is_stored_in_normal_form(client, headers):
    address = post_address(
        client, headers, country="gb", postalCode="sw1a 1aa", phone="020 7946 0018", line2=" "
    ).json

    assert address == {
        **address,
        "country": "GB",
        "postalCode": "SW1A 1AA",
        "phone": "+442079460018",
        "region": "",
        "line2": None,
    }


def test_address_needs_no_postal_code_where_the_country_has_none(client, headers):
    response = post_address(
        client, headers, country="AE", region="DU", postalCode="", phone="050 123 4567"
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("recipientName", " "),
        ("line1", "x" * 101),
        ("region", ""),
        ("region", "ON"),
        ("postalCode", "9720"),
        ("postalCode", "९७२०५"),
        ("phone", "555-0142"),
        ("phone", "none"),
        ("country", "ZZ"),
    ],
)
def test_invalid_value_is_refused_by_field_name(client, headers, field_name, value):
    response = post_address(client, headers, **{field_name: value})

    assert response.status_code == 422
    assert list(response.json["error"]["details"]["fields"]) == [field_name]


def test_every_postal_code_example_matches_its_served_pattern(client):
    countries = client.get("/address-rules").json["countries"]

    assert [
        country["code"]
        for country in countries
        if not re.match(country["postalCodePattern"] or "$", country["postalCodeExample"])
    ] == []


def test_first_address_becomes_the_default(client, headers):
    post_address(client, headers, line1="First")
    post_address(client, headers, line1="Second")

    assert list_default_lines(client, headers) == ["First"]


def test_new_default_replaces_the_previous_one(client, headers):
    post_address(client, headers, line1="First")
    post_address(client, headers, line1="Second", isDefault=True)

    assert list_default_lines(client, headers) == ["Second"]


def test_update_can_move_the_default(client, customer, headers):
    create_address(customer, is_default=True)
    address = create_address(customer)

    body = {**ADDRESS, "line1": "Edited", "isDefault": True}
    client.put(f"/addresses/{address.id}", json=body, headers=headers)

    assert list_default_lines(client, headers) == ["Edited"]


def test_deleting_the_default_promotes_the_newest_address(client, customer, headers):
    default_address = create_address(customer, is_default=True)
    create_address(customer, line1="Older")
    create_address(customer, line1="Newer")

    client.delete(f"/addresses/{default_address.id}", headers=headers)

    assert list_default_lines(client, headers) == ["Newer"]


def test_parallel_requests_leave_one_default(app, client, headers):
    def post_default(index):
        return post_address(app.test_client(), headers, line1=f"{index} Oak St", isDefault=True)

    with ThreadPoolExecutor(8) as executor:
        statuses = {response.status_code for response in executor.map(post_default, range(8))}

    assert statuses == {200}
    assert len(list_default_lines(client, headers)) == 1


def test_repeated_request_creates_one_address(client, headers):
    assert post_address(client, headers).json == post_address(client, headers).json


def test_twenty_first_address_is_refused_with_the_limit(client, customer, headers):
    for index in range(20):
        create_address(customer, line1=f"{index} Oak St")

    response = post_address(client, headers)

    assert response.status_code == 409
    assert "20" in response.json["error"]["message"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_address_of_another_customer_is_not_found(client, headers, method):
    address = create_address(create_customer())

    response = client.open(f"/addresses/{address.id}", method=method, json=ADDRESS, headers=headers)

    assert response.status_code == 404


def test_list_omits_addresses_of_another_customer(client, headers):
    create_address(create_customer())

    assert client.get("/addresses", headers=headers).json["items"] == []


@pytest.mark.parametrize("address_count", [1, 5])
def test_list_runs_two_statements(client, customer, headers, address_count):
    for _ in range(address_count):
        create_address(customer)

    with record_statements() as statements:
        client.get("/addresses", headers=headers)

    assert len(statements) == 2
