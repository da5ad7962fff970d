"""Applying a staff member's edit of one rug and its sizes. Nothing here commits."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import select

from kargha.catalog.colors import get_color_family
from kargha.catalog.enums import ColorFamily, Material, Shape
from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.rugs import (
    find_unused_slug,
    publish_rug,
    refresh_variant_summary,
    set_body_box,
)
from kargha.catalog.stock import lock_variants
from kargha.core.database import db
from kargha.core.errors import ConflictError

Value = TypeVar("Value")


@dataclass(frozen=True)
class RugFields:
    name: str
    description: str
    shape: Shape
    materials: list[Material]
    style_category_ids: list[str]
    knots_per_sq_in: int | None
    origin: str
    care_notes: str
    featured_rank: int
    # None uses the family measured from the image.
    color_family_override: ColorFamily | None


@dataclass(frozen=True)
class VariantFields:
    # None adds a variant.
    variant_id: int | None
    sku: str
    width_cm: int
    length_cm: int
    price_cents: int
    stock: int
    # The stock that the form showed, which tells an edit from a value that orders have outdated.
    displayed_stock: int | None
    lead_time_weeks: int
    active: bool


class StaleStockError(ConflictError):
    code = "stale_stock"


def update_rug(rug: Rug, fields: RugFields, variant_edits: Sequence[VariantFields]) -> None:
    """Also creates the rug when it is new. The slug never changes, so shared links keep working."""
    with db.session.no_autoflush:
        lock_variants(variant.id for variant in rug.variants)
        rug.slug = rug.slug or find_unused_slug(fields.name)
        _apply_rug_fields(rug, fields)
        for edit in variant_edits:
            _apply_variant_edit(rug, edit)
        _validate_variants_are_distinct(rug)
        refresh_variant_summary(rug)
        if rug.active:
            # Refuses an edit that removes something which a rug for sale must have.
            publish_rug(rug)
    db.session.add(rug)
    db.session.flush()


def _apply_rug_fields(rug: Rug, fields: RugFields) -> None:
    has_shape_changed = rug.shape != fields.shape
    rug.name = fields.name
    rug.description = fields.description
    rug.shape = fields.shape
    rug.materials = _keep_order(rug.materials or [], fields.materials)
    rug.style_category_ids = _keep_order(rug.style_category_ids or [], fields.style_category_ids)
    rug.knots_per_sq_in = fields.knots_per_sq_in
    rug.origin = fields.origin
    rug.care_notes = fields.care_notes
    rug.featured_rank = fields.featured_rank
    rug.is_color_family_overridden = fields.color_family_override is not None
    rug.color_family = fields.color_family_override or get_color_family(rug.colors or [])
    if has_shape_changed and rug.image_key:
        set_body_box(rug, rug.body_box)


def _keep_order(previous_values: list[Value], chosen_values: list[Value]) -> list[Value]:
    """The first material and category are the main ones, and check boxes carry no order."""
    return [
        value for value in dict.fromkeys(previous_values + chosen_values) if value in chosen_values
    ]


def _apply_variant_edit(rug: Rug, edit: VariantFields) -> None:
    if edit.variant_id is None:
        variant = RugVariant(stock=edit.stock)
        rug.variants.append(variant)
    else:
        variant = _get_variant(rug, edit.variant_id)
        _apply_stock_edit(variant, edit)
    variant.sku = edit.sku
    variant.width_cm = edit.width_cm
    variant.length_cm = edit.length_cm
    variant.price_cents = edit.price_cents
    variant.lead_time_weeks = edit.lead_time_weeks
    variant.active = edit.active


def _get_variant(rug: Rug, variant_id: int) -> RugVariant:
    for variant in rug.variants:
        if variant.id == variant_id:
            return variant
    raise ConflictError(f"{rug.name} has no size with the id {variant_id}. Reload the page.")


def _apply_stock_edit(locked_variant: RugVariant, edit: VariantFields) -> None:
    if edit.stock == edit.displayed_stock:
        return
    if locked_variant.stock != edit.displayed_stock:
        raise StaleStockError(
            f"The stock of {locked_variant.sku} changed to {locked_variant.stock} while you were "
            "editing. Check the count and save again."
        )
    locked_variant.stock = edit.stock


def _validate_variants_are_distinct(rug: Rug) -> None:
    """Also covers variants that were added after the form was loaded."""
    sizes = Counter(f"{variant.width_cm} × {variant.length_cm} cm" for variant in rug.variants)
    skus = Counter(variant.sku for variant in rug.variants)
    for label, counts in (("size", sizes), ("SKU", skus)):
        if repeated_values := [value for value, count in counts.items() if count > 1]:
            raise ConflictError(f"Two rows have the same {label}: {repeated_values[0]}.")
    other_variant = db.session.scalar(
        select(RugVariant).where(
            RugVariant.sku.in_(skus), RugVariant.rug_id.is_distinct_from(rug.id)
        )
    )
    if other_variant is not None:
        raise ConflictError(f"The SKU {other_variant.sku} belongs to {other_variant.rug.name}.")
