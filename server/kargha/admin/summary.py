"""The figures on the dashboard."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, func, select
from sqlalchemy.orm import selectinload

from kargha.core.database import db, get_current_time
from kargha.notifications.models import Notification, NotificationStatus
from kargha.orders.enums import UNDELIVERED_STATUSES, OrderStatus
from kargha.orders.models import Order
from kargha.orders.queries import IS_FLAGGED, build_overdue_condition, count_orders
from kargha.reviews.moderation import count_pending_reviews

SALES_DAY_COUNT = 30
LIST_LENGTH = 6


@dataclass(frozen=True)
class DailySales:
    day: date
    order_count: int
    # Money received less refunds, including tax and shipping.
    net_cents: int


@dataclass(frozen=True)
class ShopSummary:
    stage_counts: dict[OrderStatus, int]
    overdue_count: int
    flagged_count: int
    pending_review_count: int
    failed_job_count: int
    daily_sales: list[DailySales]
    overdue_orders: list[Order]
    recent_orders: list[Order]
    failed_notifications: list[Notification]


def build_shop_summary() -> ShopSummary:
    is_overdue = build_overdue_condition()
    is_failed = Notification.status == NotificationStatus.FAILED
    failed_notifications = select(Notification).where(is_failed).order_by(Notification.id.desc())
    return ShopSummary(
        stage_counts=_count_orders_by_stage(),
        overdue_count=count_orders(is_overdue),
        flagged_count=count_orders(IS_FLAGGED),
        pending_review_count=count_pending_reviews(),
        failed_job_count=db.session.execute(select(func.count()).where(is_failed)).scalar_one(),
        daily_sales=_list_daily_sales(),
        overdue_orders=_list_orders(is_overdue, Order.estimated_delivery_to.asc()),
        recent_orders=_list_orders(Order.paid_at.is_not(None), Order.paid_at.desc()),
        failed_notifications=list(db.session.scalars(failed_notifications.limit(LIST_LENGTH))),
    )


def _count_orders_by_stage() -> dict[OrderStatus, int]:
    rows = db.session.execute(
        select(Order.status, func.count())
        .where(Order.status.in_(UNDELIVERED_STATUSES))
        .group_by(Order.status)
    )
    return dict.fromkeys(UNDELIVERED_STATUSES, 0) | dict(rows.all())


def _list_orders(condition: ColumnElement[bool], ordering: ColumnElement[Any]) -> list[Order]:
    statement = select(Order).where(condition).order_by(ordering).limit(LIST_LENGTH)
    return list(db.session.scalars(statement.options(selectinload(Order.user))))


def _list_daily_sales() -> list[DailySales]:
    first_day = get_current_time().date() - timedelta(days=SALES_DAY_COUNT - 1)
    paid_day = func.timezone("UTC", Order.paid_at).cast(Date).label("paid_day")
    rows = db.session.execute(
        select(paid_day, func.count(), func.sum(Order.received_cents - Order.refunded_cents))
        .where(Order.paid_at >= datetime.combine(first_day, time(), UTC))
        .group_by("paid_day")
    )
    sales = {day: DailySales(day, order_count, int(cents)) for day, order_count, cents in rows}
    days = (first_day + timedelta(days=offset) for offset in range(SALES_DAY_COUNT))
    return [sales.get(day, DailySales(day, 0, 0)) for day in days]
