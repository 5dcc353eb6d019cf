import logging
from dataclasses import dataclass
from datetime import datetime

import httpx
from pydantic import BaseModel, ValidationError, model_validator

from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.http import QueryParameters, fetch_payload
from dozemark.catalog.providers.librivox_records import BookRecord

AUDIOBOOKS_URL = "https://librivox.org/api/feed/audiobooks"
MAX_PAGE_SIZE = 500
# A withdrawal between two requests shifts later records to lower offsets, which would skip one.
PAGE_OVERLAP_COUNT = 10
PAGE_TIMEOUT_SEC = 120
NO_RESULTS_BODY = {"error": "Audiobooks could not be found"}

logger = logging.getLogger(__name__)


class BooksPayload(BaseModel):
    books: list[object]

    @model_validator(mode="before")
    @classmethod
    def accept_no_results(cls, body: object) -> object:
        return {"books": []} if body == NO_RESULTS_BODY else body


@dataclass(frozen=True)
class RecordPage:
    records: list[BookRecord]
    next_offset: int


class LibriVoxClient:
    """Pages through the catalog. It never sends a user's text: unknown values cause HTTP 500."""

    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def fetch_page(self, offset: int, released_since: datetime | None) -> RecordPage | None:
        """Return the valid records from `offset`, or `None` past the end of the catalog."""
        parameters: QueryParameters = {
            "format": "json",
            "extended": 1,
            "coverart": 1,
            # `title_prefix` is sent only when it is named.
            "fields": ",".join(BookRecord.model_fields),
            "limit": MAX_PAGE_SIZE,
            "offset": offset,
        }
        if released_since:
            parameters["since"] = int(released_since.timestamp())
        payload = await fetch_payload(
            self._client, AUDIOBOOKS_URL, parameters, BooksPayload, PAGE_TIMEOUT_SEC
        )
        if not payload.books:
            return None
        next_offset = offset + min(len(payload.books), MAX_PAGE_SIZE - PAGE_OVERLAP_COUNT)
        return RecordPage(_validate_records(payload.books, offset), next_offset)


def _validate_records(books: list[object], offset: int) -> list[BookRecord]:
    records = []
    for index, book in enumerate(books, offset):
        try:
            records.append(BookRecord.model_validate(book))
        except ValidationError as error:
            logger.warning("Skipped the LibriVox record at offset %d: %s", index, error)
    if not records:
        raise ProviderError(f"The LibriVox page at offset {offset} has no valid record")
    return records
