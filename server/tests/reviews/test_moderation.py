from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from kargha.accounts.models import AuditEntry
from kargha.core.database import db
from kargha.reviews.models import ReviewStatus
from kargha.reviews.moderation import count_pending_reviews, moderate_reviews
from tests.factories.accounts import create_staff_user
from tests.factories.catalog import create_rug
from tests.factories.reviews import create_review


def get_rating(client, rug):
    detail = client.get(f"/rugs/{rug.id}").json
    return detail["ratingAvg"], detail["ratingCount"]


def test_removed_review_leaves_average_rating(client):
    rug = create_rug()
    *_, two_star_review = [create_review(rug=rug, stars=stars) for stars in (5, 5, 2)]
    create_review(rug=rug, stars=1, status=ReviewStatus.PENDING)
    rating_before_removal = get_rating(client, rug)

    moderate_reviews(create_staff_user(), [two_star_review.id], ReviewStatus.REJECTED)

    assert (rating_before_removal, get_rating(client, rug)) == ((4.0, 3), (5.0, 2))


def test_removing_only_review_resets_rating(client):
    review = create_review()

    moderate_reviews(create_staff_user(), [review.id], ReviewStatus.REJECTED)

    assert get_rating(client, review.rug) == (0, 0)


def test_bulk_publication_updates_each_rug(client):
    reviews = [create_review(stars=stars, status=ReviewStatus.PENDING) for stars in (3, 4)]

    moderate_reviews(create_staff_user(), [review.id for review in reviews], ReviewStatus.PUBLISHED)

    assert [get_rating(client, review.rug) for review in reviews] == [(3, 1), (4, 1)]


def test_moderation_counts_only_changed_reviews(app):
    review_ids = [create_review(status=status).id for status in ReviewStatus]

    assert moderate_reviews(create_staff_user(), review_ids, ReviewStatus.PUBLISHED) == 2


def test_moderation_records_audit_entry(app):
    staff_user, review = create_staff_user(), create_review(status=ReviewStatus.PENDING)

    moderate_reviews(staff_user, [review.id], ReviewStatus.REJECTED)

    entry = db.session.scalars(select(AuditEntry)).one()
    expected_changes = {"status": {"from": "pending", "to": "rejected"}}
    assert (entry.actor, entry.changes) == (staff_user, expected_changes)


def test_concurrent_moderators_leave_correct_rating(app, client):
    rug = create_rug()
    review_ids = [create_review(rug=rug, status=ReviewStatus.PENDING).id for _ in range(6)]

    def publish_review(review_id):
        with app.app_context():
            moderate_reviews(None, [review_id], ReviewStatus.PUBLISHED)

    with ThreadPoolExecutor(len(review_ids)) as executor:
        list(executor.map(publish_review, review_ids))

    assert get_rating(client, rug) == (5, 6)


def test_pending_count_ignores_moderated_reviews(app):
    for status in ReviewStatus:
        create_review(status=status)

    assert count_pending_reviews() == 1
