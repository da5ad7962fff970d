"""Keys of sample review photos. A key names what to draw, so no file exists until it is read."""

import re

from PIL import Image

from dev.rooms.seed import render_sample_photo
from kargha.catalog.models import RugVariant
from kargha.core.database import db

SAMPLE_PHOTO_KEY_PATTERN = re.compile(r"demo-photo-([0-9]{1,9})-([0-9]{1,3})-.+")


def build_sample_photo_key(variant: RugVariant, photo_index: int) -> str:
    # The image key changes with the rug's image, because a key's files are cached forever.
    return f"demo-photo-{variant.id}-{photo_index}-{variant.rug.image_key}"


def render_photo_for_key(key: str) -> Image.Image | None:
    match = SAMPLE_PHOTO_KEY_PATTERN.fullmatch(key)
    if match is None:
        return None
    variant_id, photo_index = map(int, match.groups())
    variant = db.session.get(RugVariant, variant_id)
    return render_sample_photo(variant.rug, variant, photo_index) if variant else None
