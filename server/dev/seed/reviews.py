"""Sample reviews, each on a delivered order of a sample account."""

import random
from collections.abc import Iterator, Sequence
from datetime import timedelta
from itertools import count, islice

from dev.seed.image_plan import FEATURED_SPECS
from dev.seed.orders import build_order
from dev.seed.review_texts import compose_review_body
from dev.seed.sample_photos import build_sample_photo_key
from kargha.accounts.models import User
from kargha.catalog.models import Rug
from kargha.core.database import db, get_current_time
from kargha.orders.enums import OrderStatus
from kargha.reviews.models import Review, ReviewStatus
from kargha.reviews.ratings import recalculate_ratings

SAMPLE_AUTHOR_NAME = "Sample review"
SAMPLE_ACCOUNT_COUNT = 200
STAR_WEIGHTS = {5: 790, 4: 160, 3: 32, 2: 12, 1: 6}
# The weight of each review count, from 0, for a rug that is not featured.
REVIEW_COUNT_WEIGHTS = (30, 24, 18, 12, 8, 5, 3)
FEATURED_REVIEW_COUNT_RANGE = (14, 48)
PHOTO_PROBABILITY = 0.18
ORDER_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED)
STAGE_DURATION = timedelta(days=5, hours=7)
REVIEW_DELAY = timedelta(days=3)
MAX_REVIEW_AGE = timedelta(days=400)


def seed_sample_reviews(rugs: Sequence[Rug]) -> None:
    users = [
        User(email=f"sample-{index}@example.com", display_name=f"Sample account {index}")
        for index in range(1, min(SAMPLE_ACCOUNT_COUNT, len(rugs)) + 1)
    ]
    db.session.add_all(users)
    db.session.flush()

    generator = random.Random(0)
    reviews = [
        review
        for rug in rugs
        for review in islice(
            generate_reviews(rug, users, generator), choose_review_count(rug, generator)
        )
    ]
    # Inserting by date makes order numbers rise with time.
    reviews.sort(key=lambda review: review.created_at)
    db.session.add_all(review.order_line.order for review in reviews)
    db.session.add_all(reviews)
    recalculate_ratings({review.rug_id for review in reviews})


def choose_review_count(rug: Rug, generator: random.Random) -> int:
    if rug.featured_rank < len(FEATURED_SPECS):
        return generator.randint(*FEATURED_REVIEW_COUNT_RANGE)
    return generator.choices(range(len(REVIEW_COUNT_WEIGHTS)), REVIEW_COUNT_WEIGHTS)[0]


def generate_reviews(rug: Rug, users: Sequence[User], generator: random.Random) -> Iterator[Review]:
    """Yield reviews of `rug` indefinitely, each with a text that the rug does not have yet."""
    used_bodies: set[str] = set()
    photo_indexes = count()
    while True:
        [stars] = generator.choices(list(STAR_WEIGHTS), list(STAR_WEIGHTS.values()))
        body = compose_review_body(rug, stars, generator)
        if body in used_bodies:
            continue
        used_bodies.add(body)

        has_photos = generator.random() < PHOTO_PROBABILITY
        # The smallest sizes are hard to see in the sample rooms.
        variant = generator.choice(rug.variants[2:-1] if has_photos else rug.variants)
        photo_count = generator.randint(1, 2) if has_photos else 0
        age = MAX_REVIEW_AGE * generator.random()
        user = generator.choice(users)
        order = build_order(user, [variant], ORDER_STATUSES, age + REVIEW_DELAY, STAGE_DURATION)
        created_at = get_current_time() - age
        yield Review(
            user_id=user.id,
            rug_id=rug.id,
            order_line=order.lines[0],
            author_name=SAMPLE_AUTHOR_NAME,
            stars=stars,
            body=body,
            photo_keys=[
                build_sample_photo_key(variant, index)
                for index in islice(photo_indexes, photo_count)
            ],
            status=ReviewStatus.PUBLISHED,
            created_at=created_at,
            moderated_at=created_at,
        )
