import pytest

from dozemark.auth.models import SignInCode, UserSession
from dozemark.catalog.models import ArchiveCacheEntry, SyncRun
from dozemark.pruning import prune_expired_rows
from dozemark.rate_limits import RateLimitCounter
from tests.support.constants import EMAIL
from tests.support.providers import build_record
from tests.support.rows import backdate_rows, count_rows


@pytest.mark.parametrize(
    "column",
    [
        SignInCode.expires_at,
        UserSession.expires_at,
        RateLimitCounter.expires_at,
        ArchiveCacheEntry.fetched_at,
    ],
    ids=str,
)
async def test_rows_are_pruned_only_after_they_expire(client, services, column):
    await client.post("/auth/code", json={"email": EMAIL})
    await client.get("/discover/search")
    await prune_expired_rows(services.database)
    assert await count_rows(services.database, column.class_) > 0

    await backdate_rows(services.database, column, days=366)
    await prune_expired_rows(services.database)
    assert await count_rows(services.database, column.class_) == 0


async def test_old_sync_runs_are_pruned_except_the_latest(services, sync_records):
    for _ in range(2):
        await sync_records(build_record(1))
        await backdate_rows(services.database, SyncRun.finished_at, days=100)
    await prune_expired_rows(services.database)
    assert await count_rows(services.database, SyncRun) == 1
