"""Scoring with exact fractions, so that rounding never changes the stage."""

from collections.abc import Iterable, Mapping, Sequence
from fractions import Fraction
from statistics import mean

from footing.content.models import Area, Question, Stage

MIN_ANSWER_VALUE = 1
MAX_ANSWER_VALUE = 5


def calculate_area_scores(
    questions: Sequence[Question], values_by_question_id: Mapping[str, int]
) -> dict[Area, Fraction]:
    """Return each area's score from 0 to 100, lowest first. Ties keep the order of `Area`."""
    scores = {
        area: mean(
            _calculate_answer_score(question, values_by_question_id[question.id])
            for question in questions
            if question.area == area
        )
        for area in Area
    }
    return dict(sorted(scores.items(), key=lambda item: item[1]))


def calculate_total(area_scores: Mapping[Area, Fraction]) -> Fraction:
    return mean(area_scores.values())


def select_stage(stages: Iterable[Stage], total: Fraction) -> Stage:
    reached_stages = (stage for stage in stages if stage.min_total <= total)
    return max(reached_stages, key=lambda stage: stage.number)


def _calculate_answer_score(question: Question, value: int) -> Fraction:
    points = MAX_ANSWER_VALUE - value if question.reverse else value - MIN_ANSWER_VALUE
    return Fraction(100 * points, MAX_ANSWER_VALUE - MIN_ANSWER_VALUE)
