"""Sessions live in PostgreSQL. A bearer token is a JWT whose subject is the session's id."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from kargha.accounts.models import User, UserSession
from kargha.core.database import db, get_current_time

# Longer than the lead time of a made-to-order rug, because pushes end with the session.
SESSION_LIFETIME = timedelta(days=365)


def create_session(user: User, lifetime: timedelta = SESSION_LIFETIME) -> str:
    """Add a session to the current transaction and return its token."""
    session = UserSession(user=user, expires_at=get_current_time() + lifetime)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id), expires_delta=lifetime)
    return token


def find_session(token: str) -> UserSession | None:
    """Return None if `token` is malformed, forged, expired or revoked."""
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError, ValueError):
        return None
    return db.session.scalar(
        select(UserSession).where(
            UserSession.id == session_id, UserSession.expires_at > get_current_time()
        )
    )


def find_session_id(token: str) -> UUID | None:
    session = find_session(token)
    return None if session is None else session.id


def list_session_ids(user_id: int) -> Sequence[UUID]:
    return db.session.scalars(
        select(UserSession.id).where(
            UserSession.user_id == user_id, UserSession.expires_at > get_current_time()
        )
    ).all()


def revoke_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))
    db.session.commit()


def delete_user_sessions(user: User) -> None:
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))
    db.session.commit()
