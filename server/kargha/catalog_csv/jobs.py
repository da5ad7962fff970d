"""Imports from the back office, which a worker previews and then applies."""

import logging
import os
import shutil
from datetime import timedelta
from pathlib import Path
from typing import IO

from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import OperationalError

from kargha.accounts.audit import record_audit_entry
from kargha.accounts.models import User
from kargha.catalog_csv.importer import IMPORT_LOCK_KEY, ImportOptions, import_catalog
from kargha.catalog_csv.models import RUNNING_STATUSES, CatalogImport, ImportStatus
from kargha.catalog_csv.reader import UnreadableFileError, validate_file_size
from kargha.core.database import db, get_current_time
from kargha.core.task_queue import Queue, enqueue_task, enqueue_task_after_commit
from kargha.media.store import get_media_store

logger = logging.getLogger(__name__)

RUN_TASK_NAME = "catalog_csv.run_import"
IMPORT_RETENTION = timedelta(days=7)


def start_import(
    user: User, file_name: str, stream: IO[bytes], *, should_update_stock: bool
) -> CatalogImport:
    validate_file_size(stream.seek(0, os.SEEK_END))
    stream.seek(0)

    def write_file(path: Path) -> None:
        with path.open("wb") as output:
            shutil.copyfileobj(stream, output)

    job = CatalogImport(
        user=user,
        file_name=file_name,
        file_key=get_media_store().save_original(write_file, is_private=True),
        should_update_stock=should_update_stock,
    )
    db.session.add(job)
    db.session.flush()
    enqueue_task_after_commit(RUN_TASK_NAME, job.id, queue=Queue.RENDERING)
    db.session.commit()
    return job


def confirm_import(user: User, job_id: int) -> None:
    """Apply a previewed import. Confirming it again does nothing."""
    db.session.execute(
        update(CatalogImport)
        .where(CatalogImport.id == job_id, CatalogImport.status == ImportStatus.READY)
        .values(status=ImportStatus.APPLYING, progress_pct=0, user_id=user.id)
    )
    enqueue_task_after_commit(RUN_TASK_NAME, job_id, queue=Queue.RENDERING)
    db.session.commit()


def run_import(job_id: int) -> None:
    """The status commits with the changes, so an interrupted run leaves a job for the sweep."""
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
        return
    job = db.session.get(CatalogImport, job_id)
    if job is None or job.status not in RUNNING_STATUSES:
        return
    try:
        _run_job(job)
    except OperationalError:
        raise
    except UnreadableFileError as error:
        _record_failure(job, error.message)
    except Exception:
        # Without this, the sweep would repeat the failing import for ever.
        logger.exception("catalog import %d failed", job_id)
        _record_failure(job, "The import failed and changed nothing. Upload the file again.")
    db.session.commit()


def enqueue_unfinished_imports() -> None:
    statement = select(CatalogImport.id).where(CatalogImport.status.in_(RUNNING_STATUSES))
    for job_id in db.session.scalars(statement):
        enqueue_task(RUN_TASK_NAME, job_id, queue=Queue.RENDERING)


def delete_old_imports() -> None:
    file_keys = db.session.scalars(
        delete(CatalogImport)
        .where(
            CatalogImport.created_at < get_current_time() - IMPORT_RETENTION,
            CatalogImport.status.not_in(RUNNING_STATUSES),
        )
        .returning(CatalogImport.file_key)
    ).all()
    db.session.commit()
    for file_key in file_keys:
        get_media_store().delete(file_key)


def _run_job(job: CatalogImport) -> None:
    job_id, is_dry_run = job.id, job.status is ImportStatus.CHECKING
    report = import_catalog(
        get_media_store().get_original_path(job.file_key).read_bytes(),
        ImportOptions(is_dry_run=is_dry_run, should_update_stock=job.should_update_stock),
        lambda fraction: _save_progress(job_id, fraction),
    )
    job.report_json = report.model_dump(mode="json")
    job.status = ImportStatus.READY if is_dry_run else ImportStatus.APPLIED
    if not is_dry_run:
        record_audit_entry(
            job.user, "import", "product_file", job.file_name, job.report_json["counts"]
        )


def _save_progress(job_id: int, fraction: float) -> None:
    """Use another connection, since the import's transaction is invisible until it ends."""
    with db.engine.begin() as connection:
        statement = update(CatalogImport).where(CatalogImport.id == job_id)
        connection.execute(statement.values(progress_pct=int(fraction * 100)))


def _record_failure(job: CatalogImport, message: str) -> None:
    db.session.rollback()
    job.status = ImportStatus.FAILED
    job.failure_message = message
