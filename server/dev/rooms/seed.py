"""The demo shop's rooms."""

import json
from pathlib import Path

from PIL import Image

from kargha.catalog.enums import RoomType
from kargha.scenes.service import SceneFields, SceneImages, create_scene

SCENES_DIRECTORY = Path(__file__).parent / "scenes"
SCENE_NAMES = {
    RoomType.LIVING_ROOM: "Living room",
    RoomType.BEDROOM: "Bedroom",
    RoomType.DINING_ROOM: "Dining room",
    RoomType.HALLWAY: "Hallway",
}


def seed_scenes() -> None:
    for sort_order, (room_type, name) in enumerate(SCENE_NAMES.items()):
        directory = SCENES_DIRECTORY / room_type
        calibration = json.loads((directory / "calibration.json").read_text())
        fields = SceneFields(name=name, room_type=room_type, sort_order=sort_order, **calibration)
        with (
            Image.open(directory / "photo.jpg") as photo,
            Image.open(directory / "floor-mask.png") as floor_mask,
            Image.open(directory / "shading.png") as shading,
        ):
            create_scene(fields, SceneImages(photo, floor_mask, shading))
