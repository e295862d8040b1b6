"""The interface that the App Store and Google Play clients share."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

MONTHLY_PRODUCT_ID = "footing.monthly"
YEARLY_PRODUCT_ID = "footing.yearly"
PRODUCT_IDS = frozenset({MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID})


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class InvalidReceiptError(Exception):
    """The store has no paid Footing subscription for the receipt."""


class StoreUnavailableError(Exception):
    """The store gave no usable response. The same request can succeed later."""


@dataclass(frozen=True)
class StoreSubscription:
    """A subscription's current state, as its store reports it.

    Attributes:
        store_id: Identifies the subscription across renewals.
        starts_at: Start of the latest paid period.
        expires_at: End of access, extended by a grace period or shortened by a refund.
        purchaser_id: The user id that the app attached to the purchase.
        replaced_store_id: The `store_id` of the subscription that this one supersedes.
    """

    store_id: str
    product_id: str
    starts_at: datetime
    expires_at: datetime
    purchaser_id: str | None = None
    replaced_store_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    def get_subscription(self, receipt: str) -> StoreSubscription:
        """Look up `receipt`, or raise InvalidReceiptError or StoreUnavailableError."""

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Tell the store that access was granted, or raise StoreUnavailableError."""
