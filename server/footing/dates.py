"""Conversions between instants and local dates. `timezone` is always an IANA name."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(local_date: date, timezone: str) -> datetime:
    """Return the first instant of `local_date` in `timezone`, in UTC."""
    return datetime.combine(local_date, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_week_start(local_date: date) -> date:
    """Return the Monday of the week that contains `local_date`."""
    return local_date - timedelta(days=local_date.weekday())
