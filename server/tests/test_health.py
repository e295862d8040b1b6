from tests.api_client import get_error
from tests.factories import create_config, open_app
from tests.ports import find_unused_port


def test_health_is_ok_while_database_is_reachable(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_is_unavailable_while_database_is_unreachable(database_url, integrations):
    unreachable_url = database_url.set(host="127.0.0.1", port=find_unused_port(), query={})

    with open_app(create_config(unreachable_url), integrations) as app:
        response = app.test_client().get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_request_succeeds_after_pooled_connections_are_terminated(anonymous_client, database):
    anonymous_client.get("/health")
    database.execute("""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user
    """)

    assert anonymous_client.get("/health").status_code == 200
