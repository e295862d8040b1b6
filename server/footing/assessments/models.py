from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import Double, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from footing.users.models import SyncedRecord, create_sync_index


class Answer(TypedDict):
    """Stored with the API's keys, because sync sends the JSON column unchanged."""

    questionId: str
    value: int


class AreaScore(TypedDict):
    area: str
    score: float


class Assessment(SyncedRecord):
    """An immutable result. It has no foreign key to questions, so it survives their edits."""

    __tablename__ = "assessments"
    __table_args__ = (create_sync_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    taken_at: Mapped[datetime]
    answers: Mapped[list[Answer]] = mapped_column(JSONB)
    area_scores: Mapped[list[AreaScore]] = mapped_column(JSONB)
    total: Mapped[float] = mapped_column(Double)
    stage: Mapped[int] = mapped_column(ForeignKey("stages.number"))
