"""An audit entry's `changes`, in words for staff."""

from collections.abc import Mapping
from textwrap import shorten
from typing import Any

from kargha.admin.formatting import format_label
from kargha.core.money import format_dollars

MAX_VALUE_LENGTH = 80
EMPTY_VALUES: tuple[object, ...] = (None, "", [])
# Columns that the server computes from others.
DERIVED_FIELDS = {
    "colors",
    "from_price_cents",
    "image_aspect_ratio",
    "image_placeholder",
    "is_color_family_overridden",
    "rating_avg",
    "rating_count",
    "size_band_mask",
    "texture_key",
    "variant_count",
}
# The labels of the columns whose values are media keys or coordinates.
OPAQUE_FIELD_LABELS = {
    "body_box": "Crop",
    "clip_keys": "Clips",
    "floor_points": "Floor",
    "hero_image_key": "Tile image",
    "image_key": "Image",
    "photo_keys": "Photos",
}
FIELD_LABELS = {
    "color_family": "Colour family",
    "featured_rank": "Featured position",
    "is_staff": "Staff access",
    "related_category_ids": "Related categories",
    "sort_order": "Position",
    "style_category_ids": "Categories",
}


def describe_changes(changes: Mapping[str, Any]) -> list[tuple[str, str]]:
    """Return (label, text) pairs. A change is a new value, or a mapping with "from" and "to"."""
    descriptions = []
    for name, change in changes.items():
        old_value, new_value = _split_change(change)
        if name in DERIVED_FIELDS or (old_value in EMPTY_VALUES and new_value in EMPTY_VALUES):
            continue
        if name in OPAQUE_FIELD_LABELS:
            descriptions.append((OPAQUE_FIELD_LABELS[name], "saved"))
            continue
        label = FIELD_LABELS.get(name) or format_label(name.removesuffix("_cents"))
        values = [new_value] if old_value is None else [old_value, new_value]
        descriptions.append((label, " → ".join(_format_value(name, value) for value in values)))
    return descriptions


def _split_change(change: object) -> tuple[object, object]:
    if isinstance(change, Mapping) and "to" in change:
        return change["from"], change["to"]
    return None, change


def _format_value(name: str, value: object) -> str:
    if value in EMPTY_VALUES:
        return "empty"
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, int) and name.endswith("_cents"):
        return format_dollars(value)
    text = ", ".join(map(str, value)) if isinstance(value, list) else str(value)
    return shorten(text, MAX_VALUE_LENGTH, placeholder="…")
