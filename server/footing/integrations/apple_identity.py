"""The interface to Sign in with Apple."""

from dataclasses import dataclass
from typing import Protocol


class InvalidAppleCredentialsError(Exception):
    """The identity token or the authorization code failed verification."""


class AppleUnavailableError(Exception):
    """Apple gave no usable response. The same request can succeed later."""


@dataclass(frozen=True)
class AppleIdentity:
    """A verified Apple account. `email` is None when it is absent or unverified."""

    subject: str
    email: str | None
    refresh_token: str


class AppleIdentityProvider(Protocol):
    def verify_credentials(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity:
        """Verify a sign-in, or raise InvalidAppleCredentialsError or AppleUnavailableError."""

    def revoke_token(self, refresh_token: str) -> None:
        """End the app's authorization for an Apple account, or raise AppleUnavailableError."""
