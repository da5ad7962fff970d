import gzip
import json

import pytest

from kargha.catalog.models import Category
from kargha.core.database import db
from kargha.storefront.schemas import CatalogIndex
from tests.factories.catalog import build_variant, create_category, create_rug
from tests.support.database import record_statements, save

URL = "/catalog/index"


def revalidate_index(client, etag, **headers):
    return client.get(URL, headers={"If-None-Match": etag, **headers})


def test_index_is_exactly_what_its_schema_serializes(client):
    create_category()
    create_rug(name='Amer "Rāj" \\ <b>')

    response = client.get(URL)

    assert CatalogIndex.model_validate_json(response.data).model_dump(mode="json") == response.json


def test_rug_has_the_fields_of_its_card(client):
    rug = create_rug(rating_avg=4.5, rating_count=2, image_placeholder="abc")

    [index_rug] = client.get(URL).json["rugs"]

    detail = client.get(f"/rugs/{rug.id}").json
    card_fields = index_rug.keys() - {"colors", "variants", "styleCategoryIds"}
    assert {name: index_rug[name] for name in card_fields} == {
        name: detail[name] for name in card_fields
    }


def test_color_shares_are_whole_percentages(client):
    create_rug(colors=[{"hex": "#112233", "share": 0.668}, {"hex": "#ffeedd", "share": 0.332}])

    assert client.get(URL).json["rugs"][0]["colors"] == [["#112233", 67], ["#ffeedd", 33]]


def test_only_active_variants_are_listed(client):
    variant = build_variant()
    create_rug([variant, build_variant(width_cm=60, length_cm=90, active=False)])

    assert client.get(URL).json["rugs"][0]["variants"] == [[str(variant.id), 160, 230, 54_900]]


def test_retired_rug_is_left_out(client):
    create_rug(active=False)

    assert client.get(URL).json == {"categories": [], "rugs": []}


def test_featured_rugs_come_first(client):
    create_rug(name="Unranked")
    create_rug(name="Featured", featured_rank=1)

    assert [rug["name"] for rug in client.get(URL).json["rugs"]] == ["Featured", "Unranked"]


def test_compressed_index_has_the_same_content(client):
    create_rug()

    response = client.get(URL, headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert json.loads(gzip.decompress(response.data)) == client.get(URL).json


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
def test_unchanged_index_returns_304(client, encoding):
    create_rug()
    headers = {"Accept-Encoding": encoding}
    etag = client.get(URL, headers=headers).headers["ETag"]

    response = revalidate_index(client, etag, **headers)

    assert (response.status_code, response.data, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(
    ("target", "field", "value"),
    [
        ("rug", "name", "Renamed"),
        ("rug", "active", False),
        ("rug", "rating_count", 3),
        ("variant", "price_cents", 59_900),
        ("variant", "length_cm", 240),
        ("variant", "active", False),
        ("category", "related_category_ids", ["floral"]),
    ],
)
def test_edit_changes_the_etag(client, target, field, value):
    create_category()
    rug = create_rug([build_variant(), build_variant(width_cm=60, length_cm=90)])
    etag = client.get(URL).headers["ETag"]
    rug = db.session.merge(rug)
    category = db.session.get(Category, "oriental")
    row = {"rug": rug, "variant": rug.variants[0], "category": category}[target]

    setattr(row, field, value)
    save(row)

    assert revalidate_index(client, etag).status_code == 200


def test_stock_change_keeps_the_etag(client):
    variant = create_rug().variants[0]
    etag = client.get(URL).headers["ETag"]

    variant.stock = 0
    save(variant)

    assert revalidate_index(client, etag).status_code == 304


def test_download_runs_three_statements(client):
    for _ in range(3):
        create_rug()

    with record_statements() as statements:
        client.get(URL)

    assert len(statements) == 3


def test_revalidation_runs_one_statement(client):
    create_rug()
    etag = client.get(URL).headers["ETag"]

    with record_statements() as statements:
        revalidate_index(client, etag)

    assert len(statements) == 1
