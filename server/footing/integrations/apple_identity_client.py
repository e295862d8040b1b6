"""An AppleIdentityProvider for the Sign in with Apple REST API."""

import hashlib
from typing import Any

import jwt
import requests

from footing.integrations.apple_identity import (
    AppleIdentity,
    AppleUnavailableError,
    InvalidAppleCredentialsError,
)
from footing.integrations.apple_key import AppleKey
from footing.integrations.clock import Clock
from footing.integrations.http import REQUEST_TIMEOUT_SECONDS

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_SKEW_SECONDS = 30


class AppleIdentityClient:
    def __init__(
        self, bundle_id: str, key: AppleKey, clock: Clock, api_url: str = APPLE_ISSUER
    ) -> None:
        self._bundle_id = bundle_id
        self._key = key
        self._clock = clock
        self._api_url = api_url
        self._key_set = jwt.PyJWKClient(f"{api_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)

    def verify_credentials(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity:
        claims = self._verify_token(identity_token)
        if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidAppleCredentialsError("The token's nonce is not the SHA-256 of nonce.")
        grant = self._post_form(
            "/auth/token", {"grant_type": "authorization_code", "code": authorization_code}
        )
        if self._verify_token(grant["id_token"])["sub"] != claims["sub"]:
            raise InvalidAppleCredentialsError("authorization_code belongs to another subject.")
        # Apple encodes email_verified as a boolean or as a string.
        is_email_verified = claims.get("email_verified") in {True, "true"}
        return AppleIdentity(
            subject=claims["sub"],
            email=claims.get("email") if is_email_verified else None,
            refresh_token=grant["refresh_token"],
        )

    def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        try:
            self._post_form("/auth/revoke", form)
        except InvalidAppleCredentialsError as error:
            raise AppleUnavailableError(str(error)) from error

    def _verify_token(self, token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                token,
                self._key_set.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                audience=self._bundle_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError("Apple's key set is unreachable.") from error
        except jwt.PyJWTError as error:
            raise InvalidAppleCredentialsError(
                f"The identity token failed verification: {type(error).__name__}."
            ) from error

    def _post_form(self, path: str, form: dict[str, str]) -> dict[str, Any]:
        client_secret = self._key.sign_token(
            {"aud": APPLE_ISSUER, "sub": self._bundle_id}, self._clock.get_current_time()
        )
        try:
            response = requests.post(
                f"{self._api_url}{path}",
                data={"client_id": self._bundle_id, "client_secret": client_secret, **form},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
            body: dict[str, Any] = response.json() if response.content else {}
        except requests.RequestException as error:
            raise AppleUnavailableError(f"POST {path}: {type(error).__name__}.") from error
        if body.get("error") == "invalid_grant":
            raise InvalidAppleCredentialsError(f"POST {path}: the grant is invalid or expired.")
        if not response.ok:
            raise AppleUnavailableError(
                f"POST {path}: HTTP {response.status_code}, error {body.get('error')!r}."
            )
        return body
