"""Applying one row of a product file to a rug's variants."""

from kargha.catalog.models import Rug, RugVariant
from kargha.catalog.rugs import MAX_SKU_LENGTH, find_shape_problem
from kargha.catalog_csv.cells import InvalidCellError
from kargha.catalog_csv.changes import apply_values
from kargha.catalog_csv.records import VariantRecord


class VariantImporter:
    """Variants that the file does not list are left alone, and withdrawn ones stay withdrawn."""

    def __init__(
        self, used_skus: set[str], default_lead_time_weeks: int, *, should_update_stock: bool
    ) -> None:
        self._used_skus = used_skus
        self._default_lead_time_weeks = default_lead_time_weeks
        self._should_update_stock = should_update_stock
        self._row_numbers: dict[RugVariant, int] = {}

    def apply_record(self, rug: Rug, record: VariantRecord) -> list[str]:
        """Return what changed, or raise InvalidCellError without changing anything."""
        if record.size and (problem := find_shape_problem(rug.shape, record.size)):
            raise InvalidCellError(f"{problem} Give each shape its own handle.")
        variant = _find_variant(rug, record)
        if variant in self._row_numbers:
            raise InvalidCellError(f"Row {self._row_numbers[variant]} has the same size or SKU.")
        if variant is None:
            variant = self._add_variant(rug, record)
            changes = [f"new size {variant.width_cm} × {variant.length_cm} cm"]
        else:
            changes = self._update_variant(variant, record)
        self._row_numbers[variant] = record.row_number
        return changes

    def _add_variant(self, rug: Rug, record: VariantRecord) -> RugVariant:
        if record.size is None:
            raise InvalidCellError("The row has no rug size.")
        if record.price_cents is None:
            raise InvalidCellError("A new size needs a price.")
        width_cm, length_cm = record.size.width_cm, record.size.length_cm
        sku = record.sku or f"{rug.slug}-{width_cm}x{length_cm}".upper()[-MAX_SKU_LENGTH:]
        self._claim_sku(sku)
        variant = RugVariant(
            sku=sku,
            width_cm=width_cm,
            length_cm=length_cm,
            price_cents=record.price_cents,
            stock=record.stock or 0,
            lead_time_weeks=record.lead_time_weeks or self._default_lead_time_weeks,
            active=True,
        )
        rug.variants.append(variant)
        return variant

    def _update_variant(self, variant: RugVariant, record: VariantRecord) -> list[str]:
        if record.sku and record.sku != variant.sku:
            self._claim_sku(record.sku)
        values = {
            "sku": record.sku,
            "width_cm": record.size and record.size.width_cm,
            "length_cm": record.size and record.size.length_cm,
            "price_cents": record.price_cents,
            "stock": record.stock if self._should_update_stock else None,
            "lead_time_weeks": record.lead_time_weeks,
        }
        size = f"{variant.width_cm} × {variant.length_cm} cm"
        return [f"{size} {change}" for change in apply_values(variant, values)]

    def _claim_sku(self, sku: str) -> None:
        if sku in self._used_skus:
            raise InvalidCellError(f"The SKU {sku} belongs to another rug or size.")
        self._used_skus.add(sku)


def _find_variant(rug: Rug, record: VariantRecord) -> RugVariant | None:
    """Match by size, or else by SKU."""
    size = record.size and (record.size.width_cm, record.size.length_cm)
    same_size = (
        variant for variant in rug.variants if (variant.width_cm, variant.length_cm) == size
    )
    same_sku = (variant for variant in rug.variants if variant.sku == record.sku)
    return next(same_size, None) or next(same_sku, None)
