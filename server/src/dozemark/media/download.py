"""Downloads cover images from archive.org hosts only."""

from contextlib import aclosing

import httpx

from dozemark.catalog.providers.archive_urls import ARCHIVE_HOST
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.http import guard_request

MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
DOWNLOAD_TIMEOUT_SEC = 30
# The Archive redirects here, instead of returning 404, for an item without an image.
PLACEHOLDER_PATH_PREFIX = "/images/notfound"


class UnusableCoverError(Exception):
    """The source has no acceptable image, so a retry would not help."""


async def download_cover(client: httpx.AsyncClient, url: str) -> bytes:
    """Return the body at `url`. A temporary failure raises `ProviderError`."""
    request = client.build_request(
        "GET", url, headers={"Accept-Encoding": "identity"}, timeout=DOWNLOAD_TIMEOUT_SEC
    )
    async with guard_request(url, DOWNLOAD_TIMEOUT_SEC):
        for _ in range(MAX_REDIRECT_COUNT + 1):
            _check_url(request.url)
            async with aclosing(await client.send(request, stream=True)) as response:
                if response.next_request is None:
                    _check_response(response)
                    return await _read_body(response)
                request = response.next_request
    raise UnusableCoverError(f"it redirects more than {MAX_REDIRECT_COUNT} times")


def _check_url(url: httpx.URL) -> None:
    is_archive_host = url.host == ARCHIVE_HOST or url.host.endswith(f".{ARCHIVE_HOST}")
    if url.scheme != "https" or url.port is not None or not is_archive_host:
        raise UnusableCoverError(f"it is not served by {ARCHIVE_HOST} over HTTPS")
    if url.path.startswith(PLACEHOLDER_PATH_PREFIX):
        raise UnusableCoverError("the item has no image")


def _check_response(response: httpx.Response) -> None:
    if response.is_client_error:
        raise UnusableCoverError(f"its source returned HTTP {response.status_code}")
    if not response.is_success:
        raise ProviderError(f"GET {response.url} returned HTTP {response.status_code}")
    if response.headers.get("Content-Type", "").startswith("text/html"):
        raise ProviderError(f"GET {response.url} returned an HTML outage page")


async def _read_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_DOWNLOAD_BYTES:
            raise UnusableCoverError(f"it exceeds {MAX_DOWNLOAD_BYTES} bytes")
    return bytes(body)
