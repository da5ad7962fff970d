import os
from datetime import timedelta

import pytest
from PIL import Image

from kargha.catalog.rugs import set_rug_image
from kargha.core.database import db, get_current_time
from kargha.media.clips import get_clip_path
from kargha.media.renditions import Rendition, get_rendition_path
from kargha.media.store import create_file, get_media_store
from kargha.media_cleanup import sweep
from kargha.media_cleanup.references import KEY_ARRAY_COLUMNS, KEY_COLUMNS
from tests.factories.catalog import create_category, create_rug
from tests.factories.images import create_image
from tests.factories.reviews import create_review
from tests.factories.scenes import create_room_scene
from tests.support.media import list_media_files
from tests.support.tasks import run_task

BEFORE_EXPIRY = sweep.GRACE_PERIOD - timedelta(hours=1)
AFTER_EXPIRY = sweep.GRACE_PERIOD + timedelta(hours=1)
COLUMNS_WITHOUT_PUBLIC_REFERENCES = {
    # Always private.
    "catalog_imports.file_key",
    "review_photo_uploads.key",
    # Only the keys that are also in rugs.photo_keys are used.
    "imported_rugs.photo_keys",
    "checkout_attempts.idempotency_key",
}

pytestmark = pytest.mark.usefixtures("app")


def run_sweep(delay=timedelta()):
    """Run the scheduled task as if `delay` had passed."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(sweep, "get_current_time", lambda: get_current_time() + delay)
        run_task("media_cleanup.delete_unreferenced_files")


def run_sweeps(interval):
    run_sweep()
    run_sweep(interval)


def create_clip(key="clip"):
    create_file(get_clip_path(key), lambda path: path.write_bytes(b"video"))
    return key


def create_replaced_image():
    rug = create_rug(image_key=create_image())
    replaced_key = rug.image_key
    set_rug_image(rug, Image.new("RGB", (300, 400), "red"))
    db.session.commit()
    return replaced_key


def get_image_status(client, key):
    with client.get(f"/media/images/{key}/card.webp") as response:
        return response.status_code


@pytest.mark.parametrize(
    ("interval", "expected_status"), [(BEFORE_EXPIRY, 200), (AFTER_EXPIRY, 404)]
)
def test_replaced_image_is_served_until_the_grace_period_ends(client, interval, expected_status):
    key = create_replaced_image()

    run_sweeps(interval)

    assert get_image_status(client, key) == expected_status


def test_grace_period_starts_at_the_sweep_and_not_at_the_upload(client):
    key = create_image()
    upload_time = (get_current_time() - AFTER_EXPIRY).timestamp()
    os.utime(get_media_store().get_original_path(key), (upload_time, upload_time))

    run_sweep()

    assert get_image_status(client, key) == 200


def test_expired_files_leave_nothing_on_disk():
    get_rendition_path(create_image(), Rendition.CARD)
    create_clip()

    run_sweeps(AFTER_EXPIRY)

    assert list_media_files() == []


@pytest.mark.parametrize(
    "create_owner",
    [
        lambda: create_rug(image_key=create_image(), texture_key=create_image()),
        lambda: create_rug(photo_keys=[create_image(), create_image()], clip_keys=[create_clip()]),
        lambda: create_rug(image_key=create_image(), active=False),
        lambda: create_rug(image_key=create_image(), active=False, published_at=None),
        lambda: create_category(hero_image_key=create_image()),
        lambda: create_review(photo_keys=[create_image()]),
        create_room_scene,
    ],
    ids=["rug", "gallery", "retired rug", "draft", "category", "review", "scene"],
)
def test_referenced_files_are_kept(create_owner):
    create_owner()
    expected_files = list_media_files()

    run_sweeps(AFTER_EXPIRY)

    assert list_media_files() == expected_files


def test_private_file_is_kept():
    create_image(is_private=True)
    expected_files = list_media_files()

    run_sweeps(AFTER_EXPIRY)

    assert list_media_files() == expected_files


def test_file_that_gains_a_reference_is_kept_and_unmarked():
    key = create_image()
    expected_files = list_media_files()
    run_sweep()
    create_rug(image_key=key)

    run_sweep(AFTER_EXPIRY)

    assert list_media_files() == expected_files


def test_every_key_column_is_classified():
    key_columns = {
        str(column)
        for table in db.metadata.tables.values()
        for column in table.columns
        if column.name.endswith(("key", "keys"))
    }
    swept_columns = {str(column.expression) for column in (*KEY_COLUMNS, *KEY_ARRAY_COLUMNS)}

    assert key_columns == swept_columns | COLUMNS_WITHOUT_PUBLIC_REFERENCES
