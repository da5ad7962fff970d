import pytest

from tests.factories.accounts import create_auth_headers, create_customer
from tests.factories.images import build_image_file
from tests.factories.reviews import REVIEW_BODY, create_delivered_line


class Reviewer:
    """A signed-in customer with one delivered order line."""

    def __init__(self, client, **user_fields):
        self.client = client
        self.user = create_customer(**user_fields)
        self.line = create_delivered_line(self.user)
        self.headers = create_auth_headers(self.user)

    def post_review(self, **fields):
        body = {"orderLineId": str(self.line.id), "stars": 5, "body": REVIEW_BODY, **fields}
        return self.client.post("/reviews", json=body, headers=self.headers)

    def post_photos(self, *streams):
        photos = [(stream, "photo.jpg") for stream in streams]
        return self.client.post("/reviews/photos", data={"photos": photos}, headers=self.headers)

    def upload_photo(self):
        return self.post_photos(build_image_file()).json["photoKeys"][0]

    def list_lines(self, **query):
        return self.client.get("/reviews/lines", query_string=query, headers=self.headers).json


@pytest.fixture
def reviewer(client):
    return Reviewer(client, display_name="Test Customer")


@pytest.fixture
def other_reviewer(client):
    return Reviewer(client)
