from datetime import timedelta

from sqlalchemy import func, select, update
from tenacity import retry, stop_after_delay, wait_fixed

from tests.support.constants import TIMEOUT_SEC


async def backdate_rows(database, column, **duration):
    """Subtract `duration` from a timestamp column in every row."""
    async with database.begin() as session:
        await session.execute(
            update(column.class_).values({column: column - timedelta(**duration)})
        )


async def count_rows(database, model):
    return (await database.execute(select(func.count()).select_from(model))).scalar()


@retry(stop=stop_after_delay(TIMEOUT_SEC), wait=wait_fixed(0.05), reraise=True)
async def wait_for_row_count(database, model, expected_count):
    assert await count_rows(database, model) == expected_count
