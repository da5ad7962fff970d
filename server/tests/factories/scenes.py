from PIL import Image

from kargha.catalog.enums import RoomType
from kargha.scenes.service import SceneFields, SceneImages, create_scene
from tests.factories.catalog import build_variant, create_rug
from tests.factories.images import create_image

PHOTO_SIZE = (600, 800)
FLOOR_COLOR = "#a08060"
FLOOR_POINTS = [[0.25, 0.5], [0.75, 0.5], [0.95, 0.9], [0.05, 0.9]]


def build_scene_fields(**fields):
    defaults = {
        "name": "Living room",
        "room_type": RoomType.LIVING_ROOM,
        "floor_points": FLOOR_POINTS,
        "floor_width_cm": 300,
        "floor_depth_cm": 240,
    }
    return SceneFields(**{**defaults, **fields})


def build_room_photo(size=PHOTO_SIZE):
    return Image.new("RGB", size, FLOOR_COLOR)


def create_room_scene(**fields):
    """A scene with a plain photo and neither a mask nor a shading map."""
    return create_scene(build_scene_fields(**fields), SceneImages(photo=build_room_photo()))


def create_renderable_rug(sizes_cm=((160, 230),), **fields):
    """A rug whose image is stored, so that pictures of it can be rendered."""
    variants = [build_variant(width_cm=width, length_cm=length) for width, length in sizes_cm]
    return create_rug(variants, image_key=create_image(), **fields)
