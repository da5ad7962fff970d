from datetime import UTC, datetime

import pytest

from kargha.catalog.enums import Material
from kargha.catalog.rugs import refresh_variant_summary
from kargha.catalog.sizes import MAX_AREA_CM2_BY_SIZE_BAND, get_size_band
from kargha.core.database import db
from tests.factories.catalog import build_variant, create_rug
from tests.search.helpers import create_sized_rug, list_names
from tests.support.database import record_statements


def test_values_of_one_filter_combine_with_or_and_filters_with_and(client):
    create_rug(name="Blue wool", color_family="blue", materials=["wool"])
    create_rug(name="Red blend", color_family="red", materials=["silk", "wool"])
    create_rug(name="Red jute", color_family="red", materials=["jute"])
    create_rug(name="Green wool", color_family="green", materials=["wool"])

    page = client.get("/rugs?color=blue&color=red&material=wool").json

    assert list_names(page) == ["Blue wool", "Red blend"]


def test_size_and_price_must_hold_for_the_same_variant(client):
    create_sized_rug("Cheap when small", (60, 90, 8_900), (240, 300, 120_000))
    create_sized_rug("Cheap when large", (240, 300, 45_000))

    page = client.get("/rugs?sizeBand=large&maxPriceCents=50000").json

    assert (list_names(page), page["totalCount"]) == (["Cheap when large"], 1)


def test_size_filter_shows_the_cheapest_matching_variant(client):
    rug = create_sized_rug("Amer", (60, 90, 8_900), (240, 300, 109_000), (270, 360, 150_000))

    (item,) = client.get("/rugs?sizeBand=large").json["items"]

    assert item["fromPriceCents"] == 109_000
    assert item["matchedVariant"] == {
        "id": str(rug.variants[1].id),
        "widthCm": 240,
        "lengthCm": 300,
    }


def test_inactive_rugs_and_variants_never_match(client):
    create_rug(active=False)
    create_rug([build_variant(), build_variant(width_cm=60, length_cm=90, active=False)])

    assert client.get("/rugs").json["totalCount"] == 1
    assert client.get("/rugs?sizeBand=small").json["totalCount"] == 0


def test_size_band_filter_follows_a_size_change(client):
    rug = create_sized_rug("Amer", (60, 90, 8_900))

    rug.variants[0].width_cm, rug.variants[0].length_cm = 240, 300
    refresh_variant_summary(rug)
    db.session.commit()

    assert client.get("/search").json["facets"]["sizeBands"] == [{"value": "large", "count": 1}]


@pytest.mark.parametrize("max_area_cm2", MAX_AREA_CM2_BY_SIZE_BAND.values())
@pytest.mark.parametrize("extra_length_cm", [0, 1])
def test_size_band_filter_agrees_with_get_size_band_at_each_bound(
    client, max_area_cm2, extra_length_cm
):
    width_cm = 90
    length_cm = max_area_cm2 // width_cm + extra_length_cm
    create_sized_rug("Amer", (width_cm, length_cm, 8_900))

    page = client.get(f"/rugs?sizeBand={get_size_band(width_cm, length_cm)}").json

    assert list_names(page) == ["Amer"]


@pytest.mark.parametrize("material", Material)
def test_material_filter_follows_a_change_of_material(client, material):
    rug = create_rug(materials=[other for other in Material if other is not material])

    rug.materials = [material]
    db.session.commit()

    assert client.get("/search").json["facets"]["materials"] == [{"value": material, "count": 1}]


def test_in_stock_filter_follows_a_stock_change(client):
    rug = create_rug([build_variant(stock=1)])
    assert client.get("/rugs?inStock=true").json["totalCount"] == 1

    rug.variants[0].stock = 0
    db.session.commit()

    assert client.get("/rugs?inStock=true").json["totalCount"] == 0


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("relevance", ["B", "A", "C"]),
        ("price_asc", ["A", "B", "C"]),
        ("price_desc", ["C", "B", "A"]),
        ("newest", ["A", "C", "B"]),
    ],
)
def test_sort_orders(client, sort, expected_names):
    for name, price_cents, rank, year in (("A", 1, 2, 2003), ("B", 2, 1, 2001), ("C", 3, 3, 2002)):
        published_at = datetime(year, 1, 1, tzinfo=UTC)
        create_sized_rug(name, (60, 90, price_cents), featured_rank=rank, published_at=published_at)

    assert list_names(client.get(f"/rugs?sort={sort}").json) == expected_names


@pytest.mark.parametrize("sort", ["relevance", "price_asc", "price_desc", "newest"])
@pytest.mark.parametrize("url", ["/rugs?limit=2", "/search?q=knotted&sizeBand=medium&limit=2"])
def test_pages_of_tied_rugs_neither_repeat_nor_skip(client, url, sort):
    published_at = datetime(2020, 1, 1, tzinfo=UTC)
    expected_names = [create_rug(published_at=published_at).name for _ in range(5)]

    names, cursor = [], "0"
    while cursor:
        page = client.get(f"{url}&sort={sort}&cursor={cursor}").json
        names, cursor = names + list_names(page), page["nextCursor"]

    assert sorted(names) == sorted(expected_names)


@pytest.mark.parametrize(
    ("url", "field"),
    [
        ("/rugs?color=plaid", "color"),
        ("/rugs?limit=101", "limit"),
        ("/rugs?maxPriceCents=-1", "maxPriceCents"),
        ("/rugs?cursor=abc", "cursor"),
        ("/search?sort=random", "sort"),
        ("/search?q=" + "a" * 201, "q"),
        ("/search/suggestions?q=a%00", "q"),
    ],
)
def test_invalid_parameter_is_named_in_a_422(client, url, field):
    response = client.get(url)

    assert response.status_code == 422
    (invalid_field,) = response.json["error"]["details"]["fields"]
    assert invalid_field.split(".")[0] == field


def test_page_past_the_end_is_empty_and_has_the_total_count(client):
    create_rug()

    page = client.get("/rugs?cursor=24").json

    assert page == {"items": [], "totalCount": 1, "nextCursor": None}


@pytest.mark.parametrize("limit", [1, 100])
@pytest.mark.parametrize(
    ("url", "expected_count"),
    [
        ("/rugs?sizeBand=medium", 1),
        ("/search?color=blue&material=wool", 2),
        ("/search?q=navy+knotted", 3),
        ("/search?q=160x230", 3),
        ("/search/suggestions?q=rug", 1),
    ],
)
def test_statement_count_is_independent_of_page_size(client, url, expected_count, limit):
    for _ in range(3):
        create_rug()

    with record_statements() as statements:
        client.get(f"{url}&limit={limit}")

    assert len(statements) == expected_count
