"""Prepares the dev database and serves the API until SIGINT or SIGTERM."""

import logging
import os
import signal
import socket
import sys

import click
import gevent
import psycopg
from flask import Flask
from gevent.event import Event
from gevent.pywsgi import WSGIServer

from dev.app import create_app
from dev.databases import create_database_if_missing, drop_database, migrate_and_seed_database
from footing.config import ConfigError
from footing.content.files import ContentFileError
from footing.logs import configure_logging


@click.command()
@click.option("--host", envvar="API_HOST", default="127.0.0.1", show_envvar=True)
@click.option(
    "--port", envvar="API_PORT", default=8000, type=click.IntRange(0, 65535), show_envvar=True
)
@click.option("--recreate-database", is_flag=True, help="Drop the database before creating it.")
def run_server(host: str, port: int, recreate_database: bool) -> None:
    """Serve the API with fake integrations, on the database at DATABASE_URL."""
    try:
        app = create_app()
        _prepare_database(app, recreate_database)
    except (ConfigError, ContentFileError) as error:
        sys.exit(str(error))

    listener = _open_listener(host, port)
    server = WSGIServer(listener, app, log=None)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)
    configure_logging(os.environ.get("LOG_LEVEL") or logging.WARNING)
    server.start()
    print(f"API listening on http://{host}:{listener.getsockname()[1]}", flush=True)
    stop_event.wait()
    server.stop()


def _prepare_database(app: Flask, should_recreate: bool) -> None:
    url = app.config["SQLALCHEMY_DATABASE_URI"]
    try:
        if should_recreate:
            drop_database(url)
        create_database_if_missing(url)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable. Start it or set DATABASE_URL ({reason}).")
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"The PostgreSQL role cannot create the database {url.database!r}.")
    migrate_and_seed_database(app)


def _open_listener(host: str, port: int) -> socket.socket:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}. Set API_PORT to a free port ({error.strerror}).")
    # gevent sends headers and body separately, which Nagle's algorithm would delay by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener
