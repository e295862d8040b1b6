import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import log_in, sign_up


@pytest.fixture
def list_events(app, monkeypatch):
    """Return a function that lists the events which a socket has been sent so far."""
    server = app.extensions["socketio"]
    # Emitting inside the request orders every event before the marker below.
    monkeypatch.setattr(
        server, "start_background_task", lambda task, *args, **kwargs: task(*args, **kwargs)
    )

    def list_events_before_marker(socket):
        server.emit("marker", to=socket.sid)
        return list(iter(lambda: socket.receive(TIMEOUT_SECONDS), ["marker"]))

    return list_events_before_marker


def test_change_sends_cursor_to_other_device(app, client, connect_socket):
    socket = connect_socket(log_in(app, client.email).token)

    changes = client.push_mutations(client.build_mutation("checkIn.create"))

    assert socket.receive(TIMEOUT_SECONDS) == ["changes_available", {"cursor": changes["cursor"]}]


def test_request_with_several_mutations_sends_one_event(client, connect_socket, list_events):
    socket = connect_socket(client.token)

    client.push_mutations(*(client.build_mutation("checkIn.create") for _ in range(3)))

    assert len(list_events(socket)) == 1


def test_request_without_change_sends_no_event(client, connect_socket, list_events):
    socket = connect_socket(client.token)

    client.send_mutation("lesson.finish", lessonId="unknown")

    assert list_events(socket) == []


def test_changes_of_another_user_send_no_event(app, client, connect_socket, list_events):
    socket = connect_socket(client.token)

    sign_up(app).submit_assessment()

    assert list_events(socket) == []


def test_revoked_session_receives_no_event(app, client, connect_socket, list_events):
    revoked_client = log_in(app, client.email)
    socket = connect_socket(revoked_client.token)
    revoked_client.post("/auth/logout")

    client.send_mutation("checkIn.create")

    assert list_events(socket) == []


def test_revoked_session_cannot_connect(client, connect_socket):
    client.post("/auth/logout")

    with pytest.raises(SocketConnectionError):
        connect_socket(client.token)


@pytest.mark.parametrize("token", [None, 7, "a.b.c"])
def test_malformed_token_cannot_connect(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(token)


def test_android_origin_header_is_accepted_behind_tls_proxy(client, connect_socket):
    options = {"origin": "https://api.example.com"}

    assert connect_socket(client.token, websocket_extra_options=options).connected
