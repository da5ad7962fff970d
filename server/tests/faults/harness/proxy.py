"""A loopback TCP proxy. Stopping it looks to its clients like a crash of the server behind it."""

import socket
from contextlib import suppress
from threading import Thread

BUFFER_SIZE = 65536
ACCEPT_TIMEOUT_SECONDS = 0.1


class TcpProxy:
    def __init__(self, port, connect_upstream):
        self.port = port
        self._connect_upstream = connect_upstream
        self._sockets = []
        self._accept_thread = None
        self._is_running = False

    def start(self):
        if self._is_running:
            return
        self._is_running = True
        listener = socket.create_server(("127.0.0.1", self.port))
        listener.settimeout(ACCEPT_TIMEOUT_SECONDS)
        self._accept_thread = Thread(target=self._accept_connections, args=(listener,), daemon=True)
        self._accept_thread.start()

    def stop(self):
        self._is_running = False
        self._accept_thread.join()
        while self._sockets:
            connection = self._sockets.pop()
            with connection, suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self, listener):
        with listener:
            while self._is_running:
                with suppress(TimeoutError):
                    client, _address = listener.accept()
                    upstream = self._connect_upstream()
                    self._sockets += [client, upstream]
                    for pair in [(client, upstream), (upstream, client)]:
                        Thread(target=_forward_bytes, args=pair, daemon=True).start()


def _forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(BUFFER_SIZE):
            destination.sendall(chunk)
    with suppress(OSError):
        destination.shutdown(socket.SHUT_RDWR)
