from datetime import date

import pytest

from footing.path.rules import SortableLesson, get_next_unlock_date, sort_lessons


def build_lesson(lesson_id, base_order, area=None, unlock_on_join=False, is_groundwork=False):
    return SortableLesson(lesson_id, base_order, area, unlock_on_join, is_groundwork)


def sort_lesson_ids(lessons, **scores_by_area):
    return [lesson.id for lesson in sort_lessons(lessons, scores_by_area)]


def test_order_is_join_then_groundwork_then_area_then_no_area():
    lessons = [
        build_lesson("no-area", 1),
        build_lesson("area", 2, "debt"),
        build_lesson("groundwork", 3, is_groundwork=True),
        build_lesson("join", 4, unlock_on_join=True),
    ]

    assert sort_lesson_ids(lessons, debt=100) == ["join", "groundwork", "area", "no-area"]


def test_lower_area_score_comes_first():
    lessons = [build_lesson("saving", 1, "saving"), build_lesson("debt", 2, "debt")]

    assert sort_lesson_ids(lessons, saving=50, debt=25) == ["debt", "saving"]


def test_equal_area_scores_use_base_order():
    lessons = [build_lesson("debt", 2, "debt"), build_lesson("saving", 1, "saving")]

    assert sort_lesson_ids(lessons, saving=50, debt=50) == ["saving", "debt"]


def test_groundwork_ignores_area_scores():
    lessons = [
        build_lesson("debt", 2, "debt", is_groundwork=True),
        build_lesson("saving", 1, "saving", is_groundwork=True),
    ]

    assert sort_lesson_ids(lessons, saving=100, debt=0) == ["saving", "debt"]


@pytest.mark.parametrize(("current_day", "expected_day"), [(1, 17), (10, 17), (16, 17), (17, 24)])
def test_next_unlock_date_continues_weekly_series_in_future(current_day, expected_day):
    next_date = get_next_unlock_date(date(2027, 3, 10), date(2027, 3, current_day))

    assert next_date == date(2027, 3, expected_day)
