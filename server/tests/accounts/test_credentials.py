from unittest.mock import patch

from tests.account_requests import NEW_PASSWORD, send_login, sign_in_with_apple
from tests.api_client import get_error
from tests.factories import PASSWORD, log_in, sign_up


def change_password(client, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **fields}
    return client.post("/account/password", json=body)


def change_email(client, **fields):
    body = {"password": PASSWORD, "email": "new@example.com", **fields}
    return client.post("/account/email", json=body)


def test_password_change_replaces_password(app, client):
    change_password(client)

    assert send_login(app, client.email, NEW_PASSWORD).status_code == 200
    assert send_login(app, client.email, PASSWORD).status_code == 401


def test_password_change_revokes_only_other_sessions(app, client):
    second_client = log_in(app, client.email)

    change_password(client)

    assert client.get("/sync").status_code == 200
    assert get_error(second_client.get("/sync")) == (401, "invalid_session")


def test_password_change_requires_current_password(client):
    response = change_password(client, currentPassword="not the password")

    assert get_error(response) == (422, "incorrect_password")


def test_password_change_rejects_common_password(client):
    response = change_password(client, newPassword="password123")

    assert response.json["fieldErrors"] == {"newPassword": ["Must not be a common password."]}


def test_account_without_password_cannot_change_it(app):
    response = change_password(sign_in_with_apple(app), currentPassword="")

    assert get_error(response) == (422, "incorrect_password")


def test_password_change_is_reported_by_mail(client, mailer):
    change_password(client)

    [message] = mailer.find_messages(client.email)
    assert message.subject == "Your Footing password has changed"


def test_mail_is_retried_after_smtp_failure(client, mailer):
    with patch.object(mailer, "send_message", side_effect=[OSError, None]) as send_message:
        change_password(client)

    assert send_message.call_count == 2


def test_email_change_normalizes_address(client):
    assert change_email(client, email=" New@Example.com ").json["email"] == "new@example.com"


def test_changed_email_signs_in(app, client):
    change_email(client)

    assert log_in(app, "new@example.com").user_id == client.user_id


def test_email_change_is_reported_to_previous_address(client, mailer):
    change_email(client)

    [message] = mailer.find_messages(client.email)
    assert "new@example.com" in message.body


def test_unchanged_email_sends_no_mail(client, mailer):
    response = change_email(client, email=client.email)

    assert (response.status_code, mailer.messages) == (200, [])


def test_email_change_requires_password(client):
    response = change_email(client, password="not the password")

    assert get_error(response) == (422, "incorrect_password")


def test_email_of_another_account_is_refused(app, client):
    response = change_email(client, email=sign_up(app).email.upper())

    assert get_error(response) == (409, "email_already_registered")
