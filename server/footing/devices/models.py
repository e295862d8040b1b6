from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base, create_enum_type
from footing.integrations.store import Platform


class Device(Base):
    """The push token of one session. Revoking the session deletes it."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(create_enum_type(Platform, "platform"))
    updated_at: Mapped[datetime]
