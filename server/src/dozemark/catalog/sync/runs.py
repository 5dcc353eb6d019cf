"""Decides which sync run comes next."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.models import SyncRun

SYNC_INTERVAL = timedelta(days=1)
# LibriVox's `since` parameter misses edits and removals, so the full copy is repeated.
FULL_SYNC_INTERVAL = timedelta(days=7)
# LibriVox compares `since` with a date at midnight in its own time zone.
INCREMENTAL_OVERLAP = timedelta(days=2)

SELECT_LAST_START = select(func.max(SyncRun.started_at)).where(SyncRun.finished_at.is_not(None))
SELECT_UNFINISHED_RUN = select(SyncRun).where(SyncRun.finished_at.is_(None))


async def is_sync_due(session: AsyncSession) -> bool:
    last_start = await session.scalar(SELECT_LAST_START)
    return (
        last_start is None
        or datetime.now(UTC) - last_start >= SYNC_INTERVAL
        or await session.scalar(SELECT_UNFINISHED_RUN) is not None
    )


async def resume_or_start_run(session: AsyncSession, *, force_full: bool) -> SyncRun:
    if unfinished_run := await session.scalar(SELECT_UNFINISHED_RUN):
        if unfinished_run.is_full or not force_full:
            return unfinished_run
        await session.delete(unfinished_run)

    run = SyncRun(started_at=datetime.now(UTC), released_since=None)
    last_start = await session.scalar(SELECT_LAST_START)
    recent_full_start = await session.scalar(
        SELECT_LAST_START.where(
            SyncRun.released_since.is_(None),
            SyncRun.started_at > run.started_at - FULL_SYNC_INTERVAL,
        )
    )
    if last_start and recent_full_start and not force_full:
        run.released_since = last_start - INCREMENTAL_OVERLAP
    session.add(run)
    return run
