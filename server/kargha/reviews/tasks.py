from celery import shared_task

from kargha.reviews import photos


@shared_task(name="reviews.delete_abandoned_uploads")
def delete_abandoned_uploads() -> None:
    photos.delete_abandoned_uploads()
