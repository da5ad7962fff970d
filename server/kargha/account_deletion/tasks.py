from celery import shared_task

from kargha.account_deletion import purge


@shared_task(name="account_deletion.enqueue_due_purges")
def enqueue_due_purges() -> None:
    purge.enqueue_due_purges()


@shared_task(name=purge.PURGE_TASK_NAME)
def purge_account(user_id: int) -> None:
    purge.purge_account(user_id)
