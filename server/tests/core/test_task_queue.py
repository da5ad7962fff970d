import pytest
from sqlalchemy import select

from kargha.core.database import db
from kargha.core.task_queue import enqueue_task_after_commit
from tests.support.tasks import take_queued_tasks


@pytest.fixture(autouse=True)
def open_transaction(app):
    db.session.execute(select(1))


def test_task_is_not_enqueued_before_the_commit():
    enqueue_task_after_commit("example.run", 7)

    assert take_queued_tasks() == []


def test_task_is_enqueued_by_the_commit():
    enqueue_task_after_commit("example.run", 7)

    db.session.commit()

    assert take_queued_tasks() == [("example.run", [7])]


def test_rollback_discards_the_task():
    enqueue_task_after_commit("example.run", 7)

    db.session.rollback()
    db.session.commit()

    assert take_queued_tasks() == []


def test_releasing_a_savepoint_does_not_enqueue_the_task():
    enqueue_task_after_commit("example.run", 7)

    db.session.begin_nested().commit()

    assert take_queued_tasks() == []


def test_rolling_back_a_savepoint_keeps_the_task():
    enqueue_task_after_commit("example.run", 7)

    db.session.begin_nested().rollback()
    db.session.commit()

    assert len(take_queued_tasks()) == 1
