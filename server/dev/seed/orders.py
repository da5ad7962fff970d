"""Build past orders directly, because the order services would notify and take payment."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from dev.mocks.shopify.records import generate_id
from kargha.accounts.models import User
from kargha.cart.pricing import compute_cart_pricing
from kargha.catalog.models import RugVariant
from kargha.checkout.pending_orders import build_order_line
from kargha.core.database import get_current_time
from kargha.orders.enums import FULFILLMENT_STATUSES, OrderStatus
from kargha.orders.models import Order, OrderEvent, OrderLine
from kargha.payments.gateway import PostalAddress

DEMO_ADDRESS = PostalAddress(
    recipient_name="Test Customer",
    phone="+15035550142",
    line1="100 Example Street",
    line2=None,
    city="Portland",
    region="OR",
    postal_code="97205",
    country="US",
)
PAYMENT_DELAY = timedelta(minutes=2)
ESTIMATE_SPREAD = timedelta(days=6)
TRACKING_NUMBER_BASE = 4_820_000_000


def get_stages_until(status: OrderStatus) -> list[OrderStatus]:
    """Return the fulfillment stages up to and including `status`."""
    return list(FULFILLMENT_STATUSES[: FULFILLMENT_STATUSES.index(status) + 1])


def build_order(
    user: User,
    variants: Sequence[RugVariant],
    statuses: Sequence[OrderStatus],
    last_event_age: timedelta,
    stage_duration: timedelta,
) -> Order:
    """Return an order that has passed through `statuses`, one every `stage_duration`."""
    is_made_to_order = OrderStatus.WEAVING in statuses
    pricing = compute_cart_pricing(sum(variant.price_cents for variant in variants))
    first_event_time = get_current_time() - last_event_age - stage_duration * (len(statuses) - 1)
    stage_count = len(FULFILLMENT_STATUSES) - 1 if is_made_to_order else 2
    delivery_date = (first_event_time + stage_duration * stage_count).date()
    order = Order(
        user_id=user.id,
        status=statuses[-1],
        address=DEMO_ADDRESS,
        subtotal_cents=pricing.subtotal_cents,
        discount_pct=pricing.discount_pct,
        discount_cents=pricing.discount_cents,
        total_cents=pricing.total_cents,
        estimated_delivery_from=delivery_date - ESTIMATE_SPREAD / 2,
        estimated_delivery_to=delivery_date + ESTIMATE_SPREAD / 2,
        created_at=first_event_time - PAYMENT_DELAY,
        lines=[build_seeded_line(variant, is_made_to_order) for variant in variants],
        events=[
            OrderEvent(status=status, occurred_at=first_event_time + stage_duration * index)
            for index, status in enumerate(statuses)
        ],
    )
    if OrderStatus.PAID in statuses:
        add_payment(order, first_event_time)
    if OrderStatus.SHIPPED in statuses:
        order.carrier = "DHL Express"
        order.tracking_number = str(
            TRACKING_NUMBER_BASE + int(first_event_time.timestamp()) % 10**7
        )
    return order


def build_seeded_line(variant: RugVariant, is_made_to_order: bool) -> OrderLine:
    line = build_order_line(variant, qty=1)
    line.reserved_qty = 0 if is_made_to_order else 1
    return line


def add_payment(order: Order, paid_at: datetime) -> None:
    order.payment_ref = generate_id("Order")
    order.payment_customer_id = f"gid://shopify/Customer/{order.user_id}"
    order.paid_at = paid_at
    order.received_cents = order.total_cents
