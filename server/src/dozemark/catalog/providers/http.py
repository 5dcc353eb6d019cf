"""HTTP access to the providers, with every kind of failure reported as `ProviderError`."""

import asyncio
import time
from importlib.metadata import version
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

DEFAULT_RETRY_AFTER_SEC = 60
MAX_RETRY_AFTER_SEC = 3600

Payload = TypeVar("Payload", bound=BaseModel)


class ProviderError(Exception):
    """A provider failed or sent an unusable response. A later request may succeed."""

    def __init__(self, message: str, retry_after_sec: float = 0) -> None:
        super().__init__(message)
        self.retry_after_sec = retry_after_sec


def create_http_client(transport: httpx.AsyncBaseTransport | None) -> httpx.AsyncClient:
    user_agent = f"Dozemark/{version('dozemark')} (audiobook catalog)"
    return httpx.AsyncClient(transport=transport, headers={"User-Agent": user_agent})


class ProviderApi:
    """One provider's JSON API. After a 429 it sends nothing until `Retry-After` has passed."""

    def __init__(self, client: httpx.AsyncClient, origin: str) -> None:
        self._client = client
        self._origin = origin
        self._blocked_until = 0.0

    async def fetch_payload(
        self,
        path: str,
        parameters: dict[str, str | int | list[str]],
        payload_type: type[Payload],
        timeout_sec: float,
    ) -> Payload:
        """Parse a 200 or 404 response: LibriVox reports an empty result as a 404 with JSON."""
        url = self._origin + path
        if (remaining_sec := self._blocked_until - time.monotonic()) > 0:
            raise ProviderError(f"GET {url} was skipped after HTTP 429", remaining_sec)
        try:
            # httpx times each read separately; the outer timeout bounds the whole response.
            async with asyncio.timeout(timeout_sec):
                response = await self._client.get(url, params=parameters, timeout=timeout_sec)
        except (httpx.HTTPError, TimeoutError) as error:
            raise ProviderError(f"GET {url} failed with {type(error).__name__}") from error
        self._check_status(url, response)
        try:
            return payload_type.model_validate_json(response.content)
        except ValidationError as error:
            raise ProviderError(
                f"GET {url} returned an unexpected body: {response.text[:120]!r}"
            ) from error

    def _check_status(self, url: str, response: httpx.Response) -> None:
        if response.status_code in {httpx.codes.OK, httpx.codes.NOT_FOUND}:
            return
        retry_after_sec = 0
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            header = response.headers.get("Retry-After", "")
            requested_sec = int(header) if header.isdecimal() else DEFAULT_RETRY_AFTER_SEC
            retry_after_sec = min(requested_sec, MAX_RETRY_AFTER_SEC)
            self._blocked_until = time.monotonic() + retry_after_sec
        raise ProviderError(f"GET {url} returned HTTP {response.status_code}", retry_after_sec)
