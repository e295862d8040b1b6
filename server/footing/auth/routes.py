from footing.api.blueprint import Blueprint
from footing.auth import service
from footing.auth.decorators import get_current_session, require_session
from footing.auth.schemas import LoginRequestSchema, SessionSchema, SignupRequestSchema
from footing.auth.sessions import IssuedSession, revoke_session
from footing.integrations import get_current_time
from footing.rate_limits import limit_credential_attempts, limit_network_attempts, limit_signups

blueprint = Blueprint("auth", __name__, url_prefix="/auth", description="Sessions")


@blueprint.post("/signup")
@limit_signups
@blueprint.arguments(SignupRequestSchema)
@blueprint.response(201, SessionSchema)
def sign_up(email: str, password: str, timezone: str, installation_id: str | None) -> IssuedSession:
    """Create an account, start its trial and sign it in."""
    return service.sign_up(email, password, timezone, installation_id, get_current_time())


@blueprint.post("/login")
@limit_network_attempts
@limit_credential_attempts
@blueprint.arguments(LoginRequestSchema)
@blueprint.response(200, SessionSchema)
def log_in(email: str, password: str, installation_id: str | None) -> IssuedSession:
    """Create a session from an e-mail address and a password."""
    return service.log_in(email, password, installation_id, get_current_time())


@blueprint.post("/logout")
@require_session
@blueprint.response(204)
def log_out() -> None:
    """Revoke the current session."""
    revoke_session(get_current_session().id)
