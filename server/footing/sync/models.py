from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base


class AppliedMutation(Base):
    """The id of a mutation that was applied, which makes a repeated push idempotent."""

    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
