from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from footing.users.models import SyncedRecord, create_sync_index

MAX_NOTE_LENGTH = 500
# The notes of one date's check-ins are joined, up to this length.
MAX_MERGED_NOTE_LENGTH = 20_000


class CheckIn(SyncedRecord):
    __tablename__ = "check_ins"
    __table_args__ = (
        CheckConstraint("mood BETWEEN 1 AND 5", name="mood_range"),
        create_sync_index(),
    )

    local_date: Mapped[date] = mapped_column(primary_key=True)
    # The id of the mutation that created the row.
    id: Mapped[UUID]
    mood: Mapped[int | None]
    note: Mapped[str | None]
    created_at: Mapped[datetime]
