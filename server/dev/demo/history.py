from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import func, select

from dev.demo.texts import NOTES, WINS
from footing.check_ins.service import create_check_in
from footing.content.models import Lesson
from footing.database import db
from footing.dates import ONE_DAY, ONE_WEEK, get_day_start, get_local_date, get_week_start
from footing.habits.service import HabitPlan, complete_habit, save_habit
from footing.path.models import PathEntry
from footing.path.progress import finish_lesson
from footing.sync.mutation import MutationContext
from footing.users.models import User
from footing.wins.models import Win
from footing.wins.service import create_manual_win

MOODS = (None, 1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5)
HABIT_TIMES = ("08:15", "12:45", "18:00", "19:30", "20:30")
NOTE_PROBABILITY = 0.3
HABIT_COMPLETION_PROBABILITY = 0.85


class HistoryGenerator:
    """Calls the mutation handlers for the days from sign-up until `now` or the end of access."""

    def __init__(self, user: User, now: datetime, random: Random) -> None:
        self._user = user
        self._random = random
        self._end_time = min(now, user.access_ends_at - timedelta(minutes=1))
        self._start_date = get_local_date(user.created_at, user.timezone)
        self._end_date = get_local_date(self._end_time, user.timezone)
        day_count = (self._end_date - self._start_date).days
        self._past_dates = [self._start_date + index * ONE_DAY for index in range(day_count)]
        self._unlocked_lessons = db.session.execute(
            select(Lesson, PathEntry)
            .join(PathEntry)
            .where(PathEntry.user_id == user.id, PathEntry.unlock_at <= self._end_time)
            .order_by(PathEntry.position)
        ).all()

    def add_check_ins(self, check_in_count: int, streak_length: int) -> None:
        """Check in on the first day, on random days, and on the last `streak_length` past days."""
        first_date, *optional_dates = self._past_dates[: -streak_length - 1]
        random_dates = self._random.sample(optional_dates, check_in_count - streak_length - 1)
        dates = [first_date, *sorted(random_dates), *self._past_dates[-streak_length:]]
        with db.session.no_autoflush:
            for index, local_date in enumerate(dates):
                has_note = self._random.random() < NOTE_PROBABILITY or local_date == dates[-1]
                note = NOTES[index % len(NOTES)] if has_note else None
                create_check_in(self._create_context(local_date), self._random.choice(MOODS), note)

    def finish_lessons(self) -> None:
        """Finish each unlocked lesson except the newest, within six days of its unlock date."""
        for index, (lesson, entry) in enumerate(self._unlocked_lessons[:-1]):
            finish_lesson(self._create_context(entry.unlock_date + index % 6 * ONE_DAY), lesson.id)

    def add_habits(self) -> None:
        """Plan a habit for every week. The last week's is not done."""
        week_start = get_week_start(self._start_date)
        with db.session.no_autoflush:
            while week_start < get_week_start(self._end_date):
                habit_date = max(self._start_date, week_start + self._random.randrange(7) * ONE_DAY)
                is_done = self._random.random() < HABIT_COMPLETION_PROBABILITY
                context = self._create_context(habit_date)
                store_habit = complete_habit if is_done else save_habit
                store_habit(context, **self._build_habit_plan(context, habit_date))
                week_start += ONE_WEEK
        habit_date = min(self._end_date + ONE_DAY, week_start + 6 * ONE_DAY)
        context = self._create_context(self._end_date)
        save_habit(context, **self._build_habit_plan(context, habit_date))

    def add_manual_wins(self, total_win_count: int) -> None:
        count_query = select(func.count()).where(Win.user_id == self._user.id)
        missing_count = max(0, total_win_count - db.session.scalars(count_query).one())
        win_dates = sorted(self._random.sample(self._past_dates, missing_count))
        with db.session.no_autoflush:
            for index, win_date in enumerate(win_dates):
                text = WINS[index % len(WINS)]
                create_manual_win(self._create_context(win_date), uuid4(), text, win_date)

    def _build_habit_plan(self, context: MutationContext, habit_date: date) -> HabitPlan:
        habit_lessons = [
            lesson
            for lesson, entry in self._unlocked_lessons[:-1]
            if lesson.habit_text and entry.unlock_at <= context.occurred_at
        ]
        is_after_course = habit_date > self._unlocked_lessons[-1].PathEntry.unlock_date + ONE_WEEK
        # Indexing by week gives consecutive weeks different goals.
        week_index = (get_week_start(habit_date) - get_week_start(self._start_date)) // ONE_WEEK
        lesson = habit_lessons[week_index % len(habit_lessons) if is_after_course else -1]
        return {
            "week_start": get_week_start(habit_date),
            "lesson_id": lesson.id,
            "goal": lesson.suggested_goals[week_index % len(lesson.suggested_goals)],
            "weekday": habit_date.weekday(),
            "time": self._random.choice(HABIT_TIMES),
            "reminder": True,
        }

    def _create_context(self, local_date: date) -> MutationContext:
        time_of_day = timedelta(hours=self._random.uniform(7, 22))
        instant = get_day_start(local_date, self._user.timezone) + time_of_day
        occurred_at = min(max(instant, self._user.created_at), self._end_time)
        return MutationContext(
            user=self._user,
            mutation_id=uuid4(),
            occurred_at=occurred_at,
            timezone=self._user.timezone,
            received_at=occurred_at,
            last_pulled_at=occurred_at,
        )
