"""The demo shop's rooms, and sample review photos made from them."""

import json
from pathlib import Path

from PIL import Image

from kargha.catalog.enums import RoomType
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.scenes.framing import SceneRendition
from kargha.scenes.models import RoomScene
from kargha.scenes.placements import Placement, list_active_scenes, sort_scenes
from kargha.scenes.rendering import create_render_job
from kargha.scenes.service import SceneFields, SceneImages, create_scene

SCENES_DIRECTORY = Path(__file__).parent / "scenes"
SCENE_NAMES = {
    RoomType.LIVING_ROOM: "Living room",
    RoomType.BEDROOM: "Bedroom",
    RoomType.DINING_ROOM: "Dining room",
    RoomType.HALLWAY: "Hallway",
}
SAMPLE_RENDITIONS = (SceneRendition.GALLERY, SceneRendition.GALLERY, SceneRendition.CLOSE_UP)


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


def render_sample_photo(rug: Rug, variant: RugVariant, index: int) -> Image.Image:
    """Return a 4:5 picture of variant in a room that suits it. index varies the room and crop."""
    scenes = [
        scene
        for scene in sort_scenes(list_active_scenes(), rug.shape)
        if Placement(scene, rug, variant).is_suited_room
    ]
    scene = db.session.get_one(RoomScene, scenes[index % len(scenes)].id)
    rendition = SAMPLE_RENDITIONS[index % len(SAMPLE_RENDITIONS)]
    return create_render_job(scene, variant, rendition).render_picture()
