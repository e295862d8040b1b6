import hashlib
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from footing.integrations.apple_identity import (
    AppleIdentity,
    AppleUnavailableError,
    InvalidAppleCredentialsError,
)
from footing.integrations.apple_identity_client import AppleIdentityClient
from footing.integrations.clock import SystemClock
from tests.ports import find_unused_port


def sign_identity_token(private_key, key_id="apple-1", algorithm="RS256", **claim_overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "app.footing",
        "exp": int(time.time()) + 600,
        "sub": "subject-1",
        "nonce": hashlib.sha256(b"nonce-1").hexdigest(),
        "email": "sam@example.com",
        "email_verified": True,
        **claim_overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = private_key and jwt.Key.load(private_key, algorithm)
    return jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})


@pytest.fixture
def identity_client(httpserver, rsa_key, apple_key):
    public_jwk = RSAAlgorithm.to_jwk(rsa_key.public_key(), as_dict=True)
    httpserver.expect_request("/auth/keys").respond_with_json(
        {"keys": [{**public_jwk, "kid": "apple-1", "alg": "RS256"}]}
    )
    httpserver.expect_request("/auth/token", method="POST").respond_with_json(
        {"refresh_token": "refresh-1", "id_token": sign_identity_token(rsa_key)}
    )
    httpserver.expect_request("/auth/revoke", method="POST").respond_with_data()
    api_url = httpserver.url_for("").rstrip("/")
    return AppleIdentityClient("app.footing", apple_key, SystemClock(), api_url)


def get_form(httpserver, path):
    return next(request.form for request, _ in httpserver.log if request.path == path)


def test_valid_credentials_return_identity(identity_client, rsa_key):
    identity = identity_client.verify_credentials(sign_identity_token(rsa_key), "nonce-1", "code-1")

    assert identity == AppleIdentity("subject-1", "sam@example.com", "refresh-1")


@pytest.mark.parametrize(
    ("claims", "expected_email"),
    [
        ({"email_verified": "true"}, "sam@example.com"),
        ({"email_verified": "false"}, None),
        ({"email_verified": False}, None),
        ({"email": None, "email_verified": None}, None),
    ],
)
def test_only_verified_email_is_returned(identity_client, rsa_key, claims, expected_email):
    token = sign_identity_token(rsa_key, **claims)

    assert identity_client.verify_credentials(token, "nonce-1", "code-1").email == expected_email


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://example.com"},
        {"aud": "other.app"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "nonce-1"},
        {"nonce": None},
        {"key_id": "unknown"},
    ],
    ids=str,
)
def test_token_with_invalid_claim_is_rejected(identity_client, rsa_key, overrides):
    token = sign_identity_token(rsa_key, **overrides)

    with pytest.raises(InvalidAppleCredentialsError):
        identity_client.verify_credentials(token, "nonce-1", "code-1")


def test_token_signed_by_another_key_is_rejected(identity_client):
    token = sign_identity_token(rsa.generate_private_key(public_exponent=65537, key_size=2048))

    with pytest.raises(InvalidAppleCredentialsError):
        identity_client.verify_credentials(token, "nonce-1", "code-1")


def test_unsigned_token_is_rejected(identity_client):
    token = sign_identity_token(None, algorithm="none")

    with pytest.raises(InvalidAppleCredentialsError):
        identity_client.verify_credentials(token, "nonce-1", "code-1")


def test_code_is_exchanged_with_es256_client_secret(identity_client, httpserver, rsa_key, ec_key):
    identity_client.verify_credentials(sign_identity_token(rsa_key), "nonce-1", "code-1")

    form = get_form(httpserver, "/auth/token").to_dict()
    secret_claims = jwt.decode(
        form.pop("client_secret"),
        jwt.Key.load(ec_key.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer="issuer-1",
    )
    assert secret_claims["sub"] == "app.footing"
    assert form == {
        "client_id": "app.footing",
        "grant_type": "authorization_code",
        "code": "code-1",
    }


def test_code_of_another_subject_is_rejected(identity_client, rsa_key):
    token = sign_identity_token(rsa_key, sub="subject-2")

    with pytest.raises(InvalidAppleCredentialsError):
        identity_client.verify_credentials(token, "nonce-1", "code-1")


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (400, '{"error": "invalid_grant"}', InvalidAppleCredentialsError),
        (400, '{"error": "invalid_client"}', AppleUnavailableError),
        (502, "<html>Bad Gateway</html>", AppleUnavailableError),
    ],
)
def test_failed_code_exchange_is_classified(
    identity_client, httpserver, rsa_key, status, body, expected_error
):
    httpserver.expect_oneshot_request("/auth/token").respond_with_data(body, status)

    with pytest.raises(expected_error):
        identity_client.verify_credentials(sign_identity_token(rsa_key), "nonce-1", "code-1")


def test_unreachable_key_set_raises_apple_unavailable(apple_key, rsa_key):
    api_url = f"http://127.0.0.1:{find_unused_port()}"
    offline_client = AppleIdentityClient("app.footing", apple_key, SystemClock(), api_url)

    with pytest.raises(AppleUnavailableError):
        offline_client.verify_credentials(sign_identity_token(rsa_key), "nonce-1", "code-1")


def test_revocation_sends_refresh_token(identity_client, httpserver):
    identity_client.revoke_token("refresh-1")

    form = get_form(httpserver, "/auth/revoke")
    assert (form["token"], form["token_type_hint"]) == ("refresh-1", "refresh_token")


@pytest.mark.parametrize("error_code", ["invalid_grant", "invalid_client"])
def test_refused_revocation_raises_apple_unavailable(identity_client, httpserver, error_code):
    httpserver.expect_oneshot_request("/auth/revoke").respond_with_json({"error": error_code}, 400)

    with pytest.raises(AppleUnavailableError):
        identity_client.revoke_token("refresh-1")
