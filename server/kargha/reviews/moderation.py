"""What staff do with reviews."""

from collections.abc import Collection

from sqlalchemy import func, select

from kargha.accounts.audit import record_audit_entry
from kargha.accounts.models import User
from kargha.core.database import db, get_current_time
from kargha.reviews.models import Review, ReviewStatus
from kargha.reviews.ratings import recalculate_ratings


def moderate_reviews(actor: User | None, review_ids: Collection[int], status: ReviewStatus) -> int:
    """Give the reviews `status` and return how many changed. Unknown ids are ignored."""
    reviews = db.session.scalars(
        select(Review)
        .where(Review.id.in_(review_ids), Review.status != status)
        .order_by(Review.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()
    for review in reviews:
        changes = {"status": {"from": review.status, "to": status}}
        record_audit_entry(actor, "moderate", "review", review.id, changes)
        review.status = status
        review.moderated_at = get_current_time()
    recalculate_ratings({review.rug_id for review in reviews})
    db.session.commit()
    return len(reviews)


def count_pending_reviews() -> int:
    return db.session.execute(
        select(func.count()).where(Review.status == ReviewStatus.PENDING)
    ).scalar_one()
