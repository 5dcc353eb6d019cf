import pytest

from tests.support.api import get_error
from tests.support.providers import (
    PROVIDER_FAILURES,
    build_file,
    build_handler,
    build_item,
    build_record,
)

ARCHIVE_BOOK_URL = "/discover/book/archive/tides"

UNAVAILABLE_ITEMS = {
    "unknown": {},
    "unknown_as_list": [],
    "deleted": {"error": "deleted", "errcode": 104},
    "dark": {**build_item(), "is_dark": True},
    "other_collection": build_item(collection=["audio_bookspoetry"]),
    "similar_collection_name": build_item(collection="not_librivoxaudio"),
    "stream_only": build_item(collection=["librivoxaudio", "stream_only"]),
    "not_audio": build_item(mediatype="image"),
    "restricted": build_item(**{"access-restricted-item": "true"}),
    "private_files": build_item([build_file("01.mp3", private="true")]),
    "unsupported_format": build_item([build_file("01.aiff", format="AIFF")]),
}


async def test_librivox_book_has_its_sections_and_credit(sync_records, client):
    await sync_records(build_record(7, title_prefix="The", description="<i>Calm</i> seas."))
    assert (await client.get("/discover/book/librivox/7")).json() == {
        "source": "librivox",
        "id": "7",
        "title": "The Harbor Lights",
        "author": "Ada Marsh",
        "language": "English",
        "durationSec": 600,
        "coverUrl": "https://api.example.com/media/covers/librivox/7.jpg",
        "description": "Calm seas.",
        "sections": [
            {
                "title": "Chapter 1",
                "url": "https://archive.org/download/item/chapter_1_64kb.mp3",
                "durationSec": 600,
                "sizeBytes": 4_800_000,
            }
        ],
        "sizeBytes": 4_800_000,
        "sourceName": "LibriVox",
        "sourceUrl": "https://librivox.org/book-7/",
    }


@pytest.mark.parametrize("book_id", ["2", "0", "01", "1abc", "9" * 30])
async def test_unknown_librivox_id_is_not_found(sync_records, client, book_id):
    await sync_records(build_record(1))
    assert get_error(await client.get(f"/discover/book/librivox/{book_id}")) == (404, "not_found")


async def test_archive_book_totals_come_from_its_files(client, archive):
    files = [build_file("1.mp3", length="19:32"), build_file("2.mp3", length="28.04")]
    archive.item = build_item(files, runtime="9:00:00")
    book = (await client.get(ARCHIVE_BOOK_URL)).json()
    assert (book["durationSec"], book["sizeBytes"]) == (1200, 2000)


async def test_archive_book_known_to_librivox_uses_its_sections(sync_records, client):
    await sync_records(build_record(1))
    book = (await client.get("/discover/book/archive/item_1")).json()
    assert [section["title"] for section in book["sections"]] == ["Chapter 1"]


@pytest.mark.parametrize("case", UNAVAILABLE_ITEMS)
async def test_unavailable_archive_item_is_not_found(client, archive, case):
    archive.handler = build_handler(200, json=UNAVAILABLE_ITEMS[case])
    assert get_error(await client.get(ARCHIVE_BOOK_URL)) == (404, "not_found")


async def test_removing_a_collection_hides_its_cached_books(create_client, client, token, archive):
    archive.item = build_item(collection="reviewed")
    permissive_client = await create_client(token=token, archive_collections=["reviewed"])
    assert (await permissive_client.get(ARCHIVE_BOOK_URL)).status_code == 200
    assert (await client.get(ARCHIVE_BOOK_URL)).status_code == 404


@pytest.mark.parametrize("failure", PROVIDER_FAILURES)
async def test_archive_failure_is_reported(client, archive, failure):
    archive.handler = PROVIDER_FAILURES[failure]
    assert get_error(await client.get(ARCHIVE_BOOK_URL)) == (503, "provider_unavailable")


@pytest.mark.parametrize("failure", PROVIDER_FAILURES)
async def test_archive_failure_is_not_cached(client, archive, failure):
    archive.handler = PROVIDER_FAILURES[failure]
    await client.get(ARCHIVE_BOOK_URL)
    archive.handler = build_handler(200, json=build_item())
    assert (await client.get(ARCHIVE_BOOK_URL)).status_code == 200
