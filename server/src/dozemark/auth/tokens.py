from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt
from pydantic import SecretStr

from dozemark.errors import ApiError, ErrorCode
from dozemark.hashing import compute_keyed_hash

ALGORITHM = "HS256"
REQUIRED_CLAIMS = ["jti", "sub", "exp"]


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID
    expires_at: datetime


def encode_token(claims: TokenClaims, secret: SecretStr) -> str:
    payload = {"jti": str(claims.session_id), "sub": str(claims.user_id), "exp": claims.expires_at}
    return jwt.encode(payload, _derive_signing_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token, _derive_signing_key(secret), [ALGORITHM], options={"require": REQUIRED_CLAIMS}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid or has expired.") from error
    return TokenClaims(
        session_id=UUID(payload["jti"]),
        user_id=UUID(payload["sub"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def _derive_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(compute_keyed_hash(secret, "bearer-token"), ALGORITHM)
