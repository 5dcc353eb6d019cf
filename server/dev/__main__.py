"""The development server: `python -m dev`."""

import asyncio
import signal
import socket
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psycopg
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.providers import handle_provider_request
from dev.settings import DevSettings, build_local_settings
from dev.smtp_sink import run_smtp_sink
from dozemark.catalog.providers.errors import ProviderError
from dozemark.database import format_database_error
from dozemark.services import open_services
from dozemark.settings import DEFAULT_SYNC_REQUEST_INTERVAL_SEC, Settings, format_settings_error


async def run_server(dev_settings: DevSettings, media_directory: Path) -> None:
    async with run_smtp_sink() as sink:
        settings = build_local_settings(dev_settings.get_database_url(), media_directory, sink.port)
        prepare_database(settings.database_url)
        if dev_settings.dev_live_providers:
            sync_task = asyncio.create_task(sync_live_catalog(settings))
            await serve_app(create_dev_app(settings, None, sink), dev_settings)
            sync_task.cancel()
        else:
            mock_transport = httpx.MockTransport(handle_provider_request)
            async with open_services(settings, mock_transport) as services:
                await services.catalog_sync.run_sync(force_full=True)
            await serve_app(create_dev_app(settings, mock_transport, sink), dev_settings)


async def sync_live_catalog(settings: Settings) -> None:
    update = {"sync_request_interval_sec": DEFAULT_SYNC_REQUEST_INTERVAL_SEC}
    async with open_services(settings.model_copy(update=update)) as services:
        try:
            await services.catalog_sync.run_sync_if_due()
        except ProviderError as error:
            print(f"The catalog sync stopped and resumes at the next start: {error}", flush=True)


async def serve_app(app: FastAPI, dev_settings: DevSettings) -> None:
    try:
        listener = socket.create_server((dev_settings.dev_host, dev_settings.port))
    except OSError as error:
        raise SystemExit(
            f"Cannot start the API: {error.strerror}. Set PORT to a free port."
        ) from None
    # asyncio omits this option for a socket that it did not create, delaying responses by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    host, port = listener.getsockname()
    print(f"API: http://{host}:{port}", flush=True)
    await uvicorn.Server(uvicorn.Config(app, log_level="warning")).serve([listener])


def main() -> None:
    signal.signal(signal.SIGTERM, lambda *_: signal.raise_signal(signal.SIGINT))
    try:
        with suppress(KeyboardInterrupt), TemporaryDirectory(prefix="dozemark-") as directory:
            asyncio.run(run_server(DevSettings(), Path(directory)))
    except ValidationError as error:
        raise SystemExit(format_settings_error(error)) from None
    except psycopg.Error as error:
        raise SystemExit(format_database_error(error)) from None


if __name__ == "__main__":
    main()
