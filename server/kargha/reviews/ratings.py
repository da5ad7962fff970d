"""The rating columns of a rug, which summarize its published reviews."""

from collections.abc import Collection

from sqlalchemy import func, select, update

from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.reviews.models import Review
from kargha.reviews.queries import IS_PUBLISHED

RATING_DECIMAL_COUNT = 3


def recalculate_ratings(rug_ids: Collection[int]) -> None:
    """Call after changing the reviews of `rug_ids`, in the same transaction. The caller commits."""
    # Locking first makes the update see the reviews that a concurrent moderator has committed.
    db.session.execute(
        select(Rug.id).where(Rug.id.in_(rug_ids)).order_by(Rug.id).with_for_update(key_share=True)
    )
    rating_avg = func.coalesce(func.round(func.avg(Review.stars), RATING_DECIMAL_COUNT), 0)
    conditions = (IS_PUBLISHED, Review.rug_id == Rug.id)
    db.session.execute(
        update(Rug)
        .where(Rug.id.in_(rug_ids))
        .values(
            rating_avg=select(rating_avg).where(*conditions).scalar_subquery(),
            rating_count=select(func.count(Review.id)).where(*conditions).scalar_subquery(),
        )
    )
