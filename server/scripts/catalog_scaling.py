"""Rewrites a synced catalog for the benchmark."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func, insert, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.models import LibriVoxBook, SearchEntry
from dozemark.database import Database

SCALE_FACTOR = 10


async def assign_download_counts(database: Database) -> None:
    """Give each book an arbitrary count, because saved pages have none."""
    async with _rewrite_catalog(database) as session:
        await session.execute(
            update(SearchEntry).values(download_count=func.hashint4(SearchEntry.book_id))
        )


async def multiply_catalog(database: Database) -> None:
    """Add copies of every book under new ids, so that each query has more matches too."""
    async with _rewrite_catalog(database) as session:
        max_id = (await session.scalars(select(func.max(LibriVoxBook.id)))).one()
        for model, id_column in (
            (LibriVoxBook, LibriVoxBook.id),
            (SearchEntry, SearchEntry.book_id),
        ):
            columns = list(model.__table__.columns)
            for offset in range(max_id, max_id * SCALE_FACTOR, max_id):
                values = [column + offset if column.primary_key else column for column in columns]
                copies = select(*values).where(id_column <= max_id)
                await session.execute(insert(model).from_select(columns, copies))


@asynccontextmanager
async def _rewrite_catalog(database: Database) -> AsyncIterator[AsyncSession]:
    """Drop the search indexes during a bulk write, then rebuild them and vacuum."""
    async with database.begin() as session:
        connection = await session.connection()
        indexes = SearchEntry.metadata.tables[SearchEntry.__tablename__].indexes
        for index in indexes:
            await connection.run_sync(index.drop)
        yield session
        for index in indexes:
            await connection.run_sync(index.create)
    await database.execute(text("VACUUM ANALYZE"))
