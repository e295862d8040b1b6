"""Creates a user's path and changes its locked entries. No function changes an unlocked entry.

The caller has locked the user's row.
"""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import select

from footing.assessments.queries import find_latest_assessment
from footing.content.models import Lesson, Section
from footing.content.service import get_content_version
from footing.database import db
from footing.dates import ONE_WEEK, get_day_start, get_local_date
from footing.path.models import PathEntry
from footing.path.rules import SortableLesson, get_next_unlock_date, is_unlocked, sort_lessons
from footing.sync.versions import increment_sync_version
from footing.users.models import User


def create_path(user: User) -> None:
    """Unlock the unlock_on_join lessons at `user.created_at`, and schedule the others weekly."""
    user.path_content_version = get_content_version()
    unlock_date = get_local_date(user.created_at, user.timezone)
    for position, lesson in enumerate(_list_sorted_lessons(user), start=1):
        entry = PathEntry(user_id=user.id, lesson_id=lesson.id, position=position)
        if lesson.unlock_on_join:
            _schedule_entry(user, entry, unlock_date)
            entry.unlock_at = user.created_at
        else:
            unlock_date += ONE_WEEK
            _schedule_entry(user, entry, unlock_date)
        db.session.add(entry)


def add_new_lessons(user: User, now: datetime) -> None:
    """Add a locked entry, and one more unlock date, for each lesson that the path lacks."""
    user.path_content_version = get_content_version()
    entries = _list_entries(user)
    existing_ids = {entry.lesson_id for entry in entries}
    new_lessons = [lesson for lesson in _list_sorted_lessons(user) if lesson.id not in existing_ids]
    if not new_lessons:
        return

    current_date = get_local_date(now, user.timezone)
    unlock_date = entries[-1].unlock_date if entries else current_date
    last_position = entries[-1].position if entries else 0
    for position, lesson in enumerate(new_lessons, start=last_position + 1):
        unlock_date = get_next_unlock_date(unlock_date, current_date)
        entry = PathEntry(user_id=user.id, lesson_id=lesson.id, position=position)
        _schedule_entry(user, entry, unlock_date)
        db.session.add(entry)
    reorder_locked_entries(user, now)


def reorder_locked_entries(user: User, now: datetime) -> None:
    """Reassign the locked lessons to the remaining unlock dates by the latest assessment."""
    entries = _list_locked_entries(user, now)
    schedule = [(entry.position, entry.unlock_date) for entry in entries]
    ranks = {lesson.id: rank for rank, lesson in enumerate(_list_sorted_lessons(user))}
    entries.sort(key=lambda entry: ranks[entry.lesson_id])
    for entry, (position, unlock_date) in zip(entries, schedule, strict=True):
        if entry.position != position:
            _schedule_entry(user, entry, unlock_date)
            entry.position = position


def reschedule_locked_entries(user: User, period_starts_at: datetime) -> None:
    """Resume weekly unlocking when a paid period starts after the user's access ended.

    Call this before assigning the period's end to `user.entitlement_ends_at`. A period that starts
    during the trial or continues the previous period changes nothing.
    """
    if period_starts_at <= user.access_ends_at:
        return
    start_date = get_local_date(period_starts_at, user.timezone)
    for week_number, entry in enumerate(_list_locked_entries(user, period_starts_at), start=1):
        _schedule_entry(user, entry, start_date + week_number * ONE_WEEK)


def change_timezone(user: User, timezone: str, now: datetime) -> None:
    """Set `user.timezone` and recalculate `unlock_at` for the locked entries."""
    user.timezone = timezone
    for entry in _list_locked_entries(user, now):
        _schedule_entry(user, entry, entry.unlock_date)


def _schedule_entry(user: User, entry: PathEntry, unlock_date: date) -> None:
    entry.sync_version = increment_sync_version(user)
    entry.unlock_date = unlock_date
    entry.unlock_at = get_day_start(unlock_date, user.timezone)


def _list_entries(user: User) -> Sequence[PathEntry]:
    return db.session.scalars(
        select(PathEntry).where(PathEntry.user_id == user.id).order_by(PathEntry.position)
    ).all()


def _list_locked_entries(user: User, now: datetime) -> list[PathEntry]:
    return [
        entry
        for entry in _list_entries(user)
        if not is_unlocked(entry.unlock_at, user.access_ends_at, now)
    ]


def _list_sorted_lessons(user: User) -> list[SortableLesson]:
    assessment = find_latest_assessment(user)
    area_scores = assessment.area_scores if assessment else []
    rows = db.session.execute(
        select(
            Lesson.id, Lesson.base_order, Lesson.area, Lesson.unlock_on_join, Section.is_groundwork
        ).join(Section)
    )
    return sort_lessons(
        (SortableLesson(*row) for row in rows),
        {area_score["area"]: area_score["score"] for area_score in area_scores},
    )
