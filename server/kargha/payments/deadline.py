import time

from kargha.payments.errors import GatewayUnavailableError

# The app abandons a request after 10 s. The remainder covers the database and the phone's network.
DEFAULT_TIMEOUT_SECONDS = 7.0


class Deadline:
    """A time limit shared by all the gateway calls and retries of one operation."""

    def __init__(self, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._expires_at = time.monotonic() + timeout_seconds

    def get_remaining_seconds(self) -> float:
        """Return a positive duration, or raise GatewayUnavailableError."""
        remaining_seconds = self._expires_at - time.monotonic()
        if remaining_seconds <= 0:
            raise GatewayUnavailableError(f"deadline of {self._timeout_seconds} s exceeded")
        return remaining_seconds

    def wait_before_retry(self, delay_seconds: float, reason: str) -> None:
        """Sleep, or raise GatewayUnavailableError at once if no time would be left to retry."""
        if time.monotonic() + delay_seconds >= self._expires_at:
            raise GatewayUnavailableError(
                f"{reason}; no retry fits in the deadline of {self._timeout_seconds} s"
            )
        time.sleep(delay_seconds)
