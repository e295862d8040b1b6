from footing.auth import service
from tests.account_requests import send_login
from tests.api_client import get_error
from tests.factories import PASSWORD, log_in, sign_up


def test_login_ignores_case_and_spaces_in_email(app):
    client = sign_up(app, email="sam@example.com")

    assert log_in(app, " SAM@example.com ").user_id == client.user_id


def test_password_is_not_trimmed(app):
    client = sign_up(app, password=" spaces matter here ")

    response = send_login(app, client.email, "spaces matter here")

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_and_wrong_password_get_same_response(app, client):
    unknown_email_response = send_login(app, "unknown@example.com", PASSWORD)
    wrong_password_response = send_login(app, client.email, "wrong password")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.json == wrong_password_response.json


def test_password_changed_during_verification_is_refused(app, client, database, monkeypatch):
    def verify_during_password_change(password_hash, password):
        database.execute("UPDATE users SET password_hash = 'changed'")
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_password_change)

    assert get_error(send_login(app, client.email, PASSWORD)) == (401, "invalid_credentials")
