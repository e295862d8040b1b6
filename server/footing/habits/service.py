from datetime import date
from typing import TypedDict, Unpack

from footing.content.service import get_lesson
from footing.database import db
from footing.dates import ONE_WEEK, get_week_start
from footing.errors import ApiError, ErrorCode
from footing.habits.models import WeeklyHabit
from footing.path.progress import get_unlocked_entry
from footing.sync.mutation import MutationContext
from footing.sync.versions import increment_sync_version
from footing.users.access import require_course_access
from footing.wins.models import WinType
from footing.wins.service import create_system_win

# The weeks in which a mutation can create a habit, relative to the week in which it occurred.
SAVE_WEEK_OFFSETS = (0, 1)
COMPLETE_WEEK_OFFSETS = (-1, 0, 1)


class HabitPlan(TypedDict):
    week_start: date
    lesson_id: str
    goal: str
    weekday: int
    time: str
    reminder: bool


def save_habit(context: MutationContext, **plan: Unpack[HabitPlan]) -> None:
    """Create the week's habit, or overwrite it while it is not done."""
    require_course_access(context.user, context.occurred_at)
    habit = _get_or_build_habit(context, plan["week_start"], SAVE_WEEK_OFFSETS)
    if habit.done_at:
        message = f"The habit with the weekStart {habit.week_start} is done."
        raise ApiError(ErrorCode.HABIT_ALREADY_DONE, message)
    _store_plan(context, habit, plan)


def complete_habit(context: MutationContext, **plan: Unpack[HabitPlan]) -> None:
    """Store `plan` as done, even if another device has replaced the week's habit since."""
    require_course_access(context.user, context.occurred_at)
    habit = _get_or_build_habit(context, plan["week_start"], COMPLETE_WEEK_OFFSETS)
    if habit.done_at:
        return
    _store_plan(context, habit, plan)
    habit.done_at = context.occurred_at
    ref_id = habit.week_start.isoformat()
    create_system_win(
        context.user, WinType.HABIT, ref_id, habit.goal, context.occurred_at, context.timezone
    )


def _get_or_build_habit(
    context: MutationContext, week_start: date, allowed_week_offsets: tuple[int, ...]
) -> WeeklyHabit:
    """Return the week's stored habit, or a new one that is not yet in the database session."""
    if habit := db.session.get(WeeklyHabit, (context.user.id, week_start)):
        return habit
    week_offset = (week_start - get_week_start(context.local_date)) // ONE_WEEK
    if week_offset not in allowed_week_offsets:
        message = f"weekStart {week_start} is {week_offset} weeks from the week of occurredAt."
        raise ApiError(ErrorCode.VALIDATION_FAILED, message)
    return WeeklyHabit(user_id=context.user.id, week_start=week_start, id=context.mutation_id)


def _store_plan(context: MutationContext, habit: WeeklyHabit, plan: HabitPlan) -> None:
    lesson = get_lesson(plan["lesson_id"])
    get_unlocked_entry(context.user, lesson, context.unlock_check_time)
    # A stored habit stays usable after an editor removes its lesson's habit_text.
    if lesson.habit_text is None and lesson.id != habit.lesson_id:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"Lesson {lesson.id!r} has no habit.")

    habit.sync_version = increment_sync_version(context.user)
    habit.lesson_id = lesson.id
    habit.goal = plan["goal"]
    habit.weekday = plan["weekday"]
    habit.time = plan["time"]
    habit.reminder = plan["reminder"]
    db.session.add(habit)
