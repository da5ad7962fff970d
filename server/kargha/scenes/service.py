"""Creating, editing and previewing scenes, for the back office."""

import io
import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from PIL import Image

from kargha.catalog.enums import RoomType
from kargha.catalog.models import RugVariant
from kargha.core.database import db
from kargha.core.errors import InvalidInputError
from kargha.media.store import get_media_store
from kargha.media.uploads import save_image
from kargha.scenes.cache import delete_scene_files
from kargha.scenes.floor_validation import (
    MAX_FLOOR_SIDE_CM,
    MIN_FLOOR_SIDE_CM,
    find_floor_points_problem,
)
from kargha.scenes.framing import SceneRendition
from kargha.scenes.models import RoomScene
from kargha.scenes.rendering import create_render_job

MAX_NAME_LENGTH = 80
MAX_SORT_ORDER = 1_000_000
MIN_PHOTO_SIDE_PX = 600
ASPECT_RATIO_TOLERANCE = 0.01


@dataclass(frozen=True)
class SceneFields:
    name: str
    room_type: RoomType
    floor_points: Sequence[Sequence[float]]
    floor_width_cm: int
    floor_depth_cm: int
    sort_order: int = 0
    active: bool = True


@dataclass(frozen=True)
class SceneImages:
    """Images to store. In an update, None keeps the present one."""

    photo: Image.Image | None = None
    floor_mask: Image.Image | None = None
    shading: Image.Image | None = None
    should_remove_floor_mask: bool = False
    should_remove_shading: bool = False


def create_scene(fields: SceneFields, images: SceneImages) -> RoomScene:
    _validate_scene(fields, images, images.photo.size if images.photo else None)
    scene = RoomScene()
    _apply_changes(scene, fields, images)
    db.session.add(scene)
    db.session.commit()
    return scene


def update_scene(scene: RoomScene, fields: SceneFields, images: SceneImages) -> None:
    """A new photo also removes the mask and shading map, which describe the previous one."""
    _validate_scene(fields, images, images.photo.size if images.photo else _get_photo_size(scene))
    previous_keys, previous_hash = _get_image_keys(scene), scene.content_hash
    _apply_changes(scene, fields, images)
    db.session.commit()
    _delete_images(previous_keys - _get_image_keys(scene))
    if scene.content_hash != previous_hash or not scene.active:
        delete_scene_files(scene.id)


def delete_scene(scene: RoomScene) -> None:
    scene_id, image_keys = scene.id, _get_image_keys(scene)
    db.session.delete(scene)
    db.session.commit()
    _delete_images(image_keys)
    delete_scene_files(scene_id)


def render_scene_preview(scene: RoomScene, variant: RugVariant) -> bytes:
    """Return a JPEG that is not cached, so the scene may be inactive and the rug a draft."""
    job = create_render_job(scene, variant, SceneRendition.FULL_SCREEN)
    output = io.BytesIO()
    get_media_store().run_in_executor(job.write_jpeg, output)
    return output.getvalue()


def _validate_scene(
    fields: SceneFields, images: SceneImages, photo_size: tuple[int, int] | None
) -> None:
    problems = _find_field_problems(fields) | _find_image_problems(images, photo_size)
    if problems:
        raise InvalidInputError(problems)


def _find_field_problems(fields: SceneFields) -> dict[str, str]:
    problems = {}
    name = fields.name.strip()
    if not 1 <= len(name) <= MAX_NAME_LENGTH or not name.isprintable():
        problems["name"] = f"Enter a name of up to {MAX_NAME_LENGTH} characters."
    if floor_points_problem := find_floor_points_problem(fields.floor_points):
        problems["floorPoints"] = floor_points_problem
    sides_cm = {"floorWidthCm": fields.floor_width_cm, "floorDepthCm": fields.floor_depth_cm}
    for field_name, side_cm in sides_cm.items():
        if not MIN_FLOOR_SIDE_CM <= side_cm <= MAX_FLOOR_SIDE_CM:
            problems[field_name] = f"Enter {MIN_FLOOR_SIDE_CM} to {MAX_FLOOR_SIDE_CM} cm."
    if not 0 <= fields.sort_order <= MAX_SORT_ORDER:
        problems["sortOrder"] = f"Enter a number from 0 to {MAX_SORT_ORDER:,}."
    return problems


def _find_image_problems(images: SceneImages, photo_size: tuple[int, int] | None) -> dict[str, str]:
    if photo_size is None:
        return {"photo": "Choose a photo of the room."}
    if min(photo_size) < MIN_PHOTO_SIDE_PX:
        return {"photo": f"The photo must be at least {MIN_PHOTO_SIDE_PX} pixels on each side."}
    width, height = photo_size
    return {
        field_name: f"The image must have the photo's proportions ({width} × {height})."
        for field_name, layer in {"floorMask": images.floor_mask, "shading": images.shading}.items()
        if layer
        and not math.isclose(
            layer.width / layer.height, width / height, rel_tol=ASPECT_RATIO_TOLERANCE
        )
    }


def _apply_changes(scene: RoomScene, fields: SceneFields, images: SceneImages) -> None:
    scene.name = fields.name.strip()
    scene.room_type = fields.room_type
    scene.floor_points = [[float(x), float(y)] for x, y in fields.floor_points]
    scene.floor_width_cm = fields.floor_width_cm
    scene.floor_depth_cm = fields.floor_depth_cm
    scene.sort_order = fields.sort_order
    scene.active = fields.active
    if images.photo:
        scene.photo_key = save_image(images.photo)
    if images.photo or images.should_remove_floor_mask:
        scene.floor_mask_key = None
    if images.photo or images.should_remove_shading:
        scene.shading_key = None
    if images.floor_mask:
        scene.floor_mask_key = _save_layer(images.floor_mask, "L")
    if images.shading:
        scene.shading_key = _save_layer(images.shading, "RGB")


def _save_layer(layer: Image.Image, mode: str) -> str:
    """Store without loss: JPEG's ringing would show along the furniture's outline."""
    return get_media_store().save_original(
        lambda path: layer.convert(mode).save(path, "PNG", compress_level=1)
    )


def _get_photo_size(scene: RoomScene) -> tuple[int, int]:
    with Image.open(get_media_store().get_original_path(scene.photo_key)) as photo:
        return photo.size


def _get_image_keys(scene: RoomScene) -> set[str]:
    return {key for key in (scene.photo_key, scene.floor_mask_key, scene.shading_key) if key}


def _delete_images(keys: Iterable[str]) -> None:
    for key in keys:
        get_media_store().delete(key)
