"""Render the demo images ahead of their first request: `python -m dev.prerender`.

It follows the API's own responses, so it renders exactly the files that the app asks for.
"""

import os
import re

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from dev.app import create_app

LOWEST_PRIORITY = 19
FEATURED_RUG_COUNT = 12
IMAGE_PATH_PATTERN = re.compile(r'"https?://[^/"]+(/[^"]+\.(?:webp|jpg))"')


def prerender_images(client: FlaskClient) -> None:
    """Render in the order in which a new shopper is likely to see the images."""
    render_linked_images(client, "/home")
    render_linked_images(client, "/rugs")
    for category in client.get("/categories").get_json()["items"]:
        render_linked_images(client, f"/rugs?categoryId={category['id']}&limit=8")
    for rug in client.get(f"/rugs?limit={FEATURED_RUG_COUNT}").get_json()["items"]:
        render_linked_images(client, f"/rugs/{rug['id']}")
        render_linked_images(client, f"/rugs/{rug['id']}/reviews?hasPhotos=true")

    cursor = "0"
    while cursor:
        cursor = render_linked_images(client, f"/rugs?cursor={cursor}").get_json()["nextCursor"]


def render_linked_images(client: FlaskClient, api_path: str) -> TestResponse:
    response = client.get(api_path)
    for image_path in IMAGE_PATH_PATTERN.findall(response.text):
        client.head(image_path).close()
    return response


if __name__ == "__main__":
    os.nice(LOWEST_PRIORITY)
    prerender_images(create_app().test_client())
