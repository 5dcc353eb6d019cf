from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select, text

from dozemark.auth.models import SignInCode, UserSession
from dozemark.catalog.archive_cache import CACHE_RETENTION
from dozemark.catalog.models import ArchiveCacheEntry, SyncRun
from dozemark.database import Database
from dozemark.rate_limits import RateLimitCounter

SYNC_RUN_RETENTION = timedelta(days=90)


async def prune_expired_rows(database: Database) -> None:
    now = datetime.now(UTC)
    # Counted from the latest finished run, which must remain even after a long outage.
    latest_finish = select(func.max(SyncRun.finished_at)).scalar_subquery()
    statements = (
        delete(SignInCode).where(SignInCode.expires_at < now),
        delete(UserSession).where(UserSession.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(ArchiveCacheEntry).where(ArchiveCacheEntry.fetched_at < now - CACHE_RETENTION),
        delete(SyncRun).where(SyncRun.finished_at < latest_finish - SYNC_RUN_RETENTION),
    )
    async with database.begin() as session:
        for statement in statements:
            await session.execute(statement)
        # Celery's PostgreSQL broker marks delivered messages but never deletes them.
        if await session.scalar(select(func.to_regclass("kombu_message"))):
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
