"""Changes a user's password or e-mail address. The caller has locked the user's row."""

from uuid import UUID

from footing.auth.passwords import hash_password, verify_password
from footing.auth.sessions import revoke_sessions
from footing.errors import ApiError, ErrorCode
from footing.mail.messages import create_email_changed_message, create_password_changed_message
from footing.mail.tasks import send_mail_after_commit
from footing.sync.versions import increment_sync_version
from footing.users.models import User
from footing.users.service import save_user
from footing.verification_codes.service import revoke_codes


def change_password(
    user: User, current_password: str, new_password: str, current_session_id: UUID
) -> None:
    _require_password(user, current_password)
    replace_password(user, new_password, current_session_id)


def replace_password(user: User, password: str, current_session_id: UUID | None) -> None:
    """Store `password`, and revoke every code and every session except `current_session_id`."""
    user.password_hash = hash_password(password)
    # The socket event makes the other devices sync and receive a 401.
    increment_sync_version(user)
    revoke_sessions(user.id, except_session_id=current_session_id)
    revoke_codes(user.id)
    if user.email:
        send_mail_after_commit(create_password_changed_message(user.email))


def change_email(user: User, password: str, email: str) -> User:
    _require_password(user, password)
    previous_email = user.email
    if email == previous_email:
        return user
    user.email = email
    save_user(user)
    increment_sync_version(user)
    revoke_codes(user.id)
    if previous_email:
        send_mail_after_commit(create_email_changed_message(previous_email, email))
    return user


def _require_password(user: User, password: str) -> None:
    if not verify_password(user.password_hash, password):
        raise ApiError(ErrorCode.INCORRECT_PASSWORD, "The password does not match the account.")
