"""Names and removal of rendered files. A file's URL mirrors its path in the media directory."""

import shutil
from collections.abc import Iterator
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.core.settings import get_settings
from kargha.media.store import get_media_store
from kargha.scenes.framing import SceneRendition
from kargha.scenes.placements import (
    Placement,
    choose_placements,
    list_active_scenes,
    list_size_placements,
)

CACHE_DIRECTORY_NAME = "scenes"
SWEEP_BATCH_SIZE = 500


def get_picture_name(placement: Placement, rendition: SceneRendition) -> str:
    file_name = f"{placement.variant.id}-{rendition}-{placement.version}.jpg"
    return f"{_get_directory_name(placement)}/{file_name}"


def get_clip_name(placement: Placement) -> str:
    return f"{_get_directory_name(placement)}/clip-{placement.version}.mp4"


def get_cache_path(name: str = "") -> Path:
    return get_media_store().root_directory / CACHE_DIRECTORY_NAME / name


def build_cache_url(name: str) -> str:
    return f"{get_settings().public_url}/media/{CACHE_DIRECTORY_NAME}/{name}"


def delete_other_versions(path: Path) -> None:
    stem_without_version = path.stem.rpartition("-")[0]
    for sibling in path.parent.glob(f"{stem_without_version}-*"):
        if sibling != path:
            sibling.unlink(missing_ok=True)


def delete_scene_files(scene_id: int) -> None:
    shutil.rmtree(get_cache_path(str(scene_id)), ignore_errors=True)


def delete_stale_files() -> int:
    """Delete the files that no rug on sale refers to any more, and return their number."""
    # Files are listed first, so that one rendered during the sweep is not judged by older rows.
    # A leading dot marks a file that is being written.
    stale_paths = set(get_cache_path().glob("*/*/[!.]*"))
    stale_paths.difference_update(map(get_cache_path, _iterate_current_names()))
    for path in stale_paths:
        path.unlink(missing_ok=True)
    return len(stale_paths)


def _iterate_current_names() -> Iterator[str]:
    scenes = list_active_scenes()
    statement = select(Rug).where(Rug.active).options(selectinload(Rug.variants))
    for rug in db.session.scalars(statement.execution_options(yield_per=SWEEP_BATCH_SIZE)):
        yield from map(get_clip_name, choose_placements(rug, scenes))
        for scene in scenes:
            for placement in list_size_placements(scene, rug):
                yield from (get_picture_name(placement, rendition) for rendition in SceneRendition)


def _get_directory_name(placement: Placement) -> str:
    return f"{placement.scene.id}/{placement.rug.id}"
