import io
from datetime import timedelta

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from kargha.core.database import db, get_current_time
from kargha.media.renditions import Rendition
from kargha.media.uploads import MAX_PHOTO_BYTES
from kargha.reviews import photos
from kargha.reviews.deletion import delete_customer_reviews
from kargha.reviews.models import ReviewPhotoUpload, ReviewStatus
from kargha.reviews.moderation import moderate_reviews
from tests.factories.images import build_image_file
from tests.factories.reviews import create_review
from tests.support.media import list_media_files
from tests.support.tasks import run_task

ROTATE_CLOCKWISE_ORIENTATION = 6


def post_review_with_photo(reviewer, status, stream=None):
    photo_keys = reviewer.post_photos(stream or build_image_file()).json["photoKeys"]
    review = reviewer.post_review(photoKeys=photo_keys).json
    moderate_reviews(None, [int(review["id"])], status)
    return review


def test_every_rendition_is_upright_and_has_no_gps_tags(client, reviewer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 31.0, 0.0)}
    stream = build_image_file(size=(400, 600), exif=exif)

    review = post_review_with_photo(reviewer, ReviewStatus.PUBLISHED, stream)
    for rendition in Rendition:
        client.get(f"/media/reviews/{review['id']}/0/{rendition}").close()

    assert len(list_media_files()) == len(Rendition) + 1
    for path in list_media_files():
        with Image.open(path) as image:
            assert (image.width / image.height, dict(image.getexif())) == (1.5, {})


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(ReviewStatus.PENDING, 404), (ReviewStatus.REJECTED, 404), (ReviewStatus.PUBLISHED, 200)],
)
def test_photo_is_public_only_while_published(client, reviewer, status, expected_status_code):
    review = post_review_with_photo(reviewer, status)

    with client.get(f"/media/reviews/{review['id']}/0/{Rendition.CARD}") as response:
        assert response.status_code == expected_status_code


def test_listed_photo_url_serves_image(client, reviewer):
    post_review_with_photo(reviewer, ReviewStatus.PUBLISHED)

    [review] = client.get(f"/rugs/{reviewer.line.rug_id}/reviews").json["items"]

    with client.get(review["photos"][0]["url"]) as response:
        assert response.mimetype == "image/webp"


def test_author_sees_pending_photo(client, reviewer):
    review = post_review_with_photo(reviewer, ReviewStatus.PENDING)

    with client.get(review["photos"][0]["url"]) as response:
        assert response.status_code == 200


def test_uploaded_photo_is_not_served_by_key(client, reviewer):
    key = reviewer.upload_photo()

    assert client.get(f"/media/images/{key}/{Rendition.CARD}").status_code == 404


def test_non_image_is_named_and_nothing_is_stored(reviewer):
    response = reviewer.post_photos(build_image_file(), io.BytesIO(b"not an image"))

    assert list(response.json["error"]["details"]["fields"]) == ["photos.1"]
    assert list_media_files() == []


def test_oversized_photo_is_refused_with_limit(reviewer):
    response = reviewer.post_photos(io.BytesIO(bytes(MAX_PHOTO_BYTES + 1)))

    assert "25 MB" in response.json["error"]["message"]


@pytest.mark.parametrize(("photo_count", "expected_status_code"), [(0, 422), (4, 200), (5, 422)])
def test_upload_takes_one_to_four_photos(reviewer, photo_count, expected_status_code):
    response = reviewer.post_photos(*[build_image_file() for _ in range(photo_count)])

    assert response.status_code == expected_status_code


def test_upload_without_unreviewed_line_returns_403(reviewer):
    reviewer.post_review()

    assert reviewer.post_photos(build_image_file()).status_code == 403


def test_upload_beyond_unattached_limit_returns_422(reviewer, monkeypatch):
    monkeypatch.setattr(photos, "MAX_UNATTACHED_UPLOAD_COUNT", 1)
    reviewer.upload_photo()

    assert reviewer.post_photos(build_image_file()).status_code == 422


def test_review_cannot_use_other_customers_upload(reviewer, other_reviewer):
    response = reviewer.post_review(photoKeys=[other_reviewer.upload_photo()])

    assert list(response.json["error"]["details"]["fields"]) == ["photoKeys"]


def test_refused_review_keeps_uploads(reviewer):
    key = reviewer.upload_photo()
    reviewer.post_review(photoKeys=[key, "private-unknown"])

    assert reviewer.post_review(photoKeys=[key]).status_code == 200


def test_cleanup_deletes_only_old_unattached_uploads(reviewer):
    attached_key, _abandoned_key = reviewer.upload_photo(), reviewer.upload_photo()
    old_time = get_current_time() - photos.UPLOAD_LIFETIME - timedelta(minutes=1)
    db.session.execute(update(ReviewPhotoUpload).values(created_at=old_time))
    db.session.commit()
    recent_key = reviewer.upload_photo()
    reviewer.post_review(photoKeys=[attached_key])

    run_task("reviews.delete_abandoned_uploads")

    assert {path.name for path in list_media_files()} == {attached_key, recent_key}


def test_customer_deletion_finds_the_files_of_an_interrupted_upload(reviewer, monkeypatch):
    writers = iter([photos.write_original])
    monkeypatch.setattr(photos, "write_original", lambda *arguments: next(writers)(*arguments))
    reviewer.post_photos(build_image_file(), build_image_file())
    assert len(list_media_files()) == 1

    delete_customer_reviews(reviewer.user.id)

    assert list_media_files() == []


def test_customer_deletion_removes_all_their_photo_files(client, reviewer):
    reviewer.upload_photo()
    review = post_review_with_photo(reviewer, ReviewStatus.PUBLISHED)
    client.get(review["photos"][0]["url"]).close()

    delete_customer_reviews(reviewer.user.id)

    assert list_media_files() == []


def test_customer_deletion_recalculates_rating(reviewer):
    rug = reviewer.line.rug
    create_review(reviewer.user, rug, stars=1)
    create_review(rug=rug, stars=5)

    delete_customer_reviews(reviewer.user.id)
    db.session.commit()

    assert (rug.rating_avg, rug.rating_count) == (5, 1)
