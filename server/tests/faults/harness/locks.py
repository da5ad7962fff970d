from contextlib import contextmanager

from sqlalchemy import text

from kargha.core.database import db
from tests.faults.harness.waiting import wait_until

COUNT_WAITERS = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted "
    "AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@contextmanager
def block_writes(model):
    """Stop any transaction at its first write to `model`, so that a test can interrupt it there.

    Yields a function that waits until a transaction is stopped.
    """
    db.session.commit()
    with db.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))
        yield lambda: wait_for_blocked_transaction(connection)


def wait_for_blocked_transaction(connection):
    """Wait until another transaction waits for a lock that `connection` holds."""
    wait_until(lambda: connection.scalar(COUNT_WAITERS) > 0, "a transaction is blocked")
