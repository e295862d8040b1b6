"""Pure rules for the order of lessons and their unlock dates."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, datetime

from footing.dates import ONE_WEEK


@dataclass(frozen=True)
class SortableLesson:
    id: str
    base_order: int
    area: str | None
    unlock_on_join: bool
    is_groundwork: bool


def sort_lessons(
    lessons: Iterable[SortableLesson], scores_by_area: Mapping[str, float]
) -> list[SortableLesson]:
    """Order `lessons`: unlock_on_join, groundwork, ascending area score, then no area.

    `scores_by_area` is empty before the first assessment. Ties use `base_order`.
    """

    def get_sort_key(lesson: SortableLesson) -> tuple[bool, float, int, str]:
        if lesson.is_groundwork:
            score = -math.inf
        elif lesson.area is None:
            score = math.inf
        else:
            score = scores_by_area.get(lesson.area, 0)
        return not lesson.unlock_on_join, score, lesson.base_order, lesson.id

    return sorted(lessons, key=get_sort_key)


def is_unlocked(unlock_at: datetime, access_ends_at: datetime, now: datetime) -> bool:
    return unlock_at <= now and unlock_at < access_ends_at


def get_next_unlock_date(last_unlock_date: date, current_date: date) -> date:
    """Return the first date after both arguments in the weekly series of `last_unlock_date`."""
    elapsed_week_count = max(0, (current_date - last_unlock_date) // ONE_WEEK)
    return last_unlock_date + (elapsed_week_count + 1) * ONE_WEEK
