"""LibriVox's book records, and their conversion to catalog books."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from dozemark.catalog.books import Book, sum_durations_sec
from dozemark.catalog.providers.archive_urls import (
    build_download_url,
    build_thumbnail_url,
    parse_item_url,
)
from dozemark.catalog.providers.text import (
    convert_html_to_line,
    convert_html_to_text,
    parse_duration_sec,
)
from dozemark.catalog.schemas import CatalogSection, CatalogSource

MAX_BOOK_ID = 2**31 - 1
# `listen_url` is a 64 kbit/s MP3.
AUDIO_BYTES_PER_SEC = 8000


def _normalize_text(value: object) -> str:
    """Treat null as empty, and remove surrounding spaces and NUL, which PostgreSQL cannot store."""
    return str(value or "").replace("\0", "").strip()


Text = Annotated[str, BeforeValidator(_normalize_text)]


class AuthorRecord(BaseModel):
    first_name: Text = ""
    last_name: Text = ""


class GenreRecord(BaseModel):
    id: int


class SectionRecord(BaseModel):
    section_number: int
    title: Text = ""
    listen_url: Text = ""
    playtime: Text = ""


class BookRecord(BaseModel):
    id: int = Field(ge=1, le=MAX_BOOK_ID)
    title: Text
    title_prefix: Text = ""
    description: Text = ""
    language: Text = ""
    totaltimesecs: Text = ""
    url_librivox: Text = ""
    url_iarchive: Text = ""
    coverart_jpg: Text = ""
    authors: list[AuthorRecord] = []
    genres: list[GenreRecord] = []
    sections: list[SectionRecord] = []


def convert_record(record: BookRecord) -> Book | None:
    """Return `None` for an unfinished project, which lacks its page, Archive item or audio."""
    item = parse_item_url(record.url_iarchive)
    if item is None or not record.url_librivox:
        return None
    identifier, _ = item
    sections = _convert_sections(record.sections, identifier)
    if not sections:
        return None
    return Book(
        source=CatalogSource.LIBRIVOX,
        id=str(record.id),
        archive_identifier=identifier,
        title=_format_title(record),
        author=", ".join(
            convert_html_to_line(f"{author.first_name} {author.last_name}")
            for author in record.authors
        ),
        language=record.language or None,
        # `totaltimesecs` is entered by hand, so the sections are more reliable.
        duration_sec=sum_durations_sec(sections) or parse_duration_sec(record.totaltimesecs),
        cover_source_url=_normalize_cover_url(record.coverart_jpg, identifier),
        description=convert_html_to_text(record.description),
        source_url=record.url_librivox.replace("http://", "https://", 1),
        sections=sections,
    )


def _format_title(record: BookRecord) -> str:
    separator = "" if record.title_prefix.endswith("'") else " "
    return convert_html_to_line(record.title_prefix + separator + record.title)


def _convert_sections(records: list[SectionRecord], identifier: str) -> list[CatalogSection]:
    sections_by_url: dict[str, CatalogSection] = {}
    for record in sorted(records, key=lambda record: record.section_number):
        url = _normalize_audio_url(record.listen_url, identifier)
        if url is None or url in sections_by_url:
            continue
        duration_sec = parse_duration_sec(record.playtime)
        sections_by_url[url] = CatalogSection(
            title=convert_html_to_line(record.title) or f"Section {len(sections_by_url) + 1}",
            url=url,
            duration_sec=duration_sec,
            size_bytes=duration_sec * AUDIO_BYTES_PER_SEC if duration_sec else None,
        )
    return list(sections_by_url.values())


def _normalize_cover_url(cover_url: str, book_identifier: str) -> str:
    match parse_item_url(cover_url):
        case (identifier, file_name) if file_name:
            return build_download_url(identifier, file_name)
        case _:
            return build_thumbnail_url(book_identifier)


def _normalize_audio_url(listen_url: str, book_identifier: str) -> str | None:
    is_bare_file_name = "/" not in listen_url
    location = (book_identifier, listen_url) if is_bare_file_name else parse_item_url(listen_url)
    if location is None:
        return None
    identifier, file_name = location
    # Cutting at the extension repairs a URL that was pasted twice.
    stem, extension, _ = file_name.partition(".mp3")
    return build_download_url(identifier, stem + extension) if extension else None
