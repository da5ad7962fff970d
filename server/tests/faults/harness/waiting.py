import time

from kargha.core.database import db

# Only a failing test waits this long, so the limit can allow for a busy machine.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"timed out waiting until {description}"
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_status(order, expected_status):
    def has_status():
        db.session.rollback()
        return order.status == expected_status

    wait_until(has_status, f"order {order.id} is {expected_status}")


def wait_for_email(mocks, user):
    """Return the user's newest email."""
    wait_until(lambda: mocks.inbox.list_messages(user.email), f"user {user.id} has an email")
    return mocks.inbox.list_messages(user.email)[0]
