"""Removes the accounts whose grace period has ended."""

from sqlalchemy import ColumnElement, delete, select

from kargha.accounts.audit import erase_audit_changes
from kargha.accounts.models import DELETION_GRACE_PERIOD, User
from kargha.accounts.sign_in_codes import delete_email_codes
from kargha.core.database import db, get_current_time
from kargha.core.task_queue import enqueue_task
from kargha.orders.anonymization import anonymize_customer_orders
from kargha.orders.models import Order
from kargha.orders.queries import lock_orders
from kargha.reviews.deletion import delete_customer_reviews

PURGE_TASK_NAME = "account_deletion.purge_account"


def enqueue_due_purges() -> None:
    """Each account gets its own task, so that one failure does not hold back the others."""
    for user_id in db.session.scalars(select(User.id).where(_is_due())):
        enqueue_task(PURGE_TASK_NAME, user_id)


def purge_account(user_id: int) -> None:
    """Files go first and the rows in one transaction, so an interrupted purge is still due."""
    # An order event locks its order and then the user, so the opposite sequence would deadlock.
    lock_orders(Order.user_id == user_id)
    user = db.session.scalar(select(User).where(User.id == user_id, _is_due()).with_for_update())
    if user is None:
        return
    delete_customer_reviews(user.id)
    anonymize_customer_orders(user.id)
    erase_audit_changes("user", [user.id])
    delete_email_codes(user.email)
    # Addresses, cart, wishlist, sessions, push tokens and notifications cascade.
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()


def _is_due() -> ColumnElement[bool]:
    return User.deletion_requested_at <= get_current_time() - DELETION_GRACE_PERIOD
