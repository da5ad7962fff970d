"""The production entry points as real processes, with a Redis server of their own.

They use the test's database through a proxy, so a test arranges and inspects rows as usual, and
can cut the processes off from PostgreSQL without disturbing it.
"""

import shutil
import socket
import sys
from contextlib import suppress

import httpx
from celery import Celery
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import make_url

from dev.mocks.server import find_free_port
from dev.settings import SERVER_DIRECTORY, build_environment
from kargha.core.database import db
from kargha.core.task_queue import Queue
from tests.faults.harness.process import ManagedProcess
from tests.faults.harness.proxy import TcpProxy
from tests.faults.harness.waiting import TIMEOUT_SECONDS, wait_until

HOST = "127.0.0.1"


class Cluster:
    def __init__(self, settings, directory):
        copy_release(directory)
        self._directory = directory
        api_port, redis_port = find_free_port(HOST), find_free_port(HOST)
        self.api_url = f"http://{HOST}:{api_port}"
        self.client = self.create_client()
        self.database_proxy = TcpProxy(redis_port + 1, _create_upstream_connector())

        redis_url = f"redis://{HOST}:{redis_port}"
        self._redis_client = Redis(HOST, redis_port, retry=Retry(NoBackoff(), 0))
        self._celery = Celery(broker=redis_url, set_as_current=False)
        database_url = make_url(settings.database_url).set(host=HOST, port=self.database_proxy.port)
        changes = {
            "public_url": self.api_url,
            "database_url": database_url.difference_update_query(["host"]).render_as_string(False),
            "redis_url": redis_url,
            "redis_key_prefix": "",
        }
        environment = build_environment(settings.model_copy(update=changes))

        def create_process(name, command, is_ready):
            return ManagedProcess(command, environment, directory / f"{name}.log", is_ready)

        redis = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        gunicorn = [sys.executable, "-m", "gunicorn", "kargha.wsgi:app", "--workers=2"]
        celery = [sys.executable, "-m", "celery", "--app=kargha.worker"]
        worker = [*celery, "worker", "--concurrency=2", "--without-mingle", "--without-gossip"]
        self.redis = create_process("redis", [*redis, "--dir", directory], self._is_redis_ready)
        self.api = create_process(
            "api", [*gunicorn, f"--bind={HOST}:{api_port}"], self._is_api_ready
        )
        self.worker = create_process(
            "worker", [*worker, f"--queues={','.join(Queue)}", "--loglevel=info"], lambda: True
        )
        self.scheduler = create_process(
            "scheduler", [*celery, "beat", f"--schedule={directory / 'schedule'}"], lambda: True
        )

    def create_client(self):
        return httpx.Client(base_url=self.api_url, timeout=TIMEOUT_SECONDS)

    def start(self):
        """Start whatever is not running, apart from the scheduler."""
        self.database_proxy.start()
        self.redis.start()
        self.worker.start()
        self.api.start()

    def stop(self):
        for process in (self.scheduler, self.api, self.worker, self.redis):
            process.kill()
        self.database_proxy.stop()
        self.client.close()

    def enqueue_task(self, name):
        """Enqueue a periodic task as the scheduler would, without waiting for its interval."""
        with self._celery.connection_for_write() as connection:
            self._celery.send_task(name, queue=Queue.DEFAULT.value, connection=connection)

    def wait_until_idle(self):
        """Wait until no task is queued or running. Celery keeps running ones in `unacked`."""
        keys = [*Queue, "unacked"]
        idle_observations = [False]

        def is_idle():
            # A task is in neither key for an instant, between leaving the queue and starting.
            idle_observations.append(not self._redis_client.exists(*keys))
            return all(idle_observations[-2:])

        wait_until(is_idle, "the worker is idle")

    def read_logs(self):
        return "".join((self._directory / name).read_text() for name in ("api.log", "worker.log"))

    def empty_redis(self):
        self._redis_client.flushall()

    def kill_worker(self):
        """Its running tasks are lost too: the broker would redeliver them only after an hour."""
        self.worker.kill()
        self._redis_client.delete("unacked", "unacked_index")

    def _is_redis_ready(self):
        with suppress(RedisError):
            return self._redis_client.ping()
        return False

    def _is_api_ready(self):
        with suppress(httpx.TransportError):
            return self.client.get("/health").is_success
        return False


def copy_release(directory):
    """Copy only what production needs, so that a dependency on dev/ would fail every test."""
    for name in ("kargha", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)


def _create_upstream_connector():
    """Connect to wherever the test's own connection goes, which may be a Unix socket."""
    with db.engine.connect() as connection:
        connection_info = connection.connection.dbapi_connection.info
        host, port = connection_info.host, connection_info.port

    def connect_upstream():
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{host}/.s.PGSQL.{port}")
        return upstream

    return connect_upstream
