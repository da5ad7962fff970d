"""Register the seeded orders with the mock Shopify, so that they can be paid and refunded."""

from sqlalchemy import select

from dev.mocks.shopify import records
from dev.mocks.shopify.store import RecordStore
from dev.settings import Stack
from kargha.checkout.sessions import build_session_request
from kargha.core.database import db
from kargha.orders.models import Order
from kargha.orders.queries import IS_PENDING
from kargha.payments.shopify.encoding import REFERENCE_ATTRIBUTE
from kargha.payments.shopify.inputs import build_draft_order_input


def register_seeded_payments(stack: Stack) -> None:
    store = RecordStore(stack.shopify_state_path)
    store.clear()
    paid_orders = db.session.scalars(select(Order).where(Order.payment_ref.is_not(None)))
    store.save_orders(build_mock_order(order) for order in paid_orders)

    for order in db.session.scalars(select(Order).where(IS_PENDING)).all():
        draft = records.Draft.model_validate(build_draft_order_input(build_session_request(order)))
        store.save_draft(draft)
        order.checkout_session_id = draft.id
        order.checkout_url = f"{stack.mock_url}/invoices/{draft.invoice_token}"
    db.session.commit()


def build_mock_order(order: Order) -> records.Order:
    return records.Order.model_validate(
        {
            "id": order.payment_ref,
            "customer_id": order.payment_customer_id,
            "custom_attributes": [{"key": REFERENCE_ATTRIBUTE, "value": str(order.reference)}],
            "subtotal_cents": order.total_cents,
            "shipping_cents": order.shipping_cents,
            "tax_cents": order.tax_cents,
            "received_cents": order.received_cents,
            "refunded_cents": order.refunded_cents,
            "updated_at": order.paid_at,
        }
    )
