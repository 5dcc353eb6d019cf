import asyncio

import pytest

from dozemark.catalog.archive_cache import MAX_CONCURRENT_REQUESTS
from dozemark.catalog.models import ArchiveCacheEntry
from tests.support.api import get_error
from tests.support.providers import (
    PROVIDER_FAILURES,
    build_handler,
    build_item,
    build_record,
    build_records,
)
from tests.support.rows import backdate_rows, wait_for_row_count

SEARCH_URL = "/discover/search?q=harbor"
SCOPE = 'collection:("librivoxaudio") AND mediatype:audio'


async def test_search_works_before_the_first_sync(client, archive):
    archive.docs = [
        {
            "identifier": "tides",
            "title": ["Tides"],
            "creator": ["Marsh &amp; Stone", "Reed"],
            "language": "ger",
            "runtime": "1:02.03",
        }
    ]
    assert (await client.get(SEARCH_URL)).json()["items"] == [
        {
            "source": "archive",
            "id": "tides",
            "title": "Tides",
            "author": "Marsh & Stone, Reed",
            "language": "German",
            "durationSec": 3723,
            "coverUrl": "https://api.example.com/media/covers/archive/tides.jpg",
        }
    ]


@pytest.mark.parametrize("runtime", [None, "00:39", "10.21", "25 min.", "236MB"])
async def test_ambiguous_runtime_is_unknown(client, archive, runtime):
    archive.docs = [{"identifier": "tides", "runtime": runtime}]
    assert (await client.get(SEARCH_URL)).json()["items"][0]["durationSec"] is None


async def test_sources_are_merged_by_identifier(sync_records, search_ids, archive):
    await sync_records(build_record(1), build_record(2, "Fog"))
    archive.docs = [
        {"identifier": name, "title": "Harbor Lights"} for name in ("item_1", "tides", "item_2")
    ]
    assert await search_ids("harbor") == ["1", "tides", "2"]


async def test_archive_match_cannot_bypass_the_category(sync_records, search_ids, archive):
    await sync_records(build_record(1))
    archive.docs = [{"identifier": "item_1"}]
    assert await search_ids(category="bedtime") == []


async def test_full_local_page_sends_no_provider_request(
    sync_records, search_ids, archive, librivox
):
    await sync_records(*build_records(21))
    await search_ids("harbor")
    assert archive.requests + librivox.requests == []


async def test_query_syntax_is_removed_from_user_text(search_ids, archive):
    await search_ids('") OR (tides*')
    assert archive.list_parameter_values("q") == [
        f'{SCOPE} AND (title:"tides" OR creator:"tides" OR subject:"tides")'
    ]


async def test_filters_are_sent_to_the_archive(search_ids, archive):
    await search_ids(language="German", category="poetry")
    assert archive.list_parameter_values("q") == [
        f'{SCOPE} AND language:("german" OR "deu" OR "ger") AND subject:("poetry")'
    ]


async def test_repeated_search_is_cached(search_ids, archive):
    await search_ids("harbor")
    await search_ids("Harbor!")
    assert len(archive.requests) == 1


async def test_stale_result_is_refreshed(search_ids, archive, services):
    await search_ids("harbor")
    await backdate_rows(services.database, ArchiveCacheEntry.fetched_at, hours=13)
    archive.docs = [{"identifier": "tides"}]
    assert await search_ids("harbor") == ["tides"]


async def test_stale_result_is_served_during_an_outage(search_ids, archive, services):
    archive.docs = [{"identifier": "tides"}]
    await search_ids("harbor")
    await backdate_rows(services.database, ArchiveCacheEntry.fetched_at, days=2)
    archive.handler = build_handler(503)
    assert await search_ids("harbor") == ["tides"]


@pytest.mark.parametrize("failure", PROVIDER_FAILURES)
async def test_archive_failure_keeps_local_results(sync_records, client, archive, failure):
    await sync_records(build_record(1))
    archive.handler = PROVIDER_FAILURES[failure]
    page = (await client.get(SEARCH_URL)).json()
    assert (len(page["items"]), page["partial"]) == (1, True)


async def test_archive_failure_before_the_first_sync_is_an_error(client, archive):
    archive.handler = build_handler(503)
    assert get_error(await client.get(SEARCH_URL)) == (503, "provider_unavailable")


async def test_slow_archive_is_skipped_and_serves_the_next_search(
    sync_records, create_client, token, archive, services
):
    await sync_records(build_record(1))
    may_respond = asyncio.Event()

    async def delay_response(request):
        await may_respond.wait()
        return archive.build_response(request)

    archive.handler = delay_response
    archive.docs = [{"identifier": "tides"}]
    client = await create_client(token=token, archive_grace_period_sec=0.01)
    first_page = (await client.get(SEARCH_URL)).json()
    may_respond.set()
    await wait_for_row_count(services.database, ArchiveCacheEntry, 1)
    second_page = (await client.get(SEARCH_URL)).json()
    assert (len(first_page["items"]), len(second_page["items"])) == (1, 2)


async def test_no_request_is_sent_until_retry_after_has_passed(client, archive):
    archive.handler = build_handler(429, headers={"Retry-After": "600"})
    await client.get(SEARCH_URL)
    await client.get("/discover/book/archive/tides")
    assert len(archive.requests) == 1


async def test_requests_identify_the_server(search_ids, archive):
    await search_ids("harbor")
    assert archive.requests[0].headers["User-Agent"].startswith("Dozemark/")


async def test_stalled_searches_do_not_block_a_book_request(
    sync_records, create_client, token, archive
):
    async def stall_searches(request):
        if request.url.path == "/advancedsearch.php":
            await asyncio.Event().wait()
        return archive.build_response(request)

    await sync_records(build_record(1, "Lighthouse Keepers"))
    archive.handler = stall_searches
    archive.item = build_item()
    client = await create_client(token=token, archive_grace_period_sec=0)
    for length in range(2, 11):
        await client.get("/discover/search", params={"q": "lighthouse"[:length]})
    await client.get("/discover/book/archive/tides")
    paths = [request.url.path for request in archive.requests]
    assert paths == ["/advancedsearch.php"] * MAX_CONCURRENT_REQUESTS + ["/metadata/tides"]
