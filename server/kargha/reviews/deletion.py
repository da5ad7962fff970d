"""What happens to reviews when their author's account is deleted."""

from sqlalchemy import delete

from kargha.accounts.audit import erase_audit_changes
from kargha.core.database import db
from kargha.media.store import get_media_store
from kargha.reviews.models import Review, ReviewPhotoUpload
from kargha.reviews.photos import delete_uploads
from kargha.reviews.ratings import recalculate_ratings


def delete_customer_reviews(user_id: int) -> None:
    """Remove the reviews and every photo, and update the ratings. The caller commits."""
    delete_uploads(ReviewPhotoUpload.user_id == user_id)
    reviews = db.session.execute(
        delete(Review)
        .where(Review.user_id == user_id)
        .returning(Review.id, Review.rug_id, Review.photo_keys)
    ).all()
    for review in reviews:
        for key in review.photo_keys:
            get_media_store().delete(key)
    erase_audit_changes("review", [review.id for review in reviews])
    recalculate_ratings({review.rug_id for review in reviews})
