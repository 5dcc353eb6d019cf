from dataclasses import dataclass

from dozemark.catalog import repository
from dozemark.catalog.archive_cache import CachedArchive
from dozemark.catalog.books import Book, BookSummary
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.schemas import MAX_PAGE, PAGE_SIZE, CatalogSource, Language, SearchParameters
from dozemark.catalog.search.ranking import find_book_ids
from dozemark.database import Database
from dozemark.errors import ApiError, ErrorCode
from dozemark.settings import Settings

# A LibriVox match stays an id until it is known to be on the requested page.
Match = int | BookSummary


@dataclass(frozen=True)
class SearchResult:
    books: list[BookSummary]
    next_page: int | None
    is_partial: bool


class ArchiveUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.PROVIDER_UNAVAILABLE, "The Internet Archive is unavailable.")


class CatalogService:
    def __init__(self, settings: Settings, database: Database, archive: CachedArchive) -> None:
        self._archive_grace_period_sec = settings.archive_grace_period_sec
        self._database = database
        self._archive = archive

    async def search_books(self, parameters: SearchParameters) -> SearchResult:
        """Return one page of the LibriVox matches followed by the Archive's."""
        end_index = parameters.page * PAGE_SIZE
        matches, is_partial = await self._find_matches(parameters, limit=end_index + 1)
        has_next_page = len(matches) > end_index and parameters.page < MAX_PAGE
        return SearchResult(
            books=await self._load_books(matches[end_index - PAGE_SIZE : end_index]),
            next_page=parameters.page + 1 if has_next_page else None,
            is_partial=is_partial,
        )

    async def get_book(self, source: CatalogSource, book_id: str) -> Book:
        """Prefer LibriVox's record for either source, because its section order is reliable."""
        async with self._database.read() as session:
            book = await repository.find_book(session, source, book_id)
        if book is None and source is CatalogSource.ARCHIVE:
            try:
                book = await self._archive.find_book(book_id)
            except ProviderError as error:
                raise ArchiveUnavailableError from error
        if book is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"The catalog has no book {source}/{book_id}.")
        return book

    async def list_languages(self) -> list[Language]:
        async with self._database.read() as session:
            return await repository.list_languages(session)

    async def _find_matches(
        self, parameters: SearchParameters, limit: int
    ) -> tuple[list[Match], bool]:
        """Return the matches, and whether the Archive's are missing from them."""
        async with self._database.read() as session:
            book_ids = await find_book_ids(session, parameters, limit)
            is_local_result_usable = bool(book_ids) or await repository.has_finished_sync(session)
        if len(book_ids) == limit:
            return list(book_ids), False
        try:
            archive_books = await self._archive.search_books(
                parameters, timeout_sec=self._archive_grace_period_sec if book_ids else None
            )
        except ProviderError as error:
            if is_local_result_usable:
                return list(book_ids), True
            raise ArchiveUnavailableError from error
        return await self._merge_matches(book_ids, archive_books, parameters), False

    async def _merge_matches(
        self, book_ids: list[int], archive_books: list[BookSummary], parameters: SearchParameters
    ) -> list[Match]:
        """Append `archive_books`, replacing each one that LibriVox knows with LibriVox's record."""
        matches: list[Match] = list(book_ids)
        if not archive_books:
            return matches
        books_by_identifier = {book.archive_identifier: book for book in archive_books}
        async with self._database.read() as session:
            known_ids = await repository.match_archive_identifiers(
                session, list(books_by_identifier), parameters
            )
        for identifier, book in books_by_identifier.items():
            if identifier not in known_ids:
                matches.append(book)
            elif (book_id := known_ids[identifier]) and book_id not in book_ids:
                matches.append(book_id)
        return matches

    async def _load_books(self, matches: list[Match]) -> list[BookSummary]:
        book_ids = [match for match in matches if isinstance(match, int)]
        async with self._database.read() as session:
            summaries = await repository.load_summaries(session, book_ids)
        books = (summaries.get(match) if isinstance(match, int) else match for match in matches)
        # A sync can remove a book between the two queries.
        return [book for book in books if book]
