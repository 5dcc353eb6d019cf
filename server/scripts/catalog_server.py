"""A temporary API process whose catalog is synced from saved pages of LibriVox's API."""

import gzip
import json
import multiprocessing
import socket
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil
import uvicorn
from sqlalchemy import func, select

from dev.database import create_temporary_database
from dev.providers import handle_librivox_request
from dev.settings import build_local_settings
from dozemark.catalog.models import LibriVoxBook
from dozemark.database import Database
from dozemark.main import create_app
from dozemark.services import open_services
from dozemark.settings import Settings

REQUEST_TIMEOUT_SEC = 15
STARTUP_TIMEOUT_SEC = 120


@dataclass(frozen=True)
class CatalogServer:
    origin: str
    process: psutil.Process
    token: str
    database: Database

    def create_client(self) -> httpx.AsyncClient:
        headers = {"Authorization": f"Bearer {self.token}"}
        return httpx.AsyncClient(
            base_url=self.origin, headers=headers, timeout=REQUEST_TIMEOUT_SEC, trust_env=False
        )

    def get_cpu_time_ms(self) -> float:
        cpu_times = self.process.cpu_times()
        return (cpu_times.user + cpu_times.system) * 1000

    async def count_books(self) -> int:
        rows = await self.database.execute(select(func.count(LibriVoxBook.id)))
        return int(rows.scalar_one())


@asynccontextmanager
async def run_catalog_server(page_paths: list[Path]) -> AsyncIterator[CatalogServer]:
    records = [record for path in page_paths for record in _read_page(path)]
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        settings = build_local_settings(database_url, Path(media_directory))
        with _run_api_process(settings) as (origin, process):
            async with open_services(settings, _create_transport(records)) as services:
                await services.catalog_sync.run_sync()
                # Garbage collection over the parsed pages would distort later timings.
                records.clear()
                session = await services.accounts.create_session("listener@example.com")
                server = CatalogServer(origin, process, session.token, services.database)
                async with server.create_client() as client:
                    (await client.get("/health", timeout=STARTUP_TIMEOUT_SEC)).raise_for_status()
                yield server


@contextmanager
def _run_api_process(settings: Settings) -> Iterator[tuple[str, psutil.Process]]:
    """Serve the API on a free loopback port, and yield its origin and its process."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        context = multiprocessing.get_context("spawn")
        process = context.Process(target=_serve_api, args=(settings, listener))
        process.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}", psutil.Process(process.pid)
        finally:
            process.terminate()
            process.join()


def _serve_api(settings: Settings, listener: socket.socket) -> None:
    app = create_app(settings, _create_transport(records=[]))
    uvicorn.Server(uvicorn.Config(app, log_level="warning")).run([listener])


def _create_transport(records: Sequence[object]) -> httpx.MockTransport:
    """Stand in for a LibriVox that lists `records` and an Archive that finds nothing."""

    def build_response(request: httpx.Request) -> httpx.Response:
        if request.url.host == "librivox.org":
            return handle_librivox_request(request, records)
        return httpx.Response(200, json={"response": {"docs": []}})

    return httpx.MockTransport(build_response)


def _read_page(path: Path) -> list[object]:
    content = gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()
    return list(json.loads(content)["books"])
