import asyncio
from datetime import UTC, datetime

import httpx
import pytest

from dozemark.catalog.models import LibriVoxBook, SyncRun
from dozemark.catalog.providers.errors import ProviderError
from dozemark.services import open_services
from tests.support.providers import PROVIDER_FAILURES, build_handler, build_record, build_records
from tests.support.rows import backdate_rows, count_rows


@pytest.fixture
def sleep_durations(monkeypatch):
    """Record the arguments of `asyncio.sleep` instead of waiting."""
    durations = []

    async def record_sleep(duration_sec):
        durations.append(duration_sec)

    monkeypatch.setattr(asyncio, "sleep", record_sleep)
    return durations


async def test_sync_ends_at_the_404_after_the_last_page(services, librivox):
    librivox.records = build_records(3)
    await services.catalog_sync.run_sync()
    assert librivox.list_parameter_values("offset") == ["0", "3"]


@pytest.mark.parametrize("record", [build_record(1, url_iarchive=""), {"id": "x"}, []])
async def test_unusable_record_is_skipped(sync_records, search_ids, record):
    await sync_records(record, build_record(4))
    assert await search_ids() == ["4"]


async def test_edit_replaces_the_indexed_words(sync_records, search_ids):
    await sync_records(build_record(1, "Harbor"))
    await sync_records(build_record(1, "Orchard"))
    assert (await search_ids("harbor"), await search_ids("orchrd")) == ([], ["1"])


async def test_failed_run_resumes_at_its_offset(services, librivox):
    def fail_after_first_page(request):
        is_first_page = request.url.params["offset"] == "0"
        return librivox.build_response(request) if is_first_page else httpx.Response(500)

    librivox.records = build_records(501)
    librivox.handler = fail_after_first_page
    with pytest.raises(ProviderError):
        await services.catalog_sync.run_sync()
    librivox.handler = librivox.build_response
    librivox.requests.clear()
    await services.catalog_sync.run_sync_if_due()
    assert librivox.list_parameter_values("offset") == ["490", "501"]
    assert await count_rows(services.database, LibriVoxBook) == 501


@pytest.mark.parametrize("failure", PROVIDER_FAILURES)
async def test_failed_run_keeps_the_catalog(sync_records, search_ids, librivox, failure):
    await sync_records(build_record(1))
    librivox.handler = PROVIDER_FAILURES[failure]
    with pytest.raises(ProviderError):
        await sync_records()
    assert await search_ids("harbor") == ["1"]


async def test_empty_catalog_is_a_failure(sync_records):
    with pytest.raises(ProviderError, match="empty catalog"):
        await sync_records()


@pytest.mark.parametrize(("listed_count", "expected_count"), [(39, 39), (10, 40)])
async def test_withdrawn_books_are_removed_unless_many_are_missing(
    sync_records, services, listed_count, expected_count
):
    await sync_records(*build_records(40))
    await sync_records(*build_records(listed_count))
    assert await count_rows(services.database, LibriVoxBook) == expected_count


async def test_retries_back_off_from_the_request_interval(
    settings, transport, librivox, sleep_durations
):
    librivox.handler = build_handler(500)
    settings.sync_request_interval_sec = 5
    async with open_services(settings, transport) as services:
        with pytest.raises(ProviderError):
            await services.catalog_sync.run_sync()
    assert sleep_durations == [5, 10, 20, 40]


async def test_retry_waits_for_retry_after(services, librivox, sleep_durations):
    librivox.handler = build_handler(429, headers={"Retry-After": "120"})
    with pytest.raises(ProviderError):
        await services.catalog_sync.run_sync()
    assert sleep_durations[1] == 120


async def test_archive_outage_keeps_the_download_counts(sync_records, search_ids, archive):
    archive.docs = [{"identifier": "item_2", "downloads": 90}]
    await sync_records(*build_records(2))
    archive.handler = build_handler(503)
    await sync_records(*build_records(3))
    assert await search_ids() == ["2", "1", "3"]


async def test_concurrent_scheduled_syncs_run_once(services, librivox):
    librivox.records = build_records(1)
    await asyncio.gather(
        services.catalog_sync.run_sync_if_due(), services.catalog_sync.run_sync_if_due()
    )
    assert await count_rows(services.database, SyncRun) == 1


async def test_daily_sync_adds_releases_with_a_two_day_overlap(sync_records, services, librivox):
    await sync_records(*build_records(1))
    await backdate_rows(services.database, SyncRun.started_at, days=1)
    librivox.records = build_records(40)[1:]
    await services.catalog_sync.run_sync_if_due()
    since = datetime.fromtimestamp(int(librivox.list_parameter_values("since")[0]), UTC)
    assert (datetime.now(UTC) - since).days == 3
    assert await count_rows(services.database, LibriVoxBook) == 40


async def test_full_copy_is_repeated_after_a_week(sync_records, services, librivox):
    await sync_records(build_record(1))
    await backdate_rows(services.database, SyncRun.started_at, days=7)
    await services.catalog_sync.run_sync_if_due()
    assert librivox.list_parameter_values("since") == [None, None]


async def test_withdrawal_during_a_run_does_not_remove_another_book(
    sync_records, services, librivox, client
):
    def withdraw_first_book_after_first_page(request):
        response = librivox.build_response(request)
        librivox.records = build_records(502)[1:]
        return response

    await sync_records(*build_records(502))
    librivox.handler = withdraw_first_book_after_first_page
    await services.catalog_sync.run_sync(force_full=True)
    assert (await client.get("/discover/book/librivox/501")).status_code == 200


@pytest.mark.parametrize("field", ["title", "description", "language", "url_librivox"])
async def test_nul_character_does_not_stop_the_sync(sync_records, search_ids, field):
    await sync_records(build_record(1, **{field: "a\0b"}))
    assert await search_ids() == ["1"]


async def test_failed_year_does_not_stop_later_download_counts(sync_records, search_ids, archive):
    def fail_for_first_year(request):
        is_first_year = "[2005" in request.url.params["q"]
        return httpx.Response(500) if is_first_year else archive.build_response(request)

    archive.handler = fail_for_first_year
    archive.docs = [{"identifier": "item_2", "downloads": 90}]
    await sync_records(*build_records(2))
    assert await search_ids() == ["2", "1"]
