"""What every response under /admin gets: security headers, and a page in place of a JSON error."""

from http import HTTPStatus

from flask import Response, render_template, request

from kargha.admin.access import is_admin_request
from kargha.core.settings import get_settings


def finish_admin_response(response: Response) -> Response:
    if not is_admin_request() or request.endpoint == "back_office.static":
        return response
    if response.status_code >= HTTPStatus.BAD_REQUEST and response.is_json:
        message = response.get_json()["error"]["message"]
        title = HTTPStatus(response.status_code).phrase.capitalize()
        response.set_data(render_template("back_office/error.html", title=title, message=message))
        response.mimetype = "text/html"
    # Media URLs are absolute, and blob: shows a photo before it is uploaded.
    media_sources = f"'self' blob: {get_settings().public_url}"
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; img-src {media_sources}; media-src {media_sources}; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    )
    response.headers["Referrer-Policy"] = "same-origin"
    response.cache_control.no_store = True
    return response
