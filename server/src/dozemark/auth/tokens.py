from uuid import UUID

import jwt
from pydantic import SecretStr

from dozemark.auth.models import UserSession
from dozemark.errors import ApiError, ErrorCode
from dozemark.hashing import compute_keyed_hash

ALGORITHM = "HS256"


def encode_token(session: UserSession, secret: SecretStr) -> str:
    claims = {"sub": str(session.user_id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _derive_signing_key(secret), ALGORITHM)


def decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, _derive_signing_key(secret), [ALGORITHM], options={"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid or has expired.") from error
    return UUID(claims["jti"])


def _derive_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(compute_keyed_hash(secret, "bearer-token"), ALGORITHM)
