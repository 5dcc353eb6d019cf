"""Reads the local copy of LibriVox's catalog."""

from collections.abc import Sequence

from sqlalchemy import String, and_, cast, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.books import Book, BookSummary
from dozemark.catalog.languages import find_two_letter_code
from dozemark.catalog.models import LibriVoxBook, SearchEntry, SyncRun
from dozemark.catalog.providers.librivox_records import MAX_BOOK_ID
from dozemark.catalog.schemas import CatalogSource, Language, SearchParameters
from dozemark.catalog.search.ranking import build_filters

SELECT_SUMMARIES = select(
    literal(CatalogSource.LIBRIVOX.value).label("source"),
    cast(LibriVoxBook.id, String).label("id"),
    LibriVoxBook.archive_identifier,
    LibriVoxBook.title,
    LibriVoxBook.author,
    LibriVoxBook.language,
    LibriVoxBook.duration_sec,
    LibriVoxBook.cover_source_url,
)
SELECT_BOOKS = SELECT_SUMMARIES.add_columns(
    LibriVoxBook.description, LibriVoxBook.source_url, LibriVoxBook.sections
)


async def find_book(session: AsyncSession, source: CatalogSource, book_id: str) -> Book | None:
    """Find a book by its LibriVox id or by its Archive identifier."""
    if source is CatalogSource.ARCHIVE:
        condition = LibriVoxBook.archive_identifier == book_id
    elif book_id.isdecimal() and not book_id.startswith("0") and int(book_id) <= MAX_BOOK_ID:
        condition = LibriVoxBook.id == int(book_id)
    else:
        return None
    row = (await session.execute(SELECT_BOOKS.where(condition))).mappings().first()
    return Book.model_validate({**row, "source": source, "id": book_id}) if row else None


async def load_summaries(session: AsyncSession, book_ids: Sequence[int]) -> dict[int, BookSummary]:
    rows = await session.execute(SELECT_SUMMARIES.where(LibriVoxBook.id.in_(book_ids)))
    return {int(row["id"]): BookSummary.model_validate(row) for row in rows.mappings()}


async def match_archive_identifiers(
    session: AsyncSession, identifiers: list[str], parameters: SearchParameters
) -> dict[str, int | None]:
    """Map each known identifier to its book id, or to `None` when the filters exclude the book."""
    rows = await session.execute(
        select(
            LibriVoxBook.archive_identifier,
            LibriVoxBook.id,
            and_(true(), *build_filters(parameters)),
        )
        .join_from(LibriVoxBook, SearchEntry)
        .where(LibriVoxBook.archive_identifier.in_(identifiers))
    )
    return {
        identifier: book_id if is_included else None for identifier, book_id, is_included in rows
    }


async def list_languages(session: AsyncSession) -> list[Language]:
    rows = await session.execute(
        select(SearchEntry.language, func.count())
        .group_by(SearchEntry.language)
        .order_by(func.count().desc(), SearchEntry.language)
    )
    return [
        Language(name=name, code=find_two_letter_code(name), book_count=book_count)
        for name, book_count in rows
        if name
    ]


async def has_finished_sync(session: AsyncSession) -> bool:
    finished_runs = select(SyncRun).where(SyncRun.finished_at.is_not(None))
    return (await session.scalars(select(finished_runs.exists()))).one()
