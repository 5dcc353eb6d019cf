from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dozemark.auth.models import UserSession
from dozemark.errors import ApiError, ErrorCode
from dozemark.services import AppServices

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def find_session(
    services: AppServices,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UserSession | None:
    """Return `None` without a bearer token. An invalid token is still refused."""
    return await services.accounts.authenticate_token(bearer.credentials) if bearer else None


OptionalSession = Annotated[UserSession | None, Depends(find_session)]


async def require_session(session: OptionalSession) -> UserSession:
    if session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return session


CurrentSession = Annotated[UserSession, Depends(require_session)]
