"""Records notifications in the caller's transaction. Delivery starts once the caller commits."""

from typing import Protocol

from sqlalchemy import select

from kargha.core.database import db, get_current_time
from kargha.core.errors import NotFoundError
from kargha.core.task_queue import enqueue_task_after_commit
from kargha.notifications.content import EmailContent, OrderNotification
from kargha.notifications.models import (
    Notification,
    NotificationChannel,
    NotificationStatus,
    PushToken,
)

DELIVER_TASK_NAME = "notifications.deliver_notification"


class Recipient(Protocol):
    @property
    def id(self) -> int: ...
    @property
    def email(self) -> str: ...
    @property
    def order_push_enabled(self) -> bool: ...
    @property
    def order_email_enabled(self) -> bool: ...


def record_order_notification(recipient: Recipient, content: OrderNotification) -> None:
    """Record the socket event, and the pushes and email that `recipient` allows."""
    fields = {
        "user_id": recipient.id,
        "summary": content.title,
        "payload": content.model_dump(mode="json", exclude={"email"}),
    }
    _add_to_outbox(Notification(channel=NotificationChannel.SOCKET, **fields))

    if recipient.order_push_enabled:
        # The lock keeps a concurrent sign-out from failing the caller's transaction.
        push_token_ids = db.session.scalars(
            select(PushToken.id)
            .where(PushToken.user_id == recipient.id)
            .with_for_update(read=True, key_share=True)
        ).all()
        for push_token_id in push_token_ids:
            _add_to_outbox(
                Notification(
                    channel=NotificationChannel.PUSH, push_token_id=push_token_id, **fields
                )
            )

    if content.email is not None and recipient.order_email_enabled:
        record_email(recipient, content.email)


def record_email(recipient: Recipient, content: EmailContent) -> None:
    """Record an email regardless of the recipient's notification settings."""
    _add_to_outbox(
        Notification(
            user_id=recipient.id,
            channel=NotificationChannel.EMAIL,
            email=recipient.email,
            summary=content.subject,
            payload=content.model_dump(mode="json"),
        )
    )


def retry_failed_notification(notification_id: int) -> None:
    notification = db.session.get(Notification, notification_id, with_for_update=True)
    if notification is None or notification.status is not NotificationStatus.FAILED:
        raise NotFoundError(f"no failed notification has id {notification_id}")
    notification.status = NotificationStatus.PENDING
    notification.attempt_count = 0
    notification.due_at = get_current_time()
    enqueue_task_after_commit(DELIVER_TASK_NAME, notification.id)
    db.session.commit()


def _add_to_outbox(notification: Notification) -> None:
    db.session.add(notification)
    db.session.flush()
    enqueue_task_after_commit(DELIVER_TASK_NAME, notification.id)
