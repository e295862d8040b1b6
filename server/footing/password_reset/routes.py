from footing.api.blueprint import Blueprint
from footing.integrations import get_current_time
from footing.password_reset.schemas import PasswordResetConfirmationSchema
from footing.password_reset.service import reset_password
from footing.rate_limits import (
    limit_code_requests,
    limit_credential_attempts,
    limit_network_attempts,
)
from footing.task_queue import enqueue_after_commit
from footing.verification_codes.models import CodePurpose
from footing.verification_codes.schemas import CodeRequestSchema
from footing.verification_codes.tasks import send_code

blueprint = Blueprint("password_reset", __name__, url_prefix="/auth", description="Password reset")


@blueprint.post("/password-reset")
@limit_code_requests
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(202)
def request_password_reset(email: str) -> None:
    """E-mail a 6-digit code. The response is the same for an unknown address."""
    enqueue_after_commit(send_code, email, CodePurpose.PASSWORD_RESET)


@blueprint.post("/password-reset/confirm")
@limit_network_attempts
@limit_credential_attempts
@blueprint.arguments(PasswordResetConfirmationSchema)
@blueprint.response(204)
def confirm_password_reset(email: str, code: str, password: str) -> None:
    """Set a new password and revoke every session."""
    reset_password(email, code, password, get_current_time())
