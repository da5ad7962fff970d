"""Each stated limit is refused with a message that names it."""

import io

import pytest


class EndlessBody(io.RawIOBase):
    """A body that fails the test if the server starts to read it."""

    def read(self, size=-1):
        pytest.fail("the server read a body whose declared length is over the limit")


def post_declared_length(client, path, byte_count, content_type, headers=None):
    environment = {"CONTENT_LENGTH": str(byte_count), "wsgi.input": EndlessBody()}
    return client.post(
        path, content_type=content_type, headers=headers, environ_overrides=environment
    )


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [(f"/search?q={'a' * 201}", "200"), ("/rugs?limit=101", "100")],
    ids=["query length", "page size"],
)
def test_query_parameter_over_its_limit_is_refused(client, path, expected_text):
    response = client.get(path)

    assert response.status_code == 422
    assert expected_text in response.json["error"]["message"]


@pytest.mark.parametrize(
    ("path", "item", "limit"),
    [("/cart/quote", {"variantId": "1", "qty": 1}, 50), ("/wishlist/quote", {"rugId": "1"}, 500)],
)
def test_list_over_its_limit_is_refused(client, path, item, limit):
    response = client.post(path, json={"items": [item] * (limit + 1)})

    assert response.status_code == 422
    assert str(limit) in response.json["error"]["message"]


def test_oversized_json_body_is_refused_unread(client):
    response = post_declared_length(client, "/cart/quote", 256 * 1024 + 1, "application/json")

    assert response.status_code == 413
    assert "256 KB" in response.json["error"]["message"]


def test_oversized_photo_upload_is_refused_unread(client, shopper):
    response = post_declared_length(
        client, "/reviews/photos", 10**9, "multipart/form-data; boundary=x", shopper.headers
    )

    assert response.status_code == 413


@pytest.mark.parametrize("body", ["[" * 100_000, "{", "\xff", '"text"', '{"items": 1e999}'])
def test_malformed_json_is_refused(client, body):
    response = client.post("/cart/quote", data=body, content_type="application/json")

    assert response.status_code == 422
