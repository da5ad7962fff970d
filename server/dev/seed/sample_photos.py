"""Keys of sample review photos. A key names what to draw, so no file exists until it is read."""

import random
import re

from PIL import Image, ImageEnhance, ImageOps

from dev.rooms.seed import render_sample_photo
from kargha.catalog.models import RugVariant
from kargha.core.database import db

SAMPLE_PHOTO_KEY_PATTERN = re.compile(r"demo-photo-([0-9]{1,9})-([0-9]{1,3})-.+")
CROP_SCALE_RANGE = (0.68, 1.0)
BRIGHTNESS_RANGE = (0.86, 1.06)


def build_sample_photo_key(variant: RugVariant, photo_index: int) -> str:
    # The image key changes with the rug's image, because a key's files are cached forever.
    return f"demo-photo-{variant.id}-{photo_index}-{variant.rug.image_key}"


def render_photo_for_key(key: str) -> Image.Image | None:
    match = SAMPLE_PHOTO_KEY_PATTERN.fullmatch(key)
    if match is None:
        return None
    variant_id, photo_index = map(int, match.groups())
    variant = db.session.get(RugVariant, variant_id)
    if variant is None:
        return None
    photo = render_sample_photo(variant.rug, variant, photo_index)
    return vary_photo(photo, random.Random(key))


def vary_photo(photo: Image.Image, generator: random.Random) -> Image.Image:
    """Change the side, framing and exposure, because there are more photos than rooms."""
    if generator.random() < 0.5:
        photo = ImageOps.mirror(photo)
    scale = generator.uniform(*CROP_SCALE_RANGE)
    width, height = round(photo.width * scale), round(photo.height * scale)
    left = round((photo.width - width) * generator.random())
    top = round((photo.height - height) * generator.uniform(0.6, 1))
    cropped_photo = photo.crop((left, top, left + width, top + height))
    return ImageEnhance.Brightness(cropped_photo).enhance(generator.uniform(*BRIGHTNESS_RANGE))
