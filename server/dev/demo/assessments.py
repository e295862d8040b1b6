from collections.abc import Sequence
from datetime import datetime
from random import Random
from uuid import uuid4

from footing.assessments.models import Answer
from footing.assessments.service import submit_assessment
from footing.content.models import Area, Question
from footing.content.service import list_questions
from footing.users.models import User

# Each area's distance from the total. The offsets add up to zero.
SCORE_OFFSETS = {
    Area.AWARENESS: 8,
    Area.SPENDING: -4,
    Area.SAVING: -16,
    Area.DEBT: 20,
    Area.INVESTING: -10,
    Area.MINDSET: 2,
}


def add_assessments(user: User, totals: Sequence[int], now: datetime, random: Random) -> None:
    """Submit one assessment for each of `totals`, evenly spaced from the user's sign-up."""
    questions = list_questions()
    for index, total in enumerate(totals):
        answers: list[Answer] = []
        for area, offset in SCORE_OFFSETS.items():
            area_questions = [question for question in questions if question.area == area]
            answers += _build_answers(area_questions, total + offset + random.randint(-3, 3))
        taken_at = user.created_at + (now - user.created_at) * index / len(totals)
        submit_assessment(user, uuid4(), answers, taken_at)


def _build_answers(questions: Sequence[Question], score: int) -> list[Answer]:
    total_points = round(min(max(score, 0), 100) / 100 * 4 * len(questions))
    answers: list[Answer] = []
    for index, question in enumerate(questions):
        points = (total_points + index) // len(questions)
        value = 5 - points if question.reverse else points + 1
        answers.append({"questionId": question.id, "value": value})
    return answers
