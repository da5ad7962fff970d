import pytest

from kargha.core.database import db
from kargha.core.schemas import MAX_ID
from kargha.wishlist.models import MAX_WISHLIST_RUGS, WishlistItem
from tests.factories.accounts import create_auth_headers, create_customer
from tests.factories.catalog import build_variant, create_rug, create_variant
from tests.support.database import record_statements


def put_rug(client, headers, rug, variant=None):
    body = {"variantId": str(variant.id)} if variant else {}
    return client.put(f"/wishlist/items/{rug.id}", json=body, headers=headers)


def list_items(client, headers):
    return client.get("/wishlist", headers=headers).json["items"]


def list_rug_ids(client, headers):
    return [int(item["rug"]["id"]) for item in list_items(client, headers)]


def build_guest_wishlist(*rug_ids):
    return {"items": [{"rugId": str(rug_id)} for rug_id in rug_ids]}


def fill_wishlist(user, rug_count):
    rugs = [create_rug() for _ in range(rug_count)]
    db.session.add_all(
        WishlistItem(user_id=user.id, rug_id=rug.id, variant_id=rug.variants[0].id) for rug in rugs
    )
    db.session.commit()
    return rugs


@pytest.fixture
def full_wishlist_rugs(customer, monkeypatch):
    monkeypatch.setattr("kargha.wishlist.service.MAX_WISHLIST_RUGS", 3)
    return fill_wishlist(customer, 3)


def test_saved_rug_has_its_size_and_price(client, headers):
    variant = create_variant(width_cm=240, length_cm=300, price_cents=109_000)

    put_rug(client, headers, variant.rug, variant)

    [item] = list_items(client, headers)
    assert (item["variant"]["widthCm"], item["variant"]["priceCents"]) == (240, 109_000)


def test_wishlist_lists_the_newest_rug_first(client, headers):
    older_rug, newer_rug = create_rug(), create_rug()
    put_rug(client, headers, older_rug)
    put_rug(client, headers, newer_rug)

    assert list_rug_ids(client, headers) == [newer_rug.id, older_rug.id]


def test_saving_again_changes_the_size(client, headers):
    rug = create_rug([build_variant(), build_variant(length_cm=300)])
    for variant in rug.variants:
        put_rug(client, headers, rug, variant)

    assert [item["variant"]["lengthCm"] for item in list_items(client, headers)] == [300]


def test_saving_again_without_a_size_keeps_the_size(client, customer, headers):
    [rug] = fill_wishlist(customer, 1)

    assert put_rug(client, headers, rug).json["variant"]["id"] == str(rug.variants[0].id)


def test_size_of_another_rug_is_refused_by_field_name(client, headers):
    response = put_rug(client, headers, create_rug(), create_variant())

    assert list(response.json["error"]["details"]["fields"]) == ["variantId"]


def test_draft_rug_is_not_found(client, headers):
    assert put_rug(client, headers, create_rug(active=False, published_at=None)).status_code == 404


def test_retired_rug_stays_listed_as_retired(client, customer, headers):
    [rug] = fill_wishlist(customer, 1)
    rug.active = False
    db.session.commit()

    assert [item["isRetired"] for item in list_items(client, headers)] == [True]


def test_retired_size_leaves_the_rug_without_a_size(client, customer, headers):
    [rug] = fill_wishlist(customer, 1)
    rug.variants[0].active = False
    db.session.commit()

    assert [item["variant"] for item in list_items(client, headers)] == [None]


def test_removal_affects_only_the_customer(client, headers):
    rug, other_headers = create_rug(), create_auth_headers(create_customer())
    put_rug(client, headers, rug)
    put_rug(client, other_headers, rug)

    client.delete(f"/wishlist/items/{rug.id}", headers=headers)

    assert (list_rug_ids(client, headers), list_rug_ids(client, other_headers)) == ([], [rug.id])


@pytest.mark.usefixtures("full_wishlist_rugs")
def test_rug_over_the_limit_is_refused_with_the_limit(client, headers):
    error = put_rug(client, headers, create_rug()).json["error"]

    assert (error["code"], error["details"]) == ("wishlist_full", {"limit": 3})


def test_merge_into_a_full_wishlist_reports_only_new_rugs(client, headers, full_wishlist_rugs):
    guest_wishlist = build_guest_wishlist(create_rug().id, full_wishlist_rugs[0].id)

    wishlist = client.post("/wishlist/merge", json=guest_wishlist, headers=headers).json

    assert (len(wishlist["items"]), wishlist["omittedCount"]) == (3, 1)


def test_merging_twice_saves_each_rug_once(client, customer, headers):
    [account_rug], guest_rug = fill_wishlist(customer, 1), create_rug()
    guest_wishlist = build_guest_wishlist(guest_rug.id, account_rug.id)

    for _ in range(2):
        client.post("/wishlist/merge", json=guest_wishlist, headers=headers)

    assert list_rug_ids(client, headers) == [guest_rug.id, account_rug.id]


def test_merge_reports_an_unknown_rug(client, headers):
    response = client.post("/wishlist/merge", json=build_guest_wishlist(MAX_ID), headers=headers)

    assert response.json == {"items": [], "omittedCount": 1}


def test_quote_gives_a_guest_the_current_price(client):
    variant = create_variant(price_cents=32_900)
    guest_wishlist = {"items": [{"rugId": str(variant.rug_id), "variantId": str(variant.id)}]}

    [item] = client.post("/wishlist/quote", json=guest_wishlist).json["items"]

    assert item["variant"]["priceCents"] == 32_900


def test_quote_refuses_more_rugs_than_the_limit(client):
    guest_wishlist = build_guest_wishlist(*range(1, MAX_WISHLIST_RUGS + 2))

    response = client.post("/wishlist/quote", json=guest_wishlist)

    assert "at most 500" in response.json["error"]["details"]["fields"]["items"]


@pytest.mark.parametrize("rug_count", [1, 20])
def test_statement_count_is_independent_of_rug_count(client, customer, headers, rug_count):
    fill_wishlist(customer, rug_count)

    with record_statements() as statements:
        client.get("/wishlist", headers=headers)

    assert len(statements) == 2
