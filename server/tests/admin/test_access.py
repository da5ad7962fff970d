import re

import pytest
from flask import url_for
from sqlalchemy import update

from kargha.accounts.models import UserSession
from kargha.accounts.users import revoke_staff_role
from kargha.admin.access import PUBLIC_ENDPOINTS
from kargha.core.database import db, get_current_time
from tests.factories.accounts import create_customer, create_staff_user
from tests.factories.catalog import create_rug
from tests.support.back_office import BackOffice, get_page_text
from tests.support.tasks import run_queued_tasks

SAMPLE_ARGUMENTS = {"direction": "later", "status": "published"}


def list_private_requests(app):
    """A (method, path) pair for every route under /admin, apart from the sign-in pages."""
    with app.test_request_context():
        return [
            (
                method,
                url_for(rule.endpoint, **{n: SAMPLE_ARGUMENTS.get(n, 1) for n in rule.arguments}),
            )
            for rule in app.url_map.iter_rules()
            if rule.rule.startswith("/admin") and rule.endpoint not in PUBLIC_ENDPOINTS
            for method in rule.methods
        ]


def sign_in(browser, mocks, email):
    browser.post("/admin/sign-in", {"email": email})
    run_queued_tasks()
    code = re.search(r"\d{6}", mocks.inbox.list_messages(email)[0].subject)[0]
    return browser.post("/admin/sign-in/code", {"code": code})


@pytest.mark.parametrize("create_user", [lambda: None, create_customer], ids=["guest", "customer"])
def test_every_admin_route_redirects_to_sign_in(app, client, create_user):
    form = {"csrf_token": BackOffice(client, create_user()).get_csrf_token()}

    locations = {
        client.open(path, method=method, data=form).location
        for method, path in list_private_requests(app)
    }

    assert locations == {"/admin/sign-in"}


def test_staff_sign_in_with_an_emailed_code(client, mocks):
    response = sign_in(BackOffice(client), mocks, create_staff_user().email)

    assert response.request.path == "/admin/"


def test_customer_with_a_valid_code_is_refused(client, mocks):
    response = sign_in(BackOffice(client), mocks, create_customer().email)

    assert "no access to the back office" in get_page_text(response)


def test_wrong_code_shows_try_again(client):
    browser = BackOffice(client)
    browser.post("/admin/sign-in", {"email": create_staff_user().email})

    response = browser.post("/admin/sign-in/code", {"code": "000000"})

    assert "Try again" in get_page_text(response)


def test_revoking_the_role_ends_access_at_once(staff):
    revoke_staff_role(staff.user.email)

    assert staff.get("/admin/").request.path == "/admin/sign-in"


def test_signing_out_invalidates_a_copied_cookie(staff):
    cookie = staff.client.get_cookie("kargha_staff", path="/admin")
    staff.post("/admin/sign-out")

    staff.client.set_cookie(cookie.key, cookie.value, path="/admin")

    assert staff.get("/admin/").request.path == "/admin/sign-in"


def test_form_without_a_csrf_token_changes_nothing(staff):
    rug = create_rug()

    response = staff.client.post(f"/admin/rugs/{rug.id}/retire")

    assert (response.status_code, rug.active) == (400, True)


def test_csrf_token_route_reports_an_expired_session(staff):
    db.session.execute(update(UserSession).values(expires_at=get_current_time()))
    db.session.commit()

    assert staff.client.get("/admin/csrf-token").location == "/admin/sign-in"


def test_csrf_token_route_returns_the_token_of_a_new_session(staff, mocks):
    rug = create_rug()
    sign_in(staff, mocks, staff.user.email)
    csrf_token = staff.get("/admin/csrf-token").text

    staff.client.post(f"/admin/rugs/{rug.id}/retire", data={"csrf_token": csrf_token})

    assert not rug.active


def test_cookie_is_hidden_from_scripts_and_other_sites(client):
    client.get("/admin/sign-in")

    cookie = client.get_cookie("kargha_staff", path="/admin")

    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_pages_cannot_be_framed(staff):
    assert "frame-ancestors 'none'" in staff.get("/admin/").headers["Content-Security-Policy"]


def test_unknown_record_shows_an_error_page(staff):
    response = staff.get("/admin/orders/404")

    assert (response.status_code, response.mimetype) == (404, "text/html")


@pytest.mark.parametrize(
    "query",
    ["page=-1", f"page={10**30}", "sort=99", "sort=-5", "search=%00", "tab=x", "page_size=-1"],
)
@pytest.mark.parametrize("section", ["orders", "reviews", "rugs", "audit-log"])
def test_bad_list_parameter_is_not_a_server_error(staff, section, query):
    assert staff.get(f"/admin/{section}/?{query}").status_code < 500
