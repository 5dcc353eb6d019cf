import asyncio
import json
import logging
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import bindparam, select

from dozemark.catalog.books import Book, BookSummary
from dozemark.catalog.models import ArchiveCacheEntry
from dozemark.catalog.providers.archive import ArchiveClient
from dozemark.catalog.providers.archive_query import build_search_clauses, extract_words
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.throttling import ConcurrencyLimiter
from dozemark.catalog.schemas import SearchParameters
from dozemark.database import Database, build_upsert
from dozemark.single_flight import SingleFlight

CACHE_TTL = timedelta(hours=12)
CACHE_RETENTION = timedelta(days=7)
MAX_CONCURRENT_REQUESTS = 4
QUEUE_TIMEOUT_SEC = 5

SUMMARY_LIST = TypeAdapter(list[BookSummary])
OPTIONAL_BOOK = TypeAdapter[Book | None](Book | None)

SELECT_ENTRY = select(ArchiveCacheEntry).where(ArchiveCacheEntry.key_hash == bindparam("key_hash"))
UPSERT_ENTRY = build_upsert(ArchiveCacheEntry, ["value_json", "fetched_at"])

logger = logging.getLogger(__name__)


class CachedArchive:
    """Caches the Archive's responses in PostgreSQL, and serves a stale one if a refresh fails."""

    def __init__(self, database: Database, archive: ArchiveClient) -> None:
        self._database = database
        self._archive = archive
        self._refreshes = SingleFlight[bytes]()
        # Separate, so that a backlog of searches cannot delay a request for a book.
        self._search_limiter = ConcurrencyLimiter(MAX_CONCURRENT_REQUESTS, QUEUE_TIMEOUT_SEC)
        self._book_limiter = ConcurrencyLimiter(MAX_CONCURRENT_REQUESTS, QUEUE_TIMEOUT_SEC)

    async def search_books(
        self, parameters: SearchParameters, timeout_sec: float | None
    ) -> list[BookSummary]:
        """After `timeout_sec`, raise `ProviderError`; the request goes on to fill the cache."""
        if parameters.q and not extract_words(parameters.q):
            return []
        clauses = build_search_clauses(parameters)

        async def fetch_books() -> list[BookSummary]:
            async with self._search_limiter:
                return await self._archive.search_books(clauses)

        value_json = await self._get_json(["search", *clauses], fetch_books, timeout_sec)
        return SUMMARY_LIST.validate_json(value_json)

    async def find_book(self, identifier: str) -> Book | None:
        async def fetch_book() -> Book | None:
            async with self._book_limiter:
                return await self._archive.fetch_book(identifier)

        value_json = await self._get_json(["book", identifier], fetch_book, timeout_sec=None)
        return OPTIONAL_BOOK.validate_json(value_json)

    async def aclose(self) -> None:
        await self._refreshes.aclose()

    async def _get_json(
        self, key: list[str], fetch: Callable[[], Awaitable[object]], timeout_sec: float | None
    ) -> bytes:
        # With the collections in the key, removing one takes effect immediately.
        key_hash = sha256(json.dumps([self._archive.collections, key]).encode()).hexdigest()
        entry = (await self._database.execute(SELECT_ENTRY, {"key_hash": key_hash})).first()
        if entry and datetime.now(UTC) - entry.fetched_at < CACHE_TTL:
            return bytes(entry.value_json)
        try:
            async with asyncio.timeout(timeout_sec):
                return await self._refreshes.run_operation(
                    key_hash, lambda: self._refresh_entry(key_hash, fetch)
                )
        except (ProviderError, TimeoutError) as error:
            if entry is None:
                raise ProviderError("The Archive request failed and is not cached") from error
            return bytes(entry.value_json)

    async def _refresh_entry(self, key_hash: str, fetch: Callable[[], Awaitable[object]]) -> bytes:
        try:
            value_json = to_json(await fetch())
        except ProviderError as error:
            logger.warning("Archive request failed: %s", error)
            raise
        row = {"key_hash": key_hash, "value_json": value_json, "fetched_at": datetime.now(UTC)}
        await self._database.execute(UPSERT_ENTRY, row)
        return value_json
