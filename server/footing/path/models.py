from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.users.models import SyncedRecord, create_sync_index


class PathEntry(SyncedRecord):
    __tablename__ = "path_entries"
    __table_args__ = (create_sync_index(),)

    lesson_id: Mapped[str] = mapped_column(ForeignKey("lessons.id"), primary_key=True)
    # Starts at 1.
    position: Mapped[int]
    # While the entry is locked, `unlock_at` is 00:00 of `unlock_date` in the user's timezone.
    unlock_date: Mapped[date]
    unlock_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


class SectionProgress(SyncedRecord):
    """Created when the user finishes the section. A lesson added later does not remove it."""

    __tablename__ = "section_progress"
    __table_args__ = (create_sync_index(),)

    section_id: Mapped[str] = mapped_column(ForeignKey("sections.id"), primary_key=True)
    finished_at: Mapped[datetime]
