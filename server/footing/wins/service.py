from datetime import date, datetime
from uuid import UUID, uuid4

from footing.database import db
from footing.dates import get_local_date
from footing.errors import ApiError, ErrorCode
from footing.sync.mutation import MutationContext
from footing.sync.versions import increment_sync_version
from footing.users.access import require_wins_access
from footing.users.models import User
from footing.wins.models import Win, WinType

MAX_MANUAL_WIN_COUNT = 20_000


def create_system_win(
    user: User, win_type: WinType, ref_id: str, text: str, occurred_at: datetime, timezone: str
) -> None:
    db.session.add(
        Win(
            user_id=user.id,
            id=uuid4(),
            type=win_type,
            ref_id=ref_id,
            text=text,
            date=get_local_date(occurred_at, timezone),
            created_at=occurred_at,
            sync_version=increment_sync_version(user),
        )
    )


def create_manual_win(context: MutationContext, win_id: UUID, text: str, win_date: date) -> None:
    """Store a manual win. An existing `win_id` changes nothing, so a deleted win stays deleted."""
    user = context.user
    require_wins_access(user, context.occurred_at)
    if _find_manual_win(user, win_id):
        return
    if user.manual_win_count >= MAX_MANUAL_WIN_COUNT:
        message = f"The account already has {MAX_MANUAL_WIN_COUNT} manual wins."
        raise ApiError(ErrorCode.WIN_LIMIT_EXCEEDED, message)

    db.session.add(
        Win(
            user_id=user.id,
            id=win_id,
            type=WinType.MANUAL,
            text=text,
            date=_clamp_to_current_date(context, win_date),
            created_at=context.occurred_at,
            sync_version=increment_sync_version(user),
        )
    )
    user.manual_win_count += 1


def update_manual_win(context: MutationContext, win_id: UUID, text: str, win_date: date) -> None:
    require_wins_access(context.user, context.occurred_at)
    win = _find_manual_win(context.user, win_id)
    if win is None or win.is_deleted:
        raise _create_not_found_error(win_id)
    win.sync_version = increment_sync_version(context.user)
    win.text = text
    win.date = _clamp_to_current_date(context, win_date)


def delete_manual_win(context: MutationContext, win_id: UUID) -> None:
    require_wins_access(context.user, context.occurred_at)
    win = _find_manual_win(context.user, win_id)
    if win is None:
        raise _create_not_found_error(win_id)
    if win.is_deleted:
        return
    win.sync_version = increment_sync_version(context.user)
    win.is_deleted = True
    win.text = ""
    context.user.manual_win_count -= 1


def _find_manual_win(user: User, win_id: UUID) -> Win | None:
    """Return the win or its tombstone. Raise ApiError if `win_id` names a system win."""
    win = db.session.get(Win, (user.id, win_id))
    if win and win.type != WinType.MANUAL:
        raise ApiError(ErrorCode.WIN_NOT_EDITABLE, f"Win {win_id} has the type {win.type}.")
    return win


def _clamp_to_current_date(context: MutationContext, win_date: date) -> date:
    return min(win_date, get_local_date(context.received_at, context.timezone))


def _create_not_found_error(win_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"No win has the id {win_id}.")
