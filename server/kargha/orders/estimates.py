"""Delivery date ranges, counted from today with the shop's dispatch and transit times."""

from collections.abc import Iterable
from datetime import date, timedelta

from kargha.catalog.shop import get_shop_settings
from kargha.core.database import get_current_time
from kargha.orders.models import OrderLine


def estimate_delivery(lines: Iterable[OrderLine]) -> tuple[date, date]:
    """An order ships in one consignment, so its slowest made-to-order line sets the date."""
    shop = get_shop_settings()
    lead_time_days = max(
        (7 * line.lead_time_weeks for line in lines if line.reserved_qty < line.qty), default=0
    )
    earliest_date, latest_date = estimate_transit()
    return (
        earliest_date + timedelta(days=max(lead_time_days, shop.dispatch_min_days)),
        latest_date + timedelta(days=max(lead_time_days, shop.dispatch_max_days)),
    )


def estimate_transit() -> tuple[date, date]:
    shop = get_shop_settings()
    today = get_current_time().date()
    return (
        today + timedelta(days=shop.transit_min_days),
        today + timedelta(days=shop.transit_max_days),
    )
