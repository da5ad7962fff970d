"""A rug's top-down image with its crop, and its ordered photos and clips."""

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose
from werkzeug.datastructures import FileStorage

from kargha.admin.forms.base import report_refusal
from kargha.admin.forms.rug_media import ClipForm, CropForm, PhotosForm, TopDownImageForm
from kargha.admin.views.base import ID, POST, get_for_edit
from kargha.admin.views.rugs import commit_rug_change
from kargha.catalog.models import Rug
from kargha.catalog.rugs import list_missing_requirements, set_body_box, set_rug_image
from kargha.core.errors import InvalidInputError
from kargha.media.clips import delete_clip, save_uploaded_clip
from kargha.media.store import get_media_store
from kargha.media.uploads import read_uploaded_image, save_uploaded_image

MOVE_OFFSETS = {"earlier": -1, "later": 1}
# Flashed messages travel in the session cookie, which browsers limit to 4 KB.
MAX_LISTED_PROBLEM_COUNT = 5


class RugMediaView(BaseView):
    # The menu item to highlight, since this view has none of its own.
    menu_name = "Rugs"

    def is_visible(self) -> bool:
        return False

    @expose("/")
    def index(self) -> ResponseReturnValue:
        return redirect(url_for("rugs.index_view"))

    @expose(f"/<{ID}:rug_id>")
    def show_media(self, rug_id: int) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        return self.render(
            "back_office/rug_media.html",
            rug=rug,
            missing_requirements=list_missing_requirements(rug),
            image_form=TopDownImageForm(),
            crop_form=CropForm(rug),
            photos_form=PhotosForm(),
            clip_form=ClipForm(),
        )

    @expose(f"/<{ID}:rug_id>/image", POST)
    def replace_image(self, rug_id: int) -> ResponseReturnValue:
        rug, form = get_for_edit(Rug, rug_id), TopDownImageForm()
        with report_refusal(), commit_rug_change(rug, "replace image", "Image saved."):
            form.validate_or_raise()
            set_rug_image(rug, read_uploaded_image(form.image.data.stream, "image"))
        return _redirect_to_media(rug_id)

    @expose(f"/<{ID}:rug_id>/crop", POST)
    def crop_image(self, rug_id: int) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        form = CropForm(rug)
        with report_refusal(), commit_rug_change(rug, "crop image", "Crop saved."):
            form.validate_or_raise()
            if rug.image_key is None:
                raise InvalidInputError({"image": "Upload a top-down image first."})
            set_body_box(rug, form.get_body_box())
        return _redirect_to_media(rug_id)

    @expose(f"/<{ID}:rug_id>/photos", POST)
    def add_photos(self, rug_id: int) -> ResponseReturnValue:
        rug, form = get_for_edit(Rug, rug_id), PhotosForm()
        with report_refusal():
            form.validate_or_raise()
            if keys := _save_photos(form.photos.data):
                with commit_rug_change(rug, "add photos", f"Photos added: {len(keys)}."):
                    rug.photo_keys = [*rug.photo_keys, *keys]
        return _redirect_to_media(rug_id)

    @expose(f"/<{ID}:rug_id>/clips", POST)
    def add_clip(self, rug_id: int) -> ResponseReturnValue:
        rug, form = get_for_edit(Rug, rug_id), ClipForm()
        with report_refusal(), commit_rug_change(rug, "add clip", "Clip added."):
            form.validate_or_raise()
            rug.clip_keys = [*rug.clip_keys, save_uploaded_clip(form.clip.data.stream, "clip")]
        return _redirect_to_media(rug_id)

    @expose(f"/<{ID}:rug_id>/<key>/<any(earlier, later):direction>", POST)
    def move_item(self, rug_id: int, key: str, direction: str) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        with commit_rug_change(rug, "reorder media", "Order saved."):
            rug.photo_keys = _move_key(rug.photo_keys, key, MOVE_OFFSETS[direction])
            rug.clip_keys = _move_key(rug.clip_keys, key, MOVE_OFFSETS[direction])
        return _redirect_to_media(rug_id)

    @expose(f"/<{ID}:rug_id>/<key>/remove", POST)
    def remove_item(self, rug_id: int, key: str) -> ResponseReturnValue:
        rug = get_for_edit(Rug, rug_id)
        if key not in [*rug.photo_keys, *rug.clip_keys]:
            return _redirect_to_media(rug_id)
        with commit_rug_change(rug, "remove media", "Removed."):
            rug.photo_keys = [other_key for other_key in rug.photo_keys if other_key != key]
            rug.clip_keys = [other_key for other_key in rug.clip_keys if other_key != key]
        get_media_store().delete(key)
        delete_clip(key)
        return _redirect_to_media(rug_id)


def _redirect_to_media(rug_id: int) -> ResponseReturnValue:
    return redirect(url_for(".show_media", rug_id=rug_id))


def _save_photos(uploads: list[FileStorage]) -> list[str]:
    """Return the keys of the readable uploads, and flash why the others were refused."""
    keys, problems = [], []
    for upload in uploads:
        try:
            keys.append(save_uploaded_image(upload.stream, "photos"))
        except InvalidInputError as error:
            problems.append(f"{upload.filename}: {error.fields['photos']}")
    for problem in problems[:MAX_LISTED_PROBLEM_COUNT]:
        flash(problem, "error")
    if unlisted_problems := problems[MAX_LISTED_PROBLEM_COUNT:]:
        flash(f"Other files not added: {len(unlisted_problems)}.", "error")
    return keys


def _move_key(keys: list[str], key: str, offset: int) -> list[str]:
    if key not in keys:
        return keys
    moved_keys = [other_key for other_key in keys if other_key != key]
    moved_keys.insert(max(keys.index(key) + offset, 0), key)
    return moved_keys
