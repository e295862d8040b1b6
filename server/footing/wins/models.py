import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import create_enum_type
from footing.users.models import SyncedRecord, create_sync_index


class WinType(StrEnum):
    LESSON = "lesson"
    SECTION = "section"
    HABIT = "habit"
    MANUAL = "manual"
    STAGE_UP = "stageUp"


class Win(SyncedRecord):
    __tablename__ = "wins"
    __table_args__ = (
        UniqueConstraint("user_id", "type", "ref_id"),
        CheckConstraint("(type = 'manual') = (ref_id IS NULL)", name="only_manual_lacks_ref_id"),
        create_sync_index(),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[WinType] = mapped_column(create_enum_type(WinType, "win_type"))
    # The lesson id, section id, habit week_start or assessment id.
    ref_id: Mapped[str | None]
    text: Mapped[str]
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime]
    # A deleted win remains as a tombstone with empty text, so that sync can report the deletion.
    is_deleted: Mapped[bool] = mapped_column(default=False, server_default=false())
