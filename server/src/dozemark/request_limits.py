from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dozemark.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 16 * 1024
MAX_QUERY_BYTES = 4 * 1024


class RequestLimitMiddleware:
    """Refuses oversized requests in the API's error format; Starlette's limit replies in text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and len(scope["query_string"]) > MAX_QUERY_BYTES:
            error = ApiError(
                ErrorCode.QUERY_TOO_LONG, f"The query string exceeds {MAX_QUERY_BYTES} bytes."
            )
            await error.to_response()(scope, receive, send)
            return

        received_bytes = 0

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                # FastAPI's body parser turns any other exception type into a 400.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {MAX_BODY_BYTES} bytes."
                )
            return message

        await self._app(scope, receive_with_limit, send)
