from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base


class AppleAccount(Base):
    __tablename__ = "apple_accounts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The identity token's `sub`. It is null from a deletion request until the token is revoked.
    subject: Mapped[str | None] = mapped_column(unique=True)
    refresh_token: Mapped[str]
