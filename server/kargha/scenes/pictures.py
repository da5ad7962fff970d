"""Pictures of rugs in scenes: their URLs, and their files on first request."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from kargha.catalog.enums import RoomType
from kargha.catalog.models import Rug, RugVariant
from kargha.core.database import db
from kargha.core.errors import NotFoundError
from kargha.media.renditions import Rendition
from kargha.media.store import get_media_store
from kargha.media.urls import build_image_url
from kargha.scenes.cache import (
    build_cache_url,
    delete_other_versions,
    get_cache_path,
    get_clip_name,
    get_picture_name,
)
from kargha.scenes.framing import SceneRendition
from kargha.scenes.models import RoomScene
from kargha.scenes.placements import (
    Placement,
    choose_placements,
    list_active_scenes,
    sort_scenes,
)
from kargha.scenes.rendering import create_render_job
from kargha.scenes.schemas import ScenePicture, VariantScene


@dataclass(frozen=True)
class RugSceneMedia:
    # The room pictures, best first, and then one close-up.
    pictures: list[ScenePicture]
    # Only the clips that have been rendered.
    clip_urls: list[str]


def get_rug_scene_media(rug: Rug) -> RugSceneMedia:
    """Costs one SQL statement when `rug.variants` is loaded."""
    placements = choose_placements(rug, list_active_scenes()) if rug.active else []
    clip_names = map(get_clip_name, placements)
    return RugSceneMedia(
        pictures=_describe_gallery(placements),
        clip_urls=[build_cache_url(name) for name in clip_names if get_cache_path(name).exists()],
    )


def list_sample_rooms(variant_id: int) -> list[VariantScene]:
    """Every scene with the variant at exact size; those that suit and hold it come first."""
    variant = _get_variant_for_sale(variant_id)
    scenes = sort_scenes(list_active_scenes(), variant.rug.shape)
    placements = [Placement(scene, variant.rug, variant) for scene in scenes]
    placements.sort(
        key=lambda placement: (not placement.is_suited_room, not placement.is_inside_floor)
    )
    return [
        VariantScene(
            id=placement.scene.id,
            name=placement.scene.name,
            room_type=placement.scene.room_type,
            image_url=build_picture_url(placement, SceneRendition.FULL_SCREEN),
            is_fitting=placement.is_inside_floor,
        )
        for placement in placements
    ]


def build_picture_url(placement: Placement, rendition: SceneRendition) -> str:
    return build_cache_url(get_picture_name(placement, rendition))


def build_cover_photo_url(rug: Rug) -> str:
    """An image that fills a frame without a scene: the first staff photo, or the rug's body."""
    key = rug.photo_keys[0] if rug.photo_keys else str(rug.texture_key)
    return build_image_url(key, Rendition.GALLERY)


def get_placement(scene_id: int, variant_id: int) -> Placement:
    scene = next((scene for scene in list_active_scenes() if scene.id == scene_id), None)
    if scene is None:
        raise NotFoundError(f"no active scene has the id {scene_id}")
    variant = _get_variant_for_sale(variant_id)
    return Placement(scene, variant.rug, variant)


def get_or_create_picture(placement: Placement, rendition: SceneRendition) -> Path:
    """Ends the transaction, so that renders waiting for a thread hold no database connection."""
    path = get_cache_path(get_picture_name(placement, rendition))
    scene = db.session.get_one(RoomScene, placement.scene.id)
    job = create_render_job(scene, placement.variant, rendition)
    db.session.commit()
    get_media_store().get_or_create(path, job.write_jpeg)
    delete_other_versions(path)
    return path


def _get_variant_for_sale(variant_id: int) -> RugVariant:
    variant = db.session.scalar(
        select(RugVariant)
        .join(RugVariant.rug)
        .options(contains_eager(RugVariant.rug))
        .where(RugVariant.id == variant_id, RugVariant.active, Rug.active)
    )
    if variant is None:
        raise NotFoundError(f"no variant for sale has the id {variant_id}")
    return variant


def _describe_gallery(placements: list[Placement]) -> list[ScenePicture]:
    if not placements:
        return []
    room_pictures = [_describe_picture(room, SceneRendition.GALLERY) for room in placements]
    # A dining table would hide the pattern in a close-up.
    close_up = min(placements, key=lambda room: room.scene.room_type is RoomType.DINING_ROOM)
    return [*room_pictures, _describe_picture(close_up, SceneRendition.CLOSE_UP)]


def _describe_picture(placement: Placement, rendition: SceneRendition) -> ScenePicture:
    return ScenePicture(
        url=build_picture_url(placement, rendition),
        room_type=placement.scene.room_type,
        variant_id=placement.variant.id,
        width_cm=placement.variant.width_cm,
        length_cm=placement.variant.length_cm,
        is_close_up=rendition is SceneRendition.CLOSE_UP,
    )
