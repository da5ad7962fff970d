from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kargha.core.database import db
from kargha.notifications.models import PushToken


def register_push_token(token: str, user_id: int, session_id: UUID) -> None:
    """Give the session this one device, taking the device from any session that had it before."""
    has_token = PushToken.token == token
    has_session = PushToken.session_id == session_id
    # The delete also discards pushes that were waiting for the device's previous user.
    db.session.execute(delete(PushToken).where(has_token != has_session))
    db.session.execute(
        insert(PushToken)
        .values(token=token, user_id=user_id, session_id=session_id)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def delete_push_tokens(push_token_ids: list[int]) -> None:
    db.session.execute(delete(PushToken).where(PushToken.id.in_(push_token_ids)))
    db.session.commit()
