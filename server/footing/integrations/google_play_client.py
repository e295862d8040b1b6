"""A StoreClient for the Google Play Developer API. A receipt is a purchase token."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import jwt
import requests

from footing.integrations.clock import Clock
from footing.integrations.http import REQUEST_TIMEOUT_SECONDS
from footing.integrations.store import (
    MONTHLY_PRODUCT_ID,
    PRODUCT_IDS,
    YEARLY_PRODUCT_ID,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
STATES_WITH_ACCESS = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}
MAX_PERIOD_LENGTHS = {
    MONTHLY_PRODUCT_ID: timedelta(days=31),
    YEARLY_PRODUCT_ID: timedelta(days=366),
}


@dataclass(frozen=True)
class ServiceAccount:
    email: str
    token_url: str
    private_key: jwt.Key = field(repr=False)


@dataclass
class GooglePlayClient:
    package_name: str
    service_account: ServiceAccount
    clock: Clock
    api_url: str = "https://androidpublisher.googleapis.com"
    _access_token: str = field(default="", init=False, repr=False)
    _access_token_expires_at: datetime = field(default=datetime.min.replace(tzinfo=UTC), init=False)

    def get_subscription(self, receipt: str) -> StoreSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt must be a Google Play purchase token.")
        try:
            response = self._send_request("GET", f"subscriptionsv2/tokens/{receipt}")
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidReceiptError("Google Play has no purchase with this token.")
            response.raise_for_status()
            return self._parse_subscription(receipt, response.json())
        except requests.RequestException as error:
            raise convert_request_error(error) from error

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        path = f"subscriptions/{subscription.product_id}/tokens/{subscription.store_id}:acknowledge"
        try:
            self._send_request("POST", path).raise_for_status()
        except requests.RequestException as error:
            raise convert_request_error(error) from error

    def _parse_subscription(self, token: str, purchase: dict[str, Any]) -> StoreSubscription:
        line_item = purchase["lineItems"][0]
        product_id = line_item["productId"]
        if product_id not in PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {product_id!r} is not a Footing subscription.")
        if "startTime" not in purchase:
            raise InvalidReceiptError("The purchase has not been paid.")
        period_end = datetime.fromisoformat(line_item["expiryTime"])
        has_access = purchase["subscriptionState"] in STATES_WITH_ACCESS
        account_ids = purchase.get("externalAccountIdentifiers", {})
        return StoreSubscription(
            store_id=token,
            product_id=product_id,
            # startTime stays the same after a pause or an account hold, and Google Play reports
            # no start for the latest period, so the period's length bounds it.
            starts_at=max(
                datetime.fromisoformat(purchase["startTime"]),
                period_end - MAX_PERIOD_LENGTHS[product_id],
            ),
            expires_at=period_end if has_access else min(period_end, self.clock.get_current_time()),
            purchaser_id=account_ids.get("obfuscatedExternalAccountId"),
            replaced_store_id=purchase.get("linkedPurchaseToken"),
            needs_acknowledgement=has_access
            and purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    def _send_request(self, method: str, path: str) -> requests.Response:
        return requests.request(
            method,
            f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def _get_access_token(self) -> str:
        """Return a cached OAuth access token, renewed with the JWT bearer grant (RFC 7523)."""
        now = self.clock.get_current_time()
        if now + ACCESS_TOKEN_EXPIRY_MARGIN < self._access_token_expires_at:
            return self._access_token
        claims = {
            "iss": self.service_account.email,
            "aud": self.service_account.token_url,
            "scope": OAUTH_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        response = requests.post(
            self.service_account.token_url,
            data={
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self.service_account.private_key, "RS256"),
            },
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        grant = response.json()
        self._access_token = str(grant["access_token"])
        self._access_token_expires_at = now + timedelta(seconds=grant["expires_in"])
        return self._access_token


def convert_request_error(error: requests.RequestException) -> StoreUnavailableError:
    """Describe `error` without its URL, which contains the purchase token."""
    if error.response is None:
        return StoreUnavailableError(f"Google Play: {type(error).__name__}.")
    return StoreUnavailableError(f"Google Play: HTTP {error.response.status_code}.")
