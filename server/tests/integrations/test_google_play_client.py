from datetime import UTC, datetime

import jwt
import pytest

from dev.fakes.clock import FakeClock
from footing.integrations.google_play_client import GooglePlayClient, ServiceAccount
from footing.integrations.store import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)

PURCHASES_PATH = "/androidpublisher/v3/applications/app.footing/purchases"
SUBSCRIPTION_PATH = f"{PURCHASES_PATH}/subscriptionsv2/tokens/token-1"
ACKNOWLEDGE_PATH = f"{PURCHASES_PATH}/subscriptions/footing.monthly/tokens/token-1:acknowledge"


def serve_purchase(httpserver, product_id="footing.monthly", **fields):
    httpserver.expect_request(
        SUBSCRIPTION_PATH, headers={"Authorization": "Bearer access-1"}
    ).respond_with_json(
        {
            "startTime": "2027-03-01T00:00:00Z",
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [{"productId": product_id, "expiryTime": "2027-04-01T00:00:00.000Z"}],
            **fields,
        }
    )


def get_token_requests(httpserver):
    return [request for request, _ in httpserver.log if request.path == "/token"]


@pytest.fixture
def store_client(httpserver, rsa_key):
    httpserver.expect_request("/token", method="POST").respond_with_json(
        {"access_token": "access-1", "expires_in": 3600}
    )
    service_account = ServiceAccount(
        "footing@example.com", httpserver.url_for("/token"), jwt.Key.load(rsa_key, "RS256")
    )
    return GooglePlayClient(
        "app.footing",
        service_account,
        FakeClock(datetime(2027, 3, 10, tzinfo=UTC)),
        api_url=httpserver.url_for("").rstrip("/"),
    )


def test_new_purchase_is_parsed(store_client, httpserver):
    serve_purchase(
        httpserver,
        acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING",
        linkedPurchaseToken="token-0",
        externalAccountIdentifiers={"obfuscatedExternalAccountId": "user-1"},
    )

    assert store_client.get_subscription("token-1") == StoreSubscription(
        store_id="token-1",
        product_id="footing.monthly",
        starts_at=datetime(2027, 3, 1, tzinfo=UTC),
        expires_at=datetime(2027, 4, 1, tzinfo=UTC),
        purchaser_id="user-1",
        replaced_store_id="token-0",
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize(
    ("state", "expected_date"),
    [
        ("IN_GRACE_PERIOD", "2027-04-01"),
        ("CANCELED", "2027-04-01"),
        ("ON_HOLD", "2027-03-10"),
        ("PAUSED", "2027-03-10"),
        ("EXPIRED", "2027-03-10"),
    ],
)
def test_expiry_follows_state(store_client, httpserver, state, expected_date):
    serve_purchase(httpserver, subscriptionState=f"SUBSCRIPTION_STATE_{state}")

    assert store_client.get_subscription("token-1").expires_at.date().isoformat() == expected_date


def test_renewed_subscription_starts_one_period_before_expiry(store_client, httpserver):
    serve_purchase(httpserver, startTime="2026-06-15T00:00:00Z")

    assert store_client.get_subscription("token-1").starts_at == datetime(2027, 3, 1, tzinfo=UTC)


def test_unpaid_purchase_is_invalid(store_client, httpserver):
    httpserver.expect_request(SUBSCRIPTION_PATH).respond_with_json(
        {
            "subscriptionState": "SUBSCRIPTION_STATE_PENDING",
            "lineItems": [{"productId": "footing.monthly"}],
        }
    )

    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription("token-1")


def test_subscription_to_another_product_is_invalid(store_client, httpserver):
    serve_purchase(httpserver, product_id="other.product")

    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription("token-1")


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidReceiptError),
        (410, InvalidReceiptError),
        (401, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
def test_error_status_is_classified(store_client, httpserver, status, expected_error):
    httpserver.expect_request(SUBSCRIPTION_PATH).respond_with_data(status=status)

    with pytest.raises(expected_error):
        store_client.get_subscription("token-1")


@pytest.mark.parametrize("receipt", ["..", "a/../b", '{"productId": "footing.monthly"}'])
def test_malformed_receipt_is_rejected_without_request(store_client, httpserver, receipt):
    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription(receipt)

    assert httpserver.log == []


def test_access_token_is_requested_with_signed_assertion(store_client, httpserver, rsa_key):
    serve_purchase(httpserver)

    store_client.get_subscription("token-1")

    [request] = get_token_requests(httpserver)
    claims = jwt.decode(
        request.form["assertion"],
        jwt.Key.load(rsa_key.public_key(), "RS256"),
        algorithms=["RS256"],
        audience=httpserver.url_for("/token"),
        issuer="footing@example.com",
        options={"verify_exp": False, "verify_iat": False},
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(30, 1), (60, 2)])
def test_access_token_is_cached_until_expiry(
    store_client, httpserver, elapsed_minutes, expected_request_count
):
    serve_purchase(httpserver)
    store_client.get_subscription("token-1")
    store_client.clock.advance_time(minutes=elapsed_minutes)

    store_client.get_subscription("token-1")

    assert len(get_token_requests(httpserver)) == expected_request_count


def test_acknowledgement_names_product_and_token(store_client, httpserver):
    serve_purchase(httpserver)
    httpserver.expect_request(ACKNOWLEDGE_PATH, method="POST").respond_with_data(status=204)

    store_client.acknowledge_purchase(store_client.get_subscription("token-1"))

    request, _ = httpserver.log[-1]
    assert request.path == ACKNOWLEDGE_PATH


def test_failed_acknowledgement_raises_store_unavailable(store_client, httpserver):
    serve_purchase(httpserver)
    httpserver.expect_request(ACKNOWLEDGE_PATH).respond_with_data(status=500)
    subscription = store_client.get_subscription("token-1")

    with pytest.raises(StoreUnavailableError, match=r"^Google Play: HTTP 500\.$"):
        store_client.acknowledge_purchase(subscription)
