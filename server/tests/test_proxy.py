from pathlib import Path

import pytest

from tests.support.providers import build_record

PROXY_HOST = "192.0.2.10"


@pytest.fixture
def environment(environment):
    Path(".env").write_text("FORWARDED_ALLOW_IPS=192.0.2.8/29\n")


@pytest.mark.parametrize(("peer_host", "expected_status"), [(PROXY_HOST, 200), ("192.0.2.99", 429)])
async def test_only_a_trusted_proxy_identifies_the_client(
    create_client, peer_host, expected_status
):
    peer = await create_client(peer_host, codes_per_client_per_hour=1)
    for client_host in ("198.51.100.1", "198.51.100.2"):
        response = await peer.post(
            "/auth/code", json={"email": "a@example.com"}, headers={"X-Forwarded-For": client_host}
        )
    assert response.status_code == expected_status


async def test_cover_urls_use_the_forwarded_scheme(create_client, token, sync_records):
    await sync_records(build_record(1))
    proxy = await create_client(PROXY_HOST, token)
    response = await proxy.get(
        "http://api.example.com/discover/book/librivox/1", headers={"X-Forwarded-Proto": "https"}
    )
    assert response.json()["coverUrl"].startswith("https://api.example.com/")
