import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial
from typing import TypeVar

from tenacity import (
    AsyncRetrying,
    RetryCallState,
    before_sleep_log,
    retry_if_exception_type,
    stop_after_attempt,
)

from dozemark.catalog.models import SyncRun
from dozemark.catalog.providers.archive import ArchiveClient
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.librivox import LibriVoxClient
from dozemark.catalog.sync import storage
from dozemark.catalog.sync.runs import is_sync_due, resume_or_start_run
from dozemark.database import Database
from dozemark.settings import Settings

ADVISORY_LOCK_KEY = int.from_bytes(b"dozesync")
MAX_ATTEMPT_COUNT = 4
LIBRIVOX_FIRST_YEAR = 2005

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


class CatalogSync:
    """Copies LibriVox's catalog and the Archive's download counts into PostgreSQL.

    Each page commits together with the run's offset, so a failed run resumes where it stopped.
    """

    def __init__(
        self,
        settings: Settings,
        database: Database,
        librivox: LibriVoxClient,
        archive: ArchiveClient,
    ) -> None:
        self._request_interval_sec = settings.sync_request_interval_sec
        self._database = database
        self._librivox = librivox
        self._archive = archive

    async def run_sync(self, *, force_full: bool = False) -> None:
        async with self._hold_lock():
            await self._execute_run(force_full=force_full)

    async def run_sync_if_due(self) -> None:
        async with self._hold_lock():
            async with self._database.begin() as session:
                is_due = await is_sync_due(session)
            if is_due:
                await self._execute_run(force_full=False)

    @asynccontextmanager
    async def _hold_lock(self) -> AsyncIterator[None]:
        """Wait for any other process's run. Closing the connection releases the lock."""
        async with await self._database.connect_unpooled() as connection:
            await connection.execute("SELECT pg_advisory_lock(%s)", [ADVISORY_LOCK_KEY])
            yield

    async def _execute_run(self, *, force_full: bool) -> None:
        async with self._database.begin() as session:
            run = await resume_or_start_run(session, force_full=force_full)
        await self._copy_pages(run)
        async with self._database.begin() as session:
            if run.is_full:
                await storage.remove_withdrawn_books(session, run.started_at)
            await storage.refresh_search_statistics(session)
            run.finished_at = datetime.now(UTC)
            session.add(run)
        await self._copy_download_counts()

    async def _copy_pages(self, run: SyncRun) -> None:
        while page := await self._send_request(
            partial(self._librivox.fetch_page, run.next_offset, run.released_since)
        ):
            async with self._database.begin() as session:
                await storage.store_records(session, page.records, run.started_at)
                run.next_offset = page.next_offset
                session.add(run)
            logger.info("Copied %d LibriVox records", run.next_offset)
        if run.is_full and run.next_offset == 0:
            raise ProviderError("LibriVox returned an empty catalog")

    async def _copy_download_counts(self) -> None:
        """The counts only order results, so a failure keeps the earlier ones until the next run."""
        for year in range(LIBRIVOX_FIRST_YEAR, datetime.now(UTC).year + 1):
            fetch_counts = partial(self._archive.fetch_download_counts, year)
            try:
                counts = await self._send_request(fetch_counts)
            except ProviderError as error:
                logger.warning("Download counts for %d were not updated: %s", year, error)
                if error.retry_after_sec:
                    return
            else:
                async with self._database.begin() as session:
                    await storage.store_download_counts(session, counts)

    async def _send_request(self, request: Callable[[], Awaitable[Result]]) -> Result:
        """Wait for the request interval, then call `request` with retries."""
        await asyncio.sleep(self._request_interval_sec)
        retry = AsyncRetrying(
            retry=retry_if_exception_type(ProviderError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=self._compute_retry_delay_sec,
            before_sleep=before_sleep_log(logger, logging.WARNING),
            reraise=True,
        )
        return await retry(request)

    def _compute_retry_delay_sec(self, state: RetryCallState) -> float:
        error = state.outcome.exception() if state.outcome else None
        retry_after_sec = error.retry_after_sec if isinstance(error, ProviderError) else 0
        return max(retry_after_sec, self._request_interval_sec * 2.0**state.attempt_number)
