import hmac
import secrets
from datetime import UTC, datetime, timedelta

from dozemark.auth.mail import send_code_email
from dozemark.auth.models import SignInCode
from dozemark.auth.schemas import CODE_LENGTH
from dozemark.database import Database, upsert_rows
from dozemark.errors import ApiError, ErrorCode
from dozemark.hashing import compute_keyed_hash
from dozemark.rate_limits import RateLimit, RateLimiter
from dozemark.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class SignInCodeService:
    """Proves that a client owns an address. It never reads users, so it cannot reveal them."""

    def __init__(self, settings: Settings, database: Database, rate_limiter: RateLimiter) -> None:
        self._settings = settings
        self._database = database
        self._rate_limiter = rate_limiter

    async def send_code(self, email: str, client_id: str) -> None:
        """Email a new code. The previous code stays valid when delivery fails."""
        settings = self._settings
        client_limit = RateLimit("codes per client", client_id, settings.codes_per_client_per_hour)
        address_limits = self._list_address_limits(email, client_id)
        await self._rate_limiter.count_request(client_limit, *address_limits)
        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        try:
            await send_code_email(settings, email, code, CODE_LIFETIME)
        except ApiError:
            await self._rate_limiter.revert_request_count(*address_limits)
            raise
        await self._store_code(email, code)

    async def consume_code(self, email: str, code: str, client_id: str) -> None:
        """Delete the address's code when it equals `code`; otherwise raise `ApiError`."""
        requests_per_hour = self._settings.verifications_per_client_per_hour
        await self._rate_limiter.count_request(
            RateLimit("verifications per client", client_id, requests_per_hour)
        )
        async with self._database.begin() as session:
            # The row lock serializes concurrent attempts.
            stored_code = await session.get(SignInCode, email, with_for_update=True)
            if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
                raise ApiError(ErrorCode.EXPIRED_CODE, "The address has no valid code.")
            if stored_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
                if hmac.compare_digest(stored_code.code_hash, self._hash_code(email, code)):
                    await session.delete(stored_code)
                    return
                stored_code.failed_attempt_count += 1
        # Raised after the commit, so that the failed attempt is counted.
        if stored_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.WRONG_CODE, "The code does not match.")
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS, f"The code is locked after {MAX_ATTEMPT_COUNT} attempts."
        )

    def _list_address_limits(self, email: str, client_id: str) -> list[RateLimit]:
        """One client gets only part of an address's limit, so that it cannot use up the owner's."""
        return [
            RateLimit(
                "codes per address and client",
                f"{email} {client_id}",
                self._settings.codes_per_address_and_client_per_hour,
            ),
            RateLimit("codes per address", email, self._settings.codes_per_address_per_hour),
        ]

    async def _store_code(self, email: str, code: str) -> None:
        row = {
            "email": email,
            "code_hash": self._hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": datetime.now(UTC) + CODE_LIFETIME,
        }
        async with self._database.begin() as session:
            await upsert_rows(session, SignInCode, [row])

    def _hash_code(self, email: str, code: str) -> str:
        return compute_keyed_hash(self._settings.secret_key, "sign-in-code", email, code)
