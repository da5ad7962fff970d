"""Writing a review."""

from sqlalchemy import select

from kargha.accounts.models import User
from kargha.core.database import db
from kargha.core.errors import ConflictError, ForbiddenError, NotFoundError
from kargha.orders.enums import OrderStatus
from kargha.orders.models import Order, OrderLine
from kargha.reviews.models import Review
from kargha.reviews.photos import claim_uploads
from kargha.reviews.schemas import ReviewRequest


def submit_review(user: User, request: ReviewRequest) -> Review:
    """Create a pending review. Repeating the same request returns that review."""
    line = _lock_delivered_line(user.id, request.order_line_id)
    review = db.session.scalar(select(Review).where(Review.order_line_id == line.id))
    if review is None:
        claim_uploads(user.id, request.photo_keys)
        review = Review(
            user_id=user.id,
            rug_id=line.rug_id,
            order_line_id=line.id,
            author_name=abbreviate_name(user.display_name),
            stars=request.stars,
            body=request.body,
            photo_keys=request.photo_keys,
        )
        db.session.add(review)
    elif not _is_same_review(review, request):
        raise ConflictError(f"order line {line.id} already has a review", code="already_reviewed")
    db.session.commit()
    return review


def abbreviate_name(display_name: str) -> str:
    """Shorten "Test Customer" to "Test C.", because a review is public."""
    words = display_name.split()
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else "".join(words)


def _lock_delivered_line(user_id: int, order_line_id: int) -> OrderLine:
    line = db.session.scalar(
        select(OrderLine)
        .join(OrderLine.order)
        .where(OrderLine.id == order_line_id, Order.user_id == user_id)
        .with_for_update(of=OrderLine)
    )
    if line is None:
        raise NotFoundError(f"the customer has no order line {order_line_id}")
    if line.order.status is not OrderStatus.DELIVERED:
        raise ForbiddenError(
            f"order line {order_line_id} is {line.order.status}, not delivered",
            code="not_delivered",
        )
    return line


def _is_same_review(review: Review, request: ReviewRequest) -> bool:
    return (
        review.stars == request.stars
        and review.body == request.body
        and review.photo_keys == request.photo_keys
    )
