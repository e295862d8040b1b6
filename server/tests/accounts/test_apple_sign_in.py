from tests.account_requests import (
    delete_account,
    run_task,
    send_apple_credentials,
    sign_in_with_apple,
)
from tests.api_client import get_error
from tests.concurrency import run_concurrently


def test_first_sign_in_starts_trial_without_email_or_password(app):
    user = send_apple_credentials(app).json["user"]

    assert (user["entitlement"], user["email"], user["hasPassword"]) == ("trial", None, False)


def test_email_is_stored_in_lowercase(app):
    assert sign_in_with_apple(app, email="Sam@Example.com").email == "sam@example.com"


def test_subject_identifies_account_when_email_changes(app):
    first_client = sign_in_with_apple(app, email="first@example.com")

    assert sign_in_with_apple(app, email="second@example.com").user_id == first_client.user_id


def test_different_subjects_get_different_accounts(app):
    first_client = sign_in_with_apple(app, subject="subject-1")

    assert sign_in_with_apple(app, subject="subject-2").user_id != first_client.user_id


def test_concurrent_first_sign_ins_create_one_account(app):
    user_ids = {client.user_id for client in run_concurrently(sign_in_with_apple, [app] * 4)}

    assert len(user_ids) == 1


def test_password_account_is_not_linked_by_email(app, client):
    response = send_apple_credentials(app, email=client.email)

    assert get_error(response) == (409, "email_already_registered")


def test_invalid_identity_token_is_refused(app):
    response = send_apple_credentials(app, identityToken="invalid")

    assert get_error(response) == (401, "invalid_credentials")


def test_unavailable_provider_returns_503(app, integrations):
    integrations.apple_identity.is_available = False

    assert get_error(send_apple_credentials(app)) == (503, "service_unavailable")


def test_deletion_revokes_latest_refresh_token(app, integrations):
    sign_in_with_apple(app, authorizationCode="code-1")

    delete_account(sign_in_with_apple(app, authorizationCode="code-2"))

    assert integrations.apple_identity.revoked_tokens == ["refresh-code-2"]


def test_sign_in_after_deletion_creates_new_account(app):
    deleted_client = sign_in_with_apple(app)
    delete_account(deleted_client)

    assert sign_in_with_apple(app).user_id != deleted_client.user_id


def test_failed_revocation_does_not_block_purge(app, integrations, clock, database):
    apple_client = sign_in_with_apple(app)
    integrations.apple_identity.is_available = False
    delete_account(apple_client)
    clock.advance_time(days=1)

    run_task(app, "purge_deleted_accounts")

    assert database.execute("SELECT id FROM users").fetchall() == []


def test_purge_retries_failed_revocation(app, integrations, clock):
    apple_client = sign_in_with_apple(app)
    integrations.apple_identity.is_available = False
    delete_account(apple_client)
    integrations.apple_identity.is_available = True
    clock.advance_time(days=1)

    run_task(app, "purge_deleted_accounts")

    assert integrations.apple_identity.revoked_tokens == ["refresh-code-1"]
