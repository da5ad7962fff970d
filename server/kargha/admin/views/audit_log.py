from typing import Any

from sqlalchemy.orm import joinedload

from kargha.accounts.models import AUDIT_SEARCH_COLUMNS, AuditEntry
from kargha.admin.audit_formatting import describe_changes
from kargha.admin.views.base import ListView


class AuditLogView(ListView):
    list_template = "back_office/audit_log.html"
    column_list = ("created_at", "actor", "action", "subject_type", "changes")
    column_labels = {"created_at": "When", "actor": "Who", "subject_type": "Record"}  # noqa: RUF012
    column_sortable_list = ()
    column_searchable_list = AUDIT_SEARCH_COLUMNS
    column_default_sort = ("id", True)
    search_hint = "Action, record type or id"
    describe_changes = staticmethod(describe_changes)

    def get_query(self) -> Any:  # noqa: ANN401
        return super().get_query().options(joinedload(AuditEntry.actor))
