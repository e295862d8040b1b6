from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base, create_enum_type
from footing.integrations.store import Platform


class Subscription(Base):
    """A store subscription and the one user that it belongs to."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("platform", "store_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    platform: Mapped[Platform] = mapped_column(create_enum_type(Platform, "platform"))
    store_id: Mapped[str]
    # The latest receipt, with which a refresh looks the subscription up.
    receipt: Mapped[str]
    expires_at: Mapped[datetime]
    # Null when the subscription can no longer renew.
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)
