"""Writes the local copy of LibriVox's catalog."""

import logging
from datetime import datetime

from sqlalchemy import BigInteger, Text, column, delete, func, insert, select, text, update, values
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.catalog.books import Book
from dozemark.catalog.categories import find_categories
from dozemark.catalog.models import LibriVoxBook, SearchEntry, VocabularyWord
from dozemark.catalog.providers.librivox_records import BookRecord, convert_record
from dozemark.catalog.search.words import build_title_key, build_word_vector
from dozemark.database import upsert_rows

MAX_REMOVED_FRACTION = 0.05

logger = logging.getLogger(__name__)


async def store_records(
    session: AsyncSession, records: list[BookRecord], synced_at: datetime
) -> None:
    book_rows, entry_rows = [], []
    for record in records:
        if book := convert_record(record):
            row = book.model_dump(exclude={"source"})
            book_rows.append({**row, "id": record.id, "synced_at": synced_at})
            entry_rows.append(_build_search_entry(record, book))
    await upsert_rows(session, LibriVoxBook, book_rows)
    await upsert_rows(session, SearchEntry, entry_rows)


async def remove_withdrawn_books(session: AsyncSession, run_started_at: datetime) -> None:
    """Delete the books that a full run did not list, unless their number suggests an outage."""
    is_missing = LibriVoxBook.synced_at < run_started_at
    counts = select(func.count().filter(is_missing), func.count()).select_from(LibriVoxBook)
    missing_count, book_count = (await session.execute(counts)).one()
    if missing_count > book_count * MAX_REMOVED_FRACTION:
        logger.error("LibriVox omitted %d of %d books; none was removed", missing_count, book_count)
        return
    await session.execute(delete(LibriVoxBook).where(is_missing))


async def store_download_counts(
    session: AsyncSession, counts_by_identifier: dict[str, int]
) -> None:
    if not counts_by_identifier:
        return
    counts = values(
        column("identifier", Text), column("download_count", BigInteger), name="counts"
    ).data(list(counts_by_identifier.items()))
    await session.execute(
        update(SearchEntry)
        .where(
            SearchEntry.book_id == LibriVoxBook.id,
            LibriVoxBook.archive_identifier == counts.c.identifier,
            SearchEntry.download_count != counts.c.download_count,
        )
        .values(download_count=counts.c.download_count)
    )


async def refresh_search_statistics(session: AsyncSession) -> None:
    """Update the vocabulary, and the word frequencies that the query planner relies on."""
    await _rebuild_vocabulary(session)
    await session.execute(text("ANALYZE librivox_books, search_entries, vocabulary_words"))


async def _rebuild_vocabulary(session: AsyncSession) -> None:
    words = select(func.unnest(func.tsvector_to_array(SearchEntry.heading_words)))
    stored_words = select(VocabularyWord.word)
    await session.execute(
        delete(VocabularyWord).where(VocabularyWord.word.in_(stored_words.except_(words)))
    )
    await session.execute(insert(VocabularyWord).from_select(["word"], words.except_(stored_words)))


def _build_search_entry(record: BookRecord, book: Book) -> dict[str, object]:
    heading = f"{book.title} {book.author}"
    return {
        "book_id": record.id,
        "language": book.language,
        "categories": [
            category.value for category in find_categories(genre.id for genre in record.genres)
        ],
        "title_key": build_title_key(book.title),
        "title_words": build_word_vector(book.title),
        "heading_words": build_word_vector(heading),
        "all_words": build_word_vector(f"{heading} {book.description}"),
    }
