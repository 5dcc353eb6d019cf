import socket
from contextlib import AsyncExitStack

import httpx
import psycopg
import pytest
from psycopg import sql

from dev.database import create_temporary_database
from dev.smtp_sink import run_smtp_sink
from dozemark.database import Base
from dozemark.main import create_app
from dozemark.services import open_services
from dozemark.settings import Settings
from tests.support.api import build_auth_header
from tests.support.constants import EMAIL
from tests.support.providers import FakeArchive, FakeLibriVox


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of a database with empty tables."""
    with psycopg.connect(migrated_database_url) as connection:
        for name in Base.metadata.tables:
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(name)))
    return migrated_database_url


@pytest.fixture
def environment(monkeypatch, database_url, tmp_path):
    """Set only the required settings, isolated from the developer's variables and `.env`."""
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "0123456789abcdef" * 4)
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "Dozemark <sign-in@example.com>")


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
async def smtp_sink():
    async with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def settings(environment, smtp_sink):
    return Settings(
        smtp_port=smtp_sink.port,
        smtp_security="none",
        sync_request_interval_sec=0,
        archive_grace_period_sec=60,
    )


@pytest.fixture
def librivox():
    return FakeLibriVox()


@pytest.fixture
def archive():
    return FakeArchive()


@pytest.fixture
def transport(librivox, archive):
    async def route_request(request):
        provider = librivox if request.url.host == "librivox.org" else archive
        return await provider.handle_request(request)

    return httpx.MockTransport(route_request)


@pytest.fixture
async def services(settings, transport):
    """Services that share only the database with the app, like another process."""
    async with open_services(settings, transport) as services:
        yield services


@pytest.fixture
async def start_app(settings, transport):
    async with AsyncExitStack() as stack:

        async def enter_lifespan(**overrides):
            app = create_app(settings.model_copy(update=overrides), transport)
            await stack.enter_async_context(app.router.lifespan_context(app))
            return app

        yield enter_lifespan


@pytest.fixture
def create_client(start_app):
    """Create a client for a new app, with `overrides` applied to its settings."""

    async def build_client(client_host="192.0.2.1", token=None, **overrides):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(await start_app(**overrides), client=(client_host, 1)),
            base_url="https://api.example.com",
            headers=build_auth_header(token) if token else None,
        )

    return build_client


@pytest.fixture
async def token(services):
    return (await services.accounts.create_session(EMAIL)).token


@pytest.fixture
async def user_id(services, token):
    return await services.accounts.find_user_id(EMAIL)


@pytest.fixture
async def client(create_client, token):
    return await create_client(token=token)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def sync_records(services, librivox, archive):
    """Load records through a full sync, then clear the providers' request logs."""

    async def load_records(*records):
        librivox.records = records
        await services.catalog_sync.run_sync(force_full=True)
        librivox.requests.clear()
        archive.requests.clear()

    return load_records
