"""Fake integrations for the dev server and the tests."""

from dev.fakes.apple_identity import FakeAppleIdentityProvider
from dev.fakes.clock import HeaderClock
from dev.fakes.file_storage import FakeFileStorage
from dev.fakes.mailer import FakeMailer
from dev.fakes.store import FakeStoreClient
from footing.integrations import Integrations
from footing.integrations.clock import Clock
from footing.integrations.store import Platform


def create_fake_integrations(clock: Clock | None = None) -> Integrations:
    """Return a new set of fakes. `clock` defaults to the X-Dev-Now header clock."""
    return Integrations(
        clock=clock or HeaderClock(),
        store_clients=dict.fromkeys(Platform, FakeStoreClient()),
        apple_identity=FakeAppleIdentityProvider(),
        mailer=FakeMailer(),
        file_storage=FakeFileStorage(),
    )
