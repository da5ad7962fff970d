from datetime import datetime, timedelta

import pytest

from kargha.core.database import get_current_time
from kargha.orders.enums import OrderStatus
from tests.factories.accounts import create_auth_headers, create_customer
from tests.factories.orders import create_order
from tests.support.outbox import notify_shipment, register_device
from tests.support.sign_in import sign_in
from tests.support.tasks import run_queued_tasks

pytestmark = pytest.mark.usefixtures("mocks")


def request_deletion(client, customer):
    return client.post("/account/deletion", headers=create_auth_headers(customer))


def cancel_deletion(client, customer):
    return client.delete("/account/deletion", headers=create_auth_headers(customer))


def test_deletion_is_scheduled_14_days_after_the_request(client, customer):
    response = request_deletion(client, customer)

    scheduled_at = datetime.fromisoformat(response.json["deletionScheduledAt"])
    assert scheduled_at == customer.deletion_requested_at + timedelta(days=14)


def test_repeated_request_keeps_the_first_date(client, customer):
    assert request_deletion(client, customer).json == request_deletion(client, customer).json


def test_request_signs_out_every_device(client, customer):
    tablet_headers = create_auth_headers(customer)

    request_deletion(client, customer)

    assert client.get("/account", headers=tablet_headers).status_code == 401


def test_request_stops_pushes(client, customer, mocks):
    register_device(client, customer)

    request_deletion(client, customer)
    notify_shipment(customer)

    assert mocks.push.list_messages() == []


@pytest.mark.parametrize(
    ("status", "expects_warning"), [(OrderStatus.WEAVING, True), (OrderStatus.DELIVERED, False)]
)
def test_confirmation_email_warns_of_an_undelivered_order(
    client, customer, mocks, status, expects_warning
):
    create_order(customer, status)

    request_deletion(client, customer)
    run_queued_tasks()

    [message] = mocks.inbox.list_messages(customer.email)
    assert ("follow it in the app" in message.body) is expects_warning


def test_summary_counts_undelivered_orders(client, customer):
    create_order(customer, OrderStatus.SHIPPED)
    create_order(customer, OrderStatus.DELIVERED)

    response = client.get("/account/deletion", headers=create_auth_headers(customer))

    assert response.json == {"gracePeriodDays": 14, "undeliveredOrderCount": 1}


def test_sign_in_reports_the_scheduled_deletion(client, customer, mocks):
    scheduled_at = request_deletion(client, customer).json["deletionScheduledAt"]

    user = sign_in(client, mocks, customer.email)["user"]

    assert user["deletionScheduledAt"] == scheduled_at


def test_cancellation_clears_the_request(client, customer):
    request_deletion(client, customer)

    cancel_deletion(client, customer)

    assert customer.deletion_requested_at is None


def test_cancellation_is_refused_after_the_grace_period(client):
    customer = create_customer(deletion_requested_at=get_current_time() - timedelta(days=14))

    assert cancel_deletion(client, customer).status_code == 409
