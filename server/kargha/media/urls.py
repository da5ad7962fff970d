from datetime import timedelta

from itsdangerous import BadSignature, URLSafeTimedSerializer

from kargha.core.errors import NotFoundError
from kargha.core.settings import get_settings
from kargha.media.renditions import Rendition

SIGNED_URL_LIFETIME = timedelta(days=1)


def build_image_url(key: str, rendition: Rendition) -> str:
    return f"{get_settings().public_url}/media/images/{key}/{rendition}"


def build_signed_image_url(key: str, rendition: Rendition) -> str:
    """A temporary URL for a private image. Give it only to a user who may see the image."""
    return f"{get_settings().public_url}/media/signed/{_create_serializer().dumps(key)}/{rendition}"


def read_signed_key(token: str) -> str:
    try:
        return str(_create_serializer().loads(token, int(SIGNED_URL_LIFETIME.total_seconds())))
    except BadSignature as error:
        raise NotFoundError("the image link is invalid or has expired") from error


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt="media")
