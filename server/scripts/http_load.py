"""Sends requests to a catalog server from concurrent clients."""

import asyncio
import time
from dataclasses import dataclass

import httpx

from scripts.catalog_server import CatalogServer

CLIENT_COUNT = 50


@dataclass(frozen=True)
class LoadResult:
    requests_per_sec: float
    cpu_ms_per_request: float
    """Of the API process. It depends less on other load on the host than the rate does."""
    latencies_ms: list[float]
    error_count: int


async def run_http_load(server: CatalogServer, urls: list[httpx.URL]) -> LoadResult:
    pending_urls = iter(urls)
    latencies_ms = []

    async def send_requests(client: httpx.AsyncClient) -> None:
        async with client:
            for url in pending_urls:
                try:
                    response = await client.get(url)
                    latencies_ms.append(response.raise_for_status().elapsed.total_seconds() * 1000)
                except httpx.HTTPError as error:
                    print(f"ERROR {url}: {error!r}")

    clients = [server.create_client() for _ in range(CLIENT_COUNT)]
    initial_cpu_time_ms = server.get_cpu_time_ms()
    started_at = time.perf_counter()
    await asyncio.gather(*map(send_requests, clients))
    return LoadResult(
        requests_per_sec=len(urls) / (time.perf_counter() - started_at),
        cpu_ms_per_request=(server.get_cpu_time_ms() - initial_cpu_time_ms) / len(urls),
        latencies_ms=latencies_ms,
        error_count=len(urls) - len(latencies_ms),
    )
