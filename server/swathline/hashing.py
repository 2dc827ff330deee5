import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> bytes:
    """Hash with a key, so that a database dump does not allow a search of short values."""
    message = f"{purpose}:{value}".encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256")
