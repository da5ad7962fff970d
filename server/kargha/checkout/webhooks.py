"""Webhooks are stored, then answered by fetching the payment that they name."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from kargha.checkout.models import PaymentWebhook
from kargha.core.database import db, get_current_time
from kargha.core.errors import InvalidInputError, UnauthorizedError
from kargha.core.task_queue import enqueue_task_after_commit
from kargha.orders.reconciliation import reconcile_payment
from kargha.payments.deadline import Deadline
from kargha.payments.errors import PaymentGatewayError
from kargha.payments.gateway import Headers, InvalidSignatureError, InvalidWebhookError
from kargha.payments.service import get_payment_gateway

logger = logging.getLogger(__name__)

# Shopify stops retrying a delivery after 4 hours.
RETENTION_PERIOD = timedelta(days=7)
BATCH_SIZE = 50


def receive_webhook(headers: Headers, body: bytes) -> None:
    try:
        notification = get_payment_gateway().parse_webhook(headers, body)
    except InvalidSignatureError as error:
        raise UnauthorizedError(str(error), code="invalid_signature") from None
    except InvalidWebhookError as error:
        raise InvalidInputError({"webhook": str(error)}) from None
    if notification is None:
        return

    db.session.execute(
        insert(PaymentWebhook)
        .values(delivery_id=notification.delivery_id, payment_id=notification.payment_id)
        .on_conflict_do_nothing()
    )
    enqueue_task_after_commit("checkout.process_webhook", notification.delivery_id)
    db.session.commit()


def process_webhook(delivery_id: str, deadline: Deadline) -> None:
    is_unprocessed = (PaymentWebhook.delivery_id == delivery_id) & (
        PaymentWebhook.processed_at.is_(None)
    )
    payment_id = db.session.scalar(select(PaymentWebhook.payment_id).where(is_unprocessed))
    db.session.commit()
    if payment_id is None:
        return

    payment = get_payment_gateway().get_payment(payment_id, deadline)
    if payment is not None:
        reconcile_payment(payment)
    db.session.execute(
        update(PaymentWebhook).where(is_unprocessed).values(processed_at=get_current_time())
    )
    db.session.commit()


def process_missed_webhooks() -> None:
    """Process the webhooks whose task was lost or failed."""
    delivery_ids = db.session.scalars(
        select(PaymentWebhook.delivery_id)
        .where(PaymentWebhook.processed_at.is_(None))
        .order_by(PaymentWebhook.received_at)
        .limit(BATCH_SIZE)
    ).all()
    # One deadline for the whole batch, so that an outage does not occupy the worker.
    deadline = Deadline()
    for delivery_id in delivery_ids:
        try:
            process_webhook(delivery_id, deadline)
        except PaymentGatewayError as error:
            logger.warning("webhook %s cannot be processed yet: %s", delivery_id, error)


def delete_old_webhooks() -> None:
    """An unprocessed webhook goes too: the synchronization applies its payment without it."""
    cutoff = get_current_time() - RETENTION_PERIOD
    is_abandoned = PaymentWebhook.processed_at.is_(None) & (PaymentWebhook.received_at < cutoff)
    db.session.execute(
        delete(PaymentWebhook).where((PaymentWebhook.processed_at < cutoff) | is_abandoned)
    )
    db.session.commit()
