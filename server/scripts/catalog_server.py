"""A temporary server whose catalog is synced from saved pages of LibriVox's API."""

import gzip
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from sqlalchemy import func, select

from dev.background_server import serve_in_background
from dev.database import create_temporary_database
from dev.providers import answer_librivox_request
from dev.settings import build_local_settings
from dozemark.catalog.models import LibriVoxBook
from dozemark.database import Database
from dozemark.main import create_app
from dozemark.services import Services

REQUEST_TIMEOUT_SEC = 15


@dataclass(frozen=True)
class CatalogServer:
    origin: str
    token: str
    database: Database

    def create_client(self) -> httpx.AsyncClient:
        headers = {"Authorization": f"Bearer {self.token}"}
        return httpx.AsyncClient(
            base_url=self.origin, headers=headers, timeout=REQUEST_TIMEOUT_SEC, trust_env=False
        )

    async def count_books(self) -> int:
        async with self.database.read() as session:
            return (await session.scalars(select(func.count(LibriVoxBook.id)))).one()


@asynccontextmanager
async def run_catalog_server(page_paths: list[Path]) -> AsyncIterator[CatalogServer]:
    records = [record for path in page_paths for record in _read_page(path)]

    def answer_request(request: httpx.Request) -> httpx.Response:
        if request.url.host == "librivox.org":
            return answer_librivox_request(request, records)
        return httpx.Response(200, json={"response": {"docs": []}})

    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        settings = build_local_settings(database_url, Path(media_directory))
        app = create_app(settings, httpx.MockTransport(answer_request))
        async with app.router.lifespan_context(app):
            services: Services = app.state.services
            await services.catalog_sync.sync_now()
            # Garbage collection over the parsed pages would distort later timings.
            records.clear()
            session = await services.accounts.create_session("listener@example.com")
            async with serve_in_background(app) as origin:
                yield CatalogServer(origin, session.token, services.database)


def _read_page(path: Path) -> list[object]:
    content = gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()
    return list(json.loads(content)["books"])
