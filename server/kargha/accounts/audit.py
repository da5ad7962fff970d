"""The log of who changed what. Neither function commits."""

from collections.abc import Iterable, Mapping

from pydantic_core import to_jsonable_python
from sqlalchemy import update

from kargha.accounts.models import AuditEntry, User
from kargha.core.database import db


def record_audit_entry(
    actor: User | None,
    action: str,
    subject_type: str,
    subject_id: int | str,
    changes: Mapping[str, object],
) -> None:
    """The account purge erases `changes` where `subject_type` is "user", "order" or "review"."""
    db.session.add(
        AuditEntry(
            actor=actor,
            action=action,
            subject_type=subject_type,
            subject_id=str(subject_id),
            changes=to_jsonable_python(dict(changes), fallback=str),
        )
    )


def erase_audit_changes(subject_type: str, subject_ids: Iterable[int]) -> None:
    db.session.execute(
        update(AuditEntry)
        .where(
            AuditEntry.subject_type == subject_type,
            AuditEntry.subject_id.in_([str(subject_id) for subject_id in subject_ids]),
        )
        .values(changes={})
    )
