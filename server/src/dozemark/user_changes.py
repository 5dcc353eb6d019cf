"""Announces changes to a user's entitlement or sessions to every API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dozemark.database import Database

CHANNEL = "user_changes"
RECONNECT_DELAY_SEC = 1
RELOAD_INTERVAL_SEC = 0.005

logger = logging.getLogger(__name__)


async def notify_user_change(session: AsyncSession, user_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers when `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class UserChangeListener:
    """Shares one `LISTEN` connection among all subscribers in a process."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._events_by_user: dict[str, set[asyncio.Event]] = {}

    @asynccontextmanager
    async def listen_for_changes(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._receive_notifications())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user may have changed."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[str(user_id)]

    async def _receive_notifications(self) -> None:
        while True:
            try:
                async with await self._database.connect_unpooled() as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    # Notifications sent while disconnected are lost, so all subscribers reload.
                    await self._set_all_events()
                    async for notification in connection.notifies():
                        self._set_events(notification.payload)
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _set_all_events(self) -> None:
        """Set one user's events at a time, so that the reloads do not exhaust the pool."""
        for user_id in list(self._events_by_user):
            self._set_events(user_id)
            await asyncio.sleep(RELOAD_INTERVAL_SEC)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user.get(user_id, ()):
            event.set()
