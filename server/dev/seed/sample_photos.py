"""Sample review photos. A key names what to draw, so no file exists until it is read."""

import random
import re

from PIL import Image, ImageEnhance, ImageOps

from kargha.catalog.models import RugVariant
from kargha.core.database import db
from kargha.scenes.framing import SceneRendition
from kargha.scenes.models import RoomScene
from kargha.scenes.placements import Placement, list_active_scenes, sort_scenes
from kargha.scenes.rendering import create_render_job

SAMPLE_PHOTO_KEY_PATTERN = re.compile(r"demo-photo-([0-9]{1,9})-([0-9]{1,3})-.+")
SAMPLE_RENDITIONS = (SceneRendition.GALLERY, SceneRendition.GALLERY, SceneRendition.CLOSE_UP)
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
    photo = render_sample_photo(variant, photo_index)
    return vary_photo(photo, random.Random(key))


def render_sample_photo(variant: RugVariant, photo_index: int) -> Image.Image:
    """Return a 4:5 picture of `variant` in a suitable room; `photo_index` varies room and crop."""
    scenes = [
        scene
        for scene in sort_scenes(list_active_scenes(), variant.rug.shape)
        if Placement(scene, variant.rug, variant).is_suited_room
    ]
    scene = db.session.get_one(RoomScene, scenes[photo_index % len(scenes)].id)
    rendition = SAMPLE_RENDITIONS[photo_index % len(SAMPLE_RENDITIONS)]
    return create_render_job(scene, variant, rendition).render_picture()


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
