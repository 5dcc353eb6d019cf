import asyncio
import logging
from hashlib import sha256
from pathlib import Path

import aiofiles
import aiofiles.os
import httpx

from dozemark.catalog.schemas import CatalogSource
from dozemark.catalog.service import ArchiveUnavailableError, CatalogService
from dozemark.errors import ApiError, ErrorCode
from dozemark.media.download import DOWNLOAD_TIMEOUT_SEC, UnusableCoverError, download_cover
from dozemark.media.images import resize_cover
from dozemark.rate_limits import RateLimit, RateLimiter
from dozemark.settings import Settings
from dozemark.single_flight import SingleFlight

MAX_CONCURRENT_DOWNLOADS = 8

logger = logging.getLogger(__name__)


class CoverService:
    def __init__(
        self,
        settings: Settings,
        client: httpx.AsyncClient,
        catalog: CatalogService,
        rate_limiter: RateLimiter,
    ) -> None:
        self._directory = settings.media_directory / "covers"
        self._fetch_limit = RateLimit(
            "cover fetches per client", settings.cover_fetches_per_client_per_hour
        )
        self._client = client
        self._catalog = catalog
        self._rate_limiter = rate_limiter
        self._fetches = SingleFlight[None]()
        self._download_slots = asyncio.Semaphore(MAX_CONCURRENT_DOWNLOADS)

    async def get_cover(self, source: CatalogSource, book_id: str, client_id: str) -> bytes:
        """Return the stored JPEG, fetching it on first use."""
        # Identifiers are case-sensitive and some file systems are not, so the name is a hash.
        path = self._directory / source / f"{sha256(book_id.encode()).hexdigest()}.jpg"
        if not await aiofiles.os.path.exists(path):
            # The route is public, so the requests that it causes at the Archive are limited.
            await self._rate_limiter.count_request(self._fetch_limit, client_id)
            await self._fetches.run(str(path), lambda: self._store_cover(source, book_id, path))
        async with aiofiles.open(path, "rb") as file:
            return await file.read()

    async def aclose(self) -> None:
        await self._fetches.aclose()

    async def _store_cover(self, source: CatalogSource, book_id: str, path: Path) -> None:
        if await aiofiles.os.path.exists(path):
            return
        book = await self._catalog.get_book(source, book_id)
        try:
            async with asyncio.timeout(DOWNLOAD_TIMEOUT_SEC), self._download_slots:
                original = await download_cover(self._client, book.cover_source_url)
                image = await asyncio.to_thread(resize_cover, original)
        except UnusableCoverError as error:
            raise ApiError(
                ErrorCode.NOT_FOUND, f"The cover of {source}/{book_id} is unusable: {error}."
            ) from error
        except (httpx.HTTPError, TimeoutError) as error:
            logger.warning("GET %s failed with %s", book.cover_source_url, type(error).__name__)
            raise ArchiveUnavailableError from error
        await _write_file_atomically(path, image)


async def _write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.tempfile.TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory, path.name)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)
