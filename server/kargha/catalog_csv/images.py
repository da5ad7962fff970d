"""Matching uploaded images to rugs by file name."""

from typing import IO

from sqlalchemy import ColumnElement, select

from kargha.catalog.models import Rug
from kargha.catalog.rugs import list_missing_requirements, publish_rug, set_rug_image
from kargha.catalog_csv.models import ImportedRug
from kargha.catalog_csv.records import normalize_image_name
from kargha.core.database import db
from kargha.core.errors import NotFoundError
from kargha.media.uploads import read_uploaded_image, save_image


def attach_image(file_name: str, stream: IO[bytes]) -> list[Rug]:
    """Give the image to each rug whose product file named it, or else whose handle is its name.

    Uploading a name again replaces the earlier image. Does not commit.
    """
    name = normalize_image_name(file_name)
    rugs = _lock_rugs(ImportedRug.image_names.any_() == name) or _lock_rugs(Rug.slug == name)
    if not rugs:
        raise NotFoundError(
            "No imported rug lists this file name, and no rug has it as its handle."
        )
    image = read_uploaded_image(stream, "image")
    for rug, imported_rug in rugs:
        if imported_rug and name in imported_rug.image_names[1:]:
            _set_photo(imported_rug, name, save_image(image))
        else:
            set_rug_image(rug, image)
        if imported_rug and imported_rug.is_awaiting_sale and not list_missing_requirements(rug):
            publish_rug(rug)
    return [rug for rug, _ in rugs]


def _lock_rugs(condition: ColumnElement[bool]) -> list[tuple[Rug, ImportedRug | None]]:
    rows = db.session.execute(
        select(Rug, ImportedRug)
        .outerjoin(ImportedRug)
        .where(condition)
        .order_by(Rug.id)
        .with_for_update(of=Rug, key_share=True)
    )
    return [(rug, imported_rug) for rug, imported_rug in rows]


def _set_photo(imported_rug: ImportedRug, name: str, key: str) -> None:
    """Keep the file's order, whatever the order of the uploads; other photos follow."""
    rug, previous_keys = imported_rug.rug, imported_rug.photo_keys
    keys = {other: old_key for other, old_key in previous_keys.items() if old_key in rug.photo_keys}
    keys[name] = key
    listed_keys = [keys[other] for other in imported_rug.image_names if other in keys]
    unlisted_keys = set(rug.photo_keys) - {*listed_keys, previous_keys.get(name)}
    rug.photo_keys = listed_keys + [other for other in rug.photo_keys if other in unlisted_keys]
    imported_rug.photo_keys = keys
