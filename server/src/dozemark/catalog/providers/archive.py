import re

import httpx

from dozemark.catalog.books import Book, BookSummary, sum_durations_sec
from dozemark.catalog.languages import get_language_name
from dozemark.catalog.providers.archive_query import build_any_of_clause
from dozemark.catalog.providers.archive_records import (
    ItemFile,
    ItemMetadata,
    ItemPayload,
    SearchPayload,
)
from dozemark.catalog.providers.archive_sections import select_sections
from dozemark.catalog.providers.archive_urls import (
    ARCHIVE_ORIGIN,
    build_details_url,
    build_download_url,
    build_thumbnail_url,
)
from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.http import fetch_payload
from dozemark.catalog.providers.text import (
    convert_html_to_line,
    convert_html_to_text,
    parse_duration_sec,
)
from dozemark.catalog.schemas import CatalogSource

INTERACTIVE_TIMEOUT_SEC = 8
BULK_TIMEOUT_SEC = 120
SEARCH_ROW_COUNT = 100
MAX_ROW_COUNT = 10_000
SUMMARY_FIELDS = ["identifier", "title", "creator", "language", "runtime"]
DELETED_ITEM_ERROR_CODES = {103, 104}
STREAM_ONLY_COLLECTION = "stream_only"
# Any shorter `runtime` is ambiguous: `00:39` can mean 39 minutes.
UNAMBIGUOUS_RUNTIME = re.compile(r"\d+:\d\d[:.]\d\d")


class ArchiveClient:
    """Reads audio items of the allowed collections from the Internet Archive."""

    def __init__(self, client: httpx.AsyncClient, collections: list[str]) -> None:
        self._client = client
        self.collections = collections

    async def search_books(self, clauses: list[str]) -> list[BookSummary]:
        """Return the most downloaded books that match all `clauses`."""
        items = await self._search_items(
            clauses, SUMMARY_FIELDS, SEARCH_ROW_COUNT, INTERACTIVE_TIMEOUT_SEC
        )
        return [_convert_summary(item) for item in items]

    async def fetch_download_counts(self, year: int) -> dict[str, int]:
        """Return counts by identifier for one year of uploads, which fits in `MAX_ROW_COUNT`."""
        clause = f"publicdate:[{year}-01-01 TO {year + 1}-01-01]"
        items = await self._search_items(
            [clause], ["identifier", "downloads"], MAX_ROW_COUNT, BULK_TIMEOUT_SEC
        )
        return {item.identifier: item.downloads for item in items}

    async def fetch_book(self, identifier: str) -> Book | None:
        """Return `None` for an item that is unknown, withdrawn, not allowed or not playable."""
        url = f"{ARCHIVE_ORIGIN}/metadata/{identifier}"
        item = await fetch_payload(
            self._client, url, {"extended_err": 1}, ItemPayload, INTERACTIVE_TIMEOUT_SEC
        )
        if item.error and item.errcode not in DELETED_ITEM_ERROR_CODES:
            raise ProviderError(f"Archive item {identifier} has error {item.errcode}: {item.error}")
        if item.is_dark or item.metadata is None or not self._is_allowed(item.metadata):
            return None
        return _convert_book(item.metadata, item.files)

    def _is_allowed(self, metadata: ItemMetadata) -> bool:
        return (
            metadata.mediatype == "audio"
            and metadata.access_restricted != "true"
            and STREAM_ONLY_COLLECTION not in metadata.collection
            and any(name in metadata.collection for name in self.collections)
        )

    async def _search_items(
        self, clauses: list[str], fields: list[str], row_count: int, timeout_sec: float
    ) -> list[ItemMetadata]:
        scope = [build_any_of_clause("collection", self.collections), "mediatype:audio"]
        payload = await fetch_payload(
            self._client,
            f"{ARCHIVE_ORIGIN}/advancedsearch.php",
            {
                "q": " AND ".join(scope + clauses),
                "fl[]": fields,
                "sort[]": "downloads desc",
                "rows": row_count,
                "output": "json",
            },
            SearchPayload,
            timeout_sec,
        )
        return payload.response.docs


def _parse_runtime_sec(runtime: str) -> int | None:
    if not UNAMBIGUOUS_RUNTIME.fullmatch(runtime):
        return None
    return parse_duration_sec(runtime.replace(".", ":"))


def _convert_summary(metadata: ItemMetadata) -> BookSummary:
    return BookSummary(
        source=CatalogSource.ARCHIVE,
        id=metadata.identifier,
        archive_identifier=metadata.identifier,
        title=convert_html_to_line(metadata.title) or metadata.identifier,
        author=convert_html_to_line(", ".join(metadata.creator)),
        language=get_language_name(metadata.language) if metadata.language else None,
        duration_sec=_parse_runtime_sec(metadata.runtime),
        cover_source_url=build_thumbnail_url(metadata.identifier),
    )


def _convert_book(metadata: ItemMetadata, files: list[ItemFile]) -> Book | None:
    sections = select_sections(metadata.identifier, files)
    if not sections:
        return None
    summary = _convert_summary(metadata)
    summary.duration_sec = sum_durations_sec(sections) or summary.duration_sec
    if cover := next((file for file in files if file.format == "JPEG" and not file.private), None):
        summary.cover_source_url = build_download_url(metadata.identifier, cover.name)
    return Book(
        **dict(summary),
        description=convert_html_to_text("\n\n".join(metadata.description)),
        source_url=build_details_url(metadata.identifier),
        sections=sections,
    )
