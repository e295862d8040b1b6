from threading import Thread

import pytest
import socketio
from werkzeug.serving import make_server

from tests.concurrency import TIMEOUT_SECONDS


@pytest.fixture
def server_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(server_url):
    """Return a function that opens a WebSocket to `app` with a token."""
    sockets = []

    def connect_with_token(token, **client_options):
        socket = socketio.SimpleClient(reconnection=False, handle_sigint=False, **client_options)
        socket.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        sockets.append(socket)
        return socket

    yield connect_with_token
    for socket in sockets:
        # A graceful close waits three seconds for a frame that the client's reader has consumed.
        socket.client.eio.ws.abort()
