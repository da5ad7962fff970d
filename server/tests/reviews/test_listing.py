import pytest

from kargha.reviews.models import ReviewStatus
from tests.factories.catalog import create_rug
from tests.factories.reviews import create_review
from tests.support.database import record_statements


@pytest.fixture
def reviews_path(app):
    """A rug with published reviews of 4, 5 (with a photo), 2 and 5 stars, oldest first."""
    rug = create_rug()
    for stars, photo_keys in [(4, []), (5, ["private-photo"]), (2, []), (5, [])]:
        create_review(rug=rug, stars=stars, photo_keys=photo_keys)
    create_review(rug=rug, stars=1, status=ReviewStatus.PENDING)
    create_review(rug=rug, stars=1, status=ReviewStatus.REJECTED)
    create_review(stars=3)
    return f"/rugs/{rug.id}/reviews"


@pytest.mark.parametrize(
    ("query", "expected_stars"),
    [
        ("", [5, 2, 5, 4]),
        ("sort=highest", [5, 5, 4, 2]),
        ("sort=lowest", [2, 4, 5, 5]),
        ("stars=5", [5, 5]),
        ("stars=1", []),
        ("hasPhotos=true", [5]),
        ("stars=4&hasPhotos=true", []),
    ],
)
def test_list_applies_sort_and_filters(client, reviews_path, query, expected_stars):
    page = client.get(f"{reviews_path}?{query}").json

    assert [review["stars"] for review in page["items"]] == expected_stars
    assert page["totalCount"] == len(expected_stars)


def test_summary_covers_published_reviews_regardless_of_filter(client, reviews_path):
    summary = client.get(f"{reviews_path}?stars=2").json["summary"]

    assert [entry["reviewCount"] for entry in summary["distribution"]] == [2, 1, 0, 1, 0]
    assert (summary["ratingAvg"], summary["ratingCount"], summary["photoReviewCount"]) == (4, 4, 1)


def test_pages_contain_each_review_once(client, reviews_path):
    first_page = client.get(f"{reviews_path}?sort=highest&limit=3").json
    cursor = first_page["nextCursor"]
    second_page = client.get(f"{reviews_path}?sort=highest&limit=3&cursor={cursor}").json

    assert len({review["id"] for review in first_page["items"] + second_page["items"]}) == 4
    assert second_page["nextCursor"] is None


def test_list_runs_three_statements(client, reviews_path):
    with record_statements() as statements:
        client.get(reviews_path)

    assert len(statements) == 3


def test_list_of_unknown_rug_returns_404(client):
    assert client.get("/rugs/404/reviews").status_code == 404
