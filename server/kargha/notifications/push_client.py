"""Client for Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol, TypeVar, cast

import httpx
from flask import current_app
from pydantic import AliasPath, BaseModel, Field, ValidationError

from kargha.notifications.errors import DeliveryError, UnregisteredDeviceError

MAX_RECEIPT_IDS_PER_REQUEST = 1000
TIMEOUT_SECONDS = 10
# Must match the channel that the app creates on Android.
ANDROID_CHANNEL_ID = "orders"

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: dict[str, str]


class PushResult(BaseModel):
    """A ticket or a receipt. Expo's `message` field is dropped, because it quotes the token."""

    status: Literal["ok", "error"]
    ticket_id: str = Field(default="", validation_alias="id")
    error_code: str = Field(default="Unknown", validation_alias=AliasPath("details", "error"))

    def get_error(self) -> DeliveryError | None:
        if self.status == "ok":
            return None
        if self.error_code == "DeviceNotRegistered":
            return UnregisteredDeviceError()
        is_retryable = self.error_code == "MessageRateExceeded"
        return DeliveryError(f"Expo reported {self.error_code}", is_retryable=is_retryable)


class TicketResponse(BaseModel):
    data: PushResult


class ReceiptsResponse(BaseModel):
    data: dict[str, PushResult]


class PushClient(Protocol):
    def send_message(self, message: PushMessage) -> str:
        """Return the id of the message's ticket, or raise DeliveryError."""

    def get_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return receipts by ticket id. A receipt that is not ready or has expired is absent."""


class ExpoPushClient:
    def __init__(
        self, base_url: str, access_token: str | None, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._http_client = httpx.Client(
            base_url=f"{base_url.rstrip('/')}/--/api/v2/push/",
            headers={"Authorization": f"Bearer {access_token}"} if access_token else None,
            timeout=timeout_seconds,
        )

    def send_message(self, message: PushMessage) -> str:
        body = {
            "to": message.token,
            "title": message.title,
            "body": message.body,
            "data": message.data,
            "sound": "default",
            "priority": "high",
            "channelId": ANDROID_CHANNEL_ID,
        }
        ticket = self._post_json("send", body, TicketResponse).data
        if error := ticket.get_error():
            raise error
        return ticket.ticket_id

    def get_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        return self._post_json("getReceipts", {"ids": list(ticket_ids)}, ReceiptsResponse).data

    def _post_json(
        self, path: str, body: object, response_model: type[ResponseModel]
    ) -> ResponseModel:
        try:
            response = self._http_client.post(path, json=body)
        except httpx.RequestError as error:
            raise DeliveryError(f"Expo {path} failed with {type(error).__name__}") from error

        if not response.is_success:
            is_throttled = response.status_code == httpx.codes.TOO_MANY_REQUESTS
            raise DeliveryError(
                f"Expo {path} returned HTTP {response.status_code}",
                is_retryable=is_throttled or response.is_server_error,
            )
        try:
            return response_model.model_validate_json(response.content)
        except ValidationError:
            raise DeliveryError(f"Expo {path} returned an unexpected body") from None


def get_push_client() -> PushClient:
    return cast(PushClient, current_app.extensions["push_client"])
