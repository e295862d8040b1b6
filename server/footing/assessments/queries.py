from sqlalchemy import select

from footing.assessments.models import Assessment
from footing.database import db
from footing.users.models import User


def find_latest_assessment(user: User) -> Assessment | None:
    # Assessments are immutable, so the indexed sync_version is also their creation order.
    return db.session.scalar(
        select(Assessment)
        .where(Assessment.user_id == user.id)
        .order_by(Assessment.sync_version.desc(), Assessment.taken_at.desc())
        .limit(1)
    )
