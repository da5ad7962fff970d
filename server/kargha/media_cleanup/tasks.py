import logging

from celery import shared_task

from kargha.media_cleanup import sweep

logger = logging.getLogger(__name__)


@shared_task(name="media_cleanup.delete_unreferenced_files")
def delete_unreferenced_files() -> None:
    logger.info("deleted %d unreferenced media files", sweep.delete_unreferenced_files())
