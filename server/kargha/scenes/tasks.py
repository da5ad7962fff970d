import logging

from celery import shared_task

from kargha.scenes import cache, reel

logger = logging.getLogger(__name__)


@shared_task(name=reel.RENDER_CLIP_TASK)
def render_clip(rug_id: int, scene_id: int) -> None:
    reel.render_clip(rug_id, scene_id)


@shared_task(name="scenes.delete_stale_files")
def delete_stale_files() -> None:
    logger.info("deleted %d stale scene files", cache.delete_stale_files())
