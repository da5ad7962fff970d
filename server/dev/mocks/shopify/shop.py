"""What happens in the mock store, whether the API, the payment page or a test causes it."""

import secrets
from datetime import UTC, datetime
from pathlib import Path
from threading import RLock

from dev.mocks.shopify.records import Draft, Order
from dev.mocks.shopify.store import RecordStore
from dev.mocks.shopify.webhooks import WebhookSender


class MockShop:
    def __init__(self, webhook_url: str | None = None, state_path: Path | None = None) -> None:
        self.store = RecordStore(state_path)
        self.sender = WebhookSender(webhook_url)
        self.lock = RLock()
        self.access_tokens: set[str] = set()
        self.erased_customer_ids: set[str] = set()
        self.unready_query_count = 0
        """How many reads of each new draft see `ready: false`."""
        self.defers_cancellations = False
        """Accept orderCancel, but leave its job for the test to finish with `cancel_order`."""
        self.draft_error_message: str | None = None
        """Refuse draftOrderCreate with this user error."""

    def reset(self) -> None:
        self.store.clear()
        self.sender.webhooks.clear()
        self.erased_customer_ids.clear()
        self.unready_query_count = 0
        self.defers_cancellations = False
        self.draft_error_message = None

    def complete_draft(self, draft: Draft, **order_fields: object) -> Order:
        """Pay for `draft`. `order_fields` override the Order's, to simulate an unusual payment."""
        with self.lock:
            order = Order(
                customer_id=draft.customer_id,
                custom_attributes=draft.custom_attributes,
                shipping_address=draft.shipping_address,
                subtotal_cents=draft.subtotal_cents,
                shipping_cents=draft.shipping_cents,
                tax_cents=draft.tax_cents,
                received_cents=draft.total_cents,
            ).model_copy(update=order_fields)
            self._save_order(order)
            if self.store.get_draft(draft.id) is not None:
                completion = {"order_id": order.id, "is_payment_processing": False}
                self.store.save_draft(draft.model_copy(update=completion))
            if order.financial_status == "PAID":
                self._send_order_webhook("orders/paid", order)
            return order

    def capture_order(self, order_id: str) -> None:
        """Finish a payment that was pending or only authorised."""
        with self.lock:
            order = self._get_order(order_id)
            order.financial_status = "PAID"
            order.received_cents = order.total_cents
            self._save_order(order)
            self._send_order_webhook("orders/paid", order)

    def refund_order(self, order_id: str, amount_cents: int, key: str | None = None) -> None:
        with self.lock:
            order = self._get_order(order_id)
            order.refunded_cents += amount_cents
            order.financial_status = "PARTIALLY_REFUNDED" if order.refundable_cents else "REFUNDED"
            if key is not None:
                order.refund_keys.append(key)
            self._save_order(order)
            payload: dict[str, object] = {"id": secrets.randbits(40), "order_id": order.legacy_id}
            self.sender.send_webhook("refunds/create", payload)

    def cancel_order(self, order_id: str, *, is_refunded: bool = True) -> None:
        with self.lock:
            order = self._get_order(order_id)
            order.cancelled_at = datetime.now(UTC)
            self._save_order(order)
            self._send_order_webhook("orders/cancelled", order)
            if is_refunded and order.refundable_cents:
                self.refund_order(order_id, order.refundable_cents)

    def _get_order(self, order_id: str) -> Order:
        order = self.store.get_order(order_id)
        if order is None:
            raise LookupError(f"order_id={order_id!r} does not exist")
        return order

    def _save_order(self, order: Order) -> None:
        order.updated_at = datetime.now(UTC)
        self.store.save_orders([order])

    def _send_order_webhook(self, topic: str, order: Order) -> None:
        payload = {
            "id": order.legacy_id,
            "financial_status": order.financial_status.lower(),
            "note_attributes": [
                {"name": attribute.key, "value": attribute.value}
                for attribute in order.custom_attributes
            ],
            "test": order.is_test,
        }
        self.sender.send_webhook(topic, payload)
