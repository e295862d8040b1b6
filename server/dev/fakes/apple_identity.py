import json
from dataclasses import dataclass, field

from footing.integrations.apple_identity import (
    AppleIdentity,
    AppleUnavailableError,
    InvalidAppleCredentialsError,
)


@dataclass
class FakeAppleIdentityProvider:
    """Accepts an identity token that is the JSON text of `{sub, email?}`."""

    is_available: bool = True
    revoked_tokens: list[str] = field(default_factory=list)

    def verify_credentials(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity:
        self._require_availability()
        try:
            claims = json.loads(identity_token)
            return AppleIdentity(
                subject=claims["sub"],
                email=claims.get("email"),
                refresh_token=f"refresh-{authorization_code}",
            )
        except (KeyError, TypeError, ValueError) as error:
            raise InvalidAppleCredentialsError("identity_token is not JSON with `sub`.") from error

    def revoke_token(self, refresh_token: str) -> None:
        self._require_availability()
        self.revoked_tokens.append(refresh_token)

    def _require_availability(self) -> None:
        if not self.is_available:
            raise AppleUnavailableError("FakeAppleIdentityProvider.is_available is False.")
