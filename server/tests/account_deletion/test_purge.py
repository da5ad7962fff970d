import subprocess
import sys

import pytest
from sqlalchemy import func, select

from dev.settings import SERVER_DIRECTORY, build_environment
from kargha.accounts.users import find_user
from kargha.catalog.models import Rug
from kargha.core.database import db
from kargha.orders.enums import OrderStatus
from tests.account_deletion.history import (
    PERSONAL_VALUES,
    create_history,
    find_stored_values,
    set_deletion_age,
)
from tests.factories.accounts import create_customer
from tests.factories.reviews import create_review
from tests.support.media import list_media_files
from tests.support.sign_in import sign_in
from tests.support.tasks import run_queued_tasks, run_task, take_queued_tasks

# Runs a purge on the production entry point, and kills its own process just before the commit.
KILLED_PURGE_SCRIPT = """
import os, signal, sys
from sqlalchemy import event
from kargha.account_deletion.purge import purge_account
from kargha.core.database import db
from kargha.worker import flask_app

event.listen(db.session, "before_commit", lambda _: os.kill(os.getpid(), signal.SIGKILL))
with flask_app.app_context():
    purge_account(int(sys.argv[1]))
"""


@pytest.fixture
def order(shopper, mocks):
    """The delivered order of a customer whose grace period has ended."""
    order = create_history(shopper, mocks)
    set_deletion_age(shopper.user, 14)
    return order


def run_scheduled_purge():
    run_task("account_deletion.enqueue_due_purges")
    run_queued_tasks()


def test_no_table_holds_personal_data_after_a_purge(shopper, order):
    values = [*PERSONAL_VALUES, shopper.user.email]
    assert {value for _, value in find_stored_values(values)} == set(values)

    run_scheduled_purge()

    assert find_stored_values(values) == set()


def test_no_row_refers_to_the_customer_after_a_purge(shopper, order):
    user_id = shopper.user.id

    run_scheduled_purge()

    assert [
        table.name
        for table in db.metadata.sorted_tables
        if "user_id" in table.c
        and db.session.scalar(select(func.count()).where(table.c.user_id == user_id))
    ] == []


def test_media_directory_holds_no_photo_after_a_purge(order):
    assert len(list_media_files()) == 4

    run_scheduled_purge()

    assert list_media_files() == []


def test_order_keeps_its_totals(order):
    def get_tax_record():
        return order.total_cents, order.received_cents, order.tax_cents, len(order.lines)

    expected_record = get_tax_record()

    run_scheduled_purge()

    assert (order.user_id, order.status) == (None, OrderStatus.DELIVERED)
    assert get_tax_record() == expected_record


def test_rating_counts_only_the_remaining_reviews(order):
    rug = db.session.get_one(Rug, order.lines[0].rug_id)
    create_review(rug=rug, stars=5)

    run_scheduled_purge()

    assert (rug.rating_avg, rug.rating_count) == (5, 1)


def test_same_email_gets_a_new_empty_account(client, mocks, shopper, order):
    email, previous_id = shopper.user.email, shopper.user.id
    run_scheduled_purge()

    result = sign_in(client, mocks, email)

    headers = {"Authorization": f"Bearer {result['token']}"}
    assert result["user"]["id"] != str(previous_id)
    assert client.get(f"/orders/{order.id}", headers=headers).status_code == 404
    for path in ("/orders", "/addresses", "/cart", "/wishlist"):
        assert client.get(path, headers=headers).json["items"] == []
    assert client.get("/account", headers=shopper.headers).status_code == 401


def test_killed_purge_is_completed_by_the_next_run(shopper, order, settings):
    email = shopper.user.email
    command = [sys.executable, "-c", KILLED_PURGE_SCRIPT, str(shopper.user.id)]
    process = subprocess.run(command, cwd=SERVER_DIRECTORY, env=build_environment(settings))
    assert process.returncode == -9
    assert find_user(email) is not None

    run_scheduled_purge()

    assert find_stored_values([*PERSONAL_VALUES, email]) == set()
    assert list_media_files() == []


def test_account_within_its_grace_period_is_kept(app):
    customer = create_customer()
    set_deletion_age(customer, 13)

    run_scheduled_purge()

    assert find_user(customer.email) is not None


def test_queued_purge_skips_an_account_that_is_no_longer_due(app):
    customer = create_customer()
    set_deletion_age(customer, 14)
    run_task("account_deletion.enqueue_due_purges")
    [(name, arguments)] = take_queued_tasks()
    set_deletion_age(customer, 0)

    run_task(name, *arguments)

    assert find_user(customer.email) is not None
