"""Set-up for API processes, which serve many requests on one gevent loop."""

from gevent.socket import wait_read, wait_write
from psycopg2 import extensions


def enable_cooperative_queries() -> None:
    """Let other requests run while one waits for PostgreSQL; psycopg2 blocks by default."""
    extensions.set_wait_callback(_wait_for_connection)


def _wait_for_connection(connection: extensions.connection) -> None:
    # psycopg2.extras.wait_select does the same through select(), which costs more under gevent.
    while (state := connection.poll()) != extensions.POLL_OK:
        wait = wait_read if state == extensions.POLL_READ else wait_write
        wait(connection.fileno())
