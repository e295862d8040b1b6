import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from footing.integrations.apple_key import AppleKey


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return ("127.0.0.1", 0)


@pytest.fixture(scope="session")
def ec_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def apple_key(ec_key):
    return AppleKey("issuer-1", "key-1", jwt.Key.load(ec_key, "ES256"))
