from datetime import datetime

from footing.auth.passwords import hash_password, verify_password
from footing.auth.sessions import IssuedSession, create_session
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.users.service import create_user, find_user_by_email, lock_user


def sign_up(
    email: str, password: str, timezone: str, installation_id: str | None, now: datetime
) -> IssuedSession:
    user = create_user(email, hash_password(password), timezone, now)
    return create_session(user, installation_id, now)


def log_in(email: str, password: str, installation_id: str | None, now: datetime) -> IssuedSession:
    user = find_user_by_email(email)
    password_hash = user.password_hash if user else None
    # End the read transaction, so that a queue of sign-ins holds no database connections.
    db.session.commit()
    if verify_password(password_hash, password) and user:
        # A password change or a deletion can commit while the hash is being verified.
        user = lock_user(user.id)
        if user.password_hash == password_hash and user.deleted_requested_at is None:
            return create_session(user, installation_id, now)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
