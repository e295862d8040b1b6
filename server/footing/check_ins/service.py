from datetime import date, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from footing.check_ins.models import MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH, CheckIn
from footing.check_ins.notes import merge_notes
from footing.database import db
from footing.dates import ONE_DAY, get_day_start
from footing.errors import ApiError, ErrorCode
from footing.path.service import change_timezone
from footing.sync.mutation import MutationContext
from footing.sync.versions import increment_sync_version
from footing.users.access import require_course_access

BACKDATING_TOLERANCE = timedelta(hours=1)

_insert = insert(CheckIn).execution_options(dml_strategy="raw")
_merged_note = CheckIn.note + "\n" + _insert.excluded.note
UPSERT_STATEMENT = _insert.on_conflict_do_update(
    index_elements=[CheckIn.user_id, CheckIn.local_date],
    set_={
        "mood": func.coalesce(CheckIn.mood, _insert.excluded.mood),
        "note": func.coalesce(_merged_note, CheckIn.note, _insert.excluded.note),
        "sync_version": _insert.excluded.sync_version,
    },
    where=func.coalesce(func.length(_merged_note), 0) <= MAX_MERGED_NOTE_LENGTH,
).returning(CheckIn.id)


def create_check_in(context: MutationContext, mood: int | None, note: str | None) -> None:
    """Store a check-in. A second one on the same date keeps the first mood and both notes."""
    require_course_access(context.user, context.occurred_at)
    _require_not_backdated(context)
    values = {
        "user_id": context.user.id,
        "local_date": context.local_date,
        "id": context.mutation_id,
        "mood": mood,
        "note": note or None,
        "created_at": context.occurred_at,
        "sync_version": increment_sync_version(context.user),
    }
    # Without autoflush, one later UPDATE writes both the user's sync_version and timezone.
    with db.session.no_autoflush:
        is_stored = db.session.scalar(UPSERT_STATEMENT, values) is not None
    if not is_stored:
        message = f"The notes of {context.local_date} exceed {MAX_MERGED_NOTE_LENGTH} code points."
        raise ApiError(ErrorCode.VALIDATION_FAILED, message)
    _update_user_timezone(context)


def update_check_in(
    context: MutationContext,
    local_date: date,
    mood: int | None,
    note: str | None,
    base_note: str | None = None,
) -> None:
    """Replace the mood and note, keeping the lines that another device added to `base_note`."""
    require_course_access(context.user, context.occurred_at)
    check_in = db.session.get(CheckIn, (context.user.id, local_date), populate_existing=True)
    if check_in is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No check-in has the localDate {local_date}.")
    stored_note = check_in.note or ""
    edited_note = note or ""
    if base_note is None:
        base_note = stored_note
    _require_note_length(edited_note, max(MAX_NOTE_LENGTH, len(base_note)))
    merged_note = merge_notes(base_note, edited_note, stored_note)
    _require_note_length(merged_note, MAX_MERGED_NOTE_LENGTH)

    check_in.sync_version = increment_sync_version(context.user)
    check_in.mood = mood
    check_in.note = merged_note or None
    db.session.flush()


def _require_note_length(note: str, max_length: int) -> None:
    if len(note) > max_length:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"note exceeds {max_length} code points.")


def _require_not_backdated(context: MutationContext) -> None:
    date_ended_at = get_day_start(context.local_date + ONE_DAY, context.timezone)
    if context.last_pulled_at - date_ended_at > BACKDATING_TOLERANCE:
        message = f"The date {context.local_date} ended before the installation's last pull."
        raise ApiError(ErrorCode.CHECK_IN_BACKDATED, message)


def _update_user_timezone(context: MutationContext) -> None:
    """Keep `user.timezone` equal to that of the check-in with the latest `occurred_at`."""
    user = context.user
    if user.last_checked_in_at and context.occurred_at < user.last_checked_in_at:
        return
    user.last_checked_in_at = context.occurred_at
    if user.timezone != context.timezone:
        change_timezone(user, context.timezone, context.received_at)
