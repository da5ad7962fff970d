import pytest
from sqlalchemy import select

from dev.mocks.faults import Fault, FaultMode, MockService
from dev.mocks.push import DeviceError
from kargha.core.database import db
from kargha.notifications.models import NotificationChannel, NotificationStatus, PushToken
from tests.factories.accounts import create_auth_headers, create_customer
from tests.support.outbox import (
    PUSH_TOKEN,
    get_notification,
    notify_shipment,
    record_shipment,
    register_device,
    run_sweep_when_due,
)
from tests.support.tasks import run_queued_tasks

TABLET_TOKEN = "ExponentPushToken[tablet]"


pytestmark = pytest.mark.usefixtures("mocks")


def list_tokens():
    return db.session.scalars(select(PushToken.token)).all()


def check_receipts():
    run_sweep_when_due("notifications.check_push_receipts")


def test_push_reaches_every_device_of_the_customer_and_no_other(client, customer, mocks):
    register_device(client, customer)
    register_device(client, customer, TABLET_TOKEN)
    register_device(client, create_customer(), "ExponentPushToken[other]")

    notify_shipment(customer)

    assert {message.to: message.data for message in mocks.push.list_messages()} == {
        PUSH_TOKEN: {"orderId": "7", "status": "shipped"},
        TABLET_TOKEN: {"orderId": "7", "status": "shipped"},
    }


@pytest.mark.parametrize("reported_in", ["ticket", "receipt"])
def test_unregistered_device_is_removed(client, customer, mocks, reported_in):
    register_device(client, customer)
    register_device(client, customer, TABLET_TOKEN)
    mocks.push.set_device_error(PUSH_TOKEN, DeviceError("DeviceNotRegistered", reported_in))

    notify_shipment(customer)
    check_receipts()

    assert list_tokens() == [TABLET_TOKEN]


@pytest.mark.parametrize(
    ("error_code", "expected_status"),
    [
        (None, NotificationStatus.SENT),
        ("MessageRateExceeded", NotificationStatus.PENDING),
        ("InvalidCredentials", NotificationStatus.FAILED),
    ],
)
def test_receipt_decides_the_status(client, customer, mocks, error_code, expected_status):
    register_device(client, customer)
    if error_code:
        mocks.push.set_device_error(PUSH_TOKEN, DeviceError(error_code, "receipt"))

    notify_shipment(customer)
    check_receipts()

    assert get_notification(NotificationChannel.PUSH).status is expected_status


def test_missing_receipt_is_checked_again(client, customer, mocks):
    register_device(client, customer)
    notify_shipment(customer)
    mocks.push.clear()

    check_receipts()

    assert get_notification(NotificationChannel.PUSH).status is NotificationStatus.AWAITING_RECEIPT


def test_receipt_check_resumes_after_a_fault(client, customer, mocks):
    register_device(client, customer)
    notify_shipment(customer)
    mocks.faults.inject(MockService.PUSH, Fault(mode=FaultMode.ERROR))

    check_receipts()
    check_receipts()

    assert get_notification(NotificationChannel.PUSH).status is NotificationStatus.SENT


def test_sign_out_unregisters_the_device(client, customer):
    headers = register_device(client, customer)

    client.delete("/auth/session", headers=headers)

    assert list_tokens() == []


def test_device_gets_no_pending_push_of_its_previous_user(client, customer, mocks):
    register_device(client, customer)
    record_shipment(customer)

    register_device(client, create_customer())
    run_queued_tasks()

    assert mocks.push.list_messages() == []


def test_registering_again_keeps_pending_pushes(client, customer, mocks):
    headers = register_device(client, customer)
    record_shipment(customer)

    client.put("/auth/session/push-token", json={"token": PUSH_TOKEN}, headers=headers)
    run_queued_tasks()

    assert len(mocks.push.list_messages()) == 1


def test_new_token_replaces_the_previous_token_of_the_session(client, customer):
    headers = register_device(client, customer)

    client.put("/auth/session/push-token", json={"token": TABLET_TOKEN}, headers=headers)

    assert list_tokens() == [TABLET_TOKEN]


def test_malformed_token_is_refused_by_field_name(client, customer):
    response = client.put(
        "/auth/session/push-token", json={"token": "abc"}, headers=create_auth_headers(customer)
    )

    assert list(response.json["error"]["details"]["fields"]) == ["token"]
