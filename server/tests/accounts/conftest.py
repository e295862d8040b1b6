import pytest


@pytest.fixture
def mailer(integrations):
    return integrations.mailer
