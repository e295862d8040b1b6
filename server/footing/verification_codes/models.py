from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from footing.database import Base, create_enum_type


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    ACCOUNT_DELETION = auto()


class VerificationCode(Base):
    """A user's latest code for one purpose."""

    __tablename__ = "verification_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(
        create_enum_type(CodePurpose, "code_purpose"), primary_key=True
    )
    digest: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
