"""Access rules. They depend only on the user's dates, never on a background job."""

from datetime import datetime
from enum import StrEnum, auto

from footing.errors import ApiError, ErrorCode
from footing.users.models import User


class Entitlement(StrEnum):
    TRIAL = auto()
    ACTIVE = auto()
    EXPIRED = auto()


def get_entitlement(user: User, instant: datetime) -> Entitlement:
    if user.entitlement_ends_at and instant < user.entitlement_ends_at:
        return Entitlement.ACTIVE
    return Entitlement.EXPIRED if is_expired(user, instant) else Entitlement.TRIAL


def is_expired(user: User, instant: datetime) -> bool:
    return instant >= user.access_ends_at


def require_membership(user: User, instant: datetime) -> None:
    if is_expired(user, instant):
        message = f"Access ended at {user.access_ends_at.isoformat()}."
        raise ApiError(ErrorCode.MEMBERSHIP_EXPIRED, message)


def require_assessment(user: User) -> None:
    if user.last_assessed_at is None:
        raise ApiError(ErrorCode.ASSESSMENT_REQUIRED, "The user has no assessment.")


def require_course_access(user: User, instant: datetime) -> None:
    """Raise ApiError unless check-ins, lessons and habits are available at `instant`."""
    require_membership(user, instant)
    require_assessment(user)


def require_wins_access(user: User, instant: datetime) -> None:
    """Raise ApiError unless wins are available: after the first assessment, or after the trial.

    `is_expired` would reject a win that was queued while expired and sent after a purchase.
    """
    if instant < user.trial_ends_at:
        require_assessment(user)
