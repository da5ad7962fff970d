import re

from flask import Blueprint, Response

from kargha.core.errors import NotFoundError
from kargha.media.clips import get_clip_path
from kargha.media.renditions import Rendition, get_rendition_path
from kargha.media.responses import send_immutable_file, send_private_file
from kargha.media.store import KEY_PATTERN, PRIVATE_KEY_PREFIX
from kargha.media.urls import read_signed_key

RENDITION_RULE = f"<any({', '.join(repr(rendition.value) for rendition in Rendition)}):rendition>"

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.get(f"/images/<key>/{RENDITION_RULE}")
def get_image(key: str, rendition: str) -> Response:
    _validate_public_key(key)
    return send_immutable_file(get_rendition_path(key, Rendition(rendition)))


@blueprint.get(f"/signed/<token>/{RENDITION_RULE}")
def get_signed_image(token: str, rendition: str) -> Response:
    return send_private_file(get_rendition_path(read_signed_key(token), Rendition(rendition)))


@blueprint.get("/clips/<key>.mp4")
def get_clip(key: str) -> Response:
    _validate_public_key(key)
    path = get_clip_path(key)
    if not path.is_file():
        raise NotFoundError(f"no clip has the key {key!r}")
    return send_immutable_file(path)


def _validate_public_key(key: str) -> None:
    if key.startswith(PRIVATE_KEY_PREFIX) or not re.fullmatch(KEY_PATTERN, key):
        raise NotFoundError(f"no public file has the key {key!r}")
