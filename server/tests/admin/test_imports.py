import io
from datetime import timedelta

import pytest
from sqlalchemy import select

from kargha.catalog_csv.models import CatalogImport
from kargha.core.database import db
from kargha.media.store import get_media_store
from tests.factories.catalog import create_rug
from tests.factories.images import build_image_file
from tests.factories.product_files import PRODUCT_FILE, get_only_rug
from tests.support.back_office import get_page_text
from tests.support.database import save
from tests.support.tasks import run_queued_tasks, run_task, take_queued_tasks


def preview_file(staff, content):
    """Return the path of the import's page, once the worker has checked the file."""
    response = staff.post("/admin/imports/", {"file": (io.BytesIO(content), "rugs.csv")})
    run_queued_tasks()
    return response.request.path


def upload_image(staff, file_name):
    return staff.post("/admin/imports/images", {"image": (build_image_file(), file_name)}).json


@pytest.fixture
def imported_rug(staff):
    staff.post(f"{preview_file(staff, PRODUCT_FILE.encode())}/confirm")
    run_queued_tasks()
    return get_only_rug()


def test_preview_changes_nothing(staff):
    page = staff.get(preview_file(staff, PRODUCT_FILE.encode()))

    assert "New rugs 1" in get_page_text(page)
    assert get_only_rug() is None


def test_confirmed_import_is_applied(imported_rug):
    assert imported_rug.name == "Amer"


def test_unreadable_file_shows_the_remedy(staff):
    page = staff.get(preview_file(staff, PRODUCT_FILE.encode("utf-16")))

    assert "CSV UTF-8" in get_page_text(page)


def test_sweep_finishes_an_import_whose_task_was_lost(staff):
    staff.post(f"{preview_file(staff, PRODUCT_FILE.encode())}/confirm")
    take_queued_tasks()

    run_task("catalog_csv.enqueue_unfinished_imports")
    run_queued_tasks()

    assert get_only_rug() is not None


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (8, False)])
def test_uploaded_file_is_deleted_after_a_week(staff, age_days, is_kept):
    preview_file(staff, PRODUCT_FILE.encode())
    job = db.session.scalars(select(CatalogImport)).one()
    path = get_media_store().get_original_path(job.file_key)
    job.created_at -= timedelta(days=age_days)
    save(job)

    run_task("catalog_csv.delete_old_imports")

    assert path.exists() is is_kept


def test_first_listed_image_puts_the_rug_on_sale(staff, client, imported_rug):
    upload_image(staff, "amer_TOP.png")

    assert client.get("/search?q=amer").json["totalCount"] == 1


def test_photos_keep_the_order_of_the_file(staff, imported_rug):
    upload_image(staff, "amer-room.jpg")
    [room_key] = imported_rug.photo_keys

    upload_image(staff, "amer-corner.jpg")

    assert imported_rug.photo_keys[1] == room_key


def test_uploading_a_photo_again_replaces_it(staff, imported_rug):
    upload_image(staff, "amer-room.jpg")
    upload_image(staff, "amer-room.jpg")

    assert len(imported_rug.photo_keys) == 1


def test_image_is_matched_by_handle(staff):
    create_rug(slug="neela-garden", name="Neela Garden")

    assert "Added to Neela Garden" in upload_image(staff, "Neela Garden.jpg")["message"]


def test_image_does_not_put_a_retired_rug_back_on_sale(staff, imported_rug):
    upload_image(staff, "amer_top.jpg")
    staff.post(f"/admin/rugs/{imported_rug.id}/retire")

    upload_image(staff, "amer_top.jpg")

    assert not imported_rug.active


def test_unmatched_image_is_reported(staff):
    assert upload_image(staff, "IMG_0042.jpg")["isAdded"] is False


def test_export_is_a_download(staff):
    create_rug(name="Amer")

    assert ",Amer," in staff.get("/admin/imports/export").text
