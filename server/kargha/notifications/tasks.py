from celery import shared_task

from kargha.notifications import delivery
from kargha.notifications.service import DELIVER_TASK_NAME


@shared_task(name=DELIVER_TASK_NAME)
def deliver_notification(notification_id: int) -> None:
    delivery.deliver_notification(notification_id)


@shared_task(name="notifications.enqueue_due_notifications")
def enqueue_due_notifications() -> None:
    delivery.enqueue_due_notifications()


@shared_task(name="notifications.check_push_receipts")
def check_push_receipts() -> None:
    delivery.check_push_receipts()


@shared_task(name="notifications.delete_old_notifications")
def delete_old_notifications() -> None:
    delivery.delete_old_notifications()
