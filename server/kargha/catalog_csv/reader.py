"""Reading a product file into rows, as spreadsheets save it."""

import csv
import io
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from kargha.catalog_csv.cells import unescape_formula
from kargha.catalog_csv.columns import Column, find_column
from kargha.core.errors import ServiceError

MAX_FILE_BYTES = 50 * 1024 * 1024
DELIMITERS = ",;\t|"
# The header may follow a title and notes.
MAX_HEADER_LINE_NUMBER = 20
SAVE_AS_CSV = 'In your spreadsheet, save it as "CSV UTF-8" and try again.'


class UnreadableFileError(ServiceError):
    code = "unreadable_file"


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it.
    number: int
    # Only cells that are not blank.
    cells: dict[Column, str]
    delimiter: str
    # An unquoted delimiter has moved the row's values into the wrong columns.
    has_extra_cells: bool


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise UnreadableFileError("The file is larger than 50 MB. Split it into smaller files.")


def read_rows(content: bytes) -> list[Row]:
    validate_file_size(len(content))
    lines = io.StringIO(_decode_text(content), newline="").readlines()
    header_index, delimiter = _find_header(lines)
    records = _read_records(lines[header_index:], delimiter, first_number=header_index + 1)
    _, headers = next(records)
    column_indexes = _index_columns(headers)
    return [
        Row(
            number=number,
            cells={
                column: unescape_formula(cell)
                for column, index in column_indexes.items()
                if index < len(record) and (cell := record[index].strip())
            },
            delimiter=delimiter,
            has_extra_cells=any(cell.strip() for cell in record[len(headers) :]),
        )
        for number, record in records
        if record != headers and any(cell.strip() for cell in record)
    ]


def _decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        message = f"The file is not UTF-8 text (see line {line_number}). {SAVE_AS_CSV}"
        raise UnreadableFileError(message) from error
    if "\x00" in text:
        raise UnreadableFileError(f"The file is not UTF-8 text. {SAVE_AS_CSV}")
    return text


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index of the header's line, and the delimiter that separates its names."""
    for index, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER)):
        for delimiter in DELIMITERS:
            columns = set(filter(None, map(find_column, line.split(delimiter))))
            if len(columns) > 1 and columns & {Column.HANDLE, Column.TITLE}:
                return index, delimiter
    raise UnreadableFileError(
        "The file has no header row. It needs Shopify's column names, such as Handle, Title, "
        "Option1 Value and Variant Price."
    )


def _read_records(
    lines: list[str], delimiter: str, first_number: int
) -> Iterator[tuple[int, list[str]]]:
    number = first_number
    try:
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield number, record
            number += 1
    except csv.Error as error:
        message = f"Row {number} has a stray quotation mark or an overlong cell. {SAVE_AS_CSV}"
        raise UnreadableFileError(message) from error


def _index_columns(headers: list[str]) -> dict[Column, int]:
    columns = [find_column(header) for header in headers]
    for column, count in Counter(filter(None, columns)).items():
        if count > 1:
            names = " and ".join(f'"{name}"' for name in headers if find_column(name) is column)
            raise UnreadableFileError(f"The columns {names} mean the same. Remove all but one.")
    return {column: index for index, column in enumerate(columns) if column}
