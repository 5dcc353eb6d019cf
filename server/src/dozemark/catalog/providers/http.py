"""HTTP access to the providers, with every kind of failure reported as `ProviderError`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.throttling import RetryAfterHooks

Payload = TypeVar("Payload", bound=BaseModel)
QueryParameters = dict[str, str | int | list[str]]


def create_http_client(transport: httpx.AsyncBaseTransport | None) -> httpx.AsyncClient:
    hooks = RetryAfterHooks()
    return httpx.AsyncClient(
        transport=transport,
        headers={"User-Agent": f"Dozemark/{version('dozemark')} (audiobook catalog)"},
        event_hooks={"request": [hooks.check_request], "response": [hooks.check_response]},
    )


@asynccontextmanager
async def guard_request(url: str, timeout_sec: float) -> AsyncIterator[None]:
    """Raise `ProviderError` for an httpx error, or when the block exceeds `timeout_sec`."""
    try:
        # httpx times each read separately, so it does not bound the whole response.
        async with asyncio.timeout(timeout_sec):
            yield
    except (httpx.HTTPError, TimeoutError) as error:
        raise ProviderError(f"GET {url} failed with {type(error).__name__}") from error


async def fetch_payload(
    client: httpx.AsyncClient,
    url: str,
    parameters: QueryParameters,
    payload_type: type[Payload],
    timeout_sec: float,
) -> Payload:
    """Parse a 200 or 404 response: LibriVox reports an empty result as a 404 with JSON."""
    async with guard_request(url, timeout_sec):
        response = await client.get(url, params=parameters, timeout=timeout_sec)
    if response.status_code not in {httpx.codes.OK, httpx.codes.NOT_FOUND}:
        raise ProviderError(f"GET {url} returned HTTP {response.status_code}")
    try:
        return payload_type.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderError(
            f"GET {url} returned an unexpected body: {response.text[:120]!r}"
        ) from error
