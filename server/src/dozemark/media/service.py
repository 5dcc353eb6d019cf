import asyncio
import logging

import httpx

from dozemark.catalog.books import Book
from dozemark.catalog.providers.archive_urls import build_thumbnail_url
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.throttling import ConcurrencyLimiter
from dozemark.catalog.schemas import CatalogSource
from dozemark.catalog.service import ArchiveUnavailableError, CatalogService
from dozemark.errors import ApiError, ErrorCode
from dozemark.media.cache import NO_COVER, CoverCache
from dozemark.media.download import UnusableCoverError, download_cover
from dozemark.media.images import resize_cover
from dozemark.rate_limits import RateLimit, RateLimiter
from dozemark.settings import Settings
from dozemark.single_flight import SingleFlight

MAX_CONCURRENT_DOWNLOADS = 8
QUEUE_TIMEOUT_SEC = 20

logger = logging.getLogger(__name__)


class CoverService:
    def __init__(
        self,
        settings: Settings,
        client: httpx.AsyncClient,
        catalog: CatalogService,
        rate_limiter: RateLimiter,
    ) -> None:
        self._cache = CoverCache(settings.media_directory / "covers")
        self._fetches_per_hour = settings.cover_fetches_per_client_per_hour
        self._client = client
        self._catalog = catalog
        self._rate_limiter = rate_limiter
        self._fetches = SingleFlight[bytes]()
        self._download_limiter = ConcurrencyLimiter(MAX_CONCURRENT_DOWNLOADS, QUEUE_TIMEOUT_SEC)

    async def get_cover(self, source: CatalogSource, book_id: str, client_id: str) -> bytes:
        """Return the book's cover as a JPEG, fetching it on first use."""
        key = f"{source}/{book_id}"
        cover = await self._cache.read_cover(key)
        if cover is None:
            # The route is public, so the requests that it causes at the Archive are limited.
            await self._rate_limiter.count_request(
                RateLimit("cover fetches per client", client_id, self._fetches_per_hour)
            )
            cover = await self._fetches.run_operation(
                key, lambda: self._fill_cache(key, source, book_id)
            )
        if cover == NO_COVER:
            raise ApiError(ErrorCode.NOT_FOUND, f"The book {key} has no usable cover.")
        return cover

    async def aclose(self) -> None:
        await self._fetches.aclose()

    async def _fill_cache(self, key: str, source: CatalogSource, book_id: str) -> bytes:
        # Another request may have filled the cache while this one was being counted.
        cover = await self._cache.read_cover(key)
        if cover is not None:
            return cover
        book = await self._catalog.get_book(source, book_id)
        try:
            async with self._download_limiter:
                cover = await self._fetch_cover(book)
        except ProviderError as error:
            logger.warning("The cover of %s is unavailable: %s", key, error)
            raise ArchiveUnavailableError from error
        await self._cache.write_cover(key, cover)
        return cover

    async def _fetch_cover(self, book: Book) -> bytes:
        """Return the book's artwork, else its Archive item's thumbnail, else `NO_COVER`."""
        urls = dict.fromkeys([book.cover_source_url, build_thumbnail_url(book.archive_identifier)])
        for url in urls:
            try:
                original = await download_cover(self._client, url)
                return await asyncio.to_thread(resize_cover, original)
            except UnusableCoverError as error:
                logger.warning("The cover at %s is unusable: %s", url, error)
        return NO_COVER
