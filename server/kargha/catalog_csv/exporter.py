"""Writing the catalog as a product file that imports again without change."""

import csv
import io
from collections.abc import Iterator, Mapping
from decimal import Decimal
from itertools import zip_longest

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from kargha.catalog.categories import list_all_categories
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog_csv.cells import convert_text_to_html, escape_formula
from kargha.catalog_csv.columns import Column
from kargha.catalog_csv.models import ImportedRug
from kargha.core.database import db
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url

BATCH_SIZE = 200
# Excel reads a file as UTF-8 only when it starts with this.
BYTE_ORDER_MARK = "\ufeff"

Cells = dict[Column, object]


def export_catalog() -> Iterator[str]:
    """Yield the file in pieces, so that memory does not grow with the catalog."""
    category_names = {category.id: category.name for category in list_all_categories()}
    results = db.session.execute(
        select(Rug, ImportedRug.should_publish)
        .outerjoin(ImportedRug)
        .options(selectinload(Rug.variants))
        .order_by(Rug.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    yield BYTE_ORDER_MARK + _format_rows([{column: column.value for column in Column}])
    for rug, should_publish in results:
        yield _format_rows(_build_rows(rug, _get_status(rug, should_publish), category_names))


def _get_status(rug: Rug, should_publish: bool | None) -> str:
    if rug.published_at:
        return "active" if rug.active else "archived"
    return "active" if should_publish else "draft"


def _build_rows(rug: Rug, status: str, category_names: Mapping[str, str]) -> list[Cells]:
    variants = [_build_variant_cells(variant) for variant in rug.variants if variant.active]
    images: list[Cells] = [
        {Column.IMAGE_URL: build_image_url(key, Rendition.SHARE), Column.IMAGE_POSITION: position}
        for position, key in enumerate(filter(None, [rug.image_key, *rug.photo_keys]), start=1)
    ]
    product: Cells = {
        Column.TITLE: rug.name,
        Column.DESCRIPTION: convert_text_to_html(rug.description),
        Column.TYPE: "Rug",
        Column.STATUS: status,
        Column.OPTION1_NAME: "Size",
        Column.SHAPE: rug.shape,
        Column.MATERIAL: "; ".join(rug.materials),
        Column.STYLE: "; ".join(category_names.get(key, key) for key in rug.style_category_ids),
        Column.KNOT_DENSITY: rug.knots_per_sq_in or "",
        Column.ORIGIN: rug.origin,
        Column.CARE_NOTES: rug.care_notes,
    }
    no_cells: Cells = {}
    return [
        {Column.HANDLE: rug.slug, **product_cells, **variant_cells, **image_cells}
        for product_cells, variant_cells, image_cells in zip_longest(
            [product], variants, images, fillvalue=no_cells
        )
    ]


def _build_variant_cells(variant: RugVariant) -> Cells:
    return {
        Column.OPTION1_VALUE: f"{variant.width_cm} x {variant.length_cm} cm",
        Column.SKU: variant.sku,
        Column.PRICE: f"{Decimal(variant.price_cents) / 100:.2f}",
        Column.STOCK: variant.stock,
        Column.LEAD_TIME: variant.lead_time_weeks,
    }


def _format_rows(rows: list[Cells]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(
        [escape_formula(str(row.get(column, ""))) for column in Column] for row in rows
    )
    return output.getvalue()
