import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete

from footing.database import db
from footing.users.models import User
from footing.users.service import find_user_by_email, lock_user
from footing.verification_codes.models import CodePurpose, VerificationCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def issue_code(email: str, purpose: CodePurpose, now: datetime) -> str | None:
    """Return a code that replaces the account's previous one, or None if `email` has no account."""
    user = _lock_user_by_email(email)
    if user is None:
        return None
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    db.session.merge(
        VerificationCode(
            user_id=user.id,
            purpose=purpose,
            digest=_calculate_digest(user.id, code),
            expires_at=now + CODE_LIFETIME,
            failed_attempt_count=0,
        )
    )
    return code


def redeem_code(email: str, purpose: CodePurpose, code: str, now: datetime) -> User | None:
    """Consume `code` and return its locked user, or return None if `code` is not valid."""
    user = _lock_user_by_email(email)
    record = db.session.get(VerificationCode, (user.id, purpose)) if user else None
    if not record or now >= record.expires_at or record.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    if not hmac.compare_digest(record.digest, _calculate_digest(record.user_id, code)):
        record.failed_attempt_count += 1
        # The caller's error response rolls the transaction back, which would erase the attempt.
        db.session.commit()
        return None
    db.session.delete(record)
    return user


def revoke_codes(user_id: UUID) -> None:
    db.session.execute(delete(VerificationCode).filter_by(user_id=user_id))


def _lock_user_by_email(email: str) -> User | None:
    user = find_user_by_email(email)
    if user is None:
        return None
    # The address can change while this transaction waits for the lock.
    user = lock_user(user.id)
    return user if user.email == email and user.deleted_requested_at is None else None


def _calculate_digest(user_id: UUID, code: str) -> str:
    """Use a keyed hash, because an unkeyed hash of six digits can be reversed by enumeration."""
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.digest(key, f"{user_id}:{code}".encode(), "sha256").hex()
