"""Fixed-window rate limits, held in PostgreSQL so that all API processes share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dozemark.database import Base, Database
from dozemark.errors import ApiError, ErrorCode
from dozemark.hashing import compute_keyed_hash

WINDOW_DURATION = timedelta(hours=1)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    """Whose requests are counted, such as a client id or an email address."""
    requests_per_hour: int


class RateLimiter:
    def __init__(self, database: Database, secret: SecretStr) -> None:
        self._database = database
        self._secret = secret

    async def count_request(self, *limits: RateLimit) -> None:
        """Count one request against all `limits`, or raise `rate_limited` and count nothing."""
        now = datetime.now(UTC)
        async with self._database.begin() as session:
            for limit in limits:
                counter = await _increment_counter(session, self._hash_key(limit), now)
                if counter.request_count > limit.requests_per_hour:
                    raise ApiError(
                        ErrorCode.RATE_LIMITED,
                        f"Exceeded the limit of {limit.requests_per_hour} {limit.name} per hour.",
                        retry_after_sec=math.ceil((counter.expires_at - now).total_seconds()),
                    )

    async def revert_request_count(self, *limits: RateLimit) -> None:
        """Undo `count_request` for a request that had no effect."""
        async with self._database.begin() as session:
            for limit in limits:
                await session.execute(
                    update(RateLimitCounter)
                    .where(RateLimitCounter.key_hash == self._hash_key(limit))
                    .values(request_count=RateLimitCounter.request_count - 1)
                )

    def _hash_key(self, limit: RateLimit) -> str:
        return compute_keyed_hash(self._secret, "rate-limit", limit.name, limit.subject)


async def _increment_counter(
    session: AsyncSession, key_hash: str, now: datetime
) -> RateLimitCounter:
    """Add 1 to the counter, starting a new window when it is absent or has expired."""
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=1, expires_at=now + WINDOW_DURATION)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + WINDOW_DURATION), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter)
    )
    return (await session.scalars(statement)).one()
