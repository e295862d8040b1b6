import pytest
from sqlalchemy import func, select, update

from footing.database import db, run_after_commit
from footing.users.models import User
from tests.api_client import get_error
from tests.factories import sign_up


@pytest.fixture
def callbacks():
    return []


@pytest.fixture
def client(app, callbacks):
    @app.post("/write/<int:status_code>")
    def write_timezone(status_code):
        db.session.execute(update(User).values(timezone="Asia/Tokyo"))
        for callback in callbacks:
            run_after_commit(callback)
        return {}, status_code

    return sign_up(app)


def read_timezone(database):
    return database.execute("SELECT timezone FROM users").fetchone()[0]


@pytest.mark.parametrize(("status_code", "expected_timezone"), [(200, "Asia/Tokyo"), (409, "UTC")])
def test_only_successful_response_commits(client, database, status_code, expected_timezone):
    client.post(f"/write/{status_code}")

    assert read_timezone(database) == expected_timezone


def test_connection_lost_before_commit_is_service_unavailable(app, database):
    @app.post("/disconnect")
    def terminate_connection():
        process_id = db.session.scalar(select(func.pg_backend_pid()))
        database.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])
        return {}

    app.config["PROPAGATE_EXCEPTIONS"] = False

    response = app.test_client().post("/disconnect")

    assert get_error(response) == (503, "service_unavailable")


def test_callback_sees_committed_write(client, database, callbacks):
    observed_timezones = []
    callbacks.append(lambda: observed_timezones.append(read_timezone(database)))

    client.post("/write/200")

    assert observed_timezones == ["Asia/Tokyo"]


def test_rollback_discards_callback(client, callbacks):
    calls = []
    callbacks.append(lambda: calls.append("called"))

    client.post("/write/409")

    assert calls == []


def test_failing_callback_does_not_fail_request(client, callbacks):
    callbacks.append(lambda: 1 / 0)

    assert client.post("/write/200").status_code == 200


def test_savepoint_release_does_not_run_callback(app):
    calls = []

    with app.app_context(), db.session.begin_nested():
        run_after_commit(lambda: calls.append("called"))

    assert calls == []
