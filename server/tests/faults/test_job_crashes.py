"""The worker is killed in the middle of an import or a purge, and the sweep finishes the job."""

import io

import pytest
from sqlalchemy import func, select

from kargha.accounts.models import DELETION_GRACE_PERIOD, AuditEntry, User
from kargha.catalog.models import Rug
from kargha.catalog_csv.jobs import confirm_import, start_import
from kargha.catalog_csv.models import ImportStatus
from kargha.core.database import db, get_current_time
from tests.factories.accounts import create_customer, create_staff_user
from tests.factories.product_files import build_product_file
from tests.factories.reviews import create_review
from tests.faults.harness.locks import block_writes
from tests.faults.harness.waiting import wait_until
from tests.support.tasks import run_queued_tasks

pytestmark = pytest.mark.slow


def count_rows(model):
    db.session.rollback()
    return db.session.scalar(select(func.count()).select_from(model))


def kill_worker_at_write(cluster, model, task_name):
    with block_writes(model) as wait_until_blocked:
        cluster.enqueue_task(task_name)
        wait_until_blocked()
        cluster.kill_worker()
    cluster.worker.start()


def test_import_completes_after_the_worker_is_killed(cluster):
    staff_user = create_staff_user()
    content = io.BytesIO(build_product_file(rug_count=600).encode())
    job = start_import(staff_user, "rugs.csv", content, should_update_stock=False)
    run_queued_tasks()
    confirm_import(staff_user, job.id)
    kill_worker_at_write(cluster, AuditEntry, "catalog_csv.enqueue_unfinished_imports")
    assert count_rows(Rug) == 0

    cluster.enqueue_task("catalog_csv.enqueue_unfinished_imports")

    wait_until(lambda: count_rows(Rug) > 0, "the import is applied")
    assert (count_rows(Rug), job.status) == (600, ImportStatus.APPLIED)


def test_purge_completes_after_the_worker_is_killed(cluster):
    customer = create_customer(deletion_requested_at=get_current_time() - DELETION_GRACE_PERIOD)
    order = create_review(customer).order_line.order
    kill_worker_at_write(cluster, User, "account_deletion.enqueue_due_purges")

    cluster.enqueue_task("account_deletion.enqueue_due_purges")

    wait_until(lambda: count_rows(User) == 0, "the account is purged")
    assert (order.address, order.total_cents) == (None, 49_410)
