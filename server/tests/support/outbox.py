from sqlalchemy import select, update

from kargha.core.database import db, get_current_time
from kargha.notifications.content import EmailContent, OrderNotification
from kargha.notifications.models import Notification
from kargha.notifications.service import record_order_notification
from tests.factories.accounts import create_auth_headers
from tests.support.tasks import run_queued_tasks, run_task

PUSH_TOKEN = "ExponentPushToken[phone]"
SHIPPED = OrderNotification(
    order_id=7,
    status="shipped",
    title="On its way",
    body="Order K-10007 has shipped.",
    email=EmailContent(subject="Your rug has shipped", heading="On its way", paragraphs=[]),
)


def register_device(client, customer, token=PUSH_TOKEN):
    """Return the headers of the device's session."""
    headers = create_auth_headers(customer)
    response = client.put("/auth/session/push-token", json={"token": token}, headers=headers)
    assert response.status_code == 204
    return headers


def record_shipment(customer):
    record_order_notification(customer, SHIPPED)
    db.session.commit()


def notify_shipment(customer):
    record_shipment(customer)
    run_queued_tasks()


def run_sweep_when_due(task_name="notifications.enqueue_due_notifications"):
    db.session.execute(update(Notification).values(due_at=get_current_time()))
    db.session.commit()
    run_task(task_name)
    run_queued_tasks()


def get_notification(channel):
    return db.session.scalars(select(Notification).filter_by(channel=channel)).one()
