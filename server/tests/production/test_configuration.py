import json
from contextlib import contextmanager

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from footing.config import ConfigError
from footing.database import db
from footing.production import create_production_app
from footing.rate_limits import get_network_key
from tests.account_requests import delete_account, send_apple_credentials, send_receipt
from tests.api_client import get_error
from tests.factories import sign_up

pytestmark = pytest.mark.usefixtures("database_url")


@contextmanager
def open_production_app(environment):
    app = create_production_app(environment)
    yield app
    with app.app_context():
        db.engine.dispose()


def serialize_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def app(base_environment):
    with open_production_app(base_environment) as app:
        yield app


@pytest.fixture
def store_environment(base_environment, monkeypatch):
    """Both stores configured with generated keys. An outgoing request fails the test."""
    monkeypatch.setattr("requests.Session.send", lambda *_, **__: pytest.fail("Request sent."))
    service_account = {
        "client_email": "footing@example.com",
        "token_uri": "http://127.0.0.1/token",
        "private_key": serialize_key(rsa.generate_private_key(65537, 2048)),
    }
    return {
        **base_environment,
        "APP_STORE_ISSUER_ID": "issuer-1",
        "APP_STORE_KEY_ID": "key-1",
        "APP_STORE_PRIVATE_KEY": serialize_key(ec.generate_private_key(ec.SECP256R1())),
        "GOOGLE_PLAY_SERVICE_ACCOUNT": json.dumps(service_account),
    }


def test_startup_names_every_missing_setting():
    with pytest.raises(ConfigError) as error_info:
        create_production_app({})

    assert str(error_info.value) == (
        "Missing environment variables: DATABASE_URL, SECRET_KEY, REDIS_URL, TRUSTED_PROXY_COUNT,"
        " SUPPORT_EMAIL, MAIL_SERVER, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY."
    )


@pytest.mark.parametrize(
    ("settings", "expected_name"),
    [
        ({"SECRET_KEY": "short"}, "SECRET_KEY"),
        ({"TRUSTED_PROXY_COUNT": "one"}, "TRUSTED_PROXY_COUNT"),
        ({"MAIL_USERNAME": "footing"}, "MAIL_PASSWORD"),
        ({"APPLE_SIGN_IN_KEY_ID": "key-1"}, "APPLE_SIGN_IN_TEAM_ID"),
        ({"APP_STORE_PRIVATE_KEY": "not a key"}, "APP_STORE_PRIVATE_KEY"),
        ({"GOOGLE_PLAY_SERVICE_ACCOUNT": "key.json"}, "GOOGLE_PLAY_SERVICE_ACCOUNT"),
    ],
)
def test_startup_names_invalid_setting(store_environment, settings, expected_name):
    with pytest.raises(ConfigError, match=expected_name):
        create_production_app({**store_environment, **settings})


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_fake_receipt_is_refused(store_environment, platform):
    with open_production_app(store_environment) as app:
        response = send_receipt(sign_up(app), platform)

    assert get_error(response) == (422, "invalid_receipt")


def test_unconfigured_store_returns_503(client):
    assert get_error(send_receipt(client)) == (503, "store_unavailable")


def test_unconfigured_apple_sign_in_returns_503(app):
    assert get_error(send_apple_credentials(app)) == (503, "service_unavailable")


def test_dev_time_header_is_ignored(client):
    response = client.get("/sync", headers={"X-Dev-Now": "2100-01-01T00:00:00Z"})

    assert response.json["user"]["entitlement"] == "trial"


def test_dev_routes_are_absent(app):
    assert [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev/")] == []


def test_deletion_succeeds_while_redis_is_unreachable(client):
    assert delete_account(client).status_code == 202


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [("0", "127.0.0.1"), ("1", "192.0.2.2")]
)
def test_only_trusted_proxy_sets_client_address(base_environment, proxy_count, expected_address):
    with open_production_app({**base_environment, "TRUSTED_PROXY_COUNT": proxy_count}) as app:
        app.add_url_rule("/address", view_func=get_network_key)
        headers = {"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}

        assert app.test_client().get("/address", headers=headers).text == expected_address


def test_https_response_enables_hsts(anonymous_client):
    response = anonymous_client.get("/health", base_url="https://localhost")

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"
