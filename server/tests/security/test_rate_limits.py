import json

import pytest

from footing.rate_limits import limiter
from tests.account_requests import NEW_PASSWORD
from tests.api_client import get_error
from tests.factories import PASSWORD, log_in, open_app
from tests.ports import find_unused_port


@pytest.fixture
def config(config):
    return {**config, "RATELIMIT_ENABLED": True}


@pytest.fixture(autouse=True)
def reset_storage_fallback(monkeypatch):
    """The limiter is global, and `init_app` keeps the fallback state of an earlier test."""
    monkeypatch.setattr(limiter, "_storage_dead", False)


def send_post(app, path, remote_address="192.0.2.1", **options):
    """Send an in-process request that appears to come from `remote_address`."""
    return app.test_client().post(path, environ_base={"REMOTE_ADDR": remote_address}, **options)


def attempt_login(app, email="sam@example.com", password="incorrect", **options):
    return send_post(app, "/auth/login", json={"email": email, "password": password}, **options)


def exhaust_login_quota(app, **options):
    for _ in range(10):
        assert attempt_login(app, **options).status_code == 401


def request_code(app, remote_address):
    return send_post(app, "/auth/password-reset", remote_address, json={"email": "sam@example.com"})


def test_eleventh_login_attempt_is_refused_with_retry_delay(app):
    exhaust_login_quota(app)

    response = attempt_login(app)

    assert get_error(response) == (429, "rate_limited")
    assert 1 < int(response.headers["Retry-After"]) <= 301


def test_exhausted_quota_does_not_affect_same_email_on_another_network(app, client):
    exhaust_login_quota(app, email=client.email)

    assert attempt_login(app, client.email, PASSWORD, remote_address="192.0.2.2").status_code == 200


def test_exhausted_quota_does_not_affect_another_email_on_same_network(app, client):
    exhaust_login_quota(app)

    assert attempt_login(app, client.email, PASSWORD).status_code == 200


def test_email_variants_share_quota(app):
    exhaust_login_quota(app)

    assert attempt_login(app, " SAM@example.com\ufeff").status_code == 429


def test_content_type_does_not_change_quota(app):
    exhaust_login_quota(app)
    body = json.dumps({"email": "sam@example.com", "password": "incorrect"})

    assert send_post(app, "/auth/login", data=body, content_type="text/plain").status_code == 429


def test_addresses_in_one_ipv6_prefix_share_quota(app):
    exhaust_login_quota(app, remote_address="2001:db8::1")

    assert attempt_login(app, remote_address="2001:db8::2").status_code == 429


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("{", 400), ("[]", 422), ("x" * 2_000_000, 413)],
    ids=["malformed", "array", "oversized"],
)
def test_invalid_body_keeps_its_error(app, body, expected_status):
    assert send_post(app, "/auth/login", data=body).status_code == expected_status


def test_limits_apply_while_redis_is_unreachable(config, integrations):
    config["RATELIMIT_STORAGE_URI"] = f"redis://127.0.0.1:{find_unused_port()}"

    with open_app(config, integrations) as app:
        exhaust_login_quota(app)

        assert attempt_login(app).status_code == 429


def test_one_network_cannot_exhaust_code_quota_of_recipient(app):
    for _ in range(20):
        request_code(app, "192.0.2.1")

    assert request_code(app, "192.0.2.2").status_code == 202


def test_codes_for_one_recipient_are_limited_across_networks(app):
    statuses = [request_code(app, f"192.0.2.{index}").status_code for index in range(9)]

    assert statuses == [202] * 8 + [429]


def test_deletion_page_reports_limit_as_html(app):
    for _ in range(4):
        response = send_post(app, "/delete-account", data={"email": "sam@example.com"})

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_password_attempts_are_limited_for_each_session_separately(app, client):
    body = {"currentPassword": "incorrect", "newPassword": NEW_PASSWORD}
    for _ in range(10):
        client.post("/account/password", json=body)

    assert client.post("/account/password", json=body).status_code == 429
    assert log_in(app, client.email).post("/account/password", json=body).status_code == 422
