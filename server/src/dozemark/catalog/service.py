from dataclasses import dataclass

from dozemark.catalog import repository
from dozemark.catalog.archive_cache import CachedArchive
from dozemark.catalog.books import Book, BookSummary, remove_duplicates
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.schemas import MAX_PAGE, PAGE_SIZE, CatalogSource, Language, SearchParameters
from dozemark.catalog.search.ranking import find_books
from dozemark.database import Database
from dozemark.errors import ApiError, ErrorCode
from dozemark.settings import Settings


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
            books=matches[end_index - PAGE_SIZE : end_index],
            next_page=parameters.page + 1 if has_next_page else None,
            is_partial=is_partial,
        )

    async def get_book(self, source: CatalogSource, book_id: str) -> Book:
        """Prefer LibriVox's record for either source, because its section order is reliable."""
        book = await repository.find_book(self._database, source, book_id)
        if book is None and source is CatalogSource.ARCHIVE:
            try:
                book = await self._archive.find_book(book_id)
            except ProviderError as error:
                raise ArchiveUnavailableError from error
        if book is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"The catalog has no book {source}/{book_id}.")
        return book

    async def list_languages(self) -> list[Language]:
        return await repository.list_languages(self._database)

    async def _find_matches(
        self, parameters: SearchParameters, limit: int
    ) -> tuple[list[BookSummary], bool]:
        """Return the matches, and whether the Archive's are missing from them."""
        local_books = await find_books(self._database, parameters, limit)
        if len(local_books) == limit:
            return local_books, False
        try:
            archive_books = await self._archive.search_books(
                parameters, timeout_sec=self._archive_grace_period_sec if local_books else None
            )
        except ProviderError as error:
            if local_books or await repository.has_finished_sync(self._database):
                return local_books, True
            raise ArchiveUnavailableError from error
        more_books = await repository.replace_known_books(self._database, archive_books, parameters)
        return remove_duplicates(local_books + more_books), False
