"""The test logins. Their sign-in codes arrive at the mock mail server."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import cycle, islice

from dev.seed.orders import DEMO_ADDRESS, build_order, get_stages_until
from dev.seed.reviews import SAMPLE_AUTHOR_NAME
from kargha.accounts.models import Address, User
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.orders.enums import CancellationReason, OrderStatus
from kargha.orders.models import Order
from kargha.reviews.models import Review

CUSTOMER_EMAIL = "customer@example.com"
STAFF_EMAIL = "staff@example.com"

LOOM_STAGE_DURATION = timedelta(days=16, hours=5)
STOCK_STAGE_DURATION = timedelta(days=5, hours=3)
STAGE_NOTES = {
    OrderStatus.WEAVING: "The warp is strung and the first rows are knotted.",
    OrderStatus.FINISHING: "Off the loom. Your rug is being washed, dried in the sun and clipped.",
}


def seed_staff_login() -> None:
    db.session.add(User(email=STAFF_EMAIL, display_name="Test Staff", is_staff=True))


def seed_customer_login(rugs: Sequence[Rug]) -> None:
    """Add a customer with an order in every status, a pending review and a rug to review."""
    user = User(email=CUSTOMER_EMAIL, display_name=DEMO_ADDRESS["recipient_name"])
    db.session.add(user)
    db.session.flush()
    db.session.add(Address(user_id=user.id, is_default=True, **DEMO_ADDRESS))

    variants = cycle(rug.variants[2] for rug in rugs)
    delivered_variants = list(islice(variants, min(2, len(rugs))))
    delivered_order = build_stage_order(user, delivered_variants, OrderStatus.DELIVERED, 9)
    db.session.add_all(
        [
            build_refunded_order(user, next(variants)),
            build_cancelled_order(user, next(variants)),
            delivered_order,
            build_stage_order(user, [next(variants)], OrderStatus.SHIPPED, 8),
            build_stage_order(user, [next(variants)], OrderStatus.FINISHING, 6),
            build_stage_order(user, [next(variants)], OrderStatus.WEAVING, 4),
            build_stage_order(user, [next(variants)], OrderStatus.PAID, 1),
            build_order(
                user,
                [next(variants)],
                [OrderStatus.PENDING_PAYMENT],
                timedelta(),
                STOCK_STAGE_DURATION,
            ),
        ]
    )
    db.session.add(
        Review(
            user_id=user.id,
            rug_id=delivered_order.lines[-1].rug_id,
            order_line=delivered_order.lines[-1],
            author_name=SAMPLE_AUTHOR_NAME,
            stars=5,
            body="Worth the wait. Following it from the loom to our door was half the pleasure.",
        )
    )


def build_stage_order(
    user: User, variants: Sequence[RugVariant], status: OrderStatus, age_days: int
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
