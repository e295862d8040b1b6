"""gunicorn reads this file from the working directory. Command-line options override it."""

import os

wsgi_app = "footing.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
# Each open app holds a Socket.IO connection, which would occupy a thread in a threaded worker.
worker_class = "gevent"
worker_connections = 4000
# Longer than a proxy's usual 60-second idle timeout, so that the proxy closes a connection first.
keepalive = 75
# Signals control the server, so it needs no control socket and no writable home directory.
control_socket_disable = True
