from collections.abc import Mapping

from kargha.core.database import Base
from kargha.core.money import format_dollars

FIELD_LABELS = {
    "knots_per_sq_in": "knot density",
    "price_cents": "price",
    "should_publish": "status",
    "sku": "SKU",
    "style_category_ids": "categories",
}


def apply_values(instance: Base, values: Mapping[str, object]) -> list[str]:
    """Set the attributes for which the file has a different value, and describe each change."""
    changes = []
    for name, value in values.items():
        previous_value = getattr(instance, name)
        if value is not None and value != [] and value != previous_value:
            setattr(instance, name, value)
            changes.append(_describe_change(name, previous_value, value))
    return changes


def _describe_change(name: str, previous_value: object, value: object) -> str:
    label = FIELD_LABELS.get(name, name.replace("_", " "))
    if type(previous_value) is not int or type(value) is not int:
        return label
    format_value = format_dollars if name == "price_cents" else str
    return f"{label} {format_value(previous_value)} → {format_value(value)}"
