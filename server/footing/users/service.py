from datetime import datetime, timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.path.service import create_path
from footing.users.models import EMAIL_INDEX_NAME, User

TRIAL_DURATION = timedelta(days=14)


def create_user(email: str | None, password_hash: str | None, timezone: str, now: datetime) -> User:
    """Create a user whose trial and lesson path start at `now`."""
    user = User(
        email=email,
        password_hash=password_hash,
        timezone=timezone,
        created_at=now,
        trial_ends_at=now + TRIAL_DURATION,
    )
    save_user(user)
    create_path(user)
    return user


def save_user(user: User) -> None:
    """Flush `user`, or raise ApiError when another account has the same `email`."""
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == EMAIL_INDEX_NAME:
            message = "An account with this email already exists."
            raise ApiError(ErrorCode.EMAIL_ALREADY_REGISTERED, message) from error
        raise


def find_user_by_email(email: str) -> User | None:
    """Return the user with the lowercase address `email`, unless deletion was requested."""
    return db.session.scalar(
        select(User).where(User.email == email, User.deleted_requested_at.is_(None))
    )


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and reload its attributes."""
    return db.session.scalars(
        select(User)
        .where(User.id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).one()
