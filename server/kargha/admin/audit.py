"""Audit entries for the signed-in staff member. Each is committed with the change it describes."""

from collections.abc import Mapping

from sqlalchemy import inspect

from kargha.accounts.audit import record_audit_entry
from kargha.admin.access import get_staff_user
from kargha.core.database import Base

Snapshot = dict[str, object]


def record_action(
    action: str,
    subject_type: str,
    subject_id: int | str,
    changes: Mapping[str, object] | None = None,
) -> None:
    record_audit_entry(get_staff_user(), action, subject_type, subject_id, changes or {})


def take_snapshot(instance: Base, prefix: str = "") -> Snapshot:
    """The values of the columns that staff can change, to compare before and after an edit."""
    return {
        prefix + column.key: getattr(instance, column.key)
        for column in inspect(type(instance)).columns
        if column.computed is None and not column.primary_key and column.key != "created_at"
    }


def compare_snapshots(before: Snapshot, after: Snapshot) -> dict[str, object]:
    return {
        name: {"from": before.get(name), "to": value}
        for name, value in after.items()
        if before.get(name) != value
    }
