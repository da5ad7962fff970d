"""The test customer's orders and review."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import cycle, islice

from dev.seed.orders import build_order, get_stages_until
from dev.seed.reviews import SAMPLE_AUTHOR_NAME
from kargha.accounts.models import User
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.models import Order, OrderLine
from kargha.reviews.models import Review

# The third smallest size, which every demo rug has.
VARIANT_INDEX = 2
LOOM_STAGE_DURATION = timedelta(days=16, hours=5)
STOCK_STAGE_DURATION = timedelta(days=5, hours=3)
STAGE_NOTES = {
    OrderStatus.WEAVING: "The warp is strung and the first rows are knotted.",
    OrderStatus.FINISHING: "Off the loom. Your rug is being washed, dried in the sun and clipped.",
}


def seed_customer_history(user: User, rugs: Sequence[Rug]) -> None:
    """Add an order in every status, a pending review and a rug to review."""
    variants = cycle(rug.variants[VARIANT_INDEX] for rug in rugs)
    delivered_variants = list(islice(variants, min(2, len(rugs))))
    delivered_order = build_stage_order(user, delivered_variants, OrderStatus.DELIVERED, age_days=9)
    db.session.add_all(
        [
            build_refunded_order(user, next(variants)),
            build_cancelled_order(user, next(variants)),
            delivered_order,
            build_stage_order(user, [next(variants)], OrderStatus.SHIPPED, age_days=8),
            build_stage_order(user, [next(variants)], OrderStatus.FINISHING, age_days=6),
            build_stage_order(user, [next(variants)], OrderStatus.WEAVING, age_days=4),
            build_stage_order(user, [next(variants)], OrderStatus.PAID, age_days=1),
            build_unpaid_order(user, next(variants)),
        ]
    )
    db.session.add(build_pending_review(user, delivered_order.lines[-1]))


def build_pending_review(user: User, line: OrderLine) -> Review:
    return Review(
        user_id=user.id,
        rug_id=line.rug_id,
        order_line=line,
        author_name=SAMPLE_AUTHOR_NAME,
        stars=5,
        body="Worth the wait. Following it from the loom to our door was half the pleasure.",
    )


def build_stage_order(
    user: User, variants: Sequence[RugVariant], status: OrderStatus, *, age_days: int
) -> Order:
    stage_duration = STOCK_STAGE_DURATION if status is OrderStatus.PAID else LOOM_STAGE_DURATION
    order = build_order(
        user, variants, get_stages_until(status), timedelta(days=age_days), stage_duration
    )
    for event in order.events:
        event.note = STAGE_NOTES.get(event.status)
        if event.status is OrderStatus.FINISHING:
            event.photo_key = variants[0].rug.texture_key
    return order


def build_unpaid_order(user: User, variant: RugVariant) -> Order:
    statuses = [OrderStatus.PENDING_PAYMENT]
    return build_order(user, [variant], statuses, timedelta(), STOCK_STAGE_DURATION)


def build_cancelled_order(user: User, variant: RugVariant) -> Order:
    statuses = [OrderStatus.PAID, OrderStatus.CANCELLED]
    order = build_order(user, [variant], statuses, timedelta(days=120), timedelta(hours=20))
    order.cancellation_reason = CancellationReason.STAFF
    order.lines[0].reserved_qty = 0
    add_full_refund(order, "Cancelled at your request.")
    return order


def build_refunded_order(user: User, variant: RugVariant) -> Order:
    statuses = [OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED, OrderStatus.REFUNDED]
    order = build_order(user, [variant], statuses, timedelta(days=150), STOCK_STAGE_DURATION)
    add_full_refund(order, "The rug is back with us, and we have refunded you in full.")
    return order


def add_full_refund(order: Order, note: str) -> None:
    order.refunded_cents = order.events[-1].refund_cents = order.received_cents
    order.events[-1].note = note
