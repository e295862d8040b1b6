"""The structure of the course in the content directory. A failure lists the offending records."""

import re
from collections import Counter

import pytest

from footing.content.files import CONTENT_DIRECTORY, read_content
from footing.content.models import Area, Lesson, Question, Section, Stage

RECORDS = [record.model(**record.values) for record in read_content(CONTENT_DIRECTORY)]
QUESTIONS, STAGES, SECTIONS, LESSONS = (
    [record for record in RECORDS if isinstance(record, model)]
    for model in (Question, Stage, Section, Lesson)
)
HABIT_LESSONS = [lesson for lesson in LESSONS if lesson.habit_text]
GOALS = [goal for lesson in LESSONS for goal in lesson.suggested_goals]
TEXTS = [
    *(question.text for question in QUESTIONS),
    *(stage.summary for stage in STAGES),
    *(record.title for record in (*STAGES, *SECTIONS, *LESSONS)),
    *(block["text"] for lesson in LESSONS for block in lesson.body),
    *(lesson.habit_text for lesson in HABIT_LESSONS),
    *GOALS,
]


def count_words(lesson):
    return sum(len(block["text"].split()) for block in lesson.body)


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_questions_are_numbered_from_1_to_24():
    assert [question.order for question in QUESTIONS] == list(range(1, 25))


@pytest.mark.parametrize("area", Area)
def test_area_has_four_questions_of_which_one_is_reversed(area):
    reverse_flags = [question.reverse for question in QUESTIONS if question.area == area]

    assert sorted(reverse_flags) == [False, False, False, True]


def test_stages_have_documented_thresholds():
    thresholds = {stage.number: stage.min_total for stage in STAGES}

    assert thresholds == {1: 0, 2: 20, 3: 35, 4: 50, 5: 65, 6: 80}


def test_first_two_of_eight_sections_are_groundwork():
    assert [section.is_groundwork for section in SECTIONS] == [True] * 2 + [False] * 6


def test_lessons_are_numbered_from_1_to_60():
    assert [lesson.base_order for lesson in LESSONS] == list(range(1, 61))


def test_groundwork_sections_have_three_lessons_and_others_have_nine():
    lesson_counts = Counter(lesson.section_id for lesson in LESSONS)

    assert [lesson_counts[section.id] for section in SECTIONS] == [3, 3, 9, 9, 9, 9, 9, 9]


def test_each_area_has_one_section():
    section_areas = {(lesson.section_id, lesson.area) for lesson in LESSONS[6:]}

    assert sorted(area for _, area in section_areas) == sorted(Area)


def test_only_groundwork_unlocks_on_join():
    assert [lesson.base_order for lesson in LESSONS if lesson.unlock_on_join] == [1, 2, 3, 4, 5, 6]


def test_first_lesson_and_every_weekly_lesson_have_habit():
    assert [lesson.base_order for lesson in HABIT_LESSONS] == [1, *range(7, 61)]


def test_habit_has_two_or_three_suggested_goals():
    assert [
        lesson.id for lesson in HABIT_LESSONS if len(lesson.suggested_goals) not in {2, 3}
    ] == []


def test_suggested_goal_has_3_to_120_characters():
    assert [goal for goal in GOALS if not 3 <= len(goal) <= 120] == []


def test_lesson_has_350_to_550_words():
    assert [lesson.id for lesson in LESSONS if not 350 <= count_words(lesson) <= 550] == []


def test_lesson_titles_are_unique():
    assert list_duplicates(lesson.title for lesson in LESSONS) == []


def test_no_paragraph_is_repeated():
    blocks = [block for lesson in LESSONS for block in lesson.body]

    assert list_duplicates(block["text"] for block in blocks if block["type"] == "para") == []


@pytest.mark.parametrize("pattern", [r"\bshould", r"\bjust\b", r"\bsimply\b", "!", "[£$€%]"])
def test_text_avoids_banned_wording(pattern):
    assert [text for text in TEXTS if re.search(pattern, text, re.IGNORECASE)] == []
