import io

import pytest
from PIL import Image

from kargha.media.renditions import Rendition
from kargha.media.store import get_media_store
from kargha.media.uploads import save_image
from kargha.media.urls import build_image_url, build_signed_image_url
from tests.factories.images import create_image


@pytest.mark.parametrize(
    ("rendition", "expected_type"),
    [
        (Rendition.CARD, "image/webp"),
        (Rendition.TEXTURE, "image/png"),
        (Rendition.SHARE, "image/jpeg"),
    ],
)
def test_rendition_has_its_content_type(client, rendition, expected_type):
    assert client.get(build_image_url(create_image(), rendition)).mimetype == expected_type


def test_rendition_keeps_the_aspect_ratio(client):
    response = client.get(build_image_url(create_image((500, 2000)), Rendition.CARD))

    assert Image.open(io.BytesIO(response.data)).size == (120, 480)


def test_rendition_is_cached_forever(client):
    response = client.get(build_image_url(create_image(), Rendition.CARD))

    assert response.cache_control.immutable


def test_card_of_a_detailed_image_is_under_40_kb(client):
    key = save_image(Image.effect_noise((700, 1000), 40).convert("RGB"))

    assert len(client.get(build_image_url(key, Rendition.CARD)).data) < 40_000


@pytest.mark.parametrize("key", ["missing", "..", "UPPER", "%00"])
def test_unknown_key_returns_404(client, key):
    assert client.get(build_image_url(key, Rendition.CARD)).status_code == 404


def test_private_image_is_not_served_by_its_key(client):
    url = build_image_url(create_image(is_private=True), Rendition.CARD)

    assert client.get(url).status_code == 404


def test_private_image_is_served_by_a_signed_url(client):
    url = build_signed_image_url(create_image(is_private=True), Rendition.CARD)

    assert client.get(url).status_code == 200


def test_altered_signed_url_returns_404(client):
    url = build_signed_image_url(create_image(is_private=True), Rendition.CARD)

    assert client.get(url.replace("/signed/", "/signed/x")).status_code == 404


def test_deleting_a_key_removes_its_renditions(client):
    key = create_image()
    url = build_image_url(key, Rendition.CARD)
    client.get(url)

    get_media_store().delete(key)

    assert client.get(url).status_code == 404
