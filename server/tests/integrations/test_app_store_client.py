from dataclasses import replace
from datetime import UTC, datetime

import jwt
import pytest

from dev.fakes.clock import FakeClock
from footing.integrations.app_store_client import AppStoreClient
from footing.integrations.store import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)
from tests.ports import find_unused_port

PRODUCTION_PATH = "/production/inApps/v1/subscriptions/2000"
SANDBOX_PATH = "/sandbox/inApps/v1/subscriptions/2000"
NOT_FOUND_BODY = {"errorCode": 4040010}


def get_timestamp_ms(iso_date):
    return int(datetime.fromisoformat(f"{iso_date}T00:00Z").timestamp() * 1000)


def encode_payload(payload):
    return jwt.encode(payload, None, algorithm="none")


def create_item(status=1, renewal=None, **transaction_fields):
    transaction = {
        "originalTransactionId": "1000",
        "bundleId": "app.footing",
        "productId": "footing.monthly",
        "purchaseDate": get_timestamp_ms("2027-03-01"),
        "expiresDate": get_timestamp_ms("2027-04-01"),
        **transaction_fields,
    }
    return {
        "status": status,
        "signedTransactionInfo": encode_payload(transaction),
        "signedRenewalInfo": encode_payload(renewal or {}),
    }


def serve_items(httpserver, *items, path=PRODUCTION_PATH):
    httpserver.expect_request(path).respond_with_json({"data": [{"lastTransactions": items}]})


@pytest.fixture
def store_client(httpserver, apple_key):
    return AppStoreClient(
        "app.footing",
        apple_key,
        FakeClock(datetime(2027, 3, 10, tzinfo=UTC)),
        production_url=httpserver.url_for("/production"),
        sandbox_url=httpserver.url_for("/sandbox"),
    )


def test_active_subscription_is_parsed(store_client, httpserver):
    serve_items(httpserver, create_item(appAccountToken="user-1"))

    assert store_client.get_subscription("2000") == StoreSubscription(
        store_id="1000",
        product_id="footing.monthly",
        starts_at=datetime(2027, 3, 1, tzinfo=UTC),
        expires_at=datetime(2027, 4, 1, tzinfo=UTC),
        purchaser_id="user-1",
    )


def test_request_carries_short_lived_es256_token(store_client, httpserver, ec_key):
    serve_items(httpserver, create_item())

    store_client.get_subscription("2000")

    request, _ = httpserver.log[0]
    token = jwt.decode_complete(
        request.authorization.token,
        jwt.Key.load(ec_key.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="appstoreconnect-v1",
        options={"verify_exp": False, "verify_iat": False},
    )
    assert token["header"]["kid"] == "key-1"
    assert token["payload"] == {
        "iss": "issuer-1",
        "aud": "appstoreconnect-v1",
        "bid": "app.footing",
        "iat": 1804636800,
        "exp": 1804637100,
    }


@pytest.mark.parametrize(
    ("item", "expected_date"),
    [
        pytest.param(
            create_item(2, expiresDate=get_timestamp_ms("2027-03-05")), "2027-03-05", id="expired"
        ),
        pytest.param(create_item(3), "2027-03-10", id="billing_retry"),
        pytest.param(
            create_item(4, {"gracePeriodExpiresDate": get_timestamp_ms("2027-04-17")}),
            "2027-04-17",
            id="grace_period",
        ),
        pytest.param(
            create_item(5, revocationDate=get_timestamp_ms("2027-03-08")), "2027-03-08", id="refund"
        ),
    ],
)
def test_expiry_follows_status(store_client, httpserver, item, expected_date):
    serve_items(httpserver, item)

    assert store_client.get_subscription("2000").expires_at.date().isoformat() == expected_date


def test_subscription_with_latest_expiry_is_selected(store_client, httpserver):
    later_item = create_item(
        originalTransactionId="1001", expiresDate=get_timestamp_ms("2028-03-01")
    )
    serve_items(httpserver, create_item(), later_item)

    assert store_client.get_subscription("2000").store_id == "1001"


@pytest.mark.parametrize("fields", [{"bundleId": "other.app"}, {"productId": "other.product"}])
def test_subscription_to_another_product_is_invalid(store_client, httpserver, fields):
    serve_items(httpserver, create_item(**fields))

    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription("2000")


@pytest.mark.parametrize(("status", "body"), [(404, NOT_FOUND_BODY), (401, {})])
def test_lookup_falls_back_to_sandbox(store_client, httpserver, status, body):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(body, status)
    serve_items(httpserver, create_item(), path=SANDBOX_PATH)

    assert store_client.get_subscription("2000").store_id == "1000"


def test_transaction_unknown_to_both_environments_is_invalid(store_client, httpserver):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_json(NOT_FOUND_BODY, 404)
    httpserver.expect_request(SANDBOX_PATH).respond_with_json(NOT_FOUND_BODY, 404)

    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription("2000")


@pytest.mark.parametrize("status", [401, 429, 500])
def test_production_failure_is_not_reported_as_invalid_receipt(store_client, httpserver, status):
    httpserver.expect_request(PRODUCTION_PATH).respond_with_data(status=status)
    httpserver.expect_request(SANDBOX_PATH).respond_with_json(NOT_FOUND_BODY, 404)

    with pytest.raises(StoreUnavailableError):
        store_client.get_subscription("2000")


def test_refused_connection_raises_store_unavailable(store_client):
    offline_client = replace(store_client, production_url=f"http://127.0.0.1:{find_unused_port()}")

    with pytest.raises(StoreUnavailableError):
        offline_client.get_subscription("2000")


@pytest.mark.parametrize("receipt", ["../history/2000", '{"productId": "footing.monthly"}'])
def test_malformed_receipt_is_rejected_without_request(store_client, httpserver, receipt):
    with pytest.raises(InvalidReceiptError):
        store_client.get_subscription(receipt)

    assert httpserver.log == []
