"""Actions and observations that the order, checkout and fault tests share."""

import httpx
from sqlalchemy import func, select

from dev.mocks.faults import Fault, FaultMode, MockService
from kargha.cart.models import CartItem
from kargha.checkout.pending_orders import PENDING_ORDER_LIFETIME
from kargha.core.database import db
from kargha.notifications.models import Notification, NotificationChannel
from kargha.orders.enums import OrderEventKind, OrderStatus
from kargha.orders.fulfillment import StageChange, advance_order
from kargha.orders.models import OrderEvent
from kargha.payments.shopify.transport import MAX_ATTEMPT_COUNT
from tests.support.tasks import run_task, take_queued_tasks


def inject_shopify_fault(mocks, mode, **fields):
    mocks.faults.inject(MockService.SHOPIFY, Fault(mode=mode, **fields))


def post_webhook(client, webhook):
    body_argument = "content" if isinstance(client, httpx.Client) else "data"
    return client.post(
        "/webhooks/shopify", headers=webhook.headers, **{body_argument: webhook.body}
    )


def deliver_webhooks(client, webhooks):
    """Post each webhook and run its task. Other tasks, such as notifications, are dropped."""
    for webhook in list(webhooks):
        assert post_webhook(client, webhook).status_code == 200
        for name, arguments in take_queued_tasks():
            if name == "checkout.process_webhook":
                run_task(name, *arguments)


def backdate_order(order, age=PENDING_ORDER_LIFETIME):
    order.created_at -= age
    db.session.commit()


def expire_order(order):
    backdate_order(order)
    run_task("checkout.expire_pending_orders")


def move_to_stage(staff_user, order, next_status, **fields):
    if next_status is OrderStatus.SHIPPED:
        fields = {"carrier": "DHL Express", "tracking_number": "4820193765", **fields}
    return advance_order(staff_user, order.id, order.status, StageChange(next_status, **fields))


def list_status_changes(order):
    return db.session.scalars(
        select(OrderEvent.status)
        .filter_by(order_id=order.id, kind=OrderEventKind.STATUS_CHANGE)
        .order_by(OrderEvent.id)
    ).all()


def count_notifications(order, status):
    """Count socket notifications: each event has exactly one, whatever the customer's settings."""
    return db.session.scalar(
        select(func.count(Notification.id)).where(
            Notification.channel == NotificationChannel.SOCKET,
            Notification.payload.contains({"order_id": order.id, "status": status}),
        )
    )


def get_cart_quantities(user):
    return {
        item.variant_id: item.qty
        for item in db.session.scalars(select(CartItem).filter_by(user_id=user.id))
    }


def fail_next_shopify_call(mocks):
    """Fail each attempt of one call, and let the calls after it succeed."""
    inject_shopify_fault(mocks, FaultMode.ERROR, count=MAX_ATTEMPT_COUNT)
