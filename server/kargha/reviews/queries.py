"""Reading published reviews, and the order lines that a customer may review."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload

from kargha.core.database import db
from kargha.orders.enums import OrderStatus
from kargha.orders.models import Order, OrderLine
from kargha.reviews.models import Review, ReviewStatus
from kargha.reviews.schemas import ReviewableLineQuery, ReviewListQuery, ReviewSort

IS_PUBLISHED = Review.status == ReviewStatus.PUBLISHED
HAS_PHOTOS = func.cardinality(Review.photo_keys) > 0
NEWEST_ORDERING: list[ColumnElement[Any]] = [Review.created_at.desc(), Review.id.desc()]
STAR_ORDERINGS: dict[ReviewSort, list[ColumnElement[Any]]] = {
    ReviewSort.NEWEST: [],
    ReviewSort.HIGHEST: [Review.stars.desc()],
    ReviewSort.LOWEST: [Review.stars.asc()],
}


@dataclass(frozen=True)
class ReviewGroup:
    stars: int
    has_photos: bool
    review_count: int

    def matches_query(self, query: ReviewListQuery) -> bool:
        return query.stars in (None, self.stars) and (self.has_photos or not query.has_photos)


def count_published_reviews(rug_id: int) -> list[ReviewGroup]:
    """Count by every filterable attribute, which gives the summary and any filter's total."""
    rows = db.session.execute(
        select(Review.stars, HAS_PHOTOS, func.count())
        .where(IS_PUBLISHED, Review.rug_id == rug_id)
        .group_by(Review.stars, HAS_PHOTOS)
    )
    return [ReviewGroup(*row) for row in rows]


def list_published_reviews(rug_id: int, query: ReviewListQuery) -> Sequence[Review]:
    ordering = STAR_ORDERINGS[query.sort] + NEWEST_ORDERING
    # Choosing the ids first lets an index do the sort, and reads only the page's rows and lines.
    ids = select(Review.id).where(IS_PUBLISHED, Review.rug_id == rug_id).order_by(*ordering)
    if query.stars is not None:
        ids = ids.where(Review.stars == query.stars)
    if query.has_photos:
        ids = ids.where(HAS_PHOTOS)
    return db.session.scalars(
        select(Review)
        .options(joinedload(Review.order_line, innerjoin=True))
        .where(Review.id.in_(ids.offset(query.offset).limit(query.limit)))
        .order_by(*ordering)
    ).all()


def select_delivered_lines(user_id: int) -> Select[OrderLine, Review]:
    """Select each delivered line of the customer with its review, which may be None."""
    # A refund ends the right to review, but an existing review stays visible to its author.
    is_listed = (Order.status == OrderStatus.DELIVERED) | Review.id.is_not(None)
    return (
        select(OrderLine, Review)
        .join(OrderLine.order)
        .outerjoin(Review, Review.order_line_id == OrderLine.id)
        .where(Order.user_id == user_id, is_listed)
    )


def list_delivered_lines(
    user_id: int, query: ReviewableLineQuery
) -> tuple[list[tuple[OrderLine, Review | None]], int]:
    """Return one page, unreviewed lines first, and the total count."""
    statement = select_delivered_lines(user_id)
    if query.rug_id is not None:
        statement = statement.where(OrderLine.rug_id == query.rug_id)
    if query.order_id is not None:
        statement = statement.where(OrderLine.order_id == query.order_id)
    total_count = db.session.execute(
        statement.with_only_columns(func.count(OrderLine.id))
    ).scalar_one()
    rows = db.session.execute(
        statement.options(joinedload(OrderLine.rug, innerjoin=True))
        .order_by(Review.id.is_not(None), OrderLine.id.desc())
        .offset(query.offset)
        .limit(query.limit)
    )
    return [(line, review) for line, review in rows], total_count


def has_unreviewed_line(user_id: int) -> bool:
    statement = select_delivered_lines(user_id).where(Review.id.is_(None))
    return db.session.execute(select(statement.exists())).scalar_one()
