from datetime import timedelta

from dev.mocks.shopify.records import generate_id
from kargha.cart.pricing import compute_cart_pricing
from kargha.checkout.pending_orders import build_order_line
from kargha.core.database import get_current_time
from kargha.orders.enums import OrderStatus
from kargha.orders.models import Order, OrderEvent
from tests.factories.accounts import ADDRESS_FIELDS
from tests.factories.catalog import create_variant
from tests.support.database import save


def create_order(user, status=OrderStatus.PAID, variants=None, **fields):
    """An order that holds no stock and that the mock Shopify store does not know.

    Tests of money go through tests.support.shopper instead.
    """
    lines = [build_order_line(variant, qty=1) for variant in variants or [create_variant()]]
    pricing = compute_cart_pricing(sum(line.unit_price_cents for line in lines))
    now = get_current_time()
    defaults = {
        "user_id": user.id,
        "address": {"line2": None, **ADDRESS_FIELDS},
        "subtotal_cents": pricing.subtotal_cents,
        "discount_pct": pricing.discount_pct,
        "discount_cents": pricing.discount_cents,
        "total_cents": pricing.total_cents,
        "estimated_delivery_from": now.date() + timedelta(days=8),
        "estimated_delivery_to": now.date() + timedelta(days=15),
        "events": [OrderEvent(status=status)],
    }
    if status is not OrderStatus.PENDING_PAYMENT:
        defaults.update(
            payment_ref=generate_id("Order"), paid_at=now, received_cents=pricing.total_cents
        )
    if status in (OrderStatus.SHIPPED, OrderStatus.DELIVERED):
        defaults.update(carrier="DHL Express", tracking_number="4820193765")
    return save(Order(**{**defaults, **fields}, status=status, lines=lines))
