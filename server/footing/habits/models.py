from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.users.models import SyncedRecord, create_sync_index


class WeeklyHabit(SyncedRecord):
    __tablename__ = "weekly_habits"
    __table_args__ = (
        CheckConstraint("extract(isodow FROM week_start) = 1", name="week_start_is_monday"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_range"),
        create_sync_index(),
    )

    week_start: Mapped[date] = mapped_column(primary_key=True)
    # The id of the mutation that created the row.
    id: Mapped[UUID]
    lesson_id: Mapped[str] = mapped_column(ForeignKey("lessons.id"))
    goal: Mapped[str]
    # 0 is Monday.
    weekday: Mapped[int]
    # Local time as HH:mm.
    time: Mapped[str]
    reminder: Mapped[bool]
    done_at: Mapped[datetime | None]
