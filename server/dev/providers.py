"""Stand-ins for LibriVox and the Internet Archive that serve the sample catalog."""

import asyncio
import re
from collections.abc import Sequence
from datetime import timedelta

import httpx

from dev.samples.books import BOOKS_BY_IDENTIFIER, SECTIONS, SampleBook
from dev.samples.covers import draw_cover
from dozemark.catalog.categories import CATEGORY_RULES, find_categories
from dozemark.catalog.providers.archive_query import extract_words
from dozemark.catalog.providers.archive_urls import build_details_url, build_download_url
from dozemark.catalog.providers.librivox import NO_RESULTS_BODY
from dozemark.catalog.schemas import CatalogSource

COLLECTION = "librivoxaudio"


async def handle_provider_request(request: httpx.Request) -> httpx.Response:
    books = BOOKS_BY_IDENTIFIER.values()
    match request.url.path.strip("/").split("/"):
        case ["api", "feed", "audiobooks"]:
            records = [
                _build_record(book) for book in books if book.source is CatalogSource.LIBRIVOX
            ]
            return handle_librivox_request(request, records)
        case ["advancedsearch.php"]:
            query = request.url.params["q"]
            docs = [_build_metadata(book) for book in books if _matches_query(book, query)]
            return httpx.Response(200, json={"response": {"docs": docs}})
        case ["metadata", identifier]:
            book = BOOKS_BY_IDENTIFIER.get(identifier)
            return httpx.Response(200, json=_build_item(book) if book else {})
        case ["services", "img", identifier] if identifier in BOOKS_BY_IDENTIFIER:
            cover = await asyncio.to_thread(draw_cover, BOOKS_BY_IDENTIFIER[identifier])
            return httpx.Response(200, content=cover)
    return httpx.Response(404)


def handle_librivox_request(request: httpx.Request, records: Sequence[object]) -> httpx.Response:
    offset = int(request.url.params["offset"])
    page = records[offset : offset + int(request.url.params["limit"])]
    if not page:
        return httpx.Response(404, json=NO_RESULTS_BODY)
    return httpx.Response(200, json={"books": page})


def _build_record(book: SampleBook) -> dict[str, object]:
    first_name, _, last_name = book.author.rpartition(" ")
    return {
        "id": str(book.id),
        "title": book.title,
        "description": book.description,
        "language": book.language,
        "url_librivox": "https://librivox.org/",
        "url_iarchive": build_details_url(book.identifier),
        "authors": [{"first_name": first_name, "last_name": last_name}],
        "genres": [{"id": str(genre_id)} for genre_id in book.genre_ids],
        "sections": [
            {
                "section_number": str(section.number),
                "title": section.title,
                "listen_url": build_download_url(book.identifier, section.file_name),
                "playtime": str(section.duration_sec),
            }
            for section in SECTIONS
        ],
    }


def _build_metadata(book: SampleBook) -> dict[str, object]:
    return {
        "identifier": book.identifier,
        "title": book.title,
        "creator": book.author,
        "description": book.description,
        "language": book.language,
        "runtime": str(timedelta(seconds=sum(section.duration_sec for section in SECTIONS))),
        "collection": COLLECTION,
        "mediatype": "audio",
        "downloads": 1_000_000 // book.id,
    }


def _build_item(book: SampleBook) -> dict[str, object]:
    files = [
        {
            "name": section.file_name,
            "title": section.title,
            "length": str(section.duration_sec),
            "size": str(section.size_bytes),
        }
        for section in SECTIONS
    ]
    return {"metadata": _build_metadata(book), "files": files}


def _matches_query(book: SampleBook, query: str) -> bool:
    """Evaluate the AND clauses of `query` by their quoted values, ignoring field names."""
    terms = {COLLECTION, *extract_words(f"{book.title} {book.author} {book.language}")}
    for category in find_categories(book.genre_ids):
        terms.update(CATEGORY_RULES[category].subjects)
    return all(
        terms.isdisjoint(values) == clause.startswith("NOT ")
        for clause in query.split(" AND ")
        if (values := re.findall(r'"([^"]*)"', clause))
    )
