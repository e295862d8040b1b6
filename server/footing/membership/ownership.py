"""Keeps each store subscription attached to one account at a time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from footing.database import db
from footing.integrations.store import Platform, StoreSubscription
from footing.membership.models import Subscription
from footing.users.models import User


def lock_subscription(platform: Platform, store_id: str | None) -> Subscription | None:
    """Lock `store_id`, whether or not it has a row yet, and return its row."""
    if store_id is None:
        return None
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(store_id))))
    return db.session.scalar(
        select(Subscription)
        .filter_by(platform=platform, store_id=store_id)
        .execution_options(populate_existing=True)
    )


def can_claim_subscription(
    user: User, state: StoreSubscription, row: Subscription | None, now: datetime
) -> bool:
    """Return whether `user` may own `state`, given its existing `row` or its predecessor's."""
    purchaser = _find_purchaser(state)
    if purchaser and purchaser.id != user.id:
        return False
    if row is None or row.user_id == user.id:
        return True
    # The App Store reuses a store_id when its customer subscribes again from another account.
    return purchaser is not None and row.expires_at <= now


def release_subscriptions(user_id: UUID) -> None:
    db.session.execute(delete(Subscription).filter_by(user_id=user_id))


def _find_purchaser(state: StoreSubscription) -> User | None:
    """Return the user that the purchase names, unless that account was deleted."""
    try:
        user = db.session.get(User, UUID(state.purchaser_id or ""))
    except ValueError:
        return None
    return user if user and user.deleted_requested_at is None else None
