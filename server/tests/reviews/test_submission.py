from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from kargha.core.database import db
from kargha.orders.enums import OrderStatus
from kargha.reviews.models import Review
from kargha.reviews.submission import abbreviate_name
from tests.factories.accounts import create_auth_headers, create_customer
from tests.factories.orders import create_order
from tests.factories.reviews import REVIEW_BODY, create_delivered_line, create_review
from tests.support.database import record_statements

UNDELIVERED_STATUSES = [status for status in OrderStatus if status is not OrderStatus.DELIVERED]


def test_acceptance_11_customer_without_delivered_order_has_no_reviewable_line(client):
    customer = create_customer()
    order = create_order(customer, OrderStatus.SHIPPED)

    response = client.get(
        f"/reviews/lines?rugId={order.lines[0].rug_id}", headers=create_auth_headers(customer)
    )

    assert response.json["items"] == []


def test_new_review_is_pending_and_not_listed(client, reviewer):
    response = reviewer.post_review()

    assert response.json["status"] == "pending"
    assert client.get(f"/rugs/{reviewer.line.rug_id}/reviews").json["items"] == []


def test_author_sees_review_status_on_order_line(reviewer):
    reviewer.post_review(stars=4)

    [line] = reviewer.list_lines(orderId=reviewer.line.order_id)["items"]

    assert (line["review"]["status"], line["review"]["stars"]) == ("pending", 4)


@pytest.mark.parametrize("status", UNDELIVERED_STATUSES)
def test_review_of_undelivered_line_returns_403(reviewer, status):
    line = create_order(reviewer.user, status).lines[0]

    assert reviewer.post_review(orderLineId=str(line.id)).status_code == 403


def test_review_of_other_customers_line_returns_404(reviewer, other_reviewer):
    assert reviewer.post_review(orderLineId=str(other_reviewer.line.id)).status_code == 404


def test_lines_of_other_customers_order_are_not_listed(reviewer, other_reviewer):
    assert reviewer.list_lines(orderId=other_reviewer.line.order_id)["items"] == []


def test_second_review_of_line_returns_409(reviewer):
    reviewer.post_review(stars=5)

    response = reviewer.post_review(stars=1)

    assert (response.status_code, response.json["error"]["code"]) == (409, "already_reviewed")


def test_repeated_request_with_photo_returns_same_review(reviewer):
    photo_keys = [reviewer.upload_photo()]

    first_response = reviewer.post_review(photoKeys=photo_keys)
    second_response = reviewer.post_review(photoKeys=photo_keys)

    assert second_response.json["id"] == first_response.json["id"]


def test_concurrent_requests_create_one_review(app, reviewer):
    body = {"orderLineId": str(reviewer.line.id), "stars": 5, "body": REVIEW_BODY}

    def post_review(_index):
        return app.test_client().post("/reviews", json=body, headers=reviewer.headers).json["id"]

    with ThreadPoolExecutor(4) as executor:
        review_ids = set(executor.map(post_review, range(4)))

    assert len(review_ids) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("stars", 0),
        ("stars", 6),
        ("stars", 4.5),
        ("body", "x" * 19),
        ("body", "x" * 2001),
        ("body", "🧶" * 19),
        ("body", " " * 10 + "x" * 19),
        ("photoKeys", ["a", "b", "c", "d", "e"]),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_field_returns_422_that_names_it(reviewer, field, value):
    response = reviewer.post_review(**{field: value})

    assert response.status_code == 422
    assert list(response.json["error"]["details"]["fields"]) == [field]


@pytest.mark.parametrize("body", ["x" * 20, "🧶" * 2000, "<b>Lovely</b> & 'soft' rug"], ids=len)
def test_valid_body_is_stored_unchanged(reviewer, body):
    assert reviewer.post_review(body=body).json["body"] == body


def test_review_stores_abbreviated_author_name(reviewer):
    reviewer.post_review()

    assert db.session.scalar(select(Review.author_name)) == "Test C."


def test_author_still_sees_the_review_after_a_refund(reviewer):
    reviewer.post_review()
    reviewer.line.order.status = OrderStatus.REFUNDED
    db.session.commit()

    [line] = reviewer.list_lines()["items"]

    assert line["review"]["status"] == "pending"


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("", ""), ("Test", "Test"), ("First Middle Last", "First L.")],
)
def test_abbreviate_name_hides_family_name(display_name, expected_name):
    assert abbreviate_name(display_name) == expected_name


def test_unreviewed_line_is_listed_before_newer_reviewed_line(reviewer):
    create_review(reviewer.user, reviewer.line.rug)

    lines = reviewer.list_lines(rugId=reviewer.line.rug_id)["items"]

    assert [line["review"] is None for line in lines] == [True, False]


def test_line_list_runs_three_statements(reviewer):
    create_review(reviewer.user)
    create_delivered_line(reviewer.user)

    with record_statements() as statements:
        page = reviewer.list_lines()

    assert (page["totalCount"], len(statements)) == (3, 3)
