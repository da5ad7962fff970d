"""Grouping a file's rows into products. None or an empty list means that the file is silent."""

import re
from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass, field
from functools import lru_cache
from pathlib import PureWindowsPath
from urllib.parse import unquote

from kargha.catalog import rugs
from kargha.catalog.categories import MAX_CATEGORY_NAME_LENGTH
from kargha.catalog.enums import Material, Shape
from kargha.catalog.size_parsing import InvalidSizeError, RugSize, find_named_shape, parse_size
from kargha.catalog_csv.cells import (
    InvalidCellError,
    convert_html_to_text,
    parse_count,
    parse_price_cents,
    validate_length,
)
from kargha.catalog_csv.columns import Column
from kargha.catalog_csv.reader import Row
from kargha.catalog_csv.report import ImportReport, Outcome
from kargha.core.settings import get_settings

OPTION_COLUMNS = (Column.OPTION1_VALUE, Column.OPTION2_VALUE, Column.OPTION3_VALUE)
VARIANT_COLUMNS = {*OPTION_COLUMNS, Column.SKU, Column.PRICE, Column.STOCK}
STATUS_VALUES = {"active": True, "draft": False, "archived": False, "unlisted": False}
PUBLISHED_VALUES = {"true": True, "yes": True, "1": True, "false": False, "no": False, "0": False}
MAX_OPTION_LENGTH = 255
MAX_IMAGE_POSITION = 250

_LIST_SEPARATOR = re.compile(r"[,;\n]")
_STYLE_TAG = re.compile(r"(?:style|category)\s*[:_]\s*(.+)", re.IGNORECASE)
_MATERIAL_WORD = re.compile(rf"(?<![a-z])({'|'.join(Material)})(?![a-z])")
_IMITATION_MATERIAL = re.compile(rf"\b(?:faux|art|artificial|bamboo)[ _-](?:{'|'.join(Material)})")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


@dataclass(frozen=True)
class VariantRecord:
    row_number: int
    size: RugSize | None
    sku: str | None
    price_cents: int | None
    stock: int | None
    lead_time_weeks: int | None


@dataclass
class ProductRecord:
    row_number: int
    slug: str
    name: str | None
    description: str | None
    origin: str | None
    care_notes: str | None
    knots_per_sq_in: int | None
    shape: Shape | None
    materials: list[Material]
    # Created when they do not exist.
    category_names: list[str]
    # Tags and the type, which count only where they name an existing category.
    tags: list[str]
    should_publish: bool | None
    variants: list[VariantRecord] = field(default_factory=list)
    # The top-down image first.
    image_names: list[str] = field(default_factory=list)


def read_products(rows: list[Row], report: ImportReport) -> list[ProductRecord]:
    """Add each unusable row to `report`. A product whose own fields are invalid loses all rows."""
    rows_by_slug = defaultdict(list)
    for row in rows:
        handle = row.cells.get(Column.HANDLE) or row.cells.get(Column.TITLE)
        if handle is None:
            report.add_entry(Outcome.REFUSED, row.number, "", "The row has no handle or title.")
        elif row.has_extra_cells:
            problem = "The row has more cells than the header. Put quotation marks around text."
            report.add_entry(Outcome.REFUSED, row.number, handle[: rugs.MAX_NAME_LENGTH], problem)
        else:
            rows_by_slug[rugs.build_slug(handle)].append(row)
    products = (_read_product(slug, rows, report) for slug, rows in rows_by_slug.items())
    return [product for product in products if product]


def _read_product(slug: str, rows: list[Row], report: ImportReport) -> ProductRecord | None:
    # Shopify puts a product's fields on its first row, but sorting a spreadsheet moves that row.
    cells = {column: text for row in reversed(rows) for column, text in row.cells.items()}
    name = cells.get(Column.TITLE, slug)[: rugs.MAX_NAME_LENGTH]
    try:
        product = _read_product_fields(slug, Row(rows[0].number, cells, rows[0].delimiter, False))
        product.image_names = _read_image_names(rows)
    except InvalidCellError as error:
        for row in rows:
            report.add_entry(Outcome.REFUSED, row.number, name, str(error))
        return None

    variant_rows = [row for row in rows if row.cells.keys() & VARIANT_COLUMNS]
    for row in variant_rows:
        try:
            product.variants.append(_read_variant(row))
        except InvalidCellError as error:
            report.add_entry(Outcome.REFUSED, row.number, name, str(error))
    return None if variant_rows and not product.variants else product


