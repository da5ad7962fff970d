"""Flask-SocketIO's test client refuses a message queue, so these tests use a real WebSocket."""

import json
from threading import Thread

import pytest
from simple_websocket import Client
from werkzeug.serving import make_server

from kargha.accounts.sessions import find_session, revoke_session
from kargha.notifications.sockets import emit_order_update
from tests.factories.accounts import create_customer, create_session_token
from tests.support.outbox import SHIPPED, notify_shipment

RECEIVE_TIMEOUT_SECONDS = 20
# Engine.IO's message type, followed by Socket.IO's packet type.
CONNECT, EVENT, CONNECT_ERROR = "40", "42", "44"


@pytest.fixture
def connect_socket(app, mocks):
    """A function that returns a new socket and the packet type of the server's answer."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    sockets = []

    def connect(auth):
        socket = Client(f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket")
        sockets.append(socket)
        socket.send(CONNECT + json.dumps(auth))
        while (packet := socket.receive(RECEIVE_TIMEOUT_SECONDS)).startswith("0"):
            pass
        return socket, packet[:2]

    yield connect
    for socket in sockets:
        socket.close()
    server.shutdown()


def receive_event(socket):
    return json.loads(socket.receive(RECEIVE_TIMEOUT_SECONDS).removeprefix(EVENT))


def test_owner_receives_the_order_event(connect_socket):
    owner = create_customer()
    socket, _ = connect_socket({"token": create_session_token(owner)})

    notify_shipment(owner)

    assert receive_event(socket) == ["order_updated", {"orderId": "7", "status": "shipped"}]


def test_event_does_not_reach_another_customer(connect_socket):
    owner, other_customer = create_customer(), create_customer()
    socket, _ = connect_socket({"token": create_session_token(other_customer)})

    notify_shipment(owner)
    emit_order_update(other_customer.id, SHIPPED.model_copy(update={"order_id": 8}))

    assert receive_event(socket)[1]["orderId"] == "8"


def test_socket_left_open_after_sign_out_receives_no_event(app, connect_socket, customer):
    token = create_session_token(customer)
    socket, _ = connect_socket({"token": token})
    revoke_session(find_session(token))

    notify_shipment(customer)
    app.extensions["socketio"].emit("broadcast")

    assert receive_event(socket) == ["broadcast"]


@pytest.mark.parametrize("auth", [{}, {"token": "a.b.c"}, {"token": 7}, ["token"]])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert connect_socket(auth)[1] == CONNECT_ERROR


def test_connection_with_a_revoked_token_is_refused(connect_socket):
    token = create_session_token(create_customer())
    revoke_session(find_session(token))

    assert connect_socket({"token": token})[1] == CONNECT_ERROR
