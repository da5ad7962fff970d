"""Runs the mock servers in background threads."""

import secrets
import socket
from contextlib import suppress
from threading import Thread
from typing import Self

from aiosmtpd.controller import Controller
from werkzeug.serving import make_server

from dev.mocks.app import create_mock_app
from dev.mocks.faults import FaultRegistry
from dev.mocks.mail import Inbox
from dev.mocks.push import PushService
from dev.mocks.shopify.shop import MockShop

SMTP_START_TIMEOUT_SECONDS = 30

# Below the ephemeral range, from which a client connection could take a port before it is bound.
CANDIDATE_PORTS = range(10_000, 32_000, 2)


def find_free_port(host: str) -> int:
    """The port after the returned one is free too, because a stack uses it for SMTP."""
    while True:
        port = secrets.choice(CANDIDATE_PORTS)
        with (
            suppress(OSError),
            socket.create_server((host, port)),
            socket.create_server((host, port + 1)),
        ):
            return port


class MockServers:
    """A context manager that serves HTTP and SMTP."""

    def __init__(
        self, api_url: str, host: str, port: int, smtp_port: int, shop: MockShop | None = None
    ) -> None:
        self.faults = FaultRegistry()
        self.inbox = Inbox(self.faults)
        self.push = PushService()
        self.shop = shop or MockShop()
        self.app = create_mock_app(api_url, self.inbox, self.push, self.shop, self.faults)

        self._http_server = make_server(host, port, self.app, threaded=True)
        self.url = f"http://{host}:{port}"
        self.push_url = f"{self.url}/expo"
        self._smtp_controller = Controller(
            self.inbox,
            hostname=host,
            port=smtp_port,
            server_hostname="localhost",
            ready_timeout=SMTP_START_TIMEOUT_SECONDS,
        )

    def __enter__(self) -> Self:
        self._smtp_controller.start()
        Thread(target=self._http_server.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._http_server.shutdown()
        self._smtp_controller.stop()

    def reset(self) -> None:
        self.faults.clear()
        self.inbox.clear()
        self.push.clear()
        self.shop.reset()
