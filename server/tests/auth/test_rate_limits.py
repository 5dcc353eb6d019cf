import asyncio
from collections import Counter

import pytest

from dozemark.rate_limits import RateLimitCounter
from tests.support.api import get_error
from tests.support.constants import EMAIL
from tests.support.rows import backdate_rows


async def post_code_request(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def test_address_limit_holds_across_processes_and_clients(create_client, smtp_sink):
    clients = [await create_client(f"192.0.2.{number}") for number in (1, 2, 3)]
    responses = await asyncio.gather(*map(post_code_request, clients * 4))
    assert Counter(response.status_code for response in responses) == {200: 10, 429: 2}
    assert len(smtp_sink.messages) == 10


async def test_refusal_sets_retry_after(create_client, services):
    client = await create_client(codes_per_address_per_hour=1)
    await post_code_request(client)
    await backdate_rows(services.database, RateLimitCounter.expires_at, minutes=50)
    response = await post_code_request(client)
    assert 0 < response.json()["retryAfterSec"] == int(response.headers["Retry-After"]) <= 600


async def test_limit_resets_after_an_hour(create_client, services):
    client = await create_client(codes_per_address_per_hour=1)
    await post_code_request(client)
    await backdate_rows(services.database, RateLimitCounter.expires_at, hours=1)
    assert [(await post_code_request(client)).status_code for _ in range(2)] == [200, 429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_client_limit_applies_per_ipv4_address_or_ipv6_prefix(
    create_client, first_host, second_host, expected_status
):
    await post_code_request(await create_client(first_host))
    second_client = await create_client(second_host, codes_per_client_per_hour=1)
    assert (await post_code_request(second_client, "b@example.com")).status_code == expected_status


async def test_verifications_are_limited_per_client(create_client):
    client = await create_client(verifications_per_client_per_hour=1)
    await client.post("/auth/verify", json={"email": "a@example.com", "code": "123456"})
    response = await client.post("/auth/verify", json={"email": "b@example.com", "code": "123456"})
    assert get_error(response) == (429, "rate_limited")


async def test_one_client_cannot_exhaust_an_address_limit(create_client):
    other_client = await create_client("192.0.2.2")
    for _ in range(20):
        await post_code_request(other_client)
    assert (await post_code_request(await create_client("192.0.2.1"))).status_code == 200


async def test_refused_requests_do_not_count(create_client, closed_port, anonymous_client):
    client_without_smtp = await create_client(smtp_port=closed_port)
    await asyncio.gather(*(post_code_request(client_without_smtp) for _ in range(25)))
    assert (await post_code_request(anonymous_client)).status_code == 200
