import html
import re

import pytest

from tests.factories.catalog import build_variant, create_rug
from tests.factories.scenes import create_renderable_rug, create_room_scene


def get_open_graph_tags(response):
    pairs = re.findall(r'<meta property="([^"]+)" content="([^"]*)">', response.text)
    return {name: html.unescape(content) for name, content in pairs}


def test_open_graph_tags_describe_the_rug(client, settings):
    create_rug(slug="amer", name="Amer Medallion", description="Madder red wool.")

    tags = get_open_graph_tags(client.get("/products/amer"))

    assert tags["og:title"] == "Amer Medallion"
    assert tags["og:description"] == "Madder red wool."
    assert tags["og:url"] == f"{settings.public_url}/products/amer"
    assert tags["product:price:amount"] == "549.00"


def test_open_graph_image_is_a_jpeg(client):
    create_renderable_rug(slug="amer")

    image_url = get_open_graph_tags(client.get("/products/amer"))["og:image"]

    assert client.get(image_url).mimetype == "image/jpeg"


def test_page_lists_each_size_with_its_price_and_availability(client):
    large_variant = build_variant(width_cm=240, length_cm=300, price_cents=109_050, stock=0)
    create_rug([build_variant(), large_variant], slug="amer")

    page = client.get("/products/amer").text

    for text in ("160 × 230 cm", "$549<", "In stock", "8′ × 10′", "$1,090.50", "Made to order"):
        assert text in page


def test_page_links_to_the_rug_in_the_app(client):
    create_rug(slug="amer")

    assert 'href="kargha://products/amer"' in client.get("/products/amer").text


def test_page_links_to_the_configured_store(client, override_settings):
    override_settings(app_store_url="https://apps.example.com/kargha")
    create_rug(slug="amer")

    assert 'href="https://apps.example.com/kargha"' in client.get("/products/amer").text


def test_composited_picture_is_captioned_as_a_visualization(client):
    create_room_scene()
    create_rug(slug="amer")

    assert "Visualisation · Living room · 5′3″ × 7′7″" in client.get("/products/amer").text


def test_markup_in_staff_text_stays_text(client):
    markup = '"><script>alert(1)</script>'
    create_rug(slug="amer", name=markup, description=markup, origin=markup, care_notes=markup)

    assert "<script" not in client.get("/products/amer").text


def test_retired_rug_suggests_similar_rugs(client):
    create_rug(slug="amer", active=False)
    create_rug(slug="neela")

    response = client.get("/products/amer")

    assert response.status_code == 410
    assert "We no longer sell this design" in response.text
    assert 'href="/products/neela"' in response.text


@pytest.mark.parametrize("slug", ["unknown", "draft", "a%00b", "9" * 30])
def test_unknown_rug_gets_a_page_with_new_rugs(client, slug):
    create_rug(slug="draft", active=False, published_at=None)
    create_rug(slug="neela")

    response = client.get(f"/products/{slug}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert 'href="/products/neela"' in response.text
