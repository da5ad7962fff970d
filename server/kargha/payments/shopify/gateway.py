"""The PaymentGateway on Shopify: a session is a draft order, and a payment is an order."""

from collections.abc import Iterator, Mapping
from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from pydantic import ValidationError

from kargha.payments.deadline import Deadline
from kargha.payments.errors import (
    AddressRejectedError,
    GatewayRejectedError,
    GatewayUnavailableError,
    PaymentGatewayError,
)
from kargha.payments.gateway import (
    CheckoutSession,
    Headers,
    Payment,
    PaymentNotification,
    SessionRequest,
)
from kargha.payments.shopify import operations, responses, webhooks
from kargha.payments.shopify.config import ShopifyConfig
from kargha.payments.shopify.encoding import format_reference_tag
from kargha.payments.shopify.inputs import build_draft_order_input, build_refund_input
from kargha.payments.shopify.transport import ModelT, Operation, ShopifyTransport

READY_POLL_INTERVAL_SECONDS = 0.25


class ShopifyGateway:
    def __init__(self, config: ShopifyConfig) -> None:
        self._config = config
        self._transport = ShopifyTransport(config)

    def create_session(self, request: SessionRequest, deadline: Deadline) -> CheckoutSession:
        try:
            draft = self._create_draft(request, deadline)
        except GatewayUnavailableError:
            # The mutation takes no idempotency key, and the lost attempt may have been applied.
            existing_draft = self._find_draft(request.reference, deadline)
            draft = existing_draft or self._create_draft(request, deadline)

        draft = self._wait_until_ready(draft, deadline)
        if draft.subtotal_price_set.cents != request.total_cents:
            # The draft holds the customer's address, and no order will record its id.
            with suppress(PaymentGatewayError):
                self.delete_session(draft.id, deadline)
            raise GatewayRejectedError(
                f"draft subtotal is {draft.subtotal_price_set.cents} cents, "
                f"expected {request.total_cents}; the store currency must be USD"
            )
        return draft.to_session()

    def get_session(self, session_id: str, deadline: Deadline) -> CheckoutSession | None:
        draft = self._get_draft(session_id, deadline)
        return draft.to_session() if draft else None

    def delete_session(self, session_id: str, deadline: Deadline) -> None:
        payload = self._fetch_required(
            operations.DELETE_DRAFT_ORDER, {"id": session_id}, responses.MutationPayload, deadline
        )
        # The errors have no code, so only a query tells "already deleted" from a refusal.
        if payload.user_errors and self._get_draft(session_id, deadline) is not None:
            _raise_for_user_errors(payload.user_errors)

    def get_payment(self, payment_id: str, deadline: Deadline) -> Payment | None:
        order = self._fetch(operations.GET_ORDER, {"id": payment_id}, responses.Order, deadline)
        return order.to_payment() if order else None

    def list_updated_payments(self, since: datetime, deadline: Deadline) -> Iterator[Payment]:
        variables: dict[str, str | None] = {
            "query": f"updated_at:>='{since.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}'"
        }
        while True:
            page = self._fetch_required(
                operations.LIST_UPDATED_ORDERS, variables, responses.OrderConnection, deadline
            )
            yield from (order.to_payment() for order in page.nodes)
            if not page.page_info.has_next_page:
                return
            variables["after"] = page.page_info.end_cursor

    def cancel_payment(self, payment_id: str, deadline: Deadline) -> None:
        payload = self._fetch_required(
            operations.CANCEL_ORDER, {"id": payment_id}, responses.MutationPayload, deadline
        )
        _raise_for_user_errors(payload.user_errors)

    def refund_payment(
        self, payment_id: str, amount_cents: int, idempotency_key: str, deadline: Deadline
    ) -> None:
        order = self._fetch_required(
            operations.GET_SUGGESTED_REFUND, {"id": payment_id}, responses.RefundableOrder, deadline
        )
        transactions = order.suggested_refund.suggested_transactions
        variables = {
            "input": build_refund_input(payment_id, amount_cents, transactions),
            "idempotencyKey": idempotency_key,
        }
        payload = self._fetch_required(
            operations.CREATE_REFUND, variables, responses.MutationPayload, deadline
        )
        _raise_for_user_errors(payload.user_errors)

    def erase_customer(self, customer_id: str, deadline: Deadline) -> None:
        payload = self._fetch_required(
            operations.ERASE_CUSTOMER, {"id": customer_id}, responses.MutationPayload, deadline
        )
        _raise_for_user_errors(
            [error for error in payload.user_errors if error.code != "DOES_NOT_EXIST"]
        )

    def parse_webhook(self, headers: Headers, body: bytes) -> PaymentNotification | None:
        return webhooks.parse_webhook(self._config, headers, body)

    def _create_draft(self, request: SessionRequest, deadline: Deadline) -> responses.DraftOrder:
        variables = {"input": build_draft_order_input(request)}
        payload = self._fetch_required(
            operations.CREATE_DRAFT_ORDER, variables, responses.DraftOrderPayload, deadline
        )
        for error in payload.user_errors:
            if "shippingAddress" in (error.field or []):
                raise AddressRejectedError(error.message)
        _raise_for_user_errors(payload.user_errors)
        if payload.draft_order is None:
            raise GatewayUnavailableError("draftOrderCreate returned no draft and no error")
        return payload.draft_order

    def _find_draft(self, reference: UUID, deadline: Deadline) -> responses.DraftOrder | None:
        variables = {"query": f"tag:'{format_reference_tag(reference)}'"}
        drafts = self._fetch_required(
            operations.FIND_DRAFT_ORDER, variables, responses.DraftOrderConnection, deadline
        )
        return drafts.nodes[0] if drafts.nodes else None

    def _get_draft(self, draft_id: str, deadline: Deadline) -> responses.DraftOrder | None:
        variables = {"id": draft_id}
        return self._fetch(operations.GET_DRAFT_ORDER, variables, responses.DraftOrder, deadline)

    def _wait_until_ready(
        self, draft: responses.DraftOrder, deadline: Deadline
    ) -> responses.DraftOrder:
        """Shopify calculates a draft asynchronously; until then its link shows an error page."""
        while not draft.ready or draft.invoice_url is None:
            deadline.wait_before_retry(READY_POLL_INTERVAL_SECONDS, f"{draft.id} is not ready")
            draft = self._fetch_required(
                operations.GET_DRAFT_ORDER, {"id": draft.id}, responses.DraftOrder, deadline
            )
        return draft

    def _fetch(
        self,
        operation: Operation,
        variables: Mapping[str, object],
        model: type[ModelT],
        deadline: Deadline,
    ) -> ModelT | None:
        value = self._transport.execute_operation(operation, variables, deadline)
        try:
            return None if value is None else model.model_validate(value)
        except ValidationError as error:
            raise GatewayUnavailableError(f"malformed {model.__name__}: {error}") from None

    def _fetch_required(
        self,
        operation: Operation,
        variables: Mapping[str, object],
        model: type[ModelT],
        deadline: Deadline,
    ) -> ModelT:
        value = self._fetch(operation, variables, model, deadline)
        if value is None:
            raise GatewayRejectedError(f"Shopify returned null for {model.__name__}")
        return value


def _raise_for_user_errors(user_errors: list[responses.UserError]) -> None:
    if user_errors:
        raise GatewayRejectedError("; ".join(error.message for error in user_errors))
