"""Template filters of the back office."""

from collections.abc import Sequence
from datetime import UTC, date, datetime

from kargha.catalog.lookup import build_share_url
from kargha.catalog.sizes import format_size_cm, format_size_feet
from kargha.core.money import format_dollars
from kargha.media.clips import build_clip_url
from kargha.media.renditions import Rendition
from kargha.media.urls import build_image_url, build_signed_image_url


def format_label(identifier: str) -> str:
    """Turn an enum value or column name such as "living_room" into "Living room"."""
    return identifier.replace("_", " ").capitalize()


def format_list(items: Sequence[str]) -> str:
    """Turn ["a", "b", "c"] into "a, b and c"."""
    *leading_items, last_item = items
    return f"{', '.join(leading_items)} and {last_item}" if leading_items else last_item


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime) -> str:
    utc_time = value.astimezone(UTC)
    return f"{format_date(utc_time)}, {utc_time:%H:%M} UTC"


TEMPLATE_FILTERS = {
    "date": format_date,
    "dollars": format_dollars,
    "label": format_label,
    "prose_list": format_list,
    "time": format_time,
}

TEMPLATE_GLOBALS = {
    "Rendition": Rendition,
    "build_clip_url": build_clip_url,
    "build_image_url": build_image_url,
    "build_share_url": build_share_url,
    "build_signed_image_url": build_signed_image_url,
    "format_size_cm": format_size_cm,
    "format_size_feet": format_size_feet,
}
