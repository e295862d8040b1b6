"""The course tables. Editors change them with SQL, so the database enforces their rules.

The SQL functions that the constraints call, and the triggers, are defined in the migrations.
"""

from enum import StrEnum, auto
from typing import TypedDict

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Text, UniqueConstraint, false, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base, create_enum_type

SLUG_PATTERN = "^[A-Za-z0-9_-]{1,100}$"


class Area(StrEnum):
    AWARENESS = auto()
    SPENDING = auto()
    SAVING = auto()
    DEBT = auto()
    INVESTING = auto()
    MINDSET = auto()


class LessonBlock(TypedDict):
    """`type` is heading, para or list. The `text` of a list has one item per line."""

    type: str
    text: str


AREA_TYPE = create_enum_type(Area, "focus_area")


def _create_slug_constraint() -> CheckConstraint:
    return CheckConstraint(f"id ~ '{SLUG_PATTERN}'", name="id_is_slug")


def _create_not_blank_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"btrim({column_name}) <> ''", name=f"{column_name}_not_blank")


class ContentVersion(Base):
    """A single row. Triggers increment `version` when a course table changes."""

    __tablename__ = "content_version"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, server_default=true())
    version: Mapped[int]


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (_create_slug_constraint(), _create_not_blank_constraint("text"))

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    text: Mapped[str]
    area: Mapped[Area] = mapped_column(AREA_TYPE)
    reverse: Mapped[bool] = mapped_column(server_default=false())


class Stage(Base):
    __tablename__ = "stages"
    __table_args__ = (
        CheckConstraint("number BETWEEN 1 AND 6", name="number_range"),
        CheckConstraint("min_total BETWEEN 0 AND 100", name="min_total_range"),
        CheckConstraint("(number = 1) = (min_total = 0)", name="only_first_starts_at_zero"),
        _create_not_blank_constraint("title"),
        _create_not_blank_constraint("summary"),
    )

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    title: Mapped[str]
    summary: Mapped[str]
    min_total: Mapped[int]


class Section(Base):
    __tablename__ = "sections"
    __table_args__ = (
        CheckConstraint('"order" BETWEEN 1 AND 8', name="order_range"),
        UniqueConstraint("order", deferrable=True),
        _create_slug_constraint(),
        _create_not_blank_constraint("title"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    title: Mapped[str]
    is_groundwork: Mapped[bool] = mapped_column(server_default=false())


class Lesson(Base):
    __tablename__ = "lessons"
    __table_args__ = (
        CheckConstraint("is_valid_lesson_body(body)", name="body_is_valid"),
        CheckConstraint("are_valid_goals(suggested_goals)", name="suggested_goals_are_valid"),
        _create_slug_constraint(),
        _create_not_blank_constraint("title"),
        _create_not_blank_constraint("habit_text"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    section_id: Mapped[str] = mapped_column(ForeignKey("sections.id"))
    base_order: Mapped[int]
    title: Mapped[str]
    body: Mapped[list[LessonBlock]] = mapped_column(JSONB, deferred=True)
    area: Mapped[Area | None] = mapped_column(AREA_TYPE)
    habit_text: Mapped[str | None]
    suggested_goals: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    unlock_on_join: Mapped[bool] = mapped_column(server_default=false())
    reading_minutes: Mapped[int] = mapped_column(
        Computed("calculate_reading_minutes(body)", persisted=True)
    )
