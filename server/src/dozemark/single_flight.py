import asyncio
from collections.abc import Callable, Coroutine
from typing import Generic, TypeVar

Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Shares one task among concurrent calls with the same key.

    The task outlives a canceled caller, so that a slow fetch still fills its cache.
    """

    def __init__(self) -> None:
        self._tasks: dict[str, asyncio.Task[Result]] = {}

    async def run_operation(
        self, key: str, operation: Callable[[], Coroutine[None, None, Result]]
    ) -> Result:
        task = self._tasks.get(key)
        if task is None:
            task = self._tasks[key] = asyncio.create_task(operation())
            task.add_done_callback(lambda _: self._remove_task(key))
        # Unlike `await task`, `wait` does not pass a cancellation on to the task.
        await asyncio.wait([task])
        return task.result()

    async def aclose(self) -> None:
        for task in self._tasks.values():
            task.cancel()
        await asyncio.gather(*self._tasks.values(), return_exceptions=True)

    def _remove_task(self, key: str) -> None:
        task = self._tasks.pop(key)
        if not task.cancelled():
            # Marks a failure as retrieved when every caller has already timed out.
            task.exception()
