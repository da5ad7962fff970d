import pytest

from kargha.catalog.enums import Shape
from tests.factories.catalog import create_rug
from tests.support.database import record_statements


def list_similar_names(client, rug):
    return [card["name"] for card in client.get(f"/rugs/{rug.id}/similar").json["items"]]


def test_rug_is_not_similar_to_itself(client):
    assert list_similar_names(client, create_rug()) == []


def test_retired_rug_is_not_suggested(client):
    create_rug(active=False)

    assert list_similar_names(client, create_rug()) == []


@pytest.mark.parametrize(
    "difference",
    [
        {"colors": [{"hex": "#a9c4e0", "share": 1.0}]},
        {"style_category_ids": ["tribal"]},
        {"shape": Shape.ROUND},
    ],
)
def test_rug_that_differs_ranks_below_one_that_does_not(client, difference):
    create_rug(name="Different", **difference)
    create_rug(name="Alike")

    assert list_similar_names(client, create_rug()) == ["Alike", "Different"]


@pytest.mark.parametrize("rug_count", [1, 15])
def test_similar_rugs_take_two_statements(client, rug_count):
    rug_ids = [create_rug().id for _ in range(rug_count)]

    with record_statements() as statements:
        client.get(f"/rugs/{rug_ids[0]}/similar")

    assert len(statements) == 2
