from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base, create_enum_type


class ExportStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class Export(Base):
    __tablename__ = "exports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[ExportStatus] = mapped_column(create_enum_type(ExportStatus, "export_status"))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    @property
    def storage_key(self) -> str:
        return f"exports/{self.id}.zip"
