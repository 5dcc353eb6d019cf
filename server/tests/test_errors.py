import pytest

from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_uses_the_error_format(client):
    response = await client.get("/unknown")
    assert response.json() == {"code": "not_found", "message": "Not Found", "retryAfterSec": None}


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[]"])
async def test_malformed_body_is_refused(client, body):
    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_request")


async def test_unbounded_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)
    assert get_error(response) == (413, "body_too_large")


async def test_oversized_query_is_refused(client):
    response = await client.get("/discover/search", params={"q": "a" * 5000})
    assert get_error(response) == (414, "query_too_long")
