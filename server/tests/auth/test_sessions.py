from dataclasses import replace
from datetime import UTC, datetime

import pytest
from pydantic import SecretStr

from dozemark.auth.models import SignInCode, User, UserSession
from dozemark.auth.tokens import encode_token
from dozemark.entitlement.models import EntitlementRecord
from dozemark.entitlement.schemas import PlanId
from tests.support.api import build_auth_header, get_error
from tests.support.constants import EMAIL
from tests.support.rows import count_rows


async def is_token_accepted(client, token):
    response = await client.get("/entitlement", headers=build_auth_header(token))
    return {200: True, 401: False}[response.status_code]


@pytest.mark.parametrize("path", ["/entitlement", "/discover/search", "/discover/book/librivox/1"])
async def test_request_without_a_token_is_refused(anonymous_client, path):
    response = await anonymous_client.get(path)
    assert get_error(response) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


async def test_malformed_token_is_refused(client):
    assert not await is_token_accepted(client, "not-a-token")


async def test_token_signed_with_another_secret_is_refused(client, services, token):
    claims = await services.accounts.authenticate_token(token)
    assert not await is_token_accepted(client, encode_token(claims, SecretStr("another secret")))


async def test_expired_token_is_refused(client, services, settings, token):
    claims = replace(
        await services.accounts.authenticate_token(token), expires_at=datetime.now(UTC)
    )
    assert not await is_token_accepted(client, encode_token(claims, settings.secret_key))


async def test_sign_out_revokes_only_the_current_token(client, services, token):
    other_device = await services.accounts.create_session(EMAIL)
    await client.post("/auth/sign-out")
    assert not await is_token_accepted(client, token)
    assert await is_token_accepted(client, other_device.token)


async def test_account_deletion_removes_all_of_its_rows(client, services, user_id, request_code):
    await services.accounts.create_session(EMAIL)
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    await request_code()
    await client.delete("/account")
    for model in (User, UserSession, EntitlementRecord, SignInCode):
        assert await count_rows(services.database, model) == 0


async def test_account_deletion_keeps_other_accounts(client, services):
    other_user = await services.accounts.create_session("other@example.com")
    await client.delete("/account")
    assert await is_token_accepted(client, other_user.token)
