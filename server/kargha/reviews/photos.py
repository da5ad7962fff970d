"""Review photos. They are stored as private images, and are public only while published."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from typing import IO

from sqlalchemy import ColumnElement, delete, func, select

from kargha.core.database import db, get_current_time
from kargha.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from kargha.media.store import generate_key, get_media_store
from kargha.media.uploads import read_uploaded_image, write_original
from kargha.reviews.models import Review, ReviewPhotoUpload
from kargha.reviews.queries import IS_PUBLISHED, has_unreviewed_line

UPLOAD_LIFETIME = timedelta(days=1)
MAX_UNATTACHED_UPLOAD_COUNT = 40


def upload_photos(user_id: int, streams: Sequence[IO[bytes]]) -> list[str]:
    """Store all of `streams` and return their keys, or store none."""
    if not has_unreviewed_line(user_id):
        raise ForbiddenError("the customer has no delivered order line left to review")
    upload_count = db.session.execute(
        select(func.count()).where(ReviewPhotoUpload.user_id == user_id)
    ).scalar_one()
    if upload_count + len(streams) > MAX_UNATTACHED_UPLOAD_COUNT:
        raise InvalidInputError(
            {"photos": f"You can upload at most {MAX_UNATTACHED_UPLOAD_COUNT} photos a day."}
        )
    # Decoding can wait behind other image work, which must not hold a database connection.
    db.session.commit()

    images = [
        read_uploaded_image(stream, f"photos.{index}") for index, stream in enumerate(streams)
    ]
    # Rows go first: a crash must not leave a file that neither the cleanup nor a purge can find.
    keys = [generate_key(is_private=True) for _ in images]
    db.session.add_all(ReviewPhotoUpload(key=key, user_id=user_id) for key in keys)
    db.session.commit()
    store = get_media_store()
    for key, image in zip(keys, images, strict=True):
        store.get_or_create(store.get_original_path(key), partial(write_original, image))
    return keys


def claim_uploads(user_id: int, keys: Sequence[str]) -> None:
    """Take `keys` out of the customer's uploads, so that the cleanup leaves their files alone."""
    claimed_keys = _delete_upload_rows(
        ReviewPhotoUpload.user_id == user_id, ReviewPhotoUpload.key.in_(keys)
    )
    if len(claimed_keys) != len(keys):
        raise InvalidInputError(
            {"photoKeys": "A photo has expired or was not uploaded. Please send it again."}
        )


def get_published_photo_key(review_id: int, photo_index: int) -> str:
    keys = db.session.scalar(select(Review.photo_keys).where(IS_PUBLISHED, Review.id == review_id))
    if keys is None or photo_index >= len(keys):
        raise NotFoundError(f"no published review {review_id} has a photo {photo_index}")
    return keys[photo_index]


def delete_abandoned_uploads() -> None:
    delete_uploads(ReviewPhotoUpload.created_at < get_current_time() - UPLOAD_LIFETIME)
    db.session.commit()


def delete_uploads(condition: ColumnElement[bool]) -> None:
    """Delete the matching uploads with their files. The caller commits."""
    for key in _delete_upload_rows(condition):
        get_media_store().delete(key)


def _delete_upload_rows(*conditions: ColumnElement[bool]) -> Sequence[str]:
    return db.session.scalars(
        delete(ReviewPhotoUpload).where(*conditions).returning(ReviewPhotoUpload.key)
    ).all()
