import pytest

from tests.account_requests import (
    NEW_PASSWORD,
    find_latest_code,
    run_task,
    send_login,
    sign_in_with_apple,
)
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD, sign_up


def request_code(client):
    client.app.test_client().post("/auth/password-reset", json={"email": client.email})
    return find_latest_code(client.app.extensions["integrations"].mailer, client.email)


def confirm_reset(client, code, **fields):
    body = {"email": client.email, "code": code, "password": NEW_PASSWORD, **fields}
    return client.app.test_client().post("/auth/password-reset/confirm", json=body)


def test_reset_sets_new_password(app, client):
    confirm_reset(client, request_code(client))

    assert send_login(app, client.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(client):
    confirm_reset(client, request_code(client))

    assert get_error(client.get("/sync")) == (401, "invalid_session")


def test_unknown_email_is_accepted_without_mail(anonymous_client, mailer):
    response = anonymous_client.post("/auth/password-reset", json={"email": "none@example.com"})

    assert (response.status_code, mailer.messages) == (202, [])


def test_unknown_email_and_wrong_code_get_same_response(client):
    request_code(client)

    wrong_code_response = confirm_reset(client, "wrong")
    unknown_email_response = confirm_reset(client, "wrong", email="none@example.com")

    assert get_error(wrong_code_response) == (422, "invalid_reset_code")
    assert unknown_email_response.json == wrong_code_response.json


def test_spaces_in_code_are_ignored(client):
    code = request_code(client)

    assert confirm_reset(client, f" {code[:3]}\u00a0{code[3:]}\n").status_code == 204


def test_arabic_indic_digits_are_accepted(client):
    code = "".join(chr(0x0660 + int(digit)) for digit in request_code(client))

    assert confirm_reset(client, code).status_code == 204


def test_code_is_single_use(client):
    code = request_code(client)
    confirm_reset(client, code)

    assert get_error(confirm_reset(client, code)) == (422, "invalid_reset_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 204), (600, 422)])
def test_code_expires_after_ten_minutes(client, clock, elapsed_seconds, expected_status):
    code = request_code(client)
    clock.advance_time(seconds=elapsed_seconds)

    assert confirm_reset(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    code = request_code(client)
    for _ in range(failure_count):
        confirm_reset(client, "wrong")

    assert confirm_reset(client, code).status_code == expected_status


def test_concurrent_attempts_are_all_counted(client):
    code = request_code(client)
    run_concurrently(lambda wrong_code: confirm_reset(client, wrong_code), ["wrong"] * 5)

    assert get_error(confirm_reset(client, code)) == (422, "invalid_reset_code")


def test_new_code_replaces_exhausted_code(client):
    request_code(client)
    for _ in range(5):
        confirm_reset(client, "wrong")

    assert confirm_reset(client, request_code(client)).status_code == 204


def test_rejected_password_does_not_consume_code(client):
    code = request_code(client)
    confirm_reset(client, code, password="password123")

    assert confirm_reset(client, code).status_code == 204


def test_code_does_not_reset_another_account(app, client):
    response = confirm_reset(sign_up(app), request_code(client))

    assert get_error(response) == (422, "invalid_reset_code")


def test_email_change_revokes_code_sent_to_previous_address(client):
    code = request_code(client)
    client.post("/account/email", json={"password": PASSWORD, "email": "new@example.com"})

    response = confirm_reset(client, code, email="new@example.com")

    assert get_error(response) == (422, "invalid_reset_code")


def test_database_stores_digest_instead_of_code(client, database):
    request_code(client)

    assert database.execute("SELECT length(digest) FROM verification_codes").fetchall() == [(64,)]


def test_apple_user_can_add_password(app):
    apple_client = sign_in_with_apple(app, email="sam@example.com")

    confirm_reset(apple_client, request_code(apple_client))

    session = send_login(app, "sam@example.com", NEW_PASSWORD).json
    assert session["user"]["id"] == apple_client.user_id


@pytest.mark.parametrize(("elapsed_minutes", "expected_row_count"), [(9, 1), (10, 0)])
def test_cleanup_deletes_only_expired_codes(
    app, client, clock, database, elapsed_minutes, expected_row_count
):
    request_code(client)
    clock.advance_time(minutes=elapsed_minutes)

    run_task(app, "delete_expired_codes")

    assert database.execute("SELECT 1 FROM verification_codes").rowcount == expected_row_count
