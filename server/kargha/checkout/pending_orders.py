"""Building a customer's pending order, and deciding whether a checkout can resume it."""

from collections.abc import Mapping
from datetime import timedelta

from kargha.accounts.models import Address
from kargha.cart.pricing import compute_cart_pricing
from kargha.catalog.models import RugVariant
from kargha.catalog.shop import get_shop_settings
from kargha.checkout.schemas import CheckoutItem
from kargha.core.database import db, get_current_time
from kargha.orders.enums import OrderEventKind, OrderStatus
from kargha.orders.estimates import estimate_delivery
from kargha.orders.models import Order, OrderLine
from kargha.orders.reservations import reserve_order_stock
from kargha.orders.transitions import record_event
from kargha.payments.gateway import PostalAddress

PENDING_ORDER_LIFETIME = timedelta(hours=24)


def create_pending_order(
    address: Address, items: list[CheckoutItem], variants: Mapping[int, RugVariant]
) -> Order:
    lines = [build_order_line(variants[item.variant_id], item.qty) for item in items]
    pricing = compute_cart_pricing(sum(line.unit_price_cents * line.qty for line in lines))
    order = Order(
        user_id=address.user_id,
        status=OrderStatus.PENDING_PAYMENT,
        address=_copy_address(address),
        subtotal_cents=pricing.subtotal_cents,
        discount_pct=pricing.discount_pct,
        discount_cents=pricing.discount_cents,
        total_cents=pricing.total_cents,
        shipping_cents=get_shop_settings().shipping_cents,
        lines=lines,
    )
    reserve_pending_order(order)
    record_event(order, OrderEventKind.STATUS_CHANGE, is_notified=False)
    db.session.add(order)
    db.session.flush()
    return order


def reserve_pending_order(order: Order) -> None:
    """Reserve what is in stock now, which on resuming can be more than before."""
    reserve_order_stock(order)
    order.estimated_delivery_from, order.estimated_delivery_to = estimate_delivery(order.lines)


def is_resumable(order: Order, address: Address, items: list[CheckoutItem]) -> bool:
    return (
        order.created_at + PENDING_ORDER_LIFETIME > get_current_time()
        and order.address == _copy_address(address)
        and order.shipping_cents == get_shop_settings().shipping_cents
        and {(line.variant_id, line.qty, line.unit_price_cents) for line in order.lines}
        == {(item.variant_id, item.qty, item.unit_price_cents) for item in items}
    )


def build_order_line(variant: RugVariant, qty: int) -> OrderLine:
    return OrderLine(
        rug_id=variant.rug_id,
        variant_id=variant.id,
        rug_name=variant.rug.name,
        sku=variant.sku,
        shape=variant.rug.shape,
        width_cm=variant.width_cm,
        length_cm=variant.length_cm,
        lead_time_weeks=variant.lead_time_weeks,
        unit_price_cents=variant.price_cents,
        qty=qty,
        reserved_qty=0,
    )


def _copy_address(address: Address) -> PostalAddress:
    return PostalAddress(
        recipient_name=address.recipient_name,
        phone=address.phone,
        line1=address.line1,
        line2=address.line2,
        city=address.city,
        region=address.region,
        postal_code=address.postal_code,
        country=address.country,
    )
