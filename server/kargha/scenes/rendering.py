"""Loads a scene's and a rug's stored images for the compositor."""

from dataclasses import dataclass
from pathlib import Path
from typing import IO

from PIL import Image

from kargha.catalog.enums import Shape
from kargha.catalog.images import crop_texture
from kargha.catalog.models import RugVariant
from kargha.core.errors import NotFoundError
from kargha.media.store import get_media_store
from kargha.scenes.compositor import Room, RugCutout, composite_rug
from kargha.scenes.framing import Box, SceneRendition
from kargha.scenes.geometry import FloorPlane
from kargha.scenes.lighting import estimate_shading
from kargha.scenes.models import RoomScene

JPEG_QUALITY = 82


@dataclass(frozen=True)
class RoomSource:
    photo_path: Path
    floor_mask_path: Path | None
    shading_path: Path | None
    plane: FloorPlane


@dataclass(frozen=True)
class RenderJob:
    """Plain values, so that a thread without a session or application context can render."""

    room: RoomSource
    rug_image_path: Path
    body_box: Box
    shape: Shape
    size_cm: tuple[int, int]
    rendition: SceneRendition

    def render_picture(self) -> Image.Image:
        return composite_rug(load_room(self.room), self._load_rug(), self.rendition)

    def write_jpeg(self, output: Path | IO[bytes]) -> None:
        self.render_picture().save(output, "JPEG", quality=JPEG_QUALITY)

    def _load_rug(self) -> RugCutout:
        with Image.open(self.rug_image_path) as image:
            if image.has_transparency_data:
                return RugCutout(image.convert("RGBA"), self.body_box, *self.size_cm)
            # An opaque photo's backdrop cannot be told from its fringe, so both are cut off.
            body = crop_texture(image, self.body_box, self.shape)
            return RugCutout(body.convert("RGBA"), (0, 0, 1, 1), *self.size_cm)


def create_render_job(
    scene: RoomScene, variant: RugVariant, rendition: SceneRendition
) -> RenderJob:
    rug = variant.rug
    if rug.image_key is None:
        raise NotFoundError(f"rug {rug.id} has no image")
    get_path = get_media_store().get_original_path
    corners = tuple(tuple(point) for point in scene.floor_points)
    left, top, right, bottom = rug.body_box
    return RenderJob(
        room=RoomSource(
            photo_path=get_path(scene.photo_key),
            floor_mask_path=get_path(scene.floor_mask_key) if scene.floor_mask_key else None,
            shading_path=get_path(scene.shading_key) if scene.shading_key else None,
            plane=FloorPlane(corners, scene.floor_width_cm, scene.floor_depth_cm),
        ),
        rug_image_path=get_path(rug.image_key),
        body_box=(left, top, right, bottom),
        shape=rug.shape,
        size_cm=(variant.width_cm, variant.length_cm),
        rendition=rendition,
    )


def load_room(source: RoomSource) -> Room:
    """Not cached: a decoded room takes about 19 MB, and each picture is rendered only once."""
    photo = _load_image(source.photo_path, "RGB")
    if source.floor_mask_path:
        floor_mask = _load_image(source.floor_mask_path, "L")
    else:
        floor_mask = Image.new("L", photo.size, "white")
    if source.shading_path:
        shading = _load_image(source.shading_path, "RGB")
    else:
        shading = estimate_shading(photo, source.plane).resize(photo.size)
    return Room(photo, floor_mask, shading, source.plane)


def _load_image(path: Path, mode: str) -> Image.Image:
    with Image.open(path) as image:
        return image.convert(mode)
