"""A user's records as spreadsheet tables. Each function yields a header row, then the data."""

import calendar
import math
from collections.abc import Iterator, Sequence
from datetime import date, datetime

from sqlalchemy import select

from footing.assessments.models import Assessment
from footing.check_ins.models import CheckIn
from footing.content.models import Area, Lesson, Question
from footing.database import db
from footing.dates import get_local_date
from footing.habits.models import WeeklyHabit
from footing.path.models import PathEntry
from footing.users.models import User
from footing.wins.models import Win, WinType

WIN_TYPE_LABELS = {
    WinType.LESSON: "Lesson",
    WinType.SECTION: "Section",
    WinType.HABIT: "Habit",
    WinType.MANUAL: "Added by you",
    WinType.STAGE_UP: "New stage",
}

Rows = Iterator[Sequence[object]]


def generate_check_in_rows(user: User) -> Rows:
    yield "Date", "Mood (1 to 5)", "Note"
    query = select(CheckIn).filter_by(user_id=user.id).order_by(CheckIn.local_date)
    for check_in in db.session.scalars(query):
        yield check_in.local_date, check_in.mood, check_in.note


def generate_win_rows(user: User) -> Rows:
    yield "Date", "Kind", "Win"
    query = select(Win).filter_by(user_id=user.id, is_deleted=False)
    for win in db.session.scalars(query.order_by(Win.date, Win.created_at)):
        yield win.date, WIN_TYPE_LABELS[win.type], win.text


def generate_habit_rows(user: User) -> Rows:
    yield "Week starting", "Habit", "Goal", "Day", "Time", "Done on"
    query = select(WeeklyHabit, Lesson.habit_text).filter_by(user_id=user.id).join(Lesson)
    for habit, habit_text in db.session.execute(query.order_by(WeeklyHabit.week_start)):
        day_name = calendar.day_name[habit.weekday]
        done_date = _convert_to_date(user, habit.done_at)
        yield habit.week_start, habit_text, habit.goal, day_name, habit.time, done_date


def generate_lesson_rows(user: User) -> Rows:
    yield "Number", "Lesson", "Finished on"
    query = select(PathEntry, Lesson.title).filter_by(user_id=user.id).join(Lesson)
    for entry, title in db.session.execute(query.order_by(PathEntry.position)):
        yield entry.position, title, _convert_to_date(user, entry.finished_at)


def generate_report_rows(user: User) -> Rows:
    """Round scores down, as the app does, so that the total agrees with the stage."""
    yield "Date", "Stage", "Total", *(area.title() for area in Area)
    for assessment in _list_assessments(user):
        scores_by_area = {entry["area"]: entry["score"] for entry in assessment.area_scores}
        scores = [assessment.total, *(scores_by_area[area] for area in Area)]
        yield (
            _convert_to_date(user, assessment.taken_at),
            assessment.stage,
            *map(math.floor, scores),
        )


def generate_answer_rows(user: User) -> Rows:
    yield "Date", "Question", "Answer (1 to 5)"
    texts_by_id = {question.id: question.text for question in db.session.scalars(select(Question))}
    for assessment in _list_assessments(user):
        for answer in assessment.answers:
            # An editor can delete a question after it was answered.
            question = texts_by_id.get(answer["questionId"], answer["questionId"])
            yield _convert_to_date(user, assessment.taken_at), question, answer["value"]


def _list_assessments(user: User) -> Sequence[Assessment]:
    query = select(Assessment).filter_by(user_id=user.id).order_by(Assessment.taken_at)
    return db.session.scalars(query).all()


def _convert_to_date(user: User, instant: datetime | None) -> date | None:
    return get_local_date(instant, user.timezone) if instant else None
