"""Bearer authentication of API requests."""

from typing import cast

from flask import g, request

from kargha.accounts.models import User, UserSession
from kargha.accounts.sessions import find_session
from kargha.core.errors import UnauthorizedError
from kargha.core.routing import ApiBlueprint, create_blueprint


def create_private_blueprint(
    name: str, import_name: str, *, tag: str | None = None
) -> ApiBlueprint:
    """A blueprint whose routes answer 401, before any validation, without a valid token."""
    return create_blueprint(name, import_name, tag=tag, authenticate=_authenticate_request)


def get_current_session() -> UserSession:
    return cast(UserSession, g.user_session)


def get_current_user() -> User:
    return get_current_session().user


def _authenticate_request() -> None:
    # A CORS preflight carries no credentials and reaches no view.
    if request.method == "OPTIONS":
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    session = find_session(authorization.token)
    if session is None:
        raise UnauthorizedError("the bearer token is invalid, expired or revoked")
    g.user_session = session
