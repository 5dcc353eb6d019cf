"""Fixed-window rate limits, held in PostgreSQL so that all API processes share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from dozemark.database import Base, Database
from dozemark.errors import ApiError, ErrorCode
from dozemark.hashing import compute_keyed_hash

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    requests_per_hour: int


class RateLimiter:
    def __init__(self, database: Database, secret: SecretStr) -> None:
        self._database = database
        self._secret = secret

    async def count_request(self, limit: RateLimit, subject: str) -> None:
        """Count one request by `subject`, and raise `rate_limited` when it exceeds `limit`."""
        now = datetime.now(UTC)
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(
                key_hash=self._hash_key(limit, subject), request_count=1, expires_at=now + WINDOW
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + WINDOW), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter)
        )
        async with self._database.begin() as session:
            counter = (await session.scalars(statement)).one()
        if counter.request_count > limit.requests_per_hour:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Exceeded the limit of {limit.requests_per_hour} {limit.name} per hour.",
                retry_after_sec=math.ceil((counter.expires_at - now).total_seconds()),
            )

    async def refund_request(self, limit: RateLimit, subject: str) -> None:
        """Undo `count_request` for a request that failed through the server's fault."""
        async with self._database.begin() as session:
            await session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == self._hash_key(limit, subject))
                .values(request_count=RateLimitCounter.request_count - 1)
            )

    def _hash_key(self, limit: RateLimit, subject: str) -> str:
        return compute_keyed_hash(self._secret, "rate-limit", limit.name, subject)


async def get_client_id(request: Request) -> str:
    """Identify a client by its IPv4 address or IPv6 prefix, since it controls the whole prefix."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientId = Annotated[str, Depends(get_client_id)]
