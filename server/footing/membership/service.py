import logging
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select

from footing.database import db, run_after_commit
from footing.errors import ApiError, ErrorCode
from footing.integrations import get_integrations
from footing.integrations.store import (
    InvalidReceiptError,
    Platform,
    StoreClient,
    StoreSubscription,
    StoreUnavailableError,
)
from footing.membership.models import Subscription
from footing.membership.ownership import can_claim_subscription, lock_subscription
from footing.membership.rules import calculate_entitlement_end, calculate_next_refresh
from footing.path.service import reschedule_locked_entries
from footing.sync.versions import increment_sync_version
from footing.users.models import User
from footing.users.service import lock_user

logger = logging.getLogger(__name__)


def apply_receipt(user_id: UUID, platform: Platform, receipt: str, now: datetime) -> User:
    """Look `receipt` up in its store and update the user's entitlement, or raise ApiError."""
    store_client = _get_store_client(platform)
    # End the caller's read transaction, so that a slow store holds no database connection.
    db.session.commit()
    state = _fetch_state(store_client, receipt)

    user = lock_user(user_id)
    if user.deleted_requested_at:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account was deleted during the lookup.")
    _save_subscription(user, platform, receipt, state, now)
    _update_entitlement(user, state, now)
    if state.needs_acknowledgement:
        run_after_commit(partial(store_client.acknowledge_purchase, state))
    return user


def _get_store_client(platform: Platform) -> StoreClient:
    store_client = get_integrations().store_clients.get(platform)
    if store_client is None:
        message = f"No store is configured for platform {platform.value!r}."
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, message)
    return store_client


def _fetch_state(store_client: StoreClient, receipt: str) -> StoreSubscription:
    try:
        return store_client.get_subscription(receipt)
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("The store is unavailable. %s", error)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store is unavailable.") from error


def _save_subscription(
    user: User, platform: Platform, receipt: str, state: StoreSubscription, now: datetime
) -> None:
    row = lock_subscription(platform, state.store_id)
    replaced_row = lock_subscription(platform, state.replaced_store_id)
    if not can_claim_subscription(user, state, row or replaced_row, now):
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "The subscription belongs to another account.")

    if replaced_row:
        replaced_row.expires_at = min(replaced_row.expires_at, now)
        replaced_row.next_refresh_at = None
    row = row or Subscription(platform=platform, store_id=state.store_id)
    row.user_id = user.id
    row.receipt = receipt
    row.expires_at = state.expires_at
    # An immediate refresh repeats an acknowledgement that failed.
    row.next_refresh_at = (
        now if state.needs_acknowledgement else calculate_next_refresh(state.expires_at, now)
    )
    db.session.add(row)


def _update_entitlement(user: User, state: StoreSubscription, now: datetime) -> None:
    expiries = db.session.scalars(select(Subscription.expires_at).filter_by(user_id=user.id))
    ends_at = calculate_entitlement_end(user.entitlement_ends_at, max(expiries), now)
    if ends_at == user.entitlement_ends_at:
        return
    reschedule_locked_entries(user, period_starts_at=min(state.starts_at, now))
    user.entitlement_ends_at = ends_at
    increment_sync_version(user)
