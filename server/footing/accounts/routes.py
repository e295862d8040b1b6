from footing.accounts import credentials
from footing.accounts.deletion import request_deletion
from footing.accounts.schemas import (
    DeletionRequestSchema,
    EmailChangeRequestSchema,
    PasswordChangeRequestSchema,
)
from footing.api.blueprint import Blueprint
from footing.auth.decorators import (
    get_current_session,
    get_current_user,
    require_session_and_lock_user,
)
from footing.integrations import get_current_time
from footing.rate_limits import limit_account_requests
from footing.users.models import User
from footing.users.schemas import UserSchema

blueprint = Blueprint("account", __name__, url_prefix="/account", description="Account settings")


@blueprint.post("/password")
@require_session_and_lock_user
@limit_account_requests
@blueprint.arguments(PasswordChangeRequestSchema)
@blueprint.response(204)
def change_password(current_password: str, new_password: str) -> None:
    """Change the password and revoke the other sessions."""
    session = get_current_session()
    credentials.change_password(session.user, current_password, new_password, session.id)


@blueprint.post("/email")
@require_session_and_lock_user
@limit_account_requests
@blueprint.arguments(EmailChangeRequestSchema)
@blueprint.response(200, UserSchema)
def change_email(password: str, email: str) -> User:
    """Change the e-mail address and notify the previous one."""
    return credentials.change_email(get_current_user(), password, email)


@blueprint.post("/delete")
@require_session_and_lock_user
@blueprint.arguments(DeletionRequestSchema)
@blueprint.response(202)
def delete_account(**_validated_fields: str) -> None:
    """Revoke every session and schedule the removal of the account's data."""
    request_deletion(get_current_user(), get_current_time())
