"""Runs the tasks that the code under test put on the real Redis queues."""

from kargha.core.database import db
from kargha.core.task_queue import Queue, get_celery_app


def take_queued_tasks():
    """Empty the queues and return a (name, arguments) pair for each task."""
    tasks = []
    with get_celery_app().connection_for_read() as connection:
        for queue in Queue:
            while message := connection.default_channel.basic_get(queue.value, no_ack=True):
                tasks.append((message.headers["task"], message.decode()[0]))
    return tasks


def run_task(name, *arguments):
    celery_app = get_celery_app()
    celery_app.loader.import_default_modules()
    celery_app.tasks[name].apply(arguments, throw=True)
    db.session.expire_all()


def run_queued_tasks():
    """Run queued tasks, and those that they enqueue, until the queues are empty."""
    while tasks := take_queued_tasks():
        for name, arguments in tasks:
            run_task(name, *arguments)
