from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base


class Installation(Base):
    """One user on one installed copy of the app. It outlives that copy's sessions."""

    __tablename__ = "installations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    # The app pulls only with an empty queue, so every later mutation occurred after this instant.
    last_pulled_at: Mapped[datetime]


class UserSession(Base):
    """The row that a token names. Deleting it revokes the token."""

    __tablename__ = "sessions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "installation_id"],
            ["installations.user_id", "installations.id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    installation_id: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
