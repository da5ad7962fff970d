"""Expo's push HTTP API: https://docs.expo.dev/push-notifications/sending-notifications/."""

import json
import re
import time
from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Literal
from uuid import uuid4

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ConfigDict, Field, JsonValue, TypeAdapter, ValidationError

from dev.mocks.faults import FaultMode, FaultRegistry, MockService

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPT_IDS_PER_REQUEST = 1000
MAX_PAYLOAD_BYTES = 4096
MAX_STORED_MESSAGES = 1000
TOKEN_PATTERN = re.compile(r"Expo(nent)?PushToken\[.+\]")

JsonObject = dict[str, JsonValue]


class PushRequestMessage(BaseModel):
    model_config = ConfigDict(extra="allow")

    to: str
    title: str = ""
    body: str = ""
    data: JsonObject = Field(default_factory=dict)


class ReceiptsRequest(BaseModel):
    ids: list[str] = Field(max_length=MAX_RECEIPT_IDS_PER_REQUEST)


SEND_REQUEST: TypeAdapter[PushRequestMessage | list[PushRequestMessage]] = TypeAdapter(
    PushRequestMessage | list[PushRequestMessage]
)


@dataclass(frozen=True)
class ReceivedPush:
    message: PushRequestMessage
    received_at: datetime


@dataclass(frozen=True)
class DeviceError:
    code: str
    reported_in: Literal["ticket", "receipt"]


def build_error_result(code: str) -> JsonObject:
    return {"status": "error", "message": f"The push failed: {code}", "details": {"error": code}}


def build_request_error(code: str, message: str, status_code: int) -> ResponseReturnValue:
    return {"errors": [{"code": code, "message": message}]}, status_code


class PushService:
    def __init__(self) -> None:
        self._pushes: deque[ReceivedPush] = deque(maxlen=MAX_STORED_MESSAGES)
        self._receipts: dict[str, JsonObject] = {}
        self._device_errors: dict[str, DeviceError] = {}

    def set_device_error(self, token: str, error: DeviceError) -> None:
        self._device_errors[token] = error

    def create_ticket(self, message: PushRequestMessage) -> JsonObject:
        error = self._find_error(message)
        if error is not None and error.reported_in == "ticket":
            return build_error_result(error.code)

        ticket_id = str(uuid4())
        if error is None:
            self._pushes.appendleft(ReceivedPush(message, datetime.now(UTC)))
            self._receipts[ticket_id] = {"status": "ok"}
        else:
            self._receipts[ticket_id] = build_error_result(error.code)
        return {"status": "ok", "id": ticket_id}

    def get_receipts(self, ticket_ids: list[str]) -> dict[str, JsonObject]:
        return {
            ticket_id: self._receipts[ticket_id]
            for ticket_id in ticket_ids
            if ticket_id in self._receipts
        }

    def list_pushes(self, to: str | None = None) -> list[ReceivedPush]:
        """Return the pushes delivered to the token `to`, or all of them, newest first."""
        return [push for push in self._pushes.copy() if to is None or push.message.to == to]

    def list_messages(self, to: str | None = None) -> list[PushRequestMessage]:
        return [push.message for push in self.list_pushes(to)]

    def clear(self) -> None:
        self._pushes.clear()
        self._receipts.clear()
        self._device_errors.clear()

    def _find_error(self, message: PushRequestMessage) -> DeviceError | None:
        if not TOKEN_PATTERN.fullmatch(message.to):
            return DeviceError("DeviceNotRegistered", "ticket")
        if len(json.dumps(message.model_dump(), ensure_ascii=False).encode()) > MAX_PAYLOAD_BYTES:
            return DeviceError("MessageTooBig", "receipt")
        return self._device_errors.get(message.to)


def create_expo_blueprint(push: PushService, faults: FaultRegistry) -> Blueprint:
    blueprint = Blueprint("expo", __name__, url_prefix="/expo/--/api/v2/push")

    @blueprint.before_request
    def apply_fault() -> ResponseReturnValue | None:
        fault = faults.consume(MockService.PUSH)
        if fault is None:
            return None
        if fault.mode is FaultMode.THROTTLE:
            return build_request_error("TOO_MANY_REQUESTS", "Rate limit exceeded", 429)
        if fault.mode is FaultMode.TIMEOUT:
            time.sleep(fault.delay_seconds)
        return build_request_error("INTERNAL_SERVER_ERROR", "Service unavailable", 503)

    @blueprint.errorhandler(ValidationError)
    def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
        return build_request_error("VALIDATION_ERROR", str(error), 400)

    @blueprint.post("/send")
    def send_messages() -> ResponseReturnValue:
        messages = SEND_REQUEST.validate_json(request.get_data())
        if isinstance(messages, PushRequestMessage):
            return {"data": push.create_ticket(messages)}
        if len(messages) > MAX_MESSAGES_PER_REQUEST:
            return build_request_error(
                "PUSH_TOO_MANY_NOTIFICATIONS", f"At most {MAX_MESSAGES_PER_REQUEST} messages", 400
            )
        return {"data": [push.create_ticket(message) for message in messages]}

    @blueprint.post("/getReceipts")
    def get_receipts() -> ResponseReturnValue:
        ticket_ids = ReceiptsRequest.model_validate_json(request.get_data()).ids
        return {"data": push.get_receipts(ticket_ids)}

    return blueprint
