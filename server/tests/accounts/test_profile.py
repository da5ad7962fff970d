from tests.factories.accounts import create_auth_headers, create_customer


def patch_account(client, customer, **changes):
    return client.patch("/account", json=changes, headers=create_auth_headers(customer))


def test_update_changes_only_the_given_fields(client):
    customer = create_customer(display_name="Test Customer")

    account = patch_account(client, customer, orderPushEnabled=False).json

    assert (account["displayName"], account["orderPushEnabled"]) == ("Test Customer", False)
    assert account["orderEmailEnabled"] is True


def test_display_name_is_trimmed(client):
    response = patch_account(client, create_customer(), displayName="  Test Customer ")

    assert response.json["displayName"] == "Test Customer"


def test_long_display_name_is_refused_by_field_name(client):
    response = patch_account(client, create_customer(), displayName="x" * 61)

    assert list(response.json["error"]["details"]["fields"]) == ["displayName"]


def test_customer_cannot_take_the_staff_role(client):
    customer = create_customer()

    patch_account(client, customer, isStaff=True, is_staff=True)

    assert not customer.is_staff
