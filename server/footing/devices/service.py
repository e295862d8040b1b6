from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from footing.auth.authentication import AuthenticatedSession
from footing.database import db
from footing.devices.models import Device
from footing.integrations.store import Platform


def save_device(
    session: AuthenticatedSession, push_token: str, platform: Platform, now: datetime
) -> None:
    """Make `push_token` the session's only token, taking it from any session that had it."""
    values = {
        "user_id": session.user.id,
        "session_id": session.id,
        "platform": platform,
        "updated_at": now,
    }
    db.session.execute(delete(Device).filter_by(session_id=session.id))
    db.session.execute(
        insert(Device)
        .values(push_token=push_token, **values)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
    )
