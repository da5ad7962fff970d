"""The stock that an order holds. Each function needs the order to be locked."""

from kargha.catalog.stock import lock_variants, release_stock, reserve_stock
from kargha.orders.models import Order


def reserve_order_stock(order: Order) -> None:
    """Take from stock as much as possible of what the order does not hold yet."""
    variants = lock_variants(line.variant_id for line in order.lines)
    for line in order.lines:
        line.reserved_qty += reserve_stock(variants[line.variant_id], line.qty - line.reserved_qty)


def release_order_stock(order: Order) -> None:
    variants = lock_variants(line.variant_id for line in order.lines)
    for line in order.lines:
        release_stock(variants[line.variant_id], line.reserved_qty)
        line.reserved_qty = 0
