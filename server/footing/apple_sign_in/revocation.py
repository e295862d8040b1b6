"""Revokes a deleted account's Apple token."""

from uuid import UUID

from celery import shared_task

from footing.apple_sign_in.models import AppleAccount
from footing.database import db
from footing.integrations import get_integrations
from footing.integrations.apple_identity import AppleUnavailableError


def revoke_refresh_token(user_id: UUID) -> None:
    """Revoke and delete the user's token if one is stored, or raise AppleUnavailableError."""
    account = db.session.get(AppleAccount, user_id)
    provider = get_integrations().apple_identity
    if account and provider:
        provider.revoke_token(account.refresh_token)
        db.session.delete(account)


@shared_task(
    name="revoke_apple_token",
    autoretry_for=(AppleUnavailableError,),
    retry_backoff=10,
    max_retries=5,
)
def revoke_apple_token(user_id: UUID) -> None:
    revoke_refresh_token(user_id)
