from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from flask import has_request_context, request

from footing.errors import ApiError, ErrorCode

TIME_HEADER = "X-Dev-Now"


class HeaderClock:
    """Returns the instant in the request's X-Dev-Now header, or else the system time."""

    def get_current_time(self) -> datetime:
        header_value = request.headers.get(TIME_HEADER) if has_request_context() else None
        if header_value is None:
            return datetime.now(UTC)
        try:
            return datetime.fromisoformat(header_value).astimezone(UTC)
        except ValueError as error:
            message = f"{TIME_HEADER} must be an ISO 8601 instant, got {header_value!r}."
            raise ApiError(ErrorCode.VALIDATION_FAILED, message) from error


@dataclass
class FakeClock:
    """A clock that changes only when a test sets or advances it."""

    current_time: datetime

    def get_current_time(self) -> datetime:
        return self.current_time.astimezone(UTC)

    def set_time(self, instant: datetime | str) -> None:
        self.current_time = datetime.fromisoformat(instant) if isinstance(instant, str) else instant

    def advance_time(self, **duration: float) -> None:
        """Add `duration`, given as the keyword arguments of `timedelta`."""
        self.current_time += timedelta(**duration)
