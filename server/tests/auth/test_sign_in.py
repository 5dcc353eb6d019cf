import asyncio
import logging
from collections import Counter

import pytest
from pydantic import SecretStr

from dozemark.auth.models import SignInCode, User
from tests.support.api import build_auth_header, get_error
from tests.support.constants import EMAIL
from tests.support.rows import backdate_rows, count_rows


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


async def test_emailed_code_returns_a_working_token(anonymous_client, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]
    response = await anonymous_client.get("/entitlement", headers=build_auth_header(token))
    assert response.status_code == 200


async def test_case_and_spaces_in_an_address_do_not_matter(
    services, token, request_code, verify_code
):
    response = await verify_code(await request_code("  Reader@Example.COM "), "READER@example.com")
    assert response.json()["email"] == EMAIL
    assert await count_rows(services.database, User) == 1


@pytest.mark.parametrize(
    "email",
    [
        "",
        "reader",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?other?=@example.com",
        f"{'a' * 400}@example.com",
    ],
)
async def test_malformed_address_is_refused(anonymous_client, smtp_sink, email):
    response = await anonymous_client.post("/auth/code", json={"email": email})
    assert get_error(response) == (422, "invalid_email")
    assert smtp_sink.messages == []


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
async def test_response_does_not_reveal_whether_an_account_exists(anonymous_client, token, path):
    known = await anonymous_client.post(path, json={"email": EMAIL, "code": "123456"})
    unknown = await anonymous_client.post(path, json={"email": "new@example.com", "code": "123456"})
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_valid_only_for_its_address(request_code, verify_code):
    response = await verify_code(await request_code(), "other@example.com")
    assert get_error(response) == (400, "expired_code")


async def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    code = await request_code()
    responses = await asyncio.gather(*(verify_code(code) for _ in range(10)))
    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


@pytest.mark.parametrize(("age_minutes", "expected_error"), [(9, None), (10, "expired_code")])
async def test_code_expires_after_ten_minutes(
    services, request_code, verify_code, age_minutes, expected_error
):
    code = await request_code()
    await backdate_rows(services.database, SignInCode.expires_at, minutes=age_minutes)
    assert (await verify_code(code)).json().get("code") == expected_error


@pytest.mark.parametrize(("failure_count", "expected_error"), [(4, None), (5, "too_many_attempts")])
async def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_error):
    code = await request_code()
    for _ in range(failure_count):
        await verify_code(build_wrong_code(code))
    assert (await verify_code(code)).json().get("code") == expected_error


async def test_attempt_limit_holds_under_concurrent_requests(request_code, verify_code):
    wrong_code = build_wrong_code(await request_code())
    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(20)))
    errors = Counter(response.json()["code"] for response in responses)
    assert errors == {"wrong_code": 4, "too_many_attempts": 16}


async def test_new_code_replaces_a_locked_one(request_code, verify_code):
    wrong_code = build_wrong_code(await request_code())
    for _ in range(5):
        await verify_code(wrong_code)
    assert (await verify_code(await request_code())).status_code == 200


async def test_stored_hash_depends_on_the_secret(create_client, request_code):
    code = await request_code()
    client = await create_client(secret_key=SecretStr("another secret"))
    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})
    assert get_error(response) == (400, "wrong_code")


async def test_logs_contain_no_code_or_token(anonymous_client, request_code, verify_code, caplog):
    caplog.set_level(logging.WARNING, "mail.log")  # The SMTP sink's own log.
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)
    code = await request_code()
    token = (await verify_code(code)).json()["token"]
    await anonymous_client.post("/auth/sign-out", headers=build_auth_header(token))
    assert code not in caplog.text
    assert token not in caplog.text
