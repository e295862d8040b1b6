"""Pure rules for subscriptions."""

from datetime import datetime, timedelta

MAX_REFRESH_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed renewal payment within this period.
BILLING_RETRY_PERIOD = timedelta(days=60)


def calculate_next_refresh(expires_at: datetime, now: datetime) -> datetime | None:
    """Return when to query the store again, or None if the subscription can no longer renew.

    An active subscription is queried daily for a refund, and at `expires_at` for a renewal. After
    `expires_at` the interval doubles until it reaches MAX_REFRESH_INTERVAL.
    """
    if now - expires_at > BILLING_RETRY_PERIOD:
        return None
    return now + min(abs(expires_at - now), MAX_REFRESH_INTERVAL)


def calculate_entitlement_end(
    previous_end: datetime | None, latest_expiry: datetime, now: datetime
) -> datetime:
    """Return `latest_expiry`, unless that would withdraw access that the user has already had.

    A backdated refund therefore ends access at `now`, and locks no lesson that had unlocked.
    """
    if previous_end is None:
        return latest_expiry
    return max(latest_expiry, min(previous_end, now))
