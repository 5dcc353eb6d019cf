from collections.abc import Iterable, Mapping
from datetime import datetime
from functools import partial
from typing import Any, ClassVar

import psycopg
from sqlalchemy import URL, DateTime, Executable, MetaData, Result, exc, make_url
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from dozemark.settings import Settings

CONNECT_TIMEOUT_SEC = 5
POOL_TIMEOUT_SEC = 10
KEEPALIVE_INTERVAL_SEC = 10
TCP_TIMEOUT_MS = 30_000
# With the system's TCP defaults, a server that vanishes in a failover is noticed after 15 minutes.
LIBPQ_PARAMETERS = {
    "connect_timeout": CONNECT_TIMEOUT_SEC,
    "keepalives_idle": KEEPALIVE_INTERVAL_SEC,
    "keepalives_interval": KEEPALIVE_INTERVAL_SEC,
    "tcp_user_timeout": TCP_TIMEOUT_MS,
}

DATABASE_UNAVAILABLE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True)}


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def format_database_error(error: Exception) -> str:
    reason, _, _ = str(error).partition("\n")
    return f"Cannot use PostgreSQL; start it or set DATABASE_URL ({reason})."


def build_upsert(model: type[Base], column_names: Iterable[str]) -> Insert:
    """Build an insert that overwrites only `column_names` where the primary key exists."""
    statement = insert(model)
    key_names = [column.name for column in model.__table__.primary_key]
    updates = {name: statement.excluded[name] for name in column_names if name not in key_names}
    return statement.on_conflict_do_update(index_elements=key_names, set_=updates)


async def upsert_rows(session: AsyncSession, model: type[Base], rows: list[dict[str, Any]]) -> None:
    if rows:
        await session.execute(build_upsert(model, column_names=rows[0]), rows)


class Database:
    """The connections of one process.

    `execute()` runs one statement; `begin()` opens an ORM session that commits on exit. Each has
    its own pool, so that transactions waiting for a row lock cannot block reads. Close a session
    before waiting on SMTP or a provider.
    """

    def __init__(self, settings: Settings) -> None:
        create_engine = partial(
            create_async_engine,
            build_sqlalchemy_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SEC,
            hide_parameters=True,
            # The best search plan depends on the words, so statements are never prepared.
            connect_args={**LIBPQ_PARAMETERS, "prepare_threshold": None},
        )
        self._engine = create_engine(isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)
        self._transaction_engine = create_engine(pool_pre_ping=True)
        self.begin = async_sessionmaker(self._transaction_engine, expire_on_commit=False).begin

    async def execute(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Result[*tuple[Any, ...]]:
        """Run `statement` outside a transaction, and return its buffered rows.

        `statement` must be idempotent: it is retried once after a lost connection, which saves
        the ping that would otherwise precede every read.
        """
        try:
            async with self._engine.connect() as connection:
                return await connection.execute(statement, parameters)
        except exc.DBAPIError as error:
            if not error.connection_invalidated:
                raise
        async with self._engine.connect() as connection:
            return await connection.execute(statement, parameters)

    async def connect_unpooled(self) -> psycopg.AsyncConnection:
        """Open a connection for state that must end with it: `LISTEN` and advisory locks."""
        # libpq's own URL parser is stricter than the pool's, and its errors quote the password.
        _, url_parameters = self._engine.dialect.create_connect_args(self._engine.url)
        parameters: dict[str, Any] = {**url_parameters, **LIBPQ_PARAMETERS}
        return await psycopg.AsyncConnection.connect(autocommit=True, **parameters)

    async def aclose(self) -> None:
        await self._engine.dispose()
        await self._transaction_engine.dispose()
