from flask import Blueprint, Response, request

from kargha.accounts.authentication import create_private_blueprint, get_current_user
from kargha.catalog.lookup import get_published_rug
from kargha.catalog.schemas import RugPath
from kargha.core.routing import create_blueprint
from kargha.core.schemas import MAX_ID
from kargha.media.renditions import Rendition, get_rendition_path
from kargha.media.responses import send_private_file
from kargha.media.routes import RENDITION_RULE
from kargha.media.uploads import MAX_PHOTO_BYTES
from kargha.reviews.models import MAX_PHOTO_COUNT
from kargha.reviews.photos import get_published_photo_key, upload_photos
from kargha.reviews.queries import (
    count_published_reviews,
    list_delivered_lines,
    list_published_reviews,
)
from kargha.reviews.schemas import (
    OwnReview,
    ReviewableLinePage,
    ReviewableLineQuery,
    ReviewListQuery,
    ReviewPage,
    ReviewPhotoForm,
    ReviewRequest,
    UploadedReviewPhotos,
)
from kargha.reviews.serializers import (
    build_own_review,
    build_public_review,
    build_rating_summary,
    build_reviewable_line,
)
from kargha.reviews.submission import submit_review

MULTIPART_OVERHEAD_BYTES = 64 * 1024

public_blueprint = create_blueprint("reviews", __name__)
customer_blueprint = create_private_blueprint("own_reviews", __name__, tag="ownReviews")
upload_blueprint = create_private_blueprint("review_uploads", __name__, tag="reviewUploads")
photo_blueprint = Blueprint("review_photos", __name__, url_prefix="/media/reviews")


@public_blueprint.get("/rugs/<rugId>/reviews")
def list_reviews(path: RugPath, query: ReviewListQuery) -> ReviewPage:
    """List a rug's published reviews."""
    rug = get_published_rug(path.rug_id)
    groups = count_published_reviews(rug.id)
    total_count = sum(group.review_count for group in groups if group.matches_query(query))
    return ReviewPage(
        items=[build_public_review(review) for review in list_published_reviews(rug.id, query)],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
        summary=build_rating_summary(rug, groups),
    )


@customer_blueprint.get("/reviews/lines")
def list_reviewable_lines(query: ReviewableLineQuery) -> ReviewableLinePage:
    """List the customer's delivered order lines, each with its review. Unreviewed lines lead."""
    lines, total_count = list_delivered_lines(get_current_user().id, query)
    return ReviewableLinePage(
        items=[build_reviewable_line(line, review) for line, review in lines],
        total_count=total_count,
        next_cursor=query.get_next_cursor(total_count),
    )


@customer_blueprint.post("/reviews")
def create_review(body: ReviewRequest) -> OwnReview:
    """Review a delivered order line. Repeating the request is safe; another review is a 409."""
    return build_own_review(submit_review(get_current_user(), body))


@upload_blueprint.flask_blueprint.before_request
def raise_upload_limit() -> None:
    request.max_content_length = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


@upload_blueprint.post("/reviews/photos")
def upload_review_photos(form: ReviewPhotoForm) -> UploadedReviewPhotos:
    """Upload photos for a review. A photo that no review uses is deleted after a day."""
    streams = [photo.stream for photo in form.photos]
    return UploadedReviewPhotos(photo_keys=upload_photos(get_current_user().id, streams))


@photo_blueprint.get(f"/<int(max={MAX_ID}):review_id>/<int:photo_index>/{RENDITION_RULE}")
def get_review_photo(review_id: int, photo_index: int, rendition: str) -> Response:
    key = get_published_photo_key(review_id, photo_index)
    return send_private_file(get_rendition_path(key, Rendition(rendition)))
