from footing.api.blueprint import Blueprint
from footing.apple_sign_in.schemas import AppleSignInRequestSchema
from footing.apple_sign_in.service import sign_in, verify_identity
from footing.auth.schemas import SessionSchema
from footing.auth.sessions import IssuedSession
from footing.integrations import get_current_time
from footing.rate_limits import limit_network_attempts

blueprint = Blueprint("apple_sign_in", __name__, description="Sign in with Apple")


@blueprint.post("/auth/apple")
@limit_network_attempts
@blueprint.arguments(AppleSignInRequestSchema)
@blueprint.response(200, SessionSchema)
def sign_in_with_apple(
    identity_token: str,
    nonce: str,
    authorization_code: str,
    timezone: str,
    installation_id: str | None,
) -> IssuedSession:
    """Create a session from Apple credentials. The first sign-in creates the account."""
    identity = verify_identity(identity_token, nonce, authorization_code)
    return sign_in(identity, timezone, installation_id, get_current_time())
