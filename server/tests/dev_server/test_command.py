import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
import requests

from dev.databases import drop_database
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import build_signup_request
from tests.ports import find_unused_port


@contextmanager
def start_dev_server(database_url):
    url = database_url.set(drivername="postgres").render_as_string(hide_password=False)
    with subprocess.Popen(
        [sys.executable, "-m", "dev", "--host", "127.0.0.1", "--port", "0"],
        cwd=Path(__file__).parents[2],
        env={**os.environ, "DATABASE_URL": url},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def read_server_url(process):
    line = process.stdout.readline()
    assert line.startswith("API listening on "), line
    return line.split()[-1]


@pytest.fixture(scope="module")
def server_url(shared_database_url):
    """A dev server that started with the address of a database that did not exist."""
    database_url = shared_database_url.set(database=f"{shared_database_url.database}_dev")
    with start_dev_server(database_url) as process:
        yield read_server_url(process)
    drop_database(database_url)


def post_signup(server_url, headers):
    url = f"{server_url}/auth/signup"
    return requests.post(url, json=build_signup_request(), headers=headers, timeout=TIMEOUT_SECONDS)


def test_dev_now_header_sets_request_time(server_url):
    response = post_signup(server_url, {"X-Dev-Now": "2030-01-01T12:00:00Z"})

    assert response.json()["user"]["createdAt"] == "2030-01-01T12:00:00+00:00"


def test_invalid_dev_now_header_is_named(server_url):
    response = post_signup(server_url, {"X-Dev-Now": "tomorrow"})

    assert response.json()["message"] == "X-Dev-Now must be an ISO 8601 instant, got 'tomorrow'."


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("http://localhost.example", False)]
)
def test_cors_allows_only_loopback_origins(server_url, origin, is_allowed):
    response = post_signup(server_url, {"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_server_without_output(database_url, signal_number):
    with start_dev_server(database_url) as process:
        read_server_url(process)

        process.send_signal(signal_number)

        assert (process.wait(TIMEOUT_SECONDS), process.stdout.read()) == (0, "")


def test_unreachable_database_is_reported_in_one_line(database_url):
    unreachable_url = database_url.set(host="127.0.0.1", port=find_unused_port(), query={})

    with start_dev_server(unreachable_url) as process:
        [line] = process.stdout.readlines()

        assert line.startswith("PostgreSQL is unreachable.")
        assert process.wait(TIMEOUT_SECONDS) == 1
