from datetime import datetime

from kargha.account_deletion.schemas import ScheduledDeletion
from kargha.accounts.models import DELETION_GRACE_PERIOD, User
from kargha.accounts.sessions import delete_user_sessions
from kargha.accounts.users import lock_user
from kargha.core.database import db, get_current_time
from kargha.core.errors import ConflictError
from kargha.notifications.content import EmailContent
from kargha.notifications.service import record_email
from kargha.orders.anonymization import count_undelivered_orders


def request_deletion(user: User) -> ScheduledDeletion:
    """Sign out every device and start the grace period. Asking again keeps the first date."""
    lock_user(user)
    user.deletion_requested_at = user.deletion_requested_at or get_current_time()
    scheduled_at = user.deletion_requested_at + DELETION_GRACE_PERIOD
    undelivered_order_count = count_undelivered_orders(user.id)
    delete_user_sessions(user)
    record_email(user, _build_confirmation_email(scheduled_at, undelivered_order_count))
    db.session.commit()
    return ScheduledDeletion(
        deletion_scheduled_at=scheduled_at, undelivered_order_count=undelivered_order_count
    )


def cancel_deletion(user: User) -> None:
    lock_user(user)
    scheduled_at = user.deletion_scheduled_at
    # An interrupted purge may already have deleted this customer's photos.
    if scheduled_at is not None and scheduled_at <= get_current_time():
        raise ConflictError("the deletion has begun and can no longer be cancelled")
    user.deletion_requested_at = None
    db.session.commit()


def _build_confirmation_email(scheduled_at: datetime, undelivered_order_count: int) -> EmailContent:
    paragraphs = [
        "We have signed you out everywhere. On the date below we will delete your profile, "
        "addresses, cart, wishlist and reviews. We keep order totals for our tax records, "
        "without your name or address."
    ]
    if undelivered_order_count > 0:
        paragraphs.append(
            "Any order that hasn’t arrived will still ship to its address, but you will no "
            "longer be able to follow it in the app."
        )
    return EmailContent(
        subject="Your Kargha account will be deleted",
        heading="We received your request",
        paragraphs=paragraphs,
        details=[("Deletion date", f"{scheduled_at:%B} {scheduled_at.day}, {scheduled_at.year}")],
        footnote="To keep your account, sign in to the app before that date.",
    )
