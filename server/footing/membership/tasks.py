"""Polls the stores for renewals and refunds, without a request from the app."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import update

from footing.database import db
from footing.errors import ApiError, ErrorCode
from footing.integrations import get_current_time
from footing.membership.models import Subscription
from footing.membership.rules import calculate_next_refresh
from footing.membership.service import apply_receipt
from footing.task_queue import enqueue_after_commit

RETRY_INTERVAL = timedelta(minutes=15)

logger = logging.getLogger(__name__)


@shared_task(name="refresh_subscriptions")
def refresh_subscriptions() -> None:
    """Enqueue each due subscription. One whose task fails is due again after RETRY_INTERVAL."""
    now = get_current_time()
    due_ids = db.session.scalars(
        update(Subscription)
        .where(Subscription.next_refresh_at <= now)
        .values(next_refresh_at=now + RETRY_INTERVAL)
        .returning(Subscription.id)
    )
    for subscription_id in due_ids:
        enqueue_after_commit(refresh_subscription, subscription_id)


@shared_task(name="refresh_subscription")
def refresh_subscription(subscription_id: UUID) -> None:
    subscription = db.session.get(Subscription, subscription_id)
    if subscription is None:
        return
    now = get_current_time()
    try:
        apply_receipt(subscription.user_id, subscription.platform, subscription.receipt, now)
    except ApiError as error:
        logger.warning("Subscription %s was not refreshed: %s.", subscription_id, error.code)
        if error.code in {ErrorCode.INVALID_RECEIPT, ErrorCode.RECEIPT_IN_USE}:
            subscription.next_refresh_at = calculate_next_refresh(subscription.expires_at, now)
