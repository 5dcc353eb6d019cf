from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dozemark.auth.tokens import TokenClaims
from dozemark.errors import ApiError, ErrorCode
from dozemark.services import AppServices

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def find_caller(
    services: AppServices,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims | None:
    """Return `None` without a bearer token. An invalid token is still refused."""
    return await services.accounts.authenticate_token(bearer.credentials) if bearer else None


OptionalCaller = Annotated[TokenClaims | None, Depends(find_caller)]


async def require_caller(caller: OptionalCaller) -> TokenClaims:
    if caller is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return caller


Caller = Annotated[TokenClaims, Depends(require_caller)]
