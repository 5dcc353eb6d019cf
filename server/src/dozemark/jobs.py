import asyncio
from collections.abc import Awaitable, Callable

from dozemark.services import Services, open_services
from dozemark.settings import load_settings

Job = Callable[[Services], Awaitable[None]]


def run_job(job: Job) -> None:
    """Run `job` from synchronous code, with services configured by the environment."""
    settings = load_settings()

    async def run_with_services() -> None:
        async with open_services(settings) as services:
            await job(services)

    asyncio.run(run_with_services())
