from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def serialize_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
