"""Finds the payments and refunds for which no webhook arrived."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kargha.checkout.models import PaymentSyncCursor
from kargha.core.database import db, get_current_time
from kargha.orders.reconciliation import reconcile_payment
from kargha.payments.deadline import Deadline
from kargha.payments.service import get_payment_gateway

# Covers the lag of Shopify's search index and the difference between the two clocks.
OVERLAP = timedelta(minutes=5)
FIRST_RUN_PERIOD = timedelta(days=1)
TIMEOUT_SECONDS = 30


def synchronize_payments() -> None:
    """Apply every change since the last run. An interrupted run continues where it stopped."""
    started_at = get_current_time()
    synced_until = db.session.scalar(select(PaymentSyncCursor.synced_until))
    since = (synced_until or started_at - FIRST_RUN_PERIOD) - OVERLAP
    db.session.commit()

    for payment in get_payment_gateway().list_updated_payments(since, Deadline(TIMEOUT_SECONDS)):
        reconcile_payment(payment)
        _advance_cursor(min(payment.updated_at, started_at))
    _advance_cursor(started_at)


def _advance_cursor(synced_until: datetime) -> None:
    db.session.execute(
        insert(PaymentSyncCursor)
        .values(id=1, synced_until=synced_until)
        .on_conflict_do_update(
            index_elements=[PaymentSyncCursor.id],
            set_={"synced_until": func.greatest(PaymentSyncCursor.synced_until, synced_until)},
        )
    )
    db.session.commit()