def _read_product_fields(slug: str, row: Row) -> ProductRecord:
    cells = row.cells
    tags = _split_list(cells.get(Column.TAGS, "")) + _split_list(cells.get(Column.TYPE, ""))
    style_tags = [match[1] for tag in tags if (match := _STYLE_TAG.fullmatch(tag))]
    description = convert_html_to_text(cells.get(Column.DESCRIPTION, ""))
    return ProductRecord(
        row_number=row.number,
        slug=slug,
        name=_read_line(cells.get(Column.TITLE), "title", rugs.MAX_NAME_LENGTH),
        description=_read_text(description, "description", rugs.MAX_DESCRIPTION_LENGTH),
        origin=_read_line(cells.get(Column.ORIGIN), "origin", rugs.MAX_NAME_LENGTH),
        care_notes=_read_text(
            cells.get(Column.CARE_NOTES), "care note", rugs.MAX_DESCRIPTION_LENGTH
        ),
        knots_per_sq_in=_read_count(
            row, Column.KNOT_DENSITY, "knot density", 1, rugs.MAX_KNOTS_PER_SQ_IN
        ),
        shape=_read_shape(cells.get(Column.SHAPE), tags),
        materials=_read_materials(cells.get(Column.MATERIAL) or ", ".join(tags)),
        category_names=[
            validate_length(name, "category name", MAX_CATEGORY_NAME_LENGTH)
            for name in _split_list(cells.get(Column.STYLE, "")) or style_tags
        ],
        tags=tags,
        should_publish=_read_publication(row),
    )


def _read_variant(row: Row) -> VariantRecord:
    sku = _read_text(row.cells.get(Column.SKU), "SKU", rugs.MAX_SKU_LENGTH)
    if sku and _SCIENTIFIC_NOTATION.fullmatch(sku):
        raise InvalidCellError(f'The spreadsheet rounded the SKU to "{sku}". Format it as text.')
    price = row.cells.get(Column.PRICE)
    stock = _read_count(row, Column.STOCK, "quantity", -rugs.MAX_STOCK, rugs.MAX_STOCK)
    return VariantRecord(
        row_number=row.number,
        size=_read_size(row),
        sku=sku,
        price_cents=parse_price_cents(price, row.delimiter) if price else None,
        # Shopify counts oversold units as negative stock; here they are made to order.
        stock=None if stock is None else max(stock, 0),
        lead_time_weeks=_read_count(
            row, Column.LEAD_TIME, "lead time", 1, rugs.MAX_LEAD_TIME_WEEKS
        ),
    )


def _read_size(row: Row) -> RugSize | None:
    options = [row.cells[column] for column in OPTION_COLUMNS if column in row.cells]
    for option in options:
        with suppress(InvalidSizeError):
            return _parse_repeated_size(validate_length(option, "option", MAX_OPTION_LENGTH))
    if options:
        raise InvalidCellError(
            f'"{" / ".join(options)}" is not a rug size. Write one such as 8 x 10, 6 ft round or '
            "160 x 230 cm."
        )
    return None


# A catalog repeats a few dozen sizes.
_parse_repeated_size = lru_cache(maxsize=1024)(parse_size)


def _read_materials(text: str) -> list[Material]:
    words = _MATERIAL_WORD.findall(_IMITATION_MATERIAL.sub("", text.lower()))
    return [Material(word) for word in dict.fromkeys(words)]


def _read_shape(text: str | None, tags: list[str]) -> Shape | None:
    if text is None:
        tagged_shapes = {find_named_shape(tag.replace("_", " ")) for tag in tags} - {None}
        return tagged_shapes.pop() if len(tagged_shapes) == 1 else None
    if shape := find_named_shape(text):
        return shape
    raise InvalidCellError(f'The shape "{text}" must be one of: {", ".join(Shape)}.')


def _read_publication(row: Row) -> bool | None:
    flags = []
    for column, values in ((Column.STATUS, STATUS_VALUES), (Column.PUBLISHED, PUBLISHED_VALUES)):
        if text := row.cells.get(column):
            if text.lower() not in values:
                raise InvalidCellError(f'{column} is "{text}", not one of: {", ".join(values)}.')
            flags.append(values[text.lower()])
    return all(flags) if flags else None


def _read_image_names(rows: list[Row]) -> list[str]:
    """Only a URL's file name is used. An export's links to the shop's own images are skipped."""
    own_url_prefix = f"{get_settings().public_url}/media/"
    image_rows = [row for row in rows if Column.IMAGE_URL in row.cells]
    if any(row.cells[Column.IMAGE_URL].startswith(own_url_prefix) for row in image_rows):
        return []
    image_rows.sort(
        key=lambda row: (
            _read_count(row, Column.IMAGE_POSITION, "image position", 0, MAX_IMAGE_POSITION)
            or MAX_IMAGE_POSITION
        )
    )
    urls = (row.cells[Column.IMAGE_URL].partition("?")[0] for row in image_rows)
    return list(dict.fromkeys(normalize_image_name(unquote(url)) for url in urls))


def normalize_image_name(path: str) -> str:
    """Drop the directory, case and extension, which differ between a URL and a downloaded file."""
    return rugs.build_slug(PureWindowsPath(path).stem)


def _read_text(text: str | None, name: str, max_length: int) -> str | None:
    return validate_length(text.replace("\r\n", "\n"), name, max_length) if text else None


def _read_line(text: str | None, name: str, max_length: int) -> str | None:
    """A line break, tab or no-break space in a one-line field becomes a plain space."""
    return _read_text(" ".join((text or "").split()), name, max_length)


def _read_count(row: Row, column: Column, name: str, minimum: int, maximum: int) -> int | None:
    text = row.cells.get(column)
    return parse_count(text, name, row.delimiter, minimum, maximum) if text else None


def _split_list(text: str) -> list[str]:
    return [item.strip() for item in _LIST_SEPARATOR.split(text) if item.strip()]
