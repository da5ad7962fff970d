"""Compares the parser's output with a labeled, tab-separated query file."""

import csv
import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from decimal import Decimal, InvalidOperation

from kargha.catalog.size_parsing import find_size
from kargha.search.parser import parse_query
from kargha.search.terms import TermKind

SCORED_COLUMNS = ("colors", "shape", "materials", "size", "max_price")

_KIND_BY_COLUMN = {
    "colors": TermKind.COLOR,
    "shape": TermKind.SHAPE,
    "materials": TermKind.MATERIAL,
}
# A label gives 6'7" as 6.58 ft, which as a decimal rounds to a different size.
_ROUNDED_FEET = re.compile(r"\d+\.\d\d(?=(?:x[\d.]+)? ft)")


class InvalidLabelError(ValueError):
    """The file lacks a column, or a label cannot be read."""


@dataclass(frozen=True)
class Mismatch:
    column: str
    expected: object
    actual: object


@dataclass(frozen=True)
class RowScore:
    query: str
    mismatches: list[Mismatch]


def score_rows(lines: Iterable[str], scopes: Collection[str]) -> list[RowScore]:
    """Score the rows whose `scope` is in `scopes`, or every row if there is no such column."""
    reader = csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
    header = reader.fieldnames or ()
    if missing_columns := [name for name in ("query", *SCORED_COLUMNS) if name not in header]:
        raise InvalidLabelError(f"header lacks the columns {', '.join(missing_columns)}")
    return [_score_row(row) for row in reader if "scope" not in row or row["scope"] in scopes]


def _score_row(row: dict[str, str]) -> RowScore:
    parsed_query = parse_query(row["query"])
    comparisons: dict[str, tuple[object, object]] = {
        column: (_read_values(row[column]), sorted(parsed_query.get_values(kind)))
        for column, kind in _KIND_BY_COLUMN.items()
    }
    comparisons["size"] = (_read_size(row["size"]), (parsed_query.width_cm, parsed_query.length_cm))
    comparisons["max_price"] = (_read_price_cents(row["max_price"]), parsed_query.max_price_cents)
    mismatches = [
        Mismatch(column, expected, actual)
        for column, (expected, actual) in comparisons.items()
        if expected != actual
    ]
    return RowScore(row["query"], mismatches)


def _read_values(label: str) -> list[str]:
    return sorted(value.strip() for value in label.split(";") if value.strip())


def _read_size(label: str) -> tuple[int | None, int | None]:
    if not label:
        return None, None
    size = find_size(_ROUNDED_FEET.sub(_format_feet_and_inches, label.lower()))
    if size is None:
        raise InvalidLabelError(f"size label {label!r} is not a size such as '5x7 ft'")
    return size.width_cm, size.length_cm


def _format_feet_and_inches(match: re.Match[str]) -> str:
    feet, inches = divmod(round(float(match[0]) * 12), 12)
    return f"{feet}'{inches}\""


def _read_price_cents(label: str) -> int | None:
    try:
        return int(Decimal(label) * 100) if label else None
    except InvalidOperation as error:
        raise InvalidLabelError(f"max_price label {label!r} is not a number") from error
