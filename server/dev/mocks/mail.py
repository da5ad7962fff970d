"""An SMTP inbox that keeps messages in memory."""

import asyncio
from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, request

from dev.mocks.faults import FaultMode, FaultRegistry, MockService

MAX_STORED_MESSAGES = 1000
FAULT_REPLIES = {
    FaultMode.TIMEOUT: "421 4.4.2 Connection timed out",
    FaultMode.THROTTLE: "450 4.7.1 Sending rate exceeded",
    FaultMode.ERROR: "451 4.3.0 Local error in processing",
}


@dataclass(frozen=True)
class ReceivedEmail:
    recipients: list[str]
    subject: str
    body: str
    html: str
    received_at: datetime


def get_body_part(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=(subtype,))
    return "" if part is None else str(part.get_content())


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self, faults: FaultRegistry) -> None:
        self._faults = faults
        self._messages: deque[ReceivedEmail] = deque(maxlen=MAX_STORED_MESSAGES)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if fault := self._faults.consume(MockService.SMTP):
            if fault.mode is FaultMode.TIMEOUT:
                await asyncio.sleep(fault.delay_seconds)
            return FAULT_REPLIES[fault.mode]

        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self._messages.appendleft(
            ReceivedEmail(
                recipients=[recipient.lower() for recipient in envelope.rcpt_tos],
                subject=str(message["Subject"]),
                body=get_body_part(message, "plain"),
                html=get_body_part(message, "html"),
                received_at=datetime.now(UTC),
            )
        )
        return "250 OK"

    def list_messages(self, to: str | None = None) -> list[ReceivedEmail]:
        """Return the messages for the address `to`, or all of them, newest first."""
        return [
            message
            for message in self._messages.copy()
            if to is None or to.lower() in message.recipients
        ]

    def clear(self) -> None:
        self._messages.clear()


def create_mail_blueprint(inbox: Inbox) -> Blueprint:
    blueprint = Blueprint("mail", __name__)

    @blueprint.get("/messages")
    def list_messages() -> list[dict[str, str]]:
        return [
            {"subject": message.subject, "body": message.body, "html": message.html}
            for message in inbox.list_messages(request.args.get("to"))
        ]

    return blueprint
