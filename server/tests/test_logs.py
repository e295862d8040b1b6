import json
import logging

import pytest

from footing.logs import JsonFormatter
from tests.factories import build_win


@pytest.fixture(autouse=True)
def capture_json_logs(caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())


def test_request_log_is_json_with_route_and_request_id(client, caplog):
    response = client.get("/lessons/unknown-lesson")

    entry = json.loads(caplog.text)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/lessons/<id>", 404)
    assert entry["request_id"] == response.headers["X-Request-Id"]


def test_request_id_from_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "proxy-request-1"})

    assert response.headers["X-Request-Id"] == "proxy-request-1"


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "free text, not an id"})

    assert response.headers["X-Request-Id"].isalnum()


@pytest.mark.isolated_database
def test_database_error_log_omits_user_text(app, client, database, caplog):
    app.config["PROPAGATE_EXCEPTIONS"] = False
    database.execute("ALTER TABLE wins ADD CHECK (false)")
    mutation = client.build_mutation("win.create", **build_win(text="A private win"))

    client.post("/sync", json={"mutations": [mutation]})

    assert '"sqlstate":"23514"' in caplog.text
    assert "A private win" not in caplog.text
