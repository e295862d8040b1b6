from unittest.mock import patch

import pytest
from psycopg import sql

from footing.integrations.file_storage import FileStorageError
from tests.account_requests import (
    create_export,
    delete_account,
    run_task,
    send_login,
    send_receipt,
    sign_in_with_apple,
)
from tests.api_client import get_error
from tests.factories import PASSWORD, build_habit, log_in, sign_up

TABLES_WITHOUT_USER_DATA = {
    "alembic_version",
    "content_version",
    "lessons",
    "questions",
    "sections",
    "stages",
}


def count_rows_by_table(database):
    """Count the rows of every table in the schema that can hold user data."""
    rows = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    query = sql.SQL("SELECT 1 FROM {}")
    return {
        table_name: database.execute(query.format(sql.Identifier(table_name))).rowcount
        for (table_name,) in rows.fetchall()
        if table_name not in TABLES_WITHOUT_USER_DATA
    }


@pytest.fixture
def populated_client(app, clock):
    """The client of a user who has a row in every table that can hold user data."""
    client = sign_in_with_apple(app, email="sam@example.com")
    client.submit_assessment()
    client.send_mutation("checkIn.create", note="A private note")
    client.send_mutation("habit.complete", **build_habit())
    send_receipt(client, expires_at="2028-03-03T09:00:00Z")
    clock.advance_time(weeks=12)
    for entry in client.pull_changes()["pathEntries"][:12]:
        client.send_mutation("lesson.finish", lessonId=entry["lessonId"])
    client.post("/devices", json={"pushToken": "token-1", "platform": "ios"})
    client.post("/auth/password-reset", json={"email": client.email})
    create_export(client)
    return client


def test_deletion_ends_every_session(app, client):
    second_client = log_in(app, client.email)

    delete_account(client)

    assert get_error(second_client.get("/sync")) == (401, "account_deleted")


def test_deleted_account_cannot_sign_in(app, client):
    delete_account(client)

    assert get_error(send_login(app, client.email, PASSWORD)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("confirmation", "expected_status"), [(" DELETE ", 202), ("delete", 422), ("", 422)]
)
def test_deletion_requires_confirmation(client, confirmation, expected_status):
    response = client.post("/account/delete", json={"confirmation": confirmation})

    assert response.status_code == expected_status


def test_expired_user_can_delete_account(client, clock):
    clock.advance_time(days=15)

    assert delete_account(client).status_code == 202


def test_deletion_is_confirmed_by_mail(client, mailer):
    delete_account(client)

    [message] = mailer.find_messages(client.email)
    assert message.subject == "Your Footing account is deleted"


def test_email_is_free_for_new_empty_account(app, client):
    delete_account(client)

    assert sign_up(app, email=client.email).pull_changes()["assessments"] == []


def test_populated_client_covers_every_table(populated_client, database):
    row_counts = count_rows_by_table(database)

    assert [table_name for table_name, count in row_counts.items() if count == 0] == []


def test_purge_empties_every_table(app, populated_client, database):
    # Set directly, because the route would empty some tables before the purge could.
    database.execute("UPDATE users SET deleted_requested_at = created_at")

    run_task(app, "purge_deleted_accounts")

    assert set(count_rows_by_table(database).values()) == {0}


def test_purge_keeps_rows_of_other_users(app, populated_client, clock, database):
    expected_row_counts = count_rows_by_table(database)
    delete_account(sign_up(app))
    clock.advance_time(days=1)

    run_task(app, "purge_deleted_accounts")

    assert count_rows_by_table(database) == expected_row_counts


def test_purge_deletes_stored_files(app, client, clock, integrations):
    create_export(client)
    delete_account(client)
    clock.advance_time(days=1)

    run_task(app, "purge_deleted_accounts")

    assert integrations.file_storage.files == {}


def test_storage_failure_postpones_only_affected_purge(app, client, clock, integrations, database):
    create_export(client)
    delete_account(client)
    delete_account(sign_up(app))
    clock.advance_time(days=1)

    with patch.object(integrations.file_storage, "delete_file", side_effect=FileStorageError):
        run_task(app, "purge_deleted_accounts")

    assert database.execute("SELECT id::text FROM users").fetchall() == [(client.user_id,)]
