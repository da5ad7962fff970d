"""A task that fails leaves its work in PostgreSQL, where the next scheduled run finds it."""

from celery import shared_task

from kargha.checkout import expiry, synchronization, webhooks
from kargha.payments.deadline import Deadline
from kargha.payments.errors import GatewayUnavailableError

# Celery logs these as expected failures, without a traceback.
EXPECTED_ERRORS = (GatewayUnavailableError,)


@shared_task(name="checkout.process_webhook", throws=EXPECTED_ERRORS)
def process_webhook(delivery_id: str) -> None:
    webhooks.process_webhook(delivery_id, Deadline())


@shared_task(name="checkout.sweep_webhooks")
def sweep_webhooks() -> None:
    webhooks.delete_old_webhooks()
    webhooks.process_missed_webhooks()


@shared_task(name="checkout.synchronize_payments", throws=EXPECTED_ERRORS)
def synchronize_payments() -> None:
    synchronization.synchronize_payments()


@shared_task(name="checkout.expire_pending_orders")
def expire_pending_orders() -> None:
    expiry.expire_pending_orders()
