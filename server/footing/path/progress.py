"""Reading and finishing lessons."""

from datetime import datetime

from sqlalchemy import func, select

from footing.content.models import Lesson, Section
from footing.content.service import get_lesson
from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.path.models import PathEntry, SectionProgress
from footing.path.rules import is_unlocked
from footing.sync.mutation import MutationContext
from footing.sync.versions import increment_sync_version
from footing.users.access import require_course_access, require_membership
from footing.users.models import User
from footing.wins.models import WinType
from footing.wins.service import create_system_win


def get_readable_lesson(user: User, lesson_id: str, now: datetime) -> Lesson:
    lesson = get_lesson(lesson_id)
    require_membership(user, now)
    get_unlocked_entry(user, lesson, now)
    return lesson


def get_unlocked_entry(user: User, lesson: Lesson, instant: datetime) -> PathEntry:
    """Return the user's entry for `lesson`, or raise ApiError if it is locked at `instant`."""
    entry = db.session.get(PathEntry, (user.id, lesson.id))
    if entry is None or not is_unlocked(entry.unlock_at, user.access_ends_at, instant):
        raise ApiError(ErrorCode.LESSON_LOCKED, f"Lesson {lesson.id!r} is locked.")
    return entry


def finish_lesson(context: MutationContext, lesson_id: str) -> None:
    user = context.user
    require_course_access(user, context.occurred_at)
    lesson = get_lesson(lesson_id)
    entry = get_unlocked_entry(user, lesson, context.unlock_check_time)
    if entry.finished_at:
        return

    entry.sync_version = increment_sync_version(user)
    entry.finished_at = context.occurred_at
    create_system_win(
        user, WinType.LESSON, lesson.id, lesson.title, context.occurred_at, context.timezone
    )
    if _count_unfinished_lessons(user, lesson.section_id) == 0:
        _finish_section(context, db.session.get_one(Section, lesson.section_id))


def _count_unfinished_lessons(user: User, section_id: str) -> int:
    return db.session.scalars(
        select(func.count())
        .select_from(PathEntry)
        .join(Lesson)
        .where(
            PathEntry.user_id == user.id,
            PathEntry.finished_at.is_(None),
            Lesson.section_id == section_id,
        )
    ).one()


def _finish_section(context: MutationContext, section: Section) -> None:
    user = context.user
    if db.session.get(SectionProgress, (user.id, section.id)):
        return
    db.session.add(
        SectionProgress(
            user_id=user.id,
            section_id=section.id,
            finished_at=context.occurred_at,
            sync_version=increment_sync_version(user),
        )
    )
    create_system_win(
        user, WinType.SECTION, section.id, section.title, context.occurred_at, context.timezone
    )
