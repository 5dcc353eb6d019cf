from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from dozemark.auth.models import SignInCode, User, UserSession
from dozemark.auth.schemas import Session
from dozemark.auth.tokens import TokenClaims, decode_token, encode_token
from dozemark.database import Database
from dozemark.errors import ApiError, ErrorCode
from dozemark.user_changes import notify_user_change

SESSION_LIFETIME = timedelta(days=365)

SELECT_SESSION = select(UserSession.id).where(UserSession.id == bindparam("id"))


class AccountService:
    def __init__(self, database: Database, secret: SecretStr) -> None:
        self._database = database
        self._secret = secret

    async def create_session(self, email: str) -> Session:
        """Sign in the verified owner of `email`, creating the account on first use."""
        upsert_user = (
            insert(User)
            .values(email=email)
            # DO NOTHING would return no row for an existing user.
            .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
            .returning(User.id)
        )
        expires_at = datetime.now(UTC) + SESSION_LIFETIME
        async with self._database.begin() as session:
            user_id = (await session.scalars(upsert_user)).one()
            user_session = UserSession(user_id=user_id, expires_at=expires_at)
            session.add(user_session)
        token = encode_token(TokenClaims(user_session.id, user_id, expires_at), self._secret)
        return Session(token=token, expires_at=expires_at, email=email)

    async def authenticate_token(self, token: str) -> TokenClaims:
        claims = decode_token(token, self._secret)
        rows = await self._database.execute(SELECT_SESSION, {"id": claims.session_id})
        if rows.first() is None:
            raise ApiError(ErrorCode.UNAUTHORIZED, "The token has been revoked.")
        return claims

    async def revoke_session(self, claims: TokenClaims) -> None:
        async with self._database.begin() as session:
            await session.execute(delete(UserSession).where(UserSession.id == claims.session_id))
            await notify_user_change(session, claims.user_id)

    async def find_user_id(self, email: str) -> UUID | None:
        return (await self._database.execute(select(User.id).where(User.email == email))).scalar()

    async def delete_account(self, user_id: UUID) -> None:
        async with self._database.begin() as session:
            email = await session.scalar(
                delete(User).where(User.id == user_id).returning(User.email)
            )
            await session.execute(delete(SignInCode).where(SignInCode.email == email))
            await notify_user_change(session, user_id)
