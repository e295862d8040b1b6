"""The external systems that the server uses, each behind a Protocol."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from flask import current_app

from footing.integrations.apple_identity import AppleIdentityProvider
from footing.integrations.clock import Clock
from footing.integrations.file_storage import FileStorage
from footing.integrations.mailer import Mailer
from footing.integrations.store import Platform, StoreClient


@dataclass(frozen=True)
class Integrations:
    """The implementations that an entry point passes to `create_app`.

    A store that is not configured has no entry in `store_clients`, and `apple_identity` is None
    when Sign in with Apple is not configured.
    """

    clock: Clock
    store_clients: Mapping[Platform, StoreClient]
    apple_identity: AppleIdentityProvider | None
    mailer: Mailer
    file_storage: FileStorage


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations


def get_current_time() -> datetime:
    return get_integrations().clock.get_current_time()
