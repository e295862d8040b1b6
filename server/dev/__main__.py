"""`python -m dev` starts the dev server on gevent, the concurrency model of production."""

from gevent import monkey

# Libraries choose blocking or cooperative I/O when they are imported, so patch first.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
