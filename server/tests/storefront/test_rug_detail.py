import pytest

from tests.factories.catalog import build_variant, create_category, create_rug
from tests.support.database import record_statements

pytestmark = pytest.mark.usefixtures("app")


def test_rug_is_found_by_id(client):
    rug = create_rug(name="Amer Medallion")

    assert client.get(f"/rugs/{rug.id}").json["name"] == "Amer Medallion"


def test_rug_is_found_by_slug(client):
    rug = create_rug(slug="amer-medallion")

    assert client.get("/rugs/amer-medallion").json["id"] == str(rug.id)


@pytest.mark.parametrize("reference", ["404", "no-such-rug", "9" * 30])
def test_unknown_rug_returns_404(client, reference):
    assert client.get(f"/rugs/{reference}").status_code == 404


def test_draft_returns_404(client):
    rug = create_rug(active=False, published_at=None)

    assert client.get(f"/rugs/{rug.id}").status_code == 404


def test_retired_rug_is_returned_without_variants(client):
    rug = create_rug(active=False)

    detail = client.get(f"/rugs/{rug.id}").json

    assert (detail["active"], detail["variants"]) == (False, [])


def test_variants_are_sorted_by_area(client):
    rug = create_rug(
        [build_variant(width_cm=240, length_cm=300), build_variant(width_cm=60, length_cm=90)]
    )

    variants = client.get(f"/rugs/{rug.id}").json["variants"]

    assert [variant["widthCm"] for variant in variants] == [60, 240]


def test_inactive_variant_is_omitted(client):
    rug = create_rug([build_variant(), build_variant(width_cm=60, length_cm=90, active=False)])

    assert len(client.get(f"/rugs/{rug.id}").json["variants"]) == 1


def test_categories_keep_the_order_of_the_rug(client):
    create_category("floral")
    create_category("oriental")
    rug = create_rug(style_category_ids=["oriental", "floral"])

    categories = client.get(f"/rugs/{rug.id}").json["categories"]

    assert [category["name"] for category in categories] == ["Oriental", "Floral"]


def test_share_url_is_the_product_page(client, settings):
    create_rug(slug="neela-garden")

    share_url = client.get("/rugs/neela-garden").json["shareUrl"]

    assert share_url == f"{settings.public_url}/products/neela-garden"


def test_detail_runs_three_statements(client):
    path = f"/rugs/{create_rug().id}"

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 3
