import json
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime
from typing import Any

from footing.integrations.store import (
    PRODUCT_IDS,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)


@dataclass
class FakeStoreClient:
    """Accepts FakeBilling's receipt, which is the JSON text of one paid period.

    Like a real store, it answers any receipt of a subscription with that subscription's latest
    period.
    """

    is_available: bool = True
    subscriptions: dict[str, StoreSubscription] = field(default_factory=dict)

    def get_subscription(self, receipt: str) -> StoreSubscription:
        if not self.is_available:
            raise StoreUnavailableError("FakeStoreClient.is_available is False.")
        period = parse_receipt(receipt)
        if period.product_id not in PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {period.product_id!r} is unknown.")
        latest_period = self.subscriptions.get(period.store_id)
        if latest_period is None or period.starts_at > latest_period.starts_at:
            self.subscriptions[period.store_id] = period
        return self.subscriptions[period.store_id]

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        self.update_subscription(subscription.store_id, needs_acknowledgement=False)

    def update_subscription(self, store_id: str, **changes: Any) -> None:
        """Change a subscription without a new receipt, as a renewal or a refund does."""
        self.subscriptions[store_id] = replace(self.subscriptions[store_id], **changes)


def parse_receipt(receipt: str) -> StoreSubscription:
    try:
        period = json.loads(receipt)
        return StoreSubscription(
            store_id=str(period["originalTransactionId"]),
            product_id=str(period["productId"]),
            starts_at=datetime.fromisoformat(period["purchasedAt"]).astimezone(UTC),
            expires_at=datetime.fromisoformat(period["expiresAt"]).astimezone(UTC),
        )
    except (KeyError, TypeError, ValueError) as error:
        raise InvalidReceiptError("receipt is not a FakeBilling receipt.") from error
