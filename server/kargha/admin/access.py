"""The guard in front of every path under /admin, and the staff session behind it."""

from datetime import timedelta
from typing import cast

from flask import abort, g, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFProtect

from kargha.accounts.models import User, UserSession
from kargha.accounts.sessions import create_session, find_session, revoke_session
from kargha.accounts.sign_in_codes import consume_sign_in_code
from kargha.accounts.users import find_user
from kargha.core.database import db
from kargha.core.errors import ForbiddenError
from kargha.media.clips import MAX_CLIP_BYTES

ADMIN_PATH = "/admin"
PUBLIC_ENDPOINTS = {"back_office.request_code", "back_office.verify_code", "back_office.static"}
STAFF_SESSION_LIFETIME = timedelta(hours=12)
# The largest upload is a clip; the rest is for the form around it.
MAX_STAFF_REQUEST_BYTES = MAX_CLIP_BYTES + 1024 * 1024

csrf = CSRFProtect()


def is_admin_request() -> bool:
    return request.path == ADMIN_PATH or request.path.startswith(f"{ADMIN_PATH}/")


def guard_admin_request() -> ResponseReturnValue | None:
    """Runs before every request of the application, so that a new page is closed by default."""
    if not is_admin_request():
        return None
    if request.endpoint not in PUBLIC_ENDPOINTS:
        staff_session = _find_staff_session()
        if staff_session is None:
            return redirect(url_for("back_office.request_code"))
        g.staff_session = staff_session
        request.max_content_length = MAX_STAFF_REQUEST_BYTES
    csrf.protect()
    texts = [request.path, *(text for _name, text in request.values.items(multi=True))]
    if any("\x00" in text for text in texts):
        abort(400, "The text must not contain the NUL character.")
    return None


def get_staff_user() -> User:
    return cast(UserSession, g.staff_session).user


def sign_in_staff(email: str, code: str) -> None:
    consume_sign_in_code(email, code)
    user = find_user(email)
    if user is None or not user.is_staff:
        db.session.commit()
        raise ForbiddenError("This address has no access to the back office.")
    token = create_session(user, STAFF_SESSION_LIFETIME)
    db.session.commit()
    session.clear()
    session["token"] = token


def sign_out_staff() -> None:
    revoke_session(g.staff_session)
    session.clear()


def _find_staff_session() -> UserSession | None:
    user_session = find_session(session["token"]) if "token" in session else None
    return user_session if user_session is not None and user_session.user.is_staff else None
