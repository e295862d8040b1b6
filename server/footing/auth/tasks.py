from celery import shared_task
from sqlalchemy import delete

from footing.auth.models import UserSession
from footing.auth.sessions import SESSION_IDLE_TIMEOUT
from footing.database import db
from footing.integrations import get_current_time


@shared_task(name="delete_expired_sessions")
def delete_expired_sessions() -> None:
    is_expired = UserSession.last_used_at <= get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(is_expired))
