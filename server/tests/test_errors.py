import pytest
from sqlalchemy import text

from tests.support.helpers import EMAIL, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/health"),
        ("POST", "/auth/code"),
        ("GET", "/discover/search"),
        ("GET", "/entitlement"),
        ("GET", "/media/covers/librivox/1.jpg"),
    ],
)
async def test_database_outage_is_reported(create_client, token, closed_port, method, path):
    client = await create_client(
        token=token, database_url=f"postgresql://127.0.0.1:{closed_port}/dozemark"
    )
    response = await client.request(method, path, json={"email": EMAIL})
    assert get_error(response) == (503, "database_unavailable")


async def test_dropped_database_connections_are_replaced(client, services):
    await client.get("/health")
    async with services.database.read() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
            )
        )
    assert (await client.get("/health")).json() == {"status": "ok"}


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
