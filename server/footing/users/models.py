from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, func, select, text
from sqlalchemy.orm import Mapped, deferred, mapped_column

from footing.auth.models import UserSession
from footing.database import Base

EMAIL_INDEX_NAME = "uq_users_email"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # A deletion request releases the address for a new account.
        Index(
            EMAIL_INDEX_NAME,
            "email",
            unique=True,
            postgresql_where=text("deleted_requested_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored in lowercase. An account created with Apple can lack an address and a password.
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    timezone: Mapped[str]
    trial_ends_at: Mapped[datetime]
    entitlement_ends_at: Mapped[datetime | None]
    deleted_requested_at: Mapped[datetime | None]
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The content version whose lessons are all in this user's path.
    path_content_version: Mapped[int] = mapped_column(server_default="0")

    # Summaries of other tables, so that validating a mutation reads no history.
    last_assessed_at: Mapped[datetime | None]
    last_checked_in_at: Mapped[datetime | None]
    manual_win_count: Mapped[int] = mapped_column(server_default="0")

    # The first access runs a query, unless the user was loaded with `undefer`.
    session_ids: Mapped[list[UUID]] = deferred(
        func.array(
            select(UserSession.id)
            .where(UserSession.user_id == id)
            .correlate_except(UserSession)
            .scalar_subquery()
        )
    )

    @property
    def access_ends_at(self) -> datetime:
        return max(self.trial_ends_at, self.entitlement_ends_at or self.trial_ends_at)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class SyncedRecord(Base):
    """A row that one user owns and that sync delivers to that user's devices.

    `sync_version` is the user's `sync_version` in the transaction that last wrote the row. Each
    subclass lists `create_sync_index()` in its table arguments.
    """

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    sync_version: Mapped[int] = mapped_column(BigInteger)


def create_sync_index() -> Index:
    return Index(None, "user_id", "sync_version")
