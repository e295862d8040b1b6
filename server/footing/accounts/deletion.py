"""Deletes an account in two steps: a request that disables it, then a purge of its data."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete

from footing.apple_sign_in.service import unlink_apple_account
from footing.auth.sessions import revoke_sessions
from footing.database import db
from footing.exports.models import Export
from footing.exports.storage import delete_exports
from footing.mail.messages import create_account_deleted_message
from footing.mail.tasks import send_mail_after_commit
from footing.membership.ownership import release_subscriptions
from footing.sync.versions import increment_sync_version
from footing.users.models import User
from footing.verification_codes.service import revoke_codes


def request_deletion(user: User, now: datetime) -> None:
    """Disable the locked `user`, and release its identities for use by a new account."""
    user.deleted_requested_at = now
    # The socket event makes the other devices sync, and so erase their local data.
    increment_sync_version(user)
    revoke_sessions(user.id)
    revoke_codes(user.id)
    release_subscriptions(user.id)
    unlink_apple_account(user.id)
    if user.email:
        send_mail_after_commit(create_account_deleted_message(user.email))


def purge_account(user_id: UUID) -> None:
    """Delete the user's stored files and row. Foreign keys cascade to every other table."""
    delete_exports(Export.user_id == user_id)
    db.session.execute(delete(User).filter_by(id=user_id))
