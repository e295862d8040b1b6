"""Builds the real integrations from environment variables."""

import json
from collections.abc import Mapping

import jwt

from footing.config import ConfigError, require_variables
from footing.integrations import Integrations
from footing.integrations.app_store_client import AppStoreClient
from footing.integrations.apple_identity_client import AppleIdentityClient
from footing.integrations.apple_key import AppleKey
from footing.integrations.clock import Clock, SystemClock
from footing.integrations.google_play_client import GooglePlayClient, ServiceAccount
from footing.integrations.s3_file_storage import S3FileStorage
from footing.integrations.smtp_mailer import SmtpMailer
from footing.integrations.store import Platform, StoreClient

# The iOS bundle id and the Android package name.
APPLICATION_ID = "app.footing"


def create_integrations(environment: Mapping[str, str]) -> Integrations:
    """Return the integrations that `environment` configures, or raise ConfigError."""
    clock = SystemClock()
    sign_in_key = _load_apple_key(
        environment, "APPLE_SIGN_IN_TEAM_ID", "APPLE_SIGN_IN_KEY_ID", "APPLE_SIGN_IN_PRIVATE_KEY"
    )
    return Integrations(
        clock=clock,
        store_clients=_create_store_clients(environment, clock),
        apple_identity=(
            AppleIdentityClient(APPLICATION_ID, sign_in_key, clock) if sign_in_key else None
        ),
        mailer=SmtpMailer(),
        file_storage=S3FileStorage(
            bucket=environment["S3_BUCKET"],
            region=environment["S3_REGION"],
            access_key_id=environment["S3_ACCESS_KEY_ID"],
            secret_access_key=environment["S3_SECRET_ACCESS_KEY"],
            endpoint_url=environment.get("S3_ENDPOINT_URL") or None,
        ),
    )


def _create_store_clients(
    environment: Mapping[str, str], clock: Clock
) -> dict[Platform, StoreClient]:
    store_clients: dict[Platform, StoreClient] = {}
    if app_store_key := _load_apple_key(
        environment, "APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY"
    ):
        store_clients[Platform.IOS] = AppStoreClient(APPLICATION_ID, app_store_key, clock)
    if service_account := _load_service_account(environment, "GOOGLE_PLAY_SERVICE_ACCOUNT"):
        store_clients[Platform.ANDROID] = GooglePlayClient(APPLICATION_ID, service_account, clock)
    return store_clients


def _load_apple_key(
    environment: Mapping[str, str], issuer_id_name: str, key_id_name: str, private_key_name: str
) -> AppleKey | None:
    """Return the key in the three named variables, or None if none of them is set."""
    names = (issuer_id_name, key_id_name, private_key_name)
    if not any(map(environment.get, names)):
        return None
    require_variables(environment, names)
    try:
        private_key = jwt.Key.load(environment[private_key_name], "ES256")
    except jwt.InvalidKeyError as error:
        raise ConfigError(f"{private_key_name} must be the content of a .p8 key file.") from error
    return AppleKey(environment[issuer_id_name], environment[key_id_name], private_key)


def _load_service_account(environment: Mapping[str, str], name: str) -> ServiceAccount | None:
    if not environment.get(name):
        return None
    try:
        key_file = json.loads(environment[name])
        private_key = jwt.Key.load(key_file["private_key"], "RS256")
        return ServiceAccount(key_file["client_email"], key_file["token_uri"], private_key)
    except (KeyError, TypeError, ValueError, jwt.InvalidKeyError) as error:
        raise ConfigError(f"{name} must be the content of a JSON key file.") from error
