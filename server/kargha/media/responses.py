from pathlib import Path

from flask import Response, send_file

IMMUTABLE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
PRIVATE_MAX_AGE_SECONDS = 60 * 60
# Python 3.11's mimetypes module does not know WebP.
MIME_TYPES = {".jpg": "image/jpeg", ".mp4": "video/mp4", ".png": "image/png", ".webp": "image/webp"}


def send_immutable_file(path: Path) -> Response:
    """Send a file whose URL never serves other content. Range requests get 206."""
    response = send_file(path, MIME_TYPES[path.suffix], max_age=IMMUTABLE_MAX_AGE_SECONDS)
    response.cache_control.immutable = True
    return response


def send_private_file(path: Path) -> Response:
    """Send a file that a shared cache must not keep, because access to it can end."""
    response = send_file(path, MIME_TYPES[path.suffix], max_age=PRIVATE_MAX_AGE_SECONDS)
    response.cache_control.public = False
    response.cache_control.private = True
    return response
