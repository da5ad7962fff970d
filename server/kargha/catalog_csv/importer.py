"""Applying a product file to the catalog, in the caller's transaction."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from slugify import slugify
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from kargha.catalog.categories import list_all_categories
from kargha.catalog.enums import Shape
from kargha.catalog.models import Category, Rug, RugVariant
from kargha.catalog.rugs import (
    find_shape_problem,
    list_missing_requirements,
    publish_rug,
    refresh_variant_summary,
    set_body_box,
)
from kargha.catalog.shop import get_shop_settings
from kargha.catalog.size_parsing import RugSize
from kargha.catalog_csv.cells import InvalidCellError, convert_html_to_text, convert_text_to_html
from kargha.catalog_csv.changes import apply_values
from kargha.catalog_csv.models import ImportedRug
from kargha.catalog_csv.reader import read_rows
from kargha.catalog_csv.records import ProductRecord, read_products
from kargha.catalog_csv.report import ImportReport, Outcome
from kargha.catalog_csv.variants import VariantImporter
from kargha.core.database import db

BATCH_SIZE = 500
# The key of the advisory lock that serializes imports.
IMPORT_LOCK_KEY = 0x4B_43_53_56


@dataclass(frozen=True)
class ImportOptions:
    is_dry_run: bool
    # A file's quantities are outdated by every sale since its export, so this is opt-in.
    should_update_stock: bool


def import_catalog(
    content: bytes,
    options: ImportOptions,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> ImportReport:
    """A dry run makes the same changes inside a savepoint and rolls them back."""
    report = ImportReport()
    products = read_products(read_rows(content), report)
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
    with db.session.begin_nested() as savepoint:
        importer = _ProductImporter(report, options)
        for start in range(0, len(products), BATCH_SIZE):
            report_progress(start / len(products))
            importer.apply_batch(products[start : start + BATCH_SIZE])
        if options.is_dry_run:
            savepoint.rollback()
    return report


class _ProductImporter:
    def __init__(self, report: ImportReport, options: ImportOptions) -> None:
        self._report = report
        self._options = options
        self._used_skus = set(db.session.scalars(select(RugVariant.sku)))
        self._default_lead_time_weeks = get_shop_settings().default_lead_time_weeks
        categories = list_all_categories()
        self._category_ids = {category.id: category.id for category in categories}
        self._category_ids |= {slugify(category.name): category.id for category in categories}

    def apply_batch(self, products: Sequence[ProductRecord]) -> None:
        rows = db.session.execute(
            select(Rug, ImportedRug)
            .outerjoin(ImportedRug)
            .where(Rug.slug.in_([product.slug for product in products]))
            .options(selectinload(Rug.variants))
            .order_by(Rug.id)
            .with_for_update(of=Rug, key_share=True)
        )
        existing = {rug.slug: (rug, imported_rug) for rug, imported_rug in rows}
        with db.session.no_autoflush:
            for product in products:
                if product.slug in existing:
                    self._update_rug(product, *existing[product.slug])
                else:
                    self._create_rug(product)
        db.session.flush()

    def _create_rug(self, product: ProductRecord) -> None:
        if product.name is None or not product.variants:
            problem = "The row has no rug size." if product.name else "A new rug needs a title."
            self._add_entry(Outcome.REFUSED, product, product.name or product.slug, problem)
            return
        rug = Rug(
            slug=product.slug, name=product.name, shape=product.shape or _infer_shape(product)
        )
        self._apply_variants(rug, product)
        if not rug.variants:
            return
        self._apply_fields(rug, product)
        should_publish = product.should_publish is not False
        imported_rug = ImportedRug(
            rug=rug, image_names=product.image_names, should_publish=should_publish
        )
        db.session.add_all([rug, imported_rug])
        detail = f"{rug.variant_count} {'size' if rug.variant_count == 1 else 'sizes'}. "
        self._add_entry(Outcome.CREATED, product, rug.name, detail + _describe_missing(rug))

    def _update_rug(
        self, product: ProductRecord, rug: Rug, imported_rug: ImportedRug | None
    ) -> None:
        if problem := _find_shape_change_problem(rug, product.shape):
            self._add_entry(
                Outcome.REFUSED, product, rug.name, f"{problem} Change its sizes first."
            )
            return
        changes = apply_values(rug, {"shape": product.shape})
        if changes and rug.image_key and not self._options.is_dry_run:
            set_body_box(rug, rug.body_box)
        changes += self._apply_fields(rug, product) + self._apply_variants(rug, product)

        imported_rug = imported_rug or ImportedRug(rug=rug, image_names=[], should_publish=False)
        pending_values = {
            "image_names": product.image_names,
            "should_publish": None if rug.published_at else product.should_publish,
        }
        if pending_changes := apply_values(imported_rug, pending_values):
            db.session.add(imported_rug)
        changes += pending_changes + _apply_publication(rug, product.should_publish, imported_rug)

        detail = (f"Changes: {', '.join(changes)}. " if changes else "") + _describe_missing(rug)
        self._add_entry(
            Outcome.CHANGED if changes else Outcome.UNCHANGED, product, rug.name, detail
        )

    def _apply_fields(self, rug: Rug, product: ProductRecord) -> list[str]:
        # An export loses a description's line breaks and spacing, which is not a change.
        exported_description = convert_html_to_text(convert_text_to_html(rug.description or ""))
        values = {
            "name": product.name,
            "description": None
            if product.description == exported_description
            else product.description,
            "origin": product.origin,
            "care_notes": product.care_notes,
            "knots_per_sq_in": product.knots_per_sq_in,
            "materials": product.materials,
            "style_category_ids": self._resolve_categories(product),
        }
        return apply_values(rug, values)

    def _apply_variants(self, rug: Rug, product: ProductRecord) -> list[str]:
        importer = VariantImporter(
            self._used_skus,
            self._default_lead_time_weeks,
            should_update_stock=self._options.should_update_stock,
        )
        changes = []
        for record in product.variants:
            try:
                changes += importer.apply_record(rug, record)
            except InvalidCellError as error:
                self._report.add_entry(Outcome.REFUSED, record.row_number, rug.name, str(error))
        refresh_variant_summary(rug)
        return changes

    def _resolve_categories(self, product: ProductRecord) -> list[str]:
        for name in product.category_names:
            if (slug := slugify(name)) and slug not in self._category_ids:
                db.session.add(Category(id=slug, name=name, sort_order=len(self._category_ids)))
                self._category_ids[slug] = slug
        slugs = map(slugify, product.category_names or product.tags)
        return list(dict.fromkeys(filter(None, map(self._category_ids.get, slugs))))

    def _add_entry(self, outcome: Outcome, product: ProductRecord, name: str, detail: str) -> None:
        self._report.add_entry(outcome, product.row_number, name, detail.strip())


def _infer_shape(product: ProductRecord) -> Shape:
    shapes = Counter(variant.size.shape for variant in product.variants if variant.size)
    if len(shapes) > 1:
        # A rectangular rug can have square sizes, but not the reverse.
        shapes[Shape.RECTANGLE] += shapes.pop(Shape.SQUARE, 0)
    return shapes.most_common(1)[0][0] if shapes else Shape.RECTANGLE


def _find_shape_change_problem(rug: Rug, shape: Shape | None) -> str | None:
    if shape is None or shape is rug.shape:
        return None
    problems = (
        find_shape_problem(shape, RugSize(variant.width_cm, variant.length_cm, shape))
        for variant in rug.variants
        if variant.active
    )
    return next(filter(None, problems), None)


def _apply_publication(
    rug: Rug, should_publish: bool | None, imported_rug: ImportedRug
) -> list[str]:
    if should_publish is False and rug.active:
        rug.active = False
        return ["retired"]
    if (
        (should_publish or imported_rug.is_awaiting_sale)
        and not rug.active
        and not list_missing_requirements(rug)
    ):
        publish_rug(rug)
        return ["put on sale"]
    return []


def _describe_missing(rug: Rug) -> str:
    missing_requirements = list_missing_requirements(rug)
    return (
        f"Not for sale until it has {', '.join(missing_requirements)}."
        if missing_requirements
        else ""
    )
