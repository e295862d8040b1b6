"""Resolves a token to its session, user and installation in one query."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.orm import undefer

from footing.auth.models import Installation, UserSession
from footing.auth.sessions import SESSION_IDLE_TIMEOUT
from footing.content.models import ContentVersion
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.users.models import User

# `last_used_at` and `last_pulled_at` advance at most this often, so most pulls write nothing.
ACTIVITY_WRITE_INTERVAL = timedelta(hours=1)

# The outer joins distinguish a revoked session (null columns) from a deleted user (no row).
SESSION_QUERY = (
    select(
        User,
        UserSession.id,
        UserSession.last_used_at,
        UserSession.installation_id,
        Installation.last_pulled_at,
        select(ContentVersion.version).scalar_subquery(),
    )
    .select_from(User)
    .outerjoin(
        UserSession, and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id"))
    )
    .outerjoin(
        Installation,
        and_(Installation.user_id == User.id, Installation.id == UserSession.installation_id),
    )
    .where(User.id == bindparam("user_id"))
)
# A write notifies each of the user's sessions, so the locking query also loads their ids.
LOCKING_SESSION_QUERY = SESSION_QUERY.with_for_update(of=User, key_share=True).options(
    undefer(User.session_ids)
)
RECORD_USE_STATEMENT = (
    update(UserSession)
    .filter_by(id=bindparam("session_id"))
    .values(last_used_at=bindparam("now"))
    .execution_options(dml_strategy="core_only")
)
RECORD_PULL_STATEMENT = (
    update(Installation)
    .filter_by(user_id=bindparam("owner_id"), id=bindparam("installation_id"))
    .values(last_pulled_at=bindparam("now"))
    .execution_options(dml_strategy="core_only")
)


@dataclass(frozen=True)
class AuthenticatedSession:
    """One row of SESSION_QUERY."""

    user: User
    id: UUID
    last_used_at: datetime
    installation_id: str
    last_pulled_at: datetime
    content_version: int


def authenticate_token(
    token: str, now: datetime, *, should_lock_user: bool = False
) -> AuthenticatedSession:
    """Return the session that `token` names, or raise an ApiError with status 401."""
    try:
        claims = decode_token(token)
        parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["jti"])}
    except (PyJWTError, JWTExtendedException, TypeError, ValueError) as error:
        message = "The bearer token is missing, malformed or incorrectly signed."
        raise ApiError(ErrorCode.INVALID_SESSION, message) from error

    query = LOCKING_SESSION_QUERY if should_lock_user else SESSION_QUERY
    row = db.session.execute(query, parameters).one_or_none()
    if row is None or row.User.deleted_requested_at:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The token's account was deleted.")
    if row.id is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise ApiError(ErrorCode.INVALID_SESSION, "The session was revoked or has expired.")
    return AuthenticatedSession(*row)


def record_session_use(session: AuthenticatedSession, now: datetime) -> None:
    if now - session.last_used_at >= ACTIVITY_WRITE_INTERVAL:
        db.session.execute(RECORD_USE_STATEMENT, {"session_id": session.id, "now": now})


def record_pull(session: AuthenticatedSession, now: datetime) -> None:
    if now - session.last_pulled_at >= ACTIVITY_WRITE_INTERVAL:
        db.session.execute(
            RECORD_PULL_STATEMENT,
            {"owner_id": session.user.id, "installation_id": session.installation_id, "now": now},
        )
