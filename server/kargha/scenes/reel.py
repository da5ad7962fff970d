"""The Reel's items, and the rendering of each clip once."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kargha.catalog.models import Rug
from kargha.core.database import db, get_current_time
from kargha.core.task_queue import Queue, enqueue_task_after_commit
from kargha.media.clips import build_clip_url
from kargha.media.store import create_file
from kargha.scenes.cache import (
    build_cache_url,
    delete_other_versions,
    get_cache_path,
    get_clip_name,
)
from kargha.scenes.clip_encoder import encode_clip
from kargha.scenes.framing import SceneRendition
from kargha.scenes.models import ClipRequest
from kargha.scenes.pictures import build_cover_photo_url, build_picture_url, get_or_create_picture
from kargha.scenes.placements import Placement, choose_placements, list_active_scenes
from kargha.scenes.schemas import ReelItem

RENDER_CLIP_TASK = "scenes.render_clip"
# A request whose task was lost or failed is enqueued again by the first shopper after this time.
CLIP_REQUEST_TIMEOUT = timedelta(minutes=10)


def prepare_reel(rug: Rug) -> list[ReelItem]:
    """Return staff clips and then one item for each scene, and enqueue the missing clips."""
    if not rug.active:
        return []
    placements = choose_placements(rug, list_active_scenes())
    scene_items = [_describe_scene_clip(placement) for placement in placements]
    items = [*_list_staff_clips(rug), *scene_items]
    missing_scene_ids = [
        placement.scene.id
        for placement, item in zip(placements, scene_items, strict=True)
        if item.video_url is None
    ]
    if missing_scene_ids:
        _request_clips(rug.id, missing_scene_ids)
    return items


def render_clip(rug_id: int, scene_id: int) -> None:
    rug = db.session.get(Rug, rug_id)
    placements = choose_placements(rug, list_active_scenes()) if rug and rug.active else []
    placement = next(
        (placement for placement in placements if placement.scene.id == scene_id), None
    )
    if placement is None:
        return
    clip_path = get_cache_path(get_clip_name(placement))
    picture_path = get_or_create_picture(placement, SceneRendition.FULL_SCREEN)

    # The row lock makes a duplicate task return at once instead of encoding beside this one.
    is_this_request = (ClipRequest.rug_id == rug_id) & (ClipRequest.scene_id == scene_id)
    claim = select(ClipRequest).where(is_this_request).with_for_update(skip_locked=True)
    if db.session.scalar(claim) is None:
        return
    create_file(clip_path, partial(encode_clip, picture_path))
    delete_other_versions(clip_path)
    db.session.execute(delete(ClipRequest).where(is_this_request))
    db.session.commit()


def _request_clips(rug_id: int, scene_ids: Sequence[int]) -> None:
    now = get_current_time()
    # Neither statement waits for the lock that a running task holds.
    expired_scene_ids = (
        select(ClipRequest.scene_id)
        .where(ClipRequest.rug_id == rug_id, ClipRequest.requested_at < now - CLIP_REQUEST_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    db.session.execute(
        delete(ClipRequest).where(
            ClipRequest.rug_id == rug_id, ClipRequest.scene_id.in_(expired_scene_ids)
        )
    )
    rows = [{"rug_id": rug_id, "scene_id": scene_id, "requested_at": now} for scene_id in scene_ids]
    new_requests = insert(ClipRequest).values(rows).on_conflict_do_nothing()
    for scene_id in db.session.scalars(new_requests.returning(ClipRequest.scene_id)):
        enqueue_task_after_commit(RENDER_CLIP_TASK, rug_id, scene_id, queue=Queue.RENDERING)
    db.session.commit()


def _list_staff_clips(rug: Rug) -> list[ReelItem]:
    return [
        ReelItem(
            id=f"clip-{key}",
            video_url=build_clip_url(key),
            picture_url=build_cover_photo_url(rug),
            is_visualization=False,
        )
        for key in rug.clip_keys
    ]


def _describe_scene_clip(placement: Placement) -> ReelItem:
    clip_name = get_clip_name(placement)
    return ReelItem(
        id=f"scene-{placement.scene.id}",
        video_url=build_cache_url(clip_name) if get_cache_path(clip_name).exists() else None,
        picture_url=build_picture_url(placement, SceneRendition.FULL_SCREEN),
        is_visualization=True,
        room_type=placement.scene.room_type,
        variant_id=placement.variant.id,
    )
