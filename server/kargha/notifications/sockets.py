"""Socket.IO events. They pass through Redis, so a worker reaches clients of any API process."""

from collections.abc import Callable
from typing import cast

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched

from kargha.core.settings import Settings
from kargha.notifications.content import OrderNotification

ORDER_UPDATED_EVENT = "order_updated"
# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


def init_sockets(app: Flask, settings: Settings, find_user_id: Callable[[str], int | None]) -> None:
    """`find_user_id` maps a session token to its user, or to None if it is not valid."""
    # types-flask-socketio 5.6 omits the `transports` option.
    socket_server = SocketIO(  # type: ignore[call-arg]
        app,
        # gunicorn's gevent worker patches the standard library; Celery and the CLI do not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}sockets",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # Cookies grant nothing here, so a foreign origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )

    def accept_connection(auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        user_id = find_user_id(token) if isinstance(token, str) else None
        if user_id is None:
            return False
        join_room(_get_room_name(user_id))
        return True

    socket_server.on_event("connect", accept_connection)


def emit_order_update(user_id: int, content: OrderNotification) -> None:
    socket_server = cast(SocketIO, current_app.extensions["socketio"])
    socket_server.emit(ORDER_UPDATED_EVENT, content.event_data, to=_get_room_name(user_id))


def _get_room_name(user_id: int) -> str:
    return f"user:{user_id}"
