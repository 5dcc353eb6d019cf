"""The composition root, shared by the API, the Celery tasks and the operator commands."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection

from dozemark.auth.accounts import AccountService
from dozemark.auth.codes import SignInCodeService
from dozemark.catalog.archive_cache import CachedArchive
from dozemark.catalog.providers.archive import ArchiveClient
from dozemark.catalog.providers.http import create_http_client
from dozemark.catalog.providers.librivox import LibriVoxClient
from dozemark.catalog.service import CatalogService
from dozemark.catalog.sync.service import CatalogSync
from dozemark.database import Database
from dozemark.entitlement.service import EntitlementService
from dozemark.media.service import CoverService
from dozemark.rate_limits import RateLimiter
from dozemark.settings import Settings
from dozemark.user_changes import UserChangeListener


@dataclass(frozen=True)
class Services:
    database: Database
    sign_in_codes: SignInCodeService
    accounts: AccountService
    entitlements: EntitlementService
    user_changes: UserChangeListener
    catalog: CatalogService
    catalog_sync: CatalogSync
    covers: CoverService


@asynccontextmanager
async def open_services(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> AsyncIterator[Services]:
    """Create the services. `transport` carries provider requests; the default is the network."""
    http_client = create_http_client(transport)
    database = Database(settings)
    rate_limiter = RateLimiter(database, settings.secret_key)
    archive = ArchiveClient(http_client, settings.archive_collections)
    cached_archive = CachedArchive(database, archive)
    catalog = CatalogService(settings, database, cached_archive)
    covers = CoverService(settings, http_client, catalog, rate_limiter)
    async with http_client, aclosing(database), aclosing(cached_archive), aclosing(covers):
        yield Services(
            database=database,
            sign_in_codes=SignInCodeService(settings, database, rate_limiter),
            accounts=AccountService(database, settings.secret_key),
            entitlements=EntitlementService(database),
            user_changes=UserChangeListener(database),
            catalog=catalog,
            catalog_sync=CatalogSync(settings, database, LibriVoxClient(http_client), archive),
            covers=covers,
        )


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]
