"""What the shop needs from a hosted checkout, in terms that name no provider."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol, TypedDict
from uuid import UUID

from kargha.payments.deadline import Deadline

CURRENCY = "USD"


class PostalAddress(TypedDict):
    recipient_name: str
    phone: str
    line1: str
    line2: str | None
    city: str
    region: str
    postal_code: str
    country: str


@dataclass(frozen=True)
class SessionLine:
    title: str
    sku: str
    unit_price_cents: int
    qty: int


@dataclass(frozen=True)
class SessionRequest:
    reference: UUID
    order_number: str
    email: str
    address: PostalAddress
    lines: list[SessionLine]
    discount_pct: int
    discount_cents: int
    total_cents: int
    shipping_cents: int


class PaymentState(StrEnum):
    PROCESSING = "processing"
    CAPTURED = "captured"
    FAILED = "failed"


@dataclass(frozen=True)
class Payment:
    """The gateway's record of a completed checkout. It stays CAPTURED after a refund."""

    id: str
    reference: UUID | None
    state: PaymentState
    currency: str
    subtotal_cents: int
    """The goods after the discount, without shipping and tax."""
    shipping_cents: int
    tax_cents: int
    total_cents: int
    received_cents: int
    refunded_cents: int
    is_cancelled: bool
    is_test: bool
    customer_id: str | None
    address: PostalAddress | None
    updated_at: datetime


@dataclass(frozen=True)
class CheckoutSession:
    """A payment page. `payment` is None until the customer completes it."""

    id: str
    url: str | None
    customer_id: str | None
    payment: Payment | None


@dataclass(frozen=True)
class PaymentNotification:
    """A verified webhook. It only says which payment to fetch again."""

    delivery_id: str
    payment_id: str


class InvalidWebhookError(ValueError):
    """The signature is valid, but a header or the body is malformed."""


class InvalidSignatureError(Exception):
    """The webhook was not signed with this shop's secret."""


class Headers(Protocol):
    def get(self, name: str, /) -> str | None: ...


class PaymentGateway(Protocol):
    """Each network call raises a PaymentGatewayError when it fails or `deadline` passes."""

    def create_session(self, request: SessionRequest, deadline: Deadline) -> CheckoutSession:
        """Return a session whose `url` is ready to open.

        Calling it again can create a second session, which is harmless while only one URL is used.
        """

    def get_session(self, session_id: str, deadline: Deadline) -> CheckoutSession | None: ...

    def delete_session(self, session_id: str, deadline: Deadline) -> None:
        """Raise GatewayRejectedError while the customer's payment is being processed."""

    def get_payment(self, payment_id: str, deadline: Deadline) -> Payment | None: ...

    def list_updated_payments(self, since: datetime, deadline: Deadline) -> Iterator[Payment]:
        """Yield the payments created or changed at or after `since`, oldest change first."""

    def cancel_payment(self, payment_id: str, deadline: Deadline) -> None:
        """Start a cancellation with a full refund. `get_payment` shows when it has finished."""

    def refund_payment(
        self, payment_id: str, amount_cents: int, idempotency_key: str, deadline: Deadline
    ) -> None: ...

    def erase_customer(self, customer_id: str, deadline: Deadline) -> None: ...

    def parse_webhook(self, headers: Headers, body: bytes) -> PaymentNotification | None:
        """Verify a webhook. Return None when it concerns no payment of this shop."""
