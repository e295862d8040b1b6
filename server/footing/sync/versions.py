from footing.database import db
from footing.sync.live_updates import notify_after_commit
from footing.users.models import User


def increment_sync_version(user: User) -> int:
    """Return the sync_version for the rows that this transaction writes for `user`.

    Only the first call in a transaction increments the counter and schedules the socket event.
    The caller has locked the user's row, so that sync_version increases in commit order.
    """
    changed_user_ids = db.session.info.setdefault("changed_user_ids", set())
    if user.id not in changed_user_ids:
        changed_user_ids.add(user.id)
        next_version = user.sync_version + 1
        notify_after_commit(user, next_version)
        user.sync_version = next_version
    return user.sync_version
