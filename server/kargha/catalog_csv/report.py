"""What an import did, or in a dry run would do."""

from enum import StrEnum

from pydantic import BaseModel

# Further entries of an outcome are only counted.
MAX_LISTED_ENTRIES = 500


class Outcome(StrEnum):
    REFUSED = "refused"
    CREATED = "created"
    CHANGED = "changed"
    UNCHANGED = "unchanged"


class ReportEntry(BaseModel):
    row_number: int
    name: str
    detail: str


class ImportReport(BaseModel):
    """Refusals count rows; the other outcomes count rugs."""

    counts: dict[Outcome, int] = dict.fromkeys(Outcome, 0)
    entries: dict[Outcome, list[ReportEntry]] = {outcome: [] for outcome in Outcome}

    @property
    def has_changes(self) -> bool:
        return bool(self.counts[Outcome.CREATED] or self.counts[Outcome.CHANGED])

    def add_entry(self, outcome: Outcome, row_number: int, name: str, detail: str) -> None:
        self.counts[outcome] += 1
        is_listed = outcome is not Outcome.UNCHANGED or detail
        if is_listed and len(self.entries[outcome]) < MAX_LISTED_ENTRIES:
            self.entries[outcome].append(
                ReportEntry(row_number=row_number, name=name, detail=detail)
            )

    def list_entries(self, outcome: Outcome) -> list[ReportEntry]:
        return sorted(self.entries[outcome], key=lambda entry: entry.row_number)
