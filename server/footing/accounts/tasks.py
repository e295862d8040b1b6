import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from footing.accounts.deletion import purge_account
from footing.apple_sign_in.revocation import revoke_refresh_token
from footing.database import db
from footing.integrations import get_current_time
from footing.integrations.apple_identity import AppleUnavailableError
from footing.integrations.file_storage import FileStorageError
from footing.users.models import User

# Long enough for the account's queued tasks to finish, so that none stores a file after the purge.
PURGE_DELAY = timedelta(days=1)

logger = logging.getLogger(__name__)


@shared_task(name="purge_deleted_accounts")
def purge_deleted_accounts() -> None:
    """Purge each due account in its own transaction. The next run retries one that fails."""
    is_due = User.deleted_requested_at <= get_current_time() - PURGE_DELAY
    for user_id in db.session.scalars(select(User.id).where(is_due)).all():
        try:
            revoke_refresh_token(user_id)
        except AppleUnavailableError as error:
            logger.warning("Purging user %s without revoking its Apple token. %s", user_id, error)
        try:
            purge_account(user_id)
        except FileStorageError:
            logger.exception("Cannot delete the files of user %s.", user_id)
        db.session.commit()
