"""Pushes entitlement changes. The token arrives in a message, because URLs are logged."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from dozemark.database import DATABASE_UNAVAILABLE_ERRORS
from dozemark.entitlement.schemas import AuthenticateMessage, EntitlementMessage
from dozemark.errors import ApiError
from dozemark.services import AppServices, Services

AUTHENTICATION_TIMEOUT_SEC = 10
CLOSE_CODE_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/entitlement/live")
async def stream_entitlement(websocket: WebSocket, services: AppServices) -> None:
    await websocket.accept()
    try:
        token = await _receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_push_entitlements(websocket, services, token))
            tasks.create_task(_discard_messages(websocket))
    except* WebSocketDisconnect:
        pass
    except* (TimeoutError, ValidationError):
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* ApiError:
        await _close_socket(websocket, CLOSE_CODE_UNAUTHORIZED)
    except* DATABASE_UNAVAILABLE_ERRORS:
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    text = await asyncio.wait_for(_receive_text(websocket), AUTHENTICATION_TIMEOUT_SEC)
    return AuthenticateMessage.model_validate_json(text).token


async def _push_entitlements(websocket: WebSocket, services: Services, token: str) -> None:
    """Send the entitlement now, on each change and at its expiry, until `token` is refused."""
    caller = await services.accounts.authenticate_token(token)
    with services.user_changes.subscribe_to_user(caller.user_id) as change_event:
        while True:
            change_event.clear()
            await services.accounts.authenticate_token(token)
            entitlement = await services.entitlements.get_entitlement(caller.user_id)
            await websocket.send_text(EntitlementMessage(entitlement=entitlement).model_dump_json())
            next_expiry = min(caller.expires_at, entitlement.expires_at or caller.expires_at)
            timeout_sec = (next_expiry - datetime.now(UTC)).total_seconds()
            with suppress(TimeoutError):
                await asyncio.wait_for(change_event.wait(), timeout_sec)


async def _discard_messages(websocket: WebSocket) -> None:
    """Keep reading, because only a read raises `WebSocketDisconnect` on an idle socket."""
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
