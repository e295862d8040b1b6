from uuid import uuid4

import pytest

from tests.account_requests import build_receipt, delete_account, send_receipt
from tests.api_client import get_error
from tests.concurrency import run_concurrently
from tests.factories import sign_up


def add_store_subscription(store, store_id="1000", **fields):
    store.get_subscription(build_receipt(id=store_id))
    store.update_subscription(store_id, **fields)


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_receipt_activates_entitlement(client, platform):
    user = send_receipt(client, platform).json

    assert user["entitlement"] == "active"
    assert user["entitlementEndsAt"] == "2027-04-03T09:00:00+00:00"


def test_repeated_receipt_changes_nothing(client):
    send_receipt(client)
    expected_cursor = client.pull_changes()["cursor"]

    send_receipt(client)

    assert client.pull_changes()["cursor"] == expected_cursor


def test_receipt_of_ended_subscription_grants_no_access(client, clock):
    clock.set_time("2027-05-01T09:00:00Z")

    assert send_receipt(client).json["entitlement"] == "expired"


def test_entitlement_ends_with_longest_subscription(client):
    send_receipt(client, "ios", id="1000", expires_at="2028-03-03T09:00:00Z")

    user = send_receipt(client, "android", id="2000").json

    assert user["entitlementEndsAt"] == "2028-03-03T09:00:00+00:00"


def test_invalid_receipt_is_refused(client):
    response = client.post("/entitlement/verify", json={"platform": "ios", "receipt": "invalid"})

    assert get_error(response) == (422, "invalid_receipt")


def test_unavailable_store_returns_503(client, store):
    store.is_available = False

    assert get_error(send_receipt(client)) == (503, "store_unavailable")


def test_new_purchase_is_acknowledged(client, store):
    add_store_subscription(store, needs_acknowledgement=True)

    send_receipt(client)

    assert store.subscriptions["1000"].needs_acknowledgement is False


def test_subscription_of_another_account_is_refused(app, client):
    send_receipt(sign_up(app))

    assert get_error(send_receipt(client)) == (409, "receipt_in_use")


def test_concurrent_claims_have_one_owner(app):
    clients = [sign_up(app) for _ in range(4)]

    statuses = [response.status_code for response in run_concurrently(send_receipt, clients)]

    assert sorted(statuses) == [200, 409, 409, 409]


def test_deletion_releases_subscription(app, client, store):
    add_store_subscription(store, purchaser_id=client.user_id)
    send_receipt(client)

    delete_account(client)

    assert send_receipt(sign_up(app)).json["entitlement"] == "active"


def test_purchase_naming_another_user_is_refused(app, client, store):
    add_store_subscription(store, purchaser_id=sign_up(app).user_id)

    assert get_error(send_receipt(client)) == (409, "receipt_in_use")


@pytest.mark.parametrize("purchaser_id", [str(uuid4()), "text"], ids=["unknown", "malformed"])
def test_purchase_naming_no_existing_user_is_accepted(client, store, purchaser_id):
    add_store_subscription(store, purchaser_id=purchaser_id)

    assert send_receipt(client).status_code == 200


def test_ended_subscription_moves_to_account_that_buys_it_again(app, client, clock, store):
    send_receipt(sign_up(app))
    clock.set_time("2027-05-01T09:00:00Z")
    period = {"starts_at": "2027-05-01T09:00:00Z", "expires_at": "2027-06-01T09:00:00Z"}
    store.get_subscription(build_receipt(**period))
    store.update_subscription("1000", purchaser_id=client.user_id)

    assert send_receipt(client, **period).json["entitlement"] == "active"


def test_replacement_ends_replaced_subscription(client, store):
    send_receipt(client, id="1000", expires_at="2028-03-03T09:00:00Z")
    add_store_subscription(store, "2000", replaced_store_id="1000")

    assert send_receipt(client, id="2000").json["entitlementEndsAt"] == "2027-04-03T09:00:00+00:00"


def test_replacement_for_subscription_of_another_account_is_refused(app, client, store):
    send_receipt(sign_up(app), id="1000")
    add_store_subscription(store, "2000", replaced_store_id="1000")

    assert get_error(send_receipt(client, id="2000")) == (409, "receipt_in_use")
