"""Tells a user's connected apps, over Socket.IO, that there are changes to pull.

Each socket joins the room of its session, and each event is addressed to the user's sessions that
exist in the database. A revoked session therefore receives nothing, whichever process holds its
socket, and even if Redis was unreachable when it was revoked.
"""

import logging
from functools import partial

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from gevent import monkey
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from footing.auth.authentication import authenticate_token
from footing.database import run_after_commit
from footing.errors import ApiError
from footing.integrations import get_current_time
from footing.sync.cursor import encode_cursor
from footing.users.models import User

CHANGES_EVENT = "changes_available"
REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1, "socket_keepalive": True}
# A client sends only its token.
MAX_MESSAGE_BYTES = 4096

# At lower levels the libraries log every packet, including the one with the token.
socket_logger = logging.getLogger(__name__)
socket_logger.setLevel(logging.ERROR)


def init_live_updates(app: Flask) -> None:
    """Serve Socket.IO. Events reach other processes only when REDIS_URL is set."""
    redis_url = app.config["REDIS_URL"]
    redis_channel = f"{app.config['REDIS_KEY_PREFIX']}:live-updates"
    socketio = SocketIO(
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=(
            RedisManager(redis_url, redis_channel, redis_options=REDIS_OPTIONS)
            if redis_url
            else None
        ),
        # Android sends an Origin header that need not match the host behind a proxy. The check is
        # unnecessary here, because a socket is authenticated by a token and never by a cookie.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        logger=socket_logger,
        engineio_logger=socket_logger,
    )
    socketio.on_event("connect", _authenticate_socket)


def notify_after_commit(user: User, sync_version: int) -> None:
    """Emit the cursor for `sync_version` to the user's sessions once the transaction commits."""
    rooms = [str(session_id) for session_id in user.session_ids]
    # Socket.IO broadcasts to every client when the list of rooms is empty.
    if not rooms:
        return
    socketio = current_app.extensions["socketio"]
    payload = {"cursor": encode_cursor(sync_version)}
    # A background task publishes the event, so the response never waits for Redis.
    run_after_commit(
        partial(socketio.start_background_task, socketio.emit, CHANGES_EVENT, payload, to=rooms)
    )


def _authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token), get_current_time())
    except ApiError as error:
        raise SocketRefusedError(error.code.value) from error
    join_room(str(session.id))
