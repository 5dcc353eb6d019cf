from enum import StrEnum, auto
from typing import Annotated

from fastapi import Path
from pydantic import Field, field_validator

from dozemark.catalog.categories import CategoryId
from dozemark.catalog.providers.archive_urls import IDENTIFIER_PATTERN
from dozemark.schemas import ApiModel

PAGE_SIZE = 20
MAX_PAGE = 100

BookIdPath = Annotated[str, Path(pattern=f"^{IDENTIFIER_PATTERN}$")]


class CatalogSource(StrEnum):
    LIBRIVOX = auto()
    ARCHIVE = auto()


class SearchParameters(ApiModel):
    q: str | None = Field(default=None, min_length=2, max_length=200)
    """Words of the title, author or description. Omit it to browse by popularity."""
    category: CategoryId | None = None
    language: str | None = Field(default=None, max_length=100, pattern=r"^[^\x00-\x1f]*$")
    """A `name` from `/discover/languages`. Omit it for all languages."""
    page: int = Field(default=1, ge=1, le=MAX_PAGE)

    @field_validator("q", "category", "language", mode="before")
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return (value.strip() or None) if isinstance(value, str) else value


class Category(ApiModel):
    id: CategoryId
    name: str


class Language(ApiModel):
    name: str
    """The English name, and the value of the search's `language` parameter."""
    code: str | None
    """The ISO 639-1 code, where the language has one."""
    book_count: int


class CatalogSection(ApiModel):
    title: str
    url: str
    """An audio file under `https://archive.org/download/`. It redirects and needs no token."""
    duration_sec: int | None
    size_bytes: int | None
    """Exact for the Archive's files; estimated from the duration for LibriVox's."""


class CatalogBookSummary(ApiModel):
    source: CatalogSource
    id: str
    title: str
    author: str
    """Empty when the source names no author."""
    language: str | None
    duration_sec: int | None
    cover_url: str
    """An absolute URL that needs no token. It returns 404 when the source has no image."""


class CatalogBook(CatalogBookSummary):
    description: str
    """Plain text, with a blank line between paragraphs."""
    sections: list[CatalogSection]
    """In playback order; never empty."""
    size_bytes: int
    """The sum of the known section sizes."""
    source_name: str
    source_url: str
    """The book's page at the source, for the credit."""


class SearchPage(ApiModel):
    items: list[CatalogBookSummary]
    next_page: int | None
    partial: bool
    """True when the Internet Archive was slow or failed, so only LibriVox was searched."""
