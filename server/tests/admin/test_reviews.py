import pytest

from kargha.reviews.models import ReviewStatus
from tests.factories.reviews import REVIEW_BODY, create_review
from tests.support.back_office import get_page_text


def create_pending_review():
    return create_review(status=ReviewStatus.PENDING)


def test_queue_shows_only_pending_reviews(staff):
    create_pending_review()
    create_review(status=ReviewStatus.PUBLISHED)

    assert get_page_text(staff.get("/admin/reviews/")).count(REVIEW_BODY) == 1


@pytest.mark.parametrize("status", [ReviewStatus.PUBLISHED, ReviewStatus.REJECTED])
def test_only_selected_reviews_are_moderated(staff, status):
    reviews = [create_pending_review() for _ in range(3)]

    staff.post(f"/admin/reviews/moderate/{status}", {"review_id": [reviews[0].id, reviews[1].id]})

    assert [review.status for review in reviews] == [status, status, ReviewStatus.PENDING]


def test_empty_selection_is_explained(staff):
    response = staff.post("/admin/reviews/moderate/published")

    assert "Select at least one review" in get_page_text(response)


@pytest.mark.parametrize(
    ("tab", "expected_range"), [("published", "1–2 of 2"), ("pending", "1–1 of 1")]
)
def test_each_tab_counts_its_reviews(staff, tab, expected_range):
    create_review()
    create_review()
    create_review(status=ReviewStatus.PENDING)

    assert expected_range in get_page_text(staff.get(f"/admin/reviews/?tab={tab}"))
