"""Socket.IO events. They pass through Redis, so a worker reaches clients of any API process."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from gevent.monkey import is_module_patched

from kargha.core.settings import Settings
from kargha.notifications.content import OrderNotification

ORDER_UPDATED_EVENT = "order_updated"
SESSION_QUERIES_KEY = "session_queries"
# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


@dataclass(frozen=True)
class SessionQueries:
    """`accounts` imports this package, so the application factory supplies its queries."""

    # A token to its session's id, or to None if it is not valid.
    find_session_id: Callable[[str], UUID | None]
    # A user's id to the ids of their valid sessions.
    list_session_ids: Callable[[int], Sequence[UUID]]


def init_sockets(app: Flask, settings: Settings, session_queries: SessionQueries) -> None:
    app.extensions[SESSION_QUERIES_KEY] = session_queries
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
        session_id = session_queries.find_session_id(token) if isinstance(token, str) else None
        if session_id is None:
            return False
        join_room(str(session_id))
        return True

    socket_server.on_event("connect", accept_connection)


def emit_order_update(user_id: int, content: OrderNotification) -> None:
    """Each session has its own room, so a socket left open after a sign-out receives nothing."""
    socket_server = cast(SocketIO, current_app.extensions["socketio"])
    session_queries = cast(SessionQueries, current_app.extensions[SESSION_QUERIES_KEY])
    for session_id in session_queries.list_session_ids(user_id):
        socket_server.emit(ORDER_UPDATED_EVENT, content.event_data, to=str(session_id))
