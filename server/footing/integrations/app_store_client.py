"""A StoreClient for the App Store Server API. A receipt is a transaction id."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import IntEnum
from http import HTTPStatus
from typing import Any

import jwt
import requests

from footing.integrations.apple_key import AppleKey
from footing.integrations.clock import Clock
from footing.integrations.http import REQUEST_TIMEOUT_SECONDS
from footing.integrations.store import (
    PRODUCT_IDS,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)

TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
INVALID_TRANSACTION_ID = 4000006
TRANSACTION_ID_NOT_FOUND = 4040010


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    BILLING_GRACE_PERIOD = 4


@dataclass(frozen=True)
class AppStoreClient:
    bundle_id: str
    key: AppleKey
    clock: Clock
    production_url: str = "https://api.storekit.apple.com"
    sandbox_url: str = "https://api.storekit-sandbox.apple.com"

    def get_subscription(self, receipt: str) -> StoreSubscription:
        if not TRANSACTION_ID_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt must be a numeric App Store transaction id.")
        try:
            subscription_groups = self._fetch_subscription_groups(receipt)
        except requests.RequestException as error:
            raise StoreUnavailableError(f"App Store: {type(error).__name__}.") from error
        subscriptions = [
            subscription
            for group in subscription_groups
            for item in group["lastTransactions"]
            if (subscription := self._parse_subscription(item))
        ]
        if not subscriptions:
            raise InvalidReceiptError("The transaction's customer has no Footing subscription.")
        return max(subscriptions, key=lambda subscription: subscription.expires_at)

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Do nothing: an App Store transaction is finished on the device."""

    def _fetch_subscription_groups(self, transaction_id: str) -> list[dict[str, Any]]:
        response = self._request_statuses(self.production_url, transaction_id)
        # App Review purchases in the sandbox, and production returns 401 until the first release.
        if (
            response.status_code == HTTPStatus.UNAUTHORIZED
            or get_error_code(response) == TRANSACTION_ID_NOT_FOUND
        ):
            sandbox_response = self._request_statuses(self.sandbox_url, transaction_id)
            if get_error_code(sandbox_response) != TRANSACTION_ID_NOT_FOUND:
                response = sandbox_response
        if get_error_code(response) in {INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND}:
            raise InvalidReceiptError("The App Store has no transaction with this id.")
        if not response.ok:
            raise StoreUnavailableError(f"App Store: HTTP {response.status_code}.")
        return list(response.json()["data"])

    def _request_statuses(self, base_url: str, transaction_id: str) -> requests.Response:
        token = self.key.sign_token(
            {"aud": "appstoreconnect-v1", "bid": self.bundle_id}, self.clock.get_current_time()
        )
        return requests.get(
            f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def _parse_subscription(self, item: dict[str, Any]) -> StoreSubscription | None:
        transaction = decode_payload(item["signedTransactionInfo"])
        if transaction["bundleId"] != self.bundle_id or transaction["productId"] not in PRODUCT_IDS:
            return None
        return StoreSubscription(
            store_id=transaction["originalTransactionId"],
            product_id=transaction["productId"],
            starts_at=parse_milliseconds(transaction["purchaseDate"]),
            expires_at=self._calculate_expiry(item, transaction),
            purchaser_id=transaction.get("appAccountToken"),
        )

    def _calculate_expiry(self, item: dict[str, Any], transaction: dict[str, Any]) -> datetime:
        period_end = parse_milliseconds(transaction["expiresDate"])
        if "revocationDate" in transaction:
            return min(period_end, parse_milliseconds(transaction["revocationDate"]))
        if item["status"] == SubscriptionStatus.BILLING_GRACE_PERIOD:
            renewal = decode_payload(item["signedRenewalInfo"])
            return parse_milliseconds(renewal["gracePeriodExpiresDate"])
        if item["status"] == SubscriptionStatus.ACTIVE:
            return period_end
        return min(period_end, self.clock.get_current_time())


def get_error_code(response: requests.Response) -> int | None:
    if response.status_code not in {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}:
        return None
    error_code: int | None = response.json().get("errorCode")
    return error_code


def decode_payload(signed_payload: str) -> dict[str, Any]:
    """Decode a JWS from Apple's response. TLS has already authenticated its origin."""
    return jwt.decode(signed_payload, options={"verify_signature": False})


def parse_milliseconds(timestamp_ms: int) -> datetime:
    return datetime.fromtimestamp(timestamp_ms / 1000, UTC)
