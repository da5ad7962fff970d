"""Finding and locking orders."""

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import selectinload

from kargha.catalog.models import Rug
from kargha.core.database import db, get_current_time
from kargha.core.errors import NotFoundError
from kargha.core.pagination import PageQuery
from kargha.orders.enums import UNDELIVERED_STATUSES, OrderStatus
from kargha.orders.models import Order, OrderLine

IS_PENDING = Order.status == OrderStatus.PENDING_PAYMENT
IS_FLAGGED = Order.flag.is_not(None)

_LINES_WITH_IMAGES = (
    selectinload(Order.lines)
    .joinedload(OrderLine.rug, innerjoin=True)
    .load_only(Rug.image_key, Rug.image_placeholder, Rug.image_aspect_ratio)
)


def build_overdue_condition() -> ColumnElement[bool]:
    return and_(
        Order.status.in_(UNDELIVERED_STATUSES),
        Order.estimated_delivery_to < get_current_time().date(),
    )


def get_customer_order(user_id: int, order_id: int) -> Order:
    order = db.session.scalar(
        select(Order)
        .where(Order.id == order_id, Order.user_id == user_id)
        .options(_LINES_WITH_IMAGES, selectinload(Order.events))
    )
    if order is None:
        raise _build_not_found_error(order_id)
    return order


def list_customer_orders(user_id: int, page: PageQuery) -> tuple[list[Order], int]:
    """Return a page, newest first, and the total count. Abandoned checkouts are left out."""
    is_listed = and_(
        Order.user_id == user_id,
        or_(Order.payment_ref.is_not(None), and_(IS_PENDING, Order.checkout_url.is_not(None))),
    )
    orders = db.session.scalars(
        select(Order)
        .where(is_listed)
        .order_by(Order.id.desc())
        .offset(page.offset)
        .limit(page.limit)
        .options(_LINES_WITH_IMAGES)
    )
    return list(orders), count_orders(is_listed)


def count_orders(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count(Order.id)).where(*conditions)).scalar_one()


def get_reserved_quantities(user_id: int) -> dict[int, int]:
    """Map each variant id of the customer's pending order to the units reserved for them."""
    rows = db.session.execute(
        select(OrderLine.variant_id, OrderLine.reserved_qty)
        .join(Order)
        .where(Order.user_id == user_id, IS_PENDING)
    )
    return {row.variant_id: row.reserved_qty for row in rows}


def lock_orders(*conditions: ColumnElement[bool]) -> list[Order]:
    """Lock and reload orders until the transaction ends. Lock orders before their variants."""
    orders = db.session.scalars(
        select(Order)
        .where(*conditions)
        .order_by(Order.id)
        .with_for_update(key_share=True)
        .options(selectinload(Order.lines))
        .execution_options(populate_existing=True)
    )
    return list(orders)


def lock_order(order_id: int) -> Order:
    orders = lock_orders(Order.id == order_id)
    if not orders:
        raise _build_not_found_error(order_id)
    return orders[0]


def _build_not_found_error(order_id: int) -> NotFoundError:
    return NotFoundError(f"order {order_id} does not exist")
