"""Serves rendered pictures and clips. A file that exists is sent without a database query."""

from flask import Blueprint, redirect
from werkzeug import Response

from kargha.core.errors import NotFoundError
from kargha.core.schemas import MAX_ID
from kargha.media.responses import send_immutable_file
from kargha.scenes.cache import (
    CACHE_DIRECTORY_NAME,
    build_cache_url,
    get_cache_path,
    get_picture_name,
)
from kargha.scenes.framing import SceneRendition
from kargha.scenes.pictures import get_or_create_picture, get_placement
from kargha.scenes.placements import VERSION_LENGTH

ID_CONVERTER = f"int(max={MAX_ID})"
DIRECTORY_RULE = f"/<{ID_CONVERTER}:scene_id>/<{ID_CONVERTER}:rug_id>"
RENDITION_RULE = f"<any({', '.join(SceneRendition)}):rendition>"
VERSION_RULE = f"<string(length={VERSION_LENGTH}):version>"

blueprint = Blueprint("scene_files", __name__, url_prefix=f"/media/{CACHE_DIRECTORY_NAME}")


@blueprint.get(f"{DIRECTORY_RULE}/<{ID_CONVERTER}:variant_id>-{RENDITION_RULE}-{VERSION_RULE}.jpg")
def get_picture(
    scene_id: int, rug_id: int, variant_id: int, rendition: str, version: str
) -> Response:
    name = f"{scene_id}/{rug_id}/{variant_id}-{rendition}-{version}.jpg"
    if (path := get_cache_path(name)).is_file():
        return send_immutable_file(path)
    placement = get_placement(scene_id, variant_id)
    current_name = get_picture_name(placement, SceneRendition(rendition))
    # An app's cached page or a shared link can hold a URL from before an edit.
    if name != current_name:
        return redirect(build_cache_url(current_name))
    return send_immutable_file(get_or_create_picture(placement, SceneRendition(rendition)))


@blueprint.get(f"{DIRECTORY_RULE}/clip-{VERSION_RULE}.mp4")
def get_clip(scene_id: int, rug_id: int, version: str) -> Response:
    path = get_cache_path(f"{scene_id}/{rug_id}/clip-{version}.mp4")
    if not path.is_file():
        raise NotFoundError(f"rug {rug_id} has no clip of version {version!r} in scene {scene_id}")
    return send_immutable_file(path)
