import json
from dataclasses import dataclass, field
from datetime import UTC, datetime

from footing.integrations.store import (
    PRODUCT_IDS,
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)


@dataclass
class FakeStoreClient:
    """Accepts FakeBilling's receipt, which is the JSON text of one paid period.

    Attributes:
        overrides: Subscriptions by `store_id` that take precedence over a receipt's content, to
            simulate a renewal or a refund.
    """

    is_available: bool = True
    overrides: dict[str, StoreSubscription] = field(default_factory=dict)
    acknowledged_store_ids: list[str] = field(default_factory=list)

    def get_subscription(self, receipt: str) -> StoreSubscription:
        if not self.is_available:
            raise StoreUnavailableError("FakeStoreClient.is_available is False.")
        subscription = parse_receipt(receipt)
        if subscription.product_id not in PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {subscription.product_id!r} is unknown.")
        return self.overrides.get(subscription.store_id, subscription)

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        self.acknowledged_store_ids.append(subscription.store_id)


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
