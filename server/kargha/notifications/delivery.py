"""Sends outbox rows at least once, with exponential backoff."""

import logging
from datetime import timedelta

from sqlalchemy import Select, delete, select

from kargha.core.database import db, get_current_time
from kargha.core.task_queue import enqueue_task
from kargha.notifications.content import EmailContent, OrderNotification
from kargha.notifications.errors import DeliveryError, UnregisteredDeviceError
from kargha.notifications.mail import send_email
from kargha.notifications.models import Notification, NotificationStatus
from kargha.notifications.push_client import (
    MAX_RECEIPT_IDS_PER_REQUEST,
    PushMessage,
    get_push_client,
)
from kargha.notifications.push_tokens import delete_push_tokens
from kargha.notifications.service import DELIVER_TASK_NAME
from kargha.notifications.sockets import emit_order_update

logger = logging.getLogger(__name__)

# With these values a notification is retried for about a day.
MAX_ATTEMPTS = 32
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
# Expo's recommended delay before reading a receipt, and how long it keeps one.
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
RETENTION_PERIOD = timedelta(days=30)
SWEEP_BATCH_SIZE = 200


def deliver_notification(notification_id: int) -> None:
    """The row stays locked while it is sent: a duplicate task skips it, and a crash frees it."""
    notification = db.session.scalar(
        _select_due(NotificationStatus.PENDING)
        .where(Notification.id == notification_id)
        .with_for_update(skip_locked=True)
    )
    if notification is None:
        return

    notification.attempt_count += 1
    try:
        _send_notification(notification)
    except DeliveryError as error:
        _commit_failures([(notification, error)])
    else:
        db.session.commit()


def enqueue_due_notifications() -> None:
    """Enqueue retries, and notifications whose task was lost."""
    query = _select_due(NotificationStatus.PENDING).limit(SWEEP_BATCH_SIZE)
    for notification in db.session.scalars(query):
        enqueue_task(DELIVER_TASK_NAME, notification.id)


def check_push_receipts() -> None:
    query = (
        _select_due(NotificationStatus.AWAITING_RECEIPT)
        .limit(MAX_RECEIPT_IDS_PER_REQUEST)
        .with_for_update(skip_locked=True)
    )
    notifications = {str(row.ticket_id): row for row in db.session.scalars(query)}
    if not notifications:
        return
    try:
        receipts = get_push_client().get_receipts(list(notifications))
    except DeliveryError as error:
        logger.warning("could not read push receipts: %s", error)
        return

    failures = []
    for ticket_id, notification in notifications.items():
        receipt = receipts.get(ticket_id)
        if receipt is None and get_current_time() < notification.created_at + RECEIPT_LIFETIME:
            notification.due_at = get_current_time() + RECEIPT_DELAY
        elif receipt is not None and (receipt_error := receipt.get_error()):
            failures.append((notification, receipt_error))
        else:
            notification.status = NotificationStatus.SENT
    _commit_failures(failures)


def delete_old_notifications() -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.status.in_([NotificationStatus.SENT, NotificationStatus.FAILED]),
            Notification.created_at < get_current_time() - RETENTION_PERIOD,
        )
    )
    db.session.commit()


def _select_due(status: NotificationStatus) -> Select[Notification]:
    return (
        select(Notification)
        .where(Notification.status == status, Notification.due_at <= get_current_time())
        .order_by(Notification.due_at)
    )


def _send_notification(notification: Notification) -> None:
    if notification.push_token is not None:
        _send_push(notification, notification.push_token.token)
        return
    if notification.email is not None:
        send_email(notification.email, EmailContent.model_validate(notification.payload))
    else:
        content = OrderNotification.model_validate(notification.payload)
        emit_order_update(notification.user_id, content)
    notification.status = NotificationStatus.SENT


def _send_push(notification: Notification, token: str) -> None:
    content = OrderNotification.model_validate(notification.payload)
    message = PushMessage(token, content.title, content.body, content.event_data)
    notification.ticket_id = get_push_client().send_message(message)
    notification.status = NotificationStatus.AWAITING_RECEIPT
    notification.due_at = get_current_time() + RECEIPT_DELAY


def _commit_failures(failures: list[tuple[Notification, DeliveryError]]) -> None:
    unregistered_token_ids = []
    for notification, error in failures:
        logger.warning("notification %d failed: %s", notification.id, error)
        notification.last_error = str(error)
        if error.is_retryable and notification.attempt_count < MAX_ATTEMPTS:
            delay = FIRST_RETRY_DELAY * 2 ** (notification.attempt_count - 1)
            notification.status = NotificationStatus.PENDING
            notification.due_at = get_current_time() + min(delay, MAX_RETRY_DELAY)
        else:
            notification.status = NotificationStatus.FAILED
        if isinstance(error, UnregisteredDeviceError) and notification.push_token_id is not None:
            unregistered_token_ids.append(notification.push_token_id)

    # The delete cascades to rows that other workers hold, so ours are released first.
    db.session.commit()
    delete_push_tokens(unregistered_token_ids)
