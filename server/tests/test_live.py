from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from kitroll.services.notifications import CHANNEL
from tests.factories import create_client, create_event, create_item, get_event_path, log_in

TERMINATE_LISTENER = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
""")
# As a process of a newer release might send during an update.
SEND_UNKNOWN_PAYLOAD = text(f"NOTIFY {CHANNEL}, 'unknown'")


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.fixture
def open_socket(anonymous_client):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(anonymous_client.websocket_connect("/live"))


@pytest.fixture
def subscribe(open_socket):
    def subscribe_client(client):
        socket = open_socket()
        socket.send_json({"token": get_token(client)})
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return subscribe_client


def test_sends_the_revision_of_each_write(client, event, subscribe):
    socket = subscribe(client)

    create_item(client, event)
    create_item(client, event)

    assert socket.receive_json() == {"eventId": event["id"], "revision": 2}
    assert socket.receive_json() == {"eventId": event["id"], "revision": 3}


def test_sends_a_null_revision_for_a_deleted_event(client, event, subscribe):
    socket = subscribe(client)

    client.delete(get_event_path(event))

    assert socket.receive_json() == {"eventId": event["id"], "revision": None}


def test_omits_the_events_of_other_owners(client, other_client, subscribe):
    socket = subscribe(client)

    create_event(other_client)
    own_event = create_event(client)

    assert socket.receive_json()["eventId"] == own_event["id"]


@pytest.mark.parametrize("frame", [{"text": '{"token": "x"}'}, {"text": "hello"}, {"bytes": b"\0"}])
def test_closes_after_an_invalid_first_message(open_socket, frame):
    socket = open_socket()

    socket.send({"type": "websocket.receive"} | frame)

    assert receive_close_code(socket) == 4401


def test_refuses_a_revoked_token(client, open_socket):
    client.post("/auth/logout")
    socket = open_socket()

    socket.send_json({"token": get_token(client)})

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
def test_closes_when_the_session_is_revoked(client, subscribe, method, path):
    socket = subscribe(client)

    client.request(method, path)

    assert receive_close_code(socket) == 4401


def test_stays_open_when_another_device_logs_out(app, client, subscribe):
    socket = subscribe(client)

    create_client(app, log_in(client)).post("/auth/logout")
    event = create_event(client)

    assert socket.receive_json()["eventId"] == event["id"]


@pytest.fixture(params=[TERMINATE_LISTENER, SEND_UNKNOWN_PAYLOAD], ids=["disconnect", "payload"])
def interrupt_listener(request, engine):
    def execute_statement():
        with engine.begin() as connection:
            connection.execute(request.param)

    return execute_statement


def test_a_listener_failure_closes_the_socket(client, subscribe, interrupt_listener):
    socket = subscribe(client)

    interrupt_listener()

    assert receive_close_code(socket) == 1012


def test_a_new_socket_works_after_a_listener_failure(client, subscribe, interrupt_listener):
    closed_socket = subscribe(client)
    interrupt_listener()
    receive_close_code(closed_socket)

    socket = subscribe(client)
    event = create_event(client)

    assert socket.receive_json()["eventId"] == event["id"]
