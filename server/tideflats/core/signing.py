"""Keyed hashes derived from SECRET_KEY."""

import hmac

from pydantic import SecretStr


def compute_signature(secret_key: SecretStr, purpose: str, message: str) -> str:
    """Return a hexadecimal HMAC-SHA256. `purpose` keeps one use from forging another."""
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}\n{message}".encode(), "sha256").hex()


def is_same_signature(actual: str, expected: str) -> bool:
    return hmac.compare_digest(actual.encode(), expected.encode())
