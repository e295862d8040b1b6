"""Creating and revoking sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from footing.auth.models import Installation, UserSession
from footing.database import db
from footing.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=180)


@dataclass(frozen=True)
class IssuedSession:
    token: str
    user: User


def create_session(user: User, installation_id: str | None, now: datetime) -> IssuedSession:
    """Issue a token for `user`, and revoke their previous one on the same installation.

    An `installation_id` of None creates a new installation.
    """
    installation_id = installation_id or str(uuid4())
    db.session.execute(
        insert(Installation)
        .values(user_id=user.id, id=installation_id, last_pulled_at=now)
        .on_conflict_do_nothing()
    )
    db.session.execute(
        delete(UserSession).filter_by(user_id=user.id, installation_id=installation_id)
    )
    session = UserSession(
        id=uuid4(),
        user_id=user.id,
        installation_id=installation_id,
        created_at=now,
        last_used_at=now,
    )
    db.session.add(session)
    return IssuedSession(create_token(user.id, session.id), user)


def create_token(user_id: UUID, session_id: UUID) -> str:
    token: str = create_access_token(str(user_id), additional_claims={"jti": str(session_id)})
    return token


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def revoke_sessions(user_id: UUID, except_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_id, UserSession.id.is_distinct_from(except_session_id)
        )
    )
