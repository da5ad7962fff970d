from datetime import timedelta

import pytest

from kargha.core.database import get_current_time
from tests.factories.catalog import create_category, create_rug
from tests.support.database import record_statements


def test_empty_shop_has_no_hero(client):
    assert client.get("/home").json["hero"] is None


def test_hero_shows_the_first_featured_rug(client):
    create_rug(featured_rank=2)
    first_rug = create_rug(featured_rank=1)

    assert client.get("/home").json["hero"]["rugId"] == str(first_rug.id)


def test_new_rugs_start_with_the_latest(client):
    create_rug(name="Latest")
    create_rug(name="Older", published_at=get_current_time() - timedelta(days=1))

    assert [rug["name"] for rug in client.get("/home").json["newRugs"]] == ["Latest", "Older"]


def test_aggregate_rating_weights_each_rug_by_its_review_count(client):
    create_rug(rating_avg=5, rating_count=3)
    create_rug(rating_avg=1, rating_count=1)

    home = client.get("/home").json

    assert (home["ratingAvg"], home["ratingCount"]) == (4, 4)


def test_many_high_ratings_outrank_one_perfect_rating(client):
    create_rug(name="One review", rating_avg=5, rating_count=1)
    create_rug(name="Many reviews", rating_avg=4.8, rating_count=40)

    assert client.get("/home").json["topRatedRugs"][0]["name"] == "Many reviews"


def test_category_counts_only_rugs_for_sale(client):
    create_category("oriental")
    create_rug()
    create_rug(active=False)

    assert client.get("/categories").json["items"][0]["rugCount"] == 1


def test_category_without_rugs_is_omitted(client):
    create_category("floral")

    assert client.get("/categories").json["items"] == []


def test_shop_serves_the_discount_tiers(client):
    tiers = client.get("/shop").json["discountTiers"]

    assert [tier["discountPct"] for tier in tiers] == [10, 20, 30]


@pytest.mark.parametrize("rug_count", [1, 12])
@pytest.mark.parametrize(("path", "expected_count"), [("/home", 7), ("/categories", 1)])
def test_statement_count_is_independent_of_rug_count(client, path, expected_count, rug_count):
    create_category("oriental")
    for _ in range(rug_count):
        create_rug()

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == expected_count
