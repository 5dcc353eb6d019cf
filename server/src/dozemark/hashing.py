import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, purpose: str, *values: str) -> str:
    """Return the HMAC-SHA256 of `values`. `purpose` keeps the uses of one secret independent."""
    message = "\0".join((purpose, *values))
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
