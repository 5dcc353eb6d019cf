import asyncio
import json
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from dev.background_server import serve_in_background
from dozemark.entitlement.schemas import PlanId
from tests.support.constants import TIMEOUT_SEC


@pytest.fixture
async def open_socket(start_app):
    async with AsyncExitStack() as stack:

        async def open_with_settings(**overrides):
            app = await start_app(**overrides)
            origin = await stack.enter_async_context(serve_in_background(app))
            url = f"{origin.replace('http', 'ws')}/entitlement/live"
            return await stack.enter_async_context(connect(url, proxy=None))

        yield open_with_settings


@pytest.fixture
async def websocket(open_socket, token):
    """An authenticated socket that has received the initial entitlement."""
    websocket = await open_socket()
    await send_token(websocket, token)
    await wait_for_entitlement(websocket, premium=False)
    return websocket


async def send_token(websocket, token):
    await websocket.send(json.dumps({"type": "authenticate", "token": token}))


async def wait_for_entitlement(websocket, premium):
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            entitlement = json.loads(await websocket.recv())["entitlement"]
            if entitlement["premium"] == premium:
                return entitlement


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SEC)
    return websocket.close_code


async def test_grant_from_another_process_is_pushed(websocket, services, user_id):
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    assert (await wait_for_entitlement(websocket, premium=True))["plan"] == "annual"


async def test_revocation_from_another_process_is_pushed(websocket, services, user_id):
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    await wait_for_entitlement(websocket, premium=True)
    await services.entitlements.revoke_premium(user_id)
    assert (await wait_for_entitlement(websocket, premium=False))["plan"] is None


async def test_another_users_grant_is_not_pushed(websocket, services, user_id):
    await services.accounts.create_session("other@example.com")
    other_id = await services.accounts.find_user_id("other@example.com")
    await services.entitlements.grant_premium(other_id, PlanId.ANNUAL)
    await services.entitlements.grant_premium(user_id, PlanId.MONTHLY)
    assert (await wait_for_entitlement(websocket, premium=True))["plan"] == "monthly"


async def test_expiry_is_pushed(websocket, services, user_id):
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    await wait_for_entitlement(websocket, premium=True)
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL, timedelta(seconds=0.5))
    assert await wait_for_entitlement(websocket, premium=False)


async def test_change_during_a_lost_listen_connection_is_pushed(websocket, services, user_id):
    async with services.database.begin() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    assert await wait_for_entitlement(websocket, premium=True)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_revoked_token_closes_the_socket(websocket, client, method, path):
    await client.request(method, path)
    assert await wait_for_close_code(websocket) == 4401


async def test_invalid_token_closes_the_socket(open_socket):
    websocket = await open_socket()
    await send_token(websocket, "not-a-token")
    assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["hello", "{}", b"\xff"])
async def test_malformed_first_message_closes_the_socket(open_socket, message):
    websocket = await open_socket()
    await websocket.send(message)
    assert await wait_for_close_code(websocket) == 1008


async def test_database_outage_closes_the_socket_with_a_retry_code(open_socket, token, closed_port):
    websocket = await open_socket(database_url=f"postgresql://127.0.0.1:{closed_port}/dozemark")
    await send_token(websocket, token)
    assert await wait_for_close_code(websocket) == 1013
