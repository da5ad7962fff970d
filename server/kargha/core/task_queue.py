"""Celery set-up, and enqueueing tasks by name once their transaction has committed."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any, cast

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from sqlalchemy import event
from sqlalchemy.orm import Session

from kargha.core.database import db
from kargha.core.settings import Settings

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 1
PENDING_TASKS_KEY = "pending_tasks"


class Queue(StrEnum):
    DEFAULT = "default"
    # CPU-heavy work has its own queue, so that a sign-in code never waits behind it.
    RENDERING = "rendering"


@dataclass(frozen=True)
class PendingTask:
    name: str
    arguments: tuple[object, ...]
    queue: Queue


def init_task_queue(
    app: Flask, settings: Settings, task_modules: Sequence[str], schedule: Mapping[str, timedelta]
) -> None:
    """`schedule` maps the name of each periodic task to its interval."""

    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(
        app.name, task_cls=FlaskTask, broker=settings.redis_url, include=list(task_modules)
    )
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": _get_expiry_options(interval)}
            for name, interval in schedule.items()
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def get_celery_app() -> Celery:
    return cast(Celery, current_app.extensions["celery"])


def enqueue_task(name: str, *arguments: object, queue: Queue = Queue.DEFAULT) -> None:
    """Enqueue now. A Redis outage drops the task, so its state must be one that a sweep finds."""
    try:
        get_celery_app().send_task(
            name, arguments, queue=queue.value, retry=False, argsrepr="(hidden)"
        )
    except OperationalError as error:
        logger.warning("could not enqueue task %s: %s", name, error)


def enqueue_task_after_commit(name: str, *arguments: object, queue: Queue = Queue.DEFAULT) -> None:
    """Enqueue when the current transaction commits; do nothing if it rolls back."""
    db.session.info.setdefault(PENDING_TASKS_KEY, []).append(PendingTask(name, arguments, queue))


@event.listens_for(db.session, "after_commit")
def _enqueue_pending_tasks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for task in session.info.pop(PENDING_TASKS_KEY, []):
        enqueue_task(task.name, *task.arguments, queue=task.queue)


@event.listens_for(db.session, "after_rollback")
def _discard_pending_tasks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(PENDING_TASKS_KEY, None)


def _get_expiry_options(interval: timedelta) -> dict[str, Any]:
    # Runs that were missed while no worker was up must not pile up in the queue.
    return {"expires": interval.total_seconds()}
