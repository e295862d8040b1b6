from dataclasses import dataclass, field
from datetime import datetime, timedelta

import jwt

TOKEN_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleKey:
    """An ES256 key that Apple issued to the developer account `issuer_id`."""

    issuer_id: str
    key_id: str
    private_key: jwt.Key = field(repr=False)

    def sign_token(self, claims: dict[str, str], issued_at: datetime) -> str:
        return jwt.encode(
            {"iss": self.issuer_id, "iat": issued_at, "exp": issued_at + TOKEN_LIFETIME, **claims},
            self.private_key,
            algorithm="ES256",
            headers={"kid": self.key_id},
        )
