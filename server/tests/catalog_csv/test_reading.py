"""A file as spreadsheets save it reads like a clean one, or the message names the cause."""

import pytest

from kargha.catalog_csv.cells import InvalidCellError, parse_price_cents
from kargha.catalog_csv.reader import MAX_FILE_BYTES, UnreadableFileError
from kargha.catalog_csv.report import Outcome
from tests.factories.product_files import (
    LEGACY_HEADER,
    NEW_HEADER,
    PRODUCT_FILE,
    ROWS,
    get_only_rug,
)

SAVED_FORMS = {
    "legacy headers": PRODUCT_FILE,
    "new headers": f"{NEW_HEADER}\n{ROWS}",
    "byte order mark": f"\ufeff{PRODUCT_FILE}",
    "CRLF": PRODUCT_FILE.replace("\n", "\r\n"),
    "upper-case headers": f"{LEGACY_HEADER.upper()}\n{ROWS}",
    "blank rows": PRODUCT_FILE.replace("\n", "\n\n,,,\n"),
    "title row": f'Spring "range, 2027\n\n{PRODUCT_FILE}',
    "tabs": "Handle\tTitle\tOption1 Value\tPrice\namer\tAmer\t8x10\t1090\namer\t\t160x230\t549.5\n",
    "semicolons": "Title;Option1 Value;Price\nAmer;8x10;1.090,00\nAmer;160x230;549,5\n",
    "dollar signs": PRODUCT_FILE.replace("1090.00", '"$1,090.00"'),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_the_same_sizes_and_prices(import_text, content):
    import_text(content)

    variants = [(variant.width_cm, variant.price_cents) for variant in get_only_rug().variants]
    assert variants == [(160, 54_950), (240, 109_000)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (f"{PRODUCT_FILE}café".encode("cp1252"), r"not UTF-8 text \(see line 5\).*CSV UTF-8"),
        (PRODUCT_FILE.encode("utf-16-le"), "not UTF-8 text"),
        (b"", "no header row"),
        (ROWS.encode(), "no header row"),
        (f'{LEGACY_HEADER}\namer,"Amer\n'.encode(), "Row 2 has a stray quotation mark"),
        (b"Handle,Price,Variant Price\n", '"Price" and "Variant Price" mean the same'),
        (bytes(MAX_FILE_BYTES + 1), "larger than 50 MB"),
    ],
    ids=["Windows-1252", "UTF-16", "empty", "no header", "open quote", "two prices", "too large"],
)
def test_unreadable_file_is_explained(import_text, content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        import_text(content)


def test_row_numbers_count_the_title_and_blank_rows(import_text):
    report = import_text(f"Spring range\n\n{LEGACY_HEADER}\n\nmug,Mug,,,Large,,28,,\n")

    assert report.entries[Outcome.REFUSED][0].row_number == 5


@pytest.mark.parametrize(
    ("text", "delimiter", "expected_cents"),
    [
        ("89", ",", 8900),
        ("19.99", ",", 1999),
        ("1,090", ",", 109_000),
        ("USD 1 090,5", ";", 109_050),
        ("1,090.00", ";", 109_000),
        ("89.5000", ",", 8950),
    ],
)
def test_price_is_parsed(text, delimiter, expected_cents):
    assert parse_price_cents(text, delimiter) == expected_cents


@pytest.mark.parametrize(
    ("text", "delimiter", "expected_message"),
    [
        ("1.090", ";", "thousands or decimals"),
        ("1,090", ";", "thousands or decimals"),
        ("€89", ",", "not in US dollars"),
        ("0", ",", "must be from"),
        ("NaN", ",", "not a plain number"),
        ("89.12345", ",", "not a plain number"),
    ],
)
def test_ambiguous_or_invalid_price_is_refused(text, delimiter, expected_message):
    with pytest.raises(InvalidCellError, match=expected_message):
        parse_price_cents(text, delimiter)
