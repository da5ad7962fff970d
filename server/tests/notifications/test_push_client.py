import pytest

from dev.mocks.faults import Fault, FaultMode, MockService
from dev.mocks.push import DeviceError
from kargha.notifications.errors import DeliveryError
from kargha.notifications.push_client import ExpoPushClient, PushMessage

TOKEN = "ExponentPushToken[phone]"
MESSAGE = PushMessage(TOKEN, "Shipped", "Your rug is on its way.", {"orderId": "7"})


@pytest.fixture
def push_client(mocks):
    return ExpoPushClient(mocks.push_url, access_token=None)


def test_send_message_delivers_at_high_priority_on_the_orders_channel(push_client, mocks):
    push_client.send_message(MESSAGE)

    [message] = mocks.push.list_messages(TOKEN)
    assert message.model_dump() == {
        "to": TOKEN,
        "title": "Shipped",
        "body": "Your rug is on its way.",
        "data": {"orderId": "7"},
        "sound": "default",
        "priority": "high",
        "channelId": "orders",
    }


def test_get_receipts_omits_unknown_ticket_ids(push_client):
    ticket_id = push_client.send_message(MESSAGE)

    receipts = push_client.get_receipts([ticket_id, "unknown"])

    assert list(receipts) == [ticket_id]


@pytest.mark.parametrize("mode", FaultMode)
def test_service_fault_raises_a_retryable_error(mocks, mode):
    push_client = ExpoPushClient(mocks.push_url, access_token=None, timeout_seconds=0.5)
    mocks.faults.inject(MockService.PUSH, Fault(mode=mode, delay_seconds=2))

    with pytest.raises(DeliveryError) as raised:
        push_client.send_message(MESSAGE)

    assert raised.value.is_retryable


def test_rejected_request_raises_a_permanent_error(push_client):
    with pytest.raises(DeliveryError, match="HTTP 400") as raised:
        push_client.get_receipts(["ticket"] * 1001)

    assert not raised.value.is_retryable


@pytest.mark.parametrize(
    ("error_code", "expected_is_retryable"),
    [("MessageRateExceeded", True), ("InvalidCredentials", False), ("MismatchSenderId", False)],
)
def test_only_a_rate_limit_ticket_is_retryable(
    push_client, mocks, error_code, expected_is_retryable
):
    mocks.push.set_device_error(TOKEN, DeviceError(error_code, "ticket"))

    with pytest.raises(DeliveryError, match=error_code) as raised:
        push_client.send_message(MESSAGE)

    assert raised.value.is_retryable is expected_is_retryable
