import asyncio
import signal

import httpx
import pytest

from tests.support.api import build_auth_header
from tests.support.constants import EMAIL, TIMEOUT_SEC
from tests.support.processes import run_module


@pytest.fixture
async def dev_process(environment, monkeypatch):
    monkeypatch.setenv("PORT", "0")
    monkeypatch.setenv("DEV_LIVE_PROVIDERS", "false")
    async with run_module("dev") as process:
        yield process


@pytest.fixture
async def dev_client(dev_process):
    line = await asyncio.wait_for(dev_process.stdout.readline(), TIMEOUT_SEC)
    origin = line.decode().removeprefix("API:").strip()
    async with httpx.AsyncClient(base_url=origin, timeout=TIMEOUT_SEC, trust_env=False) as client:
        await client.post("/auth/code", json={"email": EMAIL})
        emailed = await client.get("/dev/code", params={"email": EMAIL})
        session = await client.post("/auth/verify", json=emailed.json())
        client.headers.update(build_auth_header(session.json()["token"]))
        yield client


@pytest.fixture
async def sample_book(dev_client):
    summary = (await dev_client.get("/discover/search?q=secret+garden")).json()["items"][0]
    return (await dev_client.get(f"/discover/book/librivox/{summary['id']}")).json()


async def test_sample_audio_downloads_from_the_dev_server(dev_client, sample_book):
    section = sample_book["sections"][0]
    assert section["url"].startswith(str(dev_client.base_url))
    assert len((await dev_client.get(section["url"])).content) == section["sizeBytes"]


async def test_sample_book_has_a_cover(dev_client, sample_book):
    assert (await dev_client.get(sample_book["coverUrl"])).headers["Content-Type"] == "image/jpeg"


async def test_dev_purchase_lasts_until_expire_premium(dev_client):
    assert (await dev_client.post("/dev/purchase", json={"plan": "annual"})).json()["premium"]
    assert not (await dev_client.post("/dev/expire-premium")).json()["premium"]


async def test_expire_tokens_revokes_the_callers_token(dev_client):
    await dev_client.post("/dev/expire-tokens")
    assert (await dev_client.get("/discover/book/librivox/1")).status_code == 401


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
async def test_signal_stops_the_server_cleanly(dev_process, dev_client, signal_number):
    dev_process.send_signal(signal_number)
    output, _ = await asyncio.wait_for(dev_process.communicate(), TIMEOUT_SEC)
    assert dev_process.returncode == 0
    assert b"Traceback" not in output


async def test_unreachable_database_prints_one_line(environment, monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgres://127.0.0.1:{closed_port}/dozemark")
    async with run_module("dev") as process:
        output, _ = await process.communicate()
    (line,) = output.decode().splitlines()
    assert line.startswith("Cannot use PostgreSQL")
    assert process.returncode == 1
