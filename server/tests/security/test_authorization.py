import re
from uuid import uuid4

import pytest

from footing.api.openapi import get_openapi_document
from tests.account_requests import create_export
from tests.api_client import get_error
from tests.factories import build_habit, sign_up


def list_operations(app):
    return [
        (method.upper(), path)
        for path, operations in get_openapi_document(app)["paths"].items()
        for method in operations
        if method != "parameters"
    ]


def is_session_required(anonymous_client, method, path):
    url = re.sub(r"\{\w+\}", str(uuid4()), path)
    response = anonymous_client.open(url, method=method, json={})
    return response.status_code == 401 and response.json["code"] == "invalid_session"


@pytest.fixture
def other_client(app):
    other_client = sign_up(app)
    other_client.submit_assessment()
    return other_client


def test_only_listed_operations_work_without_token(app, anonymous_client):
    public_operations = {
        f"{method} {path}"
        for method, path in list_operations(app)
        if not is_session_required(anonymous_client, method, path)
    }

    assert public_operations == {
        "GET /health",
        "POST /auth/apple",
        "POST /auth/login",
        "POST /auth/password-reset",
        "POST /auth/password-reset/confirm",
        "POST /auth/signup",
    }


def test_export_of_another_user_is_not_found(client, other_client):
    assert get_error(client.get(create_export(other_client))) == (404, "not_found")


def test_cursor_of_another_user_reveals_none_of_their_records(client, other_client):
    other_cursor = other_client.pull_changes()["cursor"]
    other_client.send_mutation("checkIn.create", note="private-marker")
    other_client.send_mutation("habit.complete", **build_habit(goal="private-marker"))

    assert "private-marker" not in str(client.pull_changes(since=other_cursor))
