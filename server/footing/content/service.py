import re
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from footing.content.models import SLUG_PATTERN, ContentVersion, Lesson, Question, Section, Stage
from footing.database import db
from footing.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Content:
    content_version: int
    questions: Sequence[Question]
    stages: Sequence[Stage]
    sections: Sequence[Section]
    lessons: Sequence[Lesson]


def get_content() -> Content:
    # The version is read first, so the app reloads after an edit that commits between the queries.
    return Content(
        content_version=get_content_version(),
        questions=list_questions(),
        stages=list_stages(),
        sections=db.session.scalars(select(Section).order_by(Section.order)).all(),
        lessons=db.session.scalars(select(Lesson).order_by(Lesson.base_order, Lesson.id)).all(),
    )


def get_content_version() -> int:
    return db.session.scalars(select(ContentVersion.version)).one()


def list_questions() -> Sequence[Question]:
    return db.session.scalars(select(Question).order_by(Question.order, Question.id)).all()


def list_stages() -> Sequence[Stage]:
    return db.session.scalars(select(Stage).order_by(Stage.number)).all()


def get_lesson(lesson_id: str) -> Lesson:
    # The pattern excludes NUL, which PostgreSQL refuses in a parameter.
    lesson = db.session.get(Lesson, lesson_id) if re.fullmatch(SLUG_PATTERN, lesson_id) else None
    if lesson is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No lesson has the id {lesson_id!r}.")
    return lesson
