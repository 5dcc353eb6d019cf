from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import httpx
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dozemark.auth.router import router as auth_router
from dozemark.catalog.router import router as catalog_router
from dozemark.entitlement.router import router as entitlement_router
from dozemark.entitlement.websocket import router as websocket_router
from dozemark.errors import register_error_handlers
from dozemark.health import router as health_router
from dozemark.media.router import router as media_router
from dozemark.openapi import ApiWithMessageSchemas
from dozemark.request_limits import RequestLimitMiddleware
from dozemark.services import open_services
from dozemark.settings import Settings, load_settings

ROUTERS = (
    health_router,
    auth_router,
    catalog_router,
    media_router,
    entitlement_router,
    websocket_router,
)


def create_app(
    settings: Settings | None = None, transport: httpx.AsyncBaseTransport | None = None
) -> FastAPI:
    """Create the API. Without `settings`, it reads them from the environment."""
    settings = settings or load_settings()

    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        async with (
            open_services(settings, transport) as services,
            services.user_changes.listen_for_changes(),
        ):
            app.state.services = services
            yield

    app = ApiWithMessageSchemas(
        title="Dozemark API",
        version=version("dozemark"),
        lifespan=run_services,
        generate_unique_id_function=lambda route: to_camel(route.name),
        redoc_url=None,
    )
    app.add_middleware(RequestLimitMiddleware)
    # uvicorn's own instance of this middleware does not read `.env`.
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.forwarded_allow_ips)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
