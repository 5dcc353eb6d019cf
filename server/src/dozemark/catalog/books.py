"""Books as the catalog handles them, whichever provider they come from."""

from pydantic import BaseModel

from dozemark.catalog.schemas import CatalogSection, CatalogSource


class BookSummary(BaseModel):
    source: CatalogSource
    id: str
    archive_identifier: str
    title: str
    author: str
    language: str | None
    duration_sec: int | None
    cover_source_url: str


class Book(BookSummary):
    description: str
    source_url: str
    sections: list[CatalogSection]


def sum_durations_sec(sections: list[CatalogSection]) -> int | None:
    """Return the total in seconds, or `None` when a section's duration is unknown."""
    durations = [section.duration_sec or 0 for section in sections]
    return sum(durations) if all(durations) else None


def remove_duplicates(books: list[BookSummary]) -> list[BookSummary]:
    """Keep each book at the index of its first occurrence."""
    return list({(book.source, book.id): book for book in books}.values())
