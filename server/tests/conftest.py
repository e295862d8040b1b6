import os
from uuid import uuid4

import pytest
from hypothesis import settings

from dev.app import DEFAULT_DATABASE_URL
from dev.databases import (
    connect_to_database,
    create_database_if_missing,
    drop_database,
    migrate_and_seed_database,
)
from dev.fakes import create_fake_integrations
from dev.fakes.clock import FakeClock
from footing.config import parse_database_url
from tests.factories import START_TIME, create_config, open_app, sign_up

settings.register_profile("footing", derandomize=True, deadline=None, database=None)
settings.load_profile("footing")


def pytest_configure(config):
    config.addinivalue_line("markers", "isolated_database: the test edits the course or the schema")


@pytest.fixture(scope="session")
def shared_database_url():
    """This run's own database, built by the migrations and seeded with the real course."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = server_url.set(database=f"footing_test_{uuid4().hex}")
    create_database_if_missing(url)
    try:
        with open_app(create_config(url), create_fake_integrations()) as app:
            migrate_and_seed_database(app)
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def database_url(request, shared_database_url):
    """A database without users. The `isolated_database` marker selects a disposable copy."""
    if request.node.get_closest_marker("isolated_database"):
        url = shared_database_url.set(database=f"{shared_database_url.database}_copy")
        create_database_if_missing(url, template_name=shared_database_url.database)
        yield url
        drop_database(url)
    else:
        yield shared_database_url
        with connect_to_database(shared_database_url) as connection:
            connection.execute("DELETE FROM users")


@pytest.fixture
def database(database_url):
    """An autocommit psycopg connection, as an editor or an operator has."""
    with connect_to_database(database_url) as connection:
        yield connection


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def integrations(clock):
    return create_fake_integrations(clock)


@pytest.fixture
def config(database_url):
    return create_config(database_url)


@pytest.fixture
def app(config, integrations):
    with open_app(config, integrations) as app:
        yield app


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def unassessed_client(app):
    """The client of a user who signed up at START_TIME."""
    return sign_up(app)


@pytest.fixture
def client(app):
    """The client of a user who signed up and took the assessment at START_TIME."""
    client = sign_up(app)
    client.submit_assessment()
    return client
