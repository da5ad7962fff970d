"""Runs the mock servers in background threads."""

import socket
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


def find_free_port(host: str) -> int:
    with socket.create_server((host, 0)) as listener:
        return int(listener.getsockname()[1])


class MockServers:
    """A context manager that serves HTTP and SMTP. A port of 0 selects a free one."""

    def __init__(
        self,
        api_url: str,
        host: str = "127.0.0.1",
        port: int = 0,
        smtp_port: int = 0,
        shop: MockShop | None = None,
    ) -> None:
        self.faults = FaultRegistry()
        self.inbox = Inbox(self.faults)
        self.push = PushService()
        self.shop = shop or MockShop()
        self.app = create_mock_app(api_url, self.inbox, self.push, self.shop, self.faults)

        self._http_server = make_server(host, port, self.app, threaded=True)
        self.url = f"http://{host}:{self._http_server.port}"
        self.push_url = f"{self.url}/expo"
        # aiosmtpd 1.4 connects to its configured port at start-up, so it cannot be given 0.
        self.smtp_port = smtp_port or find_free_port(host)
        self._smtp_controller = Controller(
            self.inbox,
            hostname=host,
            port=self.smtp_port,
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
