from fractions import Fraction

import pytest
from hypothesis import given, strategies

from footing.assessments.scoring import calculate_area_scores, calculate_total, select_stage
from footing.content.models import Area, Question, Stage

QUESTIONS = [
    Question(id=f"{area}-{index}", area=area, reverse=index == 0)
    for area in Area
    for index in range(4)
]
STAGES = [
    Stage(number=number, min_total=min_total)
    for number, min_total in enumerate([0, 20, 35, 50, 65, 80], start=1)
]
NEUTRAL_VALUES = {question.id: 3 for question in QUESTIONS}

answer_values = strategies.fixed_dictionaries(
    {question.id: strategies.integers(1, 5) for question in QUESTIONS}
)


def calculate_total_for_values(values, questions=QUESTIONS):
    return calculate_total(calculate_area_scores(questions, values))


@pytest.mark.parametrize(("question_id", "expected_score"), [("debt-1", 62.5), ("debt-0", 37.5)])
def test_reversed_question_scores_in_opposite_direction(question_id, expected_score):
    scores = calculate_area_scores(QUESTIONS, {**NEUTRAL_VALUES, question_id: 5})

    assert scores[Area.DEBT] == expected_score


def test_areas_are_sorted_lowest_first_with_ties_in_enum_order():
    scores = calculate_area_scores(QUESTIONS, {**NEUTRAL_VALUES, "debt-1": 1, "spending-1": 5})

    assert list(scores) == ["debt", "awareness", "saving", "investing", "mindset", "spending"]


def test_areas_have_equal_weight_whatever_their_question_count():
    questions = [question for question in QUESTIONS if question.area != Area.DEBT]
    questions.append(Question(id="only-debt", area=Area.DEBT, reverse=False))

    total = calculate_total_for_values({**NEUTRAL_VALUES, "only-debt": 5}, questions)

    assert total == Fraction(350, 6)


@pytest.mark.parametrize(
    ("total", "expected_stage"),
    [("0", 1), ("19.99", 1), ("20", 2), ("35", 3), ("50", 4), ("64.99", 4), ("65", 5), ("80", 6)],
)
def test_stage_is_highest_whose_minimum_is_reached(total, expected_stage):
    assert select_stage(STAGES, Fraction(total)).number == expected_stage


@given(answer_values)
def test_total_is_between_0_and_100(values):
    assert 0 <= calculate_total_for_values(values) <= 100


@given(answer_values)
def test_opposite_answers_give_complementary_total(values):
    opposite_values = {question_id: 6 - value for question_id, value in values.items()}

    assert calculate_total_for_values(values) + calculate_total_for_values(opposite_values) == 100


@given(answer_values, strategies.sampled_from(QUESTIONS))
def test_most_positive_answer_never_lowers_stage(values, question):
    improved_values = {**values, question.id: 1 if question.reverse else 5}

    stage = select_stage(STAGES, calculate_total_for_values(values))
    improved_stage = select_stage(STAGES, calculate_total_for_values(improved_values))

    assert improved_stage.number >= stage.number


@given(answer_values, strategies.permutations(QUESTIONS))
def test_question_order_does_not_change_area_scores(values, shuffled_questions):
    expected_scores = list(calculate_area_scores(QUESTIONS, values).items())

    assert list(calculate_area_scores(shuffled_questions, values).items()) == expected_scores
