import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from footing.apple_sign_in.models import AppleAccount
from footing.apple_sign_in.revocation import revoke_apple_token
from footing.auth.sessions import IssuedSession, create_session
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.integrations import get_integrations
from footing.integrations.apple_identity import (
    AppleIdentity,
    AppleUnavailableError,
    InvalidAppleCredentialsError,
)
from footing.task_queue import enqueue_after_commit
from footing.users.service import create_user, lock_user

logger = logging.getLogger(__name__)


def verify_identity(identity_token: str, nonce: str, authorization_code: str) -> AppleIdentity:
    provider = get_integrations().apple_identity
    if provider is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Sign in with Apple is not configured.")
    try:
        return provider.verify_credentials(identity_token, nonce, authorization_code)
    except InvalidAppleCredentialsError as error:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, str(error)) from error
    except AppleUnavailableError as error:
        logger.warning("Sign in with Apple is unavailable. %s", error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Apple is unavailable.") from error


def sign_in(
    identity: AppleIdentity, timezone: str, installation_id: str | None, now: datetime
) -> IssuedSession:
    """Create a session for the user with `identity.subject`, and that user if there is none.

    An existing account is never matched by e-mail, because its address was not verified.
    """
    # A first sign-in has no row to lock, so an advisory lock serializes concurrent requests.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
    user_id = db.session.scalar(select(AppleAccount.user_id).filter_by(subject=identity.subject))
    user = lock_user(user_id) if user_id else None
    if user is None or user.deleted_requested_at:
        email = identity.email.lower() if identity.email else None
        user = create_user(email, None, timezone, now)
    db.session.merge(
        AppleAccount(
            user_id=user.id, subject=identity.subject, refresh_token=identity.refresh_token
        )
    )
    return create_session(user, installation_id, now)


def unlink_apple_account(user_id: UUID) -> None:
    """Release the user's Apple subject for a new account, and schedule its token's revocation."""
    if account := db.session.get(AppleAccount, user_id):
        account.subject = None
        enqueue_after_commit(revoke_apple_token, user_id)
