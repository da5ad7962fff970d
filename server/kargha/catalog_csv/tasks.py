from celery import shared_task

from kargha.catalog_csv import jobs


@shared_task(name=jobs.RUN_TASK_NAME)
def run_import(job_id: int) -> None:
    jobs.run_import(job_id)


@shared_task(name="catalog_csv.enqueue_unfinished_imports")
def enqueue_unfinished_imports() -> None:
    jobs.enqueue_unfinished_imports()


@shared_task(name="catalog_csv.delete_old_imports")
def delete_old_imports() -> None:
    jobs.delete_old_imports()
