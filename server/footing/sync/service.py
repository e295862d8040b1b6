from datetime import datetime

from footing.auth.authentication import AuthenticatedSession, record_pull
from footing.path.service import add_new_lessons
from footing.sync.cursor import decode_cursor, encode_cursor
from footing.sync.push import process_mutation
from footing.sync.records import NO_RECORDS, read_changed_records
from footing.users.schemas import UserSchema
from footing.users.service import lock_user

USER_SCHEMA = UserSchema()


def pull_changes(
    session: AuthenticatedSession, cursor: str | None, now: datetime
) -> dict[str, object]:
    """Return the JSON body that ChangesSchema describes."""
    since_version = decode_cursor(cursor, session.user.sync_version)
    _update_path_content(session, now)
    record_pull(session, now)
    return _read_changes(session, since_version, now)


def push_mutations(
    session: AuthenticatedSession, cursor: str | None, mutations: list[object], now: datetime
) -> dict[str, object]:
    """Return the JSON body that PushResponseSchema describes. The caller has locked the user."""
    since_version = decode_cursor(cursor, session.user.sync_version)
    results = [process_mutation(session, mutation, now) for mutation in mutations]
    # New lessons are added last, so that a section finished offline is still finished.
    _update_path_content(session, now)
    return {**_read_changes(session, since_version, now), "results": results}


def _update_path_content(session: AuthenticatedSession, now: datetime) -> None:
    if session.user.path_content_version != session.content_version:
        add_new_lessons(lock_user(session.user.id), now)


def _read_changes(
    session: AuthenticatedSession, since_version: int | None, now: datetime
) -> dict[str, object]:
    # `user.sync_version` was read before the records are. A write that commits in between is
    # therefore sent again by the next pull, and never skipped.
    user = session.user
    is_unchanged = since_version == user.sync_version
    return {
        "cursor": encode_cursor(user.sync_version),
        "isFullSnapshot": since_version is None,
        "serverTime": now,
        "contentVersion": session.content_version,
        "user": USER_SCHEMA.dump(user),
        **(NO_RECORDS if is_unchanged else read_changed_records(user.id, since_version or 0)),
    }
