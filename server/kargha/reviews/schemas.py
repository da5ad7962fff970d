from datetime import datetime
from enum import StrEnum
from typing import Annotated

from flask_openapi3.models.file import FileStorage
from pydantic import Field

from kargha.catalog.enums import Shape
from kargha.core.pagination import Page, PageQuery
from kargha.core.schemas import Id, RequestSchema, Schema
from kargha.media.store import KEY_PATTERN
from kargha.reviews.models import (
    MAX_BODY_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_STARS,
    MIN_BODY_LENGTH,
    ReviewStatus,
)

PhotoKey = Annotated[str, Field(pattern=f"^{KEY_PATTERN}$")]


class ReviewSort(StrEnum):
    NEWEST = "newest"
    HIGHEST = "highest"
    LOWEST = "lowest"


class ReviewListQuery(PageQuery):
    sort: ReviewSort = ReviewSort.NEWEST
    stars: int | None = Field(default=None, ge=1, le=MAX_STARS)
    has_photos: bool = Field(default=False, description="True keeps only reviews with photos.")


class ReviewableLineQuery(PageQuery):
    rug_id: Id | None = None
    order_id: Id | None = None


class ReviewRequest(RequestSchema):
    order_line_id: Id
    stars: int = Field(ge=1, le=MAX_STARS, strict=True)
    body: str = Field(min_length=MIN_BODY_LENGTH, max_length=MAX_BODY_LENGTH)
    photo_keys: list[PhotoKey] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)


class ReviewPhotoForm(RequestSchema):
    photos: list[FileStorage] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)


class UploadedReviewPhotos(Schema):
    photo_keys: list[str]


class ReviewPhoto(Schema):
    thumbnail_url: str
    url: str


class PublicReview(Schema):
    id: Id
    stars: int
    body: str
    author_name: str = Field(description="Empty when the customer gave no name.")
    verified: bool
    shape: Shape
    width_cm: int
    length_cm: int
    photos: list[ReviewPhoto]
    created_at: datetime


class StarCount(Schema):
    stars: int
    review_count: int


class RatingSummary(Schema):
    rating_avg: float
    rating_count: int
    distribution: list[StarCount] = Field(description="Five entries, most stars first.")
    photo_review_count: int


class ReviewPage(Page[PublicReview]):
    summary: RatingSummary = Field(description="Covers all published reviews, whatever the filter.")


class OwnReview(Schema):
    id: Id
    status: ReviewStatus
    stars: int
    body: str
    photos: list[ReviewPhoto]
    created_at: datetime


class ReviewableLine(Schema):
    order_line_id: Id
    rug_id: Id
    rug_name: str
    shape: Shape
    width_cm: int
    length_cm: int
    image_url: str
    image_placeholder: str
    image_aspect_ratio: float
    review: OwnReview | None = Field(description="Null until the customer writes one.")


class ReviewableLinePage(Page[ReviewableLine]):
    pass
