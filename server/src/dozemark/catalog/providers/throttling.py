"""Limits the load that one process puts on the providers."""

import asyncio
import time

import httpx

from dozemark.catalog.providers.errors import ProviderError

DEFAULT_RETRY_AFTER_SEC = 60
MAX_RETRY_AFTER_SEC = 3600


class RetryAfterHooks:
    """httpx event hooks that send nothing to a host from its 429 until `Retry-After` has passed."""

    def __init__(self) -> None:
        self._retry_time_by_host: dict[str, float] = {}

    async def check_request(self, request: httpx.Request) -> None:
        host = request.url.host
        remaining_sec = self._retry_time_by_host.get(host, 0) - time.monotonic()
        if remaining_sec > 0:
            raise ProviderError(f"A request to {host} was skipped after HTTP 429", remaining_sec)

    async def check_response(self, response: httpx.Response) -> None:
        if response.status_code != httpx.codes.TOO_MANY_REQUESTS:
            return
        header = response.headers.get("Retry-After", "")
        requested_sec = int(header) if header.isdecimal() else DEFAULT_RETRY_AFTER_SEC
        retry_after_sec = min(requested_sec, MAX_RETRY_AFTER_SEC)
        self._retry_time_by_host[response.url.host] = time.monotonic() + retry_after_sec
        raise ProviderError(f"{response.url.host} returned HTTP 429", retry_after_sec)


class ConcurrencyLimiter:
    """A semaphore whose waiters raise `ProviderError` after `queue_timeout_sec`.

    The timeout excludes the request itself. With one deadline for both, an overloaded queue would
    start each request just before canceling it, and none would finish.
    """

    def __init__(self, max_request_count: int, queue_timeout_sec: float) -> None:
        self._semaphore = asyncio.Semaphore(max_request_count)
        self._queue_timeout_sec = queue_timeout_sec

    async def __aenter__(self) -> None:
        try:
            async with asyncio.timeout(self._queue_timeout_sec):
                await self._semaphore.acquire()
        except TimeoutError as error:
            message = f"The request was dropped after {self._queue_timeout_sec} s in the queue"
            raise ProviderError(message) from error

    async def __aexit__(self, *_exception_info: object) -> None:
        self._semaphore.release()
