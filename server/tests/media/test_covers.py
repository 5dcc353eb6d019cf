import asyncio
import os
from datetime import UTC, datetime, timedelta
from io import BytesIO

import httpx
import pytest
from PIL import Image

from dozemark.media.download import MAX_DOWNLOAD_BYTES
from tests.support.api import get_error
from tests.support.providers import PROVIDER_FAILURES, build_handler, build_item, build_records

COVER_URL = "/media/covers/librivox/1.jpg"


def encode_png(width, height):
    output = BytesIO()
    Image.new("1", (width, height)).save(output, "PNG")
    return output.getvalue()


def build_redirect_handler(location):
    def build_response(request):
        if request.url == location:
            return httpx.Response(200, content=encode_png(10, 10))
        return httpx.Response(302, headers={"Location": location})

    return build_response


UNUSABLE_SOURCES = {
    "missing": build_handler(404),
    "not_an_image": build_handler(200, content=b"%PDF-1.4"),
    "too_many_bytes": build_handler(200, content=encode_png(10, 10) + bytes(MAX_DOWNLOAD_BYTES)),
    "too_many_pixels": build_handler(200, content=encode_png(7000, 7000)),
    "placeholder": build_redirect_handler("https://archive.org/images/notfound2x.png"),
    "redirect_loop": build_handler(302, headers={"Location": "/again"}),
}


@pytest.fixture(autouse=True)
async def load_catalog(sync_records, archive):
    await sync_records(*build_records(2))
    archive.handler = build_handler(200, content=encode_png(1800, 1200))


async def test_cover_is_a_resized_jpeg(anonymous_client):
    response = await anonymous_client.get(COVER_URL)
    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", (600, 400))


async def test_cover_is_cacheable_for_a_year(anonymous_client):
    response = await anonymous_client.get(COVER_URL)
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_cover_is_fetched_once(anonymous_client, client, archive):
    await asyncio.gather(*(anonymous_client.get(COVER_URL) for _ in range(5)))
    assert (await client.get(COVER_URL)).status_code == 200
    assert len(archive.requests) == 1


async def test_matching_etag_returns_not_modified(client):
    etag = (await client.get(COVER_URL)).headers["ETag"]
    assert (await client.get(COVER_URL, headers={"If-None-Match": etag})).status_code == 304


async def test_item_outside_the_catalog_has_no_cover(client, archive):
    archive.handler = build_handler(200, json=build_item(collection="community_audio"))
    assert get_error(await client.get("/media/covers/archive/tides.jpg")) == (404, "not_found")
    assert [request.url.path for request in archive.requests] == ["/metadata/tides"]


async def test_redirect_to_a_storage_node_is_followed(client, archive):
    archive.handler = build_redirect_handler("https://dn720001.ca.archive.org/0/items/covers/1.jpg")
    assert (await client.get(COVER_URL)).status_code == 200


@pytest.mark.parametrize(
    "location",
    [
        "https://example.com/1.jpg",
        "https://archive.org.example.com/1.jpg",
        "https://notarchive.org/1.jpg",
        "https://archive.org:8443/1.jpg",
        "http://archive.org/1.jpg",
    ],
)
async def test_redirect_to_another_origin_is_not_followed(client, archive, location):
    archive.handler = build_redirect_handler(location)
    assert get_error(await client.get(COVER_URL)) == (404, "not_found")
    assert location not in [str(request.url) for request in archive.requests]


@pytest.mark.parametrize("case", UNUSABLE_SOURCES)
async def test_unusable_source_is_not_found(client, archive, case):
    archive.handler = UNUSABLE_SOURCES[case]
    assert get_error(await client.get(COVER_URL)) == (404, "not_found")


@pytest.mark.parametrize("failure", ["empty_500", "html_outage_page", "rate_limited", "timeout"])
async def test_archive_failure_is_reported(client, archive, failure):
    archive.handler = PROVIDER_FAILURES[failure]
    assert get_error(await client.get(COVER_URL)) == (503, "provider_unavailable")


async def test_rate_limit_applies_only_to_covers_not_yet_stored(create_client):
    client = await create_client(cover_fetches_per_client_per_hour=1)
    urls = [COVER_URL, "/media/covers/librivox/2.jpg", COVER_URL]
    assert [(await client.get(url)).status_code for url in urls] == [200, 429, 200]


async def test_missing_artwork_falls_back_to_the_item_thumbnail(client, archive):
    def serve_only_the_thumbnail(request):
        if request.url.path == "/services/img/item_1":
            return httpx.Response(200, content=encode_png(180, 180))
        return httpx.Response(404)

    archive.handler = serve_only_the_thumbnail
    assert (await client.get(COVER_URL)).status_code == 200


async def test_unusable_source_is_not_fetched_again(client, archive):
    archive.handler = UNUSABLE_SOURCES["missing"]
    await client.get(COVER_URL)
    archive.requests.clear()
    assert get_error(await client.get(COVER_URL)) == (404, "not_found")
    assert archive.requests == []


async def test_unusable_source_is_fetched_again_after_a_day(client, archive, settings):
    archive.handler = UNUSABLE_SOURCES["missing"]
    await client.get(COVER_URL)
    yesterday = (datetime.now(UTC) - timedelta(days=1)).timestamp()
    for path in settings.media_directory.rglob("*.jpg"):
        os.utime(path, (yesterday, yesterday))
    archive.handler = build_handler(200, content=encode_png(10, 10))
    assert (await client.get(COVER_URL)).status_code == 200


async def test_outage_page_is_not_cached_as_a_missing_cover(client, archive):
    archive.handler = PROVIDER_FAILURES["html_outage_page"]
    await client.get(COVER_URL)
    archive.handler = build_handler(200, content=encode_png(10, 10))
    assert (await client.get(COVER_URL)).status_code == 200


async def test_no_cover_is_fetched_until_retry_after_has_passed(client, archive):
    archive.handler = build_handler(429, headers={"Retry-After": "600"})
    await client.get(COVER_URL)
    await client.get("/media/covers/librivox/2.jpg")
    assert len(archive.requests) == 1
