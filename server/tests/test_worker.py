from dozemark.auth.models import UserSession
from tests.support.processes import run_module
from tests.support.rows import backdate_rows, wait_for_row_count

CELERY = ("celery", "-A", "dozemark.worker")


async def test_worker_runs_a_task_through_the_postgresql_broker(services, token):
    await backdate_rows(services.database, UserSession.expires_at, days=366)
    async with run_module(*CELERY, "call", "dozemark.worker.prune_database") as caller:
        assert await caller.wait() == 0
    async with run_module(*CELERY, "worker", "--concurrency=1"):
        await wait_for_row_count(services.database, UserSession, 0)
