"""Reads the local copy of LibriVox's catalog."""

from collections.abc import Iterable

from sqlalchemy import String, and_, any_, bindparam, cast, func, literal, select

from dozemark.catalog.books import Book, BookSummary
from dozemark.catalog.languages import find_two_letter_code
from dozemark.catalog.models import LibriVoxBook, SearchEntry, SyncRun
from dozemark.catalog.providers.librivox_records import MAX_BOOK_ID
from dozemark.catalog.schemas import CatalogSource, Language, SearchParameters
from dozemark.database import Database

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
SELECT_BOOK_BY_ID = SELECT_BOOKS.where(LibriVoxBook.id == bindparam("id"))
SELECT_BOOK_BY_IDENTIFIER = SELECT_BOOKS.where(
    LibriVoxBook.archive_identifier == bindparam("identifier")
)

CATEGORY = bindparam("category", type_=String)
LANGUAGE = bindparam("language", type_=String)
MATCHES_FILTERS = and_(
    CATEGORY.is_(None) | (any_(SearchEntry.categories) == CATEGORY),
    LANGUAGE.is_(None) | (SearchEntry.language == LANGUAGE),
)
SELECT_SUMMARIES_BY_IDENTIFIER = (
    SELECT_SUMMARIES.add_columns(MATCHES_FILTERS.label("matches_filters"))
    .join_from(LibriVoxBook, SearchEntry)
    .where(LibriVoxBook.archive_identifier == any_(bindparam("identifiers")))
)


def bind_filters(parameters: SearchParameters) -> dict[str, object]:
    """Return the values of the parameters in `MATCHES_FILTERS`."""
    return parameters.model_dump(mode="json", include={"category", "language"})


def convert_rows(rows: Iterable[object]) -> list[BookSummary]:
    """Convert rows that have the columns of `SELECT_SUMMARIES`."""
    return [BookSummary.model_validate(row, from_attributes=True) for row in rows]


async def find_book(database: Database, source: CatalogSource, book_id: str) -> Book | None:
    """Find a book by its LibriVox id or by its Archive identifier."""
    if source is CatalogSource.ARCHIVE:
        rows = await database.execute(SELECT_BOOK_BY_IDENTIFIER, {"identifier": book_id})
    elif book_id.isdecimal() and not book_id.startswith("0") and int(book_id) <= MAX_BOOK_ID:
        rows = await database.execute(SELECT_BOOK_BY_ID, {"id": int(book_id)})
    else:
        return None
    row = rows.mappings().first()
    return Book.model_validate({**row, "source": source, "id": book_id}) if row else None


async def replace_known_books(
    database: Database, archive_books: list[BookSummary], parameters: SearchParameters
) -> list[BookSummary]:
    """Replace each book that LibriVox has with its record, or drop it if the filters exclude it."""
    if not archive_books:
        return []
    books_by_identifier = {book.archive_identifier: book for book in archive_books}
    values = {"identifiers": list(books_by_identifier), **bind_filters(parameters)}
    rows = (await database.execute(SELECT_SUMMARIES_BY_IDENTIFIER, values)).all()
    for row, book in zip(rows, convert_rows(rows), strict=True):
        if row.matches_filters:
            books_by_identifier[book.archive_identifier] = book
        else:
            books_by_identifier.pop(book.archive_identifier, None)
    return list(books_by_identifier.values())


async def list_languages(database: Database) -> list[Language]:
    rows = await database.execute(
        select(SearchEntry.language, func.count())
        .group_by(SearchEntry.language)
        .order_by(func.count().desc(), SearchEntry.language)
    )
    return [
        Language(name=name, code=find_two_letter_code(name), book_count=book_count)
        for name, book_count in rows
        if name
    ]


async def has_finished_sync(database: Database) -> bool:
    rows = await database.execute(select(func.max(SyncRun.finished_at)))
    return rows.scalar() is not None
