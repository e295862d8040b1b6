import logging

import pytest

from footing.logs import JsonFormatter
from tests.account_requests import NEW_PASSWORD, create_export, find_latest_code, send_login
from tests.factories import PASSWORD, build_habit, build_win, sign_up

PRIVATE_TEXT = "private-marker"


@pytest.fixture
def captured_logs(caplog):
    caplog.set_level(logging.DEBUG)
    return caplog


def format_logs(captured_logs):
    return "\n".join(map(JsonFormatter().format, captured_logs.records))


def test_logs_omit_notes_wins_and_goals(client, captured_logs):
    client.send_mutation("checkIn.create", note=PRIVATE_TEXT)
    client.send_mutation("win.create", **build_win(text=PRIVATE_TEXT))
    client.send_mutation("win.create", **build_win(text=PRIVATE_TEXT * 100))
    client.send_mutation("habit.save", **build_habit(goal=PRIVATE_TEXT))
    create_export(client)

    log_text = format_logs(captured_logs)
    assert '"route":"/sync"' in log_text
    assert PRIVATE_TEXT not in log_text


def test_logs_omit_credentials(app, integrations, captured_logs):
    client = sign_up(app)
    send_login(app, client.email, NEW_PASSWORD)
    client.post("/auth/password-reset", json={"email": client.email})
    code = find_latest_code(integrations.mailer, client.email)
    reset_request = {"email": client.email, "code": code, "password": NEW_PASSWORD}
    client.post("/auth/password-reset/confirm", json=reset_request)

    log_text = format_logs(captured_logs)
    credentials = [client.email, client.token, PASSWORD, NEW_PASSWORD]
    assert '"route":"/auth/password-reset/confirm"' in log_text
    assert [credential for credential in credentials if credential in log_text] == []
