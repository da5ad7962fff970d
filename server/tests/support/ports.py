import socket
from contextlib import suppress


def find_free_port_pair():
    """Return a loopback port that is free, as is the one after it."""
    while True:
        with suppress(OSError, OverflowError), socket.socket() as first, socket.socket() as second:
            first.bind(("127.0.0.1", 0))
            port = first.getsockname()[1]
            second.bind(("127.0.0.1", port + 1))
            return port
