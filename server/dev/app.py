import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import account_routes, audio_routes
from dev.smtp_sink import SmtpSink
from dozemark.main import create_app
from dozemark.settings import Settings

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(
    settings: Settings, mock_transport: httpx.AsyncBaseTransport | None, smtp_sink: SmtpSink
) -> FastAPI:
    """Extend the production app. Without `mock_transport`, it uses the live providers."""
    app = create_app(settings, mock_transport)
    app.state.smtp_sink = smtp_sink
    app.include_router(account_routes.router)
    if mock_transport:
        app.include_router(audio_routes.router)
        # The first matching route wins, and the book route must override the production one.
        app.routes.reverse()
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
