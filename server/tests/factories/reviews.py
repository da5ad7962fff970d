from kargha.orders.enums import OrderStatus
from kargha.reviews.models import Review, ReviewStatus
from kargha.reviews.moderation import moderate_reviews
from tests.factories.accounts import create_customer
from tests.factories.catalog import create_rug
from tests.factories.orders import create_order
from tests.support.database import save

REVIEW_BODY = "The pile is dense and the colours are deep."


def create_delivered_line(user, rug=None):
    return create_order(user, OrderStatus.DELIVERED, (rug or create_rug()).variants[:1]).lines[0]


def create_review(user=None, rug=None, status=ReviewStatus.PUBLISHED, **fields):
    """A review on a new delivered order. The rug's rating counts it if it is published."""
    user = user or create_customer()
    line = create_delivered_line(user, rug)
    defaults = {"stars": 5, "body": REVIEW_BODY}
    review = save(Review(**{**defaults, **fields}, user=user, rug_id=line.rug_id, order_line=line))
    moderate_reviews(None, [review.id], status)
    return review
