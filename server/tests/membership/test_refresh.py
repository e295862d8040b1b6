from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from footing.integrations.store import InvalidReceiptError, StoreUnavailableError
from footing.membership.rules import calculate_next_refresh
from tests.account_requests import run_task, send_receipt
from tests.factories import sign_up

PERIOD_END = datetime(2027, 4, 3, 9, tzinfo=UTC)
RENEWED_PERIOD_END = datetime(2027, 5, 3, 9, tzinfo=UTC)


@pytest.fixture
def client(client):
    """The client of a user whose subscription "1000" is paid until PERIOD_END."""
    send_receipt(client, expires_at=PERIOD_END.isoformat())
    return client


def renew_subscription(store, **fields):
    store.update_subscription("1000", starts_at=PERIOD_END, expires_at=RENEWED_PERIOD_END, **fields)


def get_entitlement(client):
    return client.pull_changes()["user"]["entitlement"]


def test_refresh_applies_renewal(app, client, clock, store):
    renew_subscription(store)
    clock.set_time(PERIOD_END)

    run_task(app, "refresh_subscriptions")

    assert client.pull_changes()["user"]["entitlementEndsAt"] == "2027-05-03T09:00:00+00:00"


def test_refresh_applies_refund(app, client, clock, store):
    store.update_subscription("1000", expires_at=datetime(2027, 3, 20, tzinfo=UTC))
    clock.set_time("2027-03-21T09:00:00Z")

    run_task(app, "refresh_subscriptions")

    assert get_entitlement(client) == "expired"


def test_backdated_refund_ends_access_at_time_of_refresh(app, client, clock, store):
    store.update_subscription("1000", expires_at=datetime(2027, 3, 4, tzinfo=UTC))
    clock.set_time("2027-03-25T09:00:00Z")

    run_task(app, "refresh_subscriptions")

    assert client.pull_changes()["user"]["entitlementEndsAt"] == "2027-03-25T09:00:00+00:00"


def test_refresh_skips_subscription_that_is_not_due(app, client, clock, store):
    clock.advance_time(hours=23)

    with patch.object(store, "get_subscription") as get_subscription:
        run_task(app, "refresh_subscriptions")

    assert get_subscription.call_count == 0


def test_refresh_is_retried_after_store_outage(app, client, clock, store):
    renew_subscription(store)
    clock.set_time(PERIOD_END)
    with patch.object(store, "is_available", False):
        run_task(app, "refresh_subscriptions")
    clock.advance_time(minutes=15)

    run_task(app, "refresh_subscriptions")

    assert get_entitlement(client) == "active"


@pytest.mark.parametrize("error", [StoreUnavailableError, InvalidReceiptError])
def test_failed_refresh_keeps_entitlement(app, client, clock, store, error):
    clock.set_time("2027-03-25T09:00:00Z")

    with patch.object(store, "get_subscription", side_effect=error):
        run_task(app, "refresh_subscriptions")

    assert get_entitlement(client) == "active"


def test_refresh_ignores_period_bought_by_another_user(app, client, clock, store):
    renew_subscription(store, purchaser_id=sign_up(app).user_id)
    clock.set_time(PERIOD_END)

    run_task(app, "refresh_subscriptions")

    assert get_entitlement(client) == "expired"


def test_refresh_repeats_failed_acknowledgement(app, client, store):
    store.update_subscription("1000", needs_acknowledgement=True)
    with patch.object(store, "acknowledge_purchase", side_effect=StoreUnavailableError):
        send_receipt(client)

    run_task(app, "refresh_subscriptions")

    assert store.subscriptions["1000"].needs_acknowledgement is False


@pytest.mark.parametrize(
    ("time_since_expiry", "expected_delay"),
    [
        (timedelta(days=-10), timedelta(days=1)),
        (timedelta(hours=-3), timedelta(hours=3)),
        (timedelta(minutes=10), timedelta(minutes=10)),
        (timedelta(days=60), timedelta(days=1)),
    ],
    ids=str,
)
def test_refresh_is_most_frequent_near_expiry(time_since_expiry, expected_delay):
    now = PERIOD_END + time_since_expiry

    assert calculate_next_refresh(PERIOD_END, now) - now == expected_delay


def test_refresh_stops_after_billing_retry_period():
    assert calculate_next_refresh(PERIOD_END, PERIOD_END + timedelta(days=61)) is None
