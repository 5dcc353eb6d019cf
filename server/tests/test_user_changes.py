import asyncio
from uuid import uuid4

from tests.support.constants import TIMEOUT_SEC


async def test_subscribers_reload_one_at_a_time_after_connecting(services):
    listener = services.user_changes
    with (
        listener.subscribe_to_user(uuid4()) as first_event,
        listener.subscribe_to_user(uuid4()) as second_event,
    ):
        async with asyncio.timeout(TIMEOUT_SEC), listener.listen_for_changes():
            await first_event.wait()
            assert not second_event.is_set()
            assert await second_event.wait()
