from celery import shared_task

from kargha.accounts import sessions, sign_in_codes


@shared_task(name=sign_in_codes.SEND_TASK_NAME)
def send_sign_in_code(sign_in_code_id: int) -> None:
    sign_in_codes.send_sign_in_code(sign_in_code_id)


@shared_task(name="accounts.enqueue_unsent_codes")
def enqueue_unsent_codes() -> None:
    sign_in_codes.enqueue_unsent_codes()


@shared_task(name="accounts.delete_expired_credentials")
def delete_expired_credentials() -> None:
    sign_in_codes.delete_old_codes()
    sessions.delete_expired_sessions()
