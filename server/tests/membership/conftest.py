import pytest


@pytest.fixture
def store(integrations):
    """The fake store, which serves both platforms."""
    return integrations.store_clients["ios"]
