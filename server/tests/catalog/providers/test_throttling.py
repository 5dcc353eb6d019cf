import asyncio

import pytest

from dozemark.catalog.providers.errors import ProviderError
from dozemark.catalog.providers.throttling import ConcurrencyLimiter


@pytest.fixture
def limiter():
    return ConcurrencyLimiter(max_request_count=1, queue_timeout_sec=0)


async def send_request(limiter):
    async with limiter:
        return await asyncio.sleep(0.01, result="response")


async def test_request_is_dropped_after_the_queue_timeout(limiter):
    async with limiter:
        with pytest.raises(ProviderError, match="in the queue"):
            await send_request(limiter)


async def test_queue_timeout_does_not_cancel_a_started_request(limiter):
    assert await send_request(limiter) == "response"


async def test_dropped_request_does_not_reduce_the_capacity(limiter):
    await asyncio.gather(send_request(limiter), send_request(limiter), return_exceptions=True)
    assert await send_request(limiter) == "response"
