from collections.abc import Sequence

from kargha.catalog.models import Rug
from kargha.core.settings import get_settings
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url, build_signed_image_url
from kargha.orders.models import OrderLine
from kargha.reviews.models import MAX_STARS, Review
from kargha.reviews.queries import ReviewGroup
from kargha.reviews.schemas import (
    OwnReview,
    PublicReview,
    RatingSummary,
    ReviewableLine,
    ReviewPhoto,
    StarCount,
)


def build_rating_summary(rug: Rug, groups: Sequence[ReviewGroup]) -> RatingSummary:
    return RatingSummary(
        rating_avg=rug.rating_avg,
        rating_count=rug.rating_count,
        distribution=[
            StarCount(
                stars=stars,
                review_count=sum(group.review_count for group in groups if group.stars == stars),
            )
            for stars in range(MAX_STARS, 0, -1)
        ],
        photo_review_count=sum(group.review_count for group in groups if group.has_photos),
    )


def build_public_review(review: Review) -> PublicReview:
    photos_url = f"{get_settings().public_url}/media/reviews/{review.id}"
    return PublicReview(
        id=review.id,
        stars=review.stars,
        body=review.body,
        author_name=review.author_name,
        verified=review.verified,
        shape=review.order_line.shape,
        width_cm=review.order_line.width_cm,
        length_cm=review.order_line.length_cm,
        photos=[
            ReviewPhoto(
                thumbnail_url=f"{photos_url}/{index}/{Rendition.CARD}",
                url=f"{photos_url}/{index}/{Rendition.GALLERY}",
            )
            for index in range(len(review.photo_keys))
        ],
        created_at=review.created_at,
    )


def build_private_photos(review: Review) -> list[ReviewPhoto]:
    """Return signed URLs that work in any status. Give them only to the author and to staff."""
    return [
        ReviewPhoto(
            thumbnail_url=build_signed_image_url(key, Rendition.CARD),
            url=build_signed_image_url(key, Rendition.GALLERY),
        )
        for key in review.photo_keys
    ]


def build_own_review(review: Review) -> OwnReview:
    return OwnReview(
        id=review.id,
        status=review.status,
        stars=review.stars,
        body=review.body,
        photos=build_private_photos(review),
        created_at=review.created_at,
    )


def build_reviewable_line(line: OrderLine, review: Review | None) -> ReviewableLine:
    return ReviewableLine(
        order_line_id=line.id,
        rug_id=line.rug_id,
        rug_name=line.rug_name,
        shape=line.shape,
        width_cm=line.width_cm,
        length_cm=line.length_cm,
        image_url=build_image_url(str(line.rug.image_key), Rendition.CARD),
        image_placeholder=line.rug.image_placeholder,
        image_aspect_ratio=line.rug.image_aspect_ratio,
        review=build_own_review(review) if review else None,
    )
