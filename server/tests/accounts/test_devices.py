from tests.api_client import get_error
from tests.factories import sign_up


def register_device(client, push_token, platform="ios"):
    return client.post("/devices", json={"pushToken": push_token, "platform": platform})


def list_devices(database):
    return database.execute("SELECT user_id::text, push_token, platform FROM devices").fetchall()


def test_registration_stores_token(client, database):
    register_device(client, "token-1", "android")

    assert list_devices(database) == [(client.user_id, "token-1", "android")]


def test_new_token_replaces_previous_token_of_session(client, database):
    register_device(client, "token-1")

    register_device(client, "token-2")

    assert list_devices(database) == [(client.user_id, "token-2", "ios")]


def test_token_moves_to_account_that_registered_it_last(app, client, database):
    register_device(sign_up(app), "token-1")

    register_device(client, "token-1")

    assert list_devices(database) == [(client.user_id, "token-1", "ios")]


def test_logout_deletes_token(client, database):
    register_device(client, "token-1")

    client.post("/auth/logout")

    assert list_devices(database) == []


def test_unknown_platform_is_refused(client):
    assert get_error(register_device(client, "token-1", "web")) == (422, "validation_failed")
