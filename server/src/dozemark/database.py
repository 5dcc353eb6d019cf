from datetime import datetime
from typing import Any, ClassVar

import psycopg
from sqlalchemy import URL, DateTime, MetaData, exc, make_url
from sqlalchemy.dialects.postgresql import insert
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


async def upsert_rows(session: AsyncSession, model: type[Base], rows: list[dict[str, Any]]) -> None:
    """Insert `rows`. Where the primary key exists, overwrite only the columns that `rows` name."""
    if not rows:
        return
    statement = insert(model)
    key_names = [column.name for column in model.__table__.primary_key]
    updates = {name: statement.excluded[name] for name in rows[0] if name not in key_names}
    await session.execute(
        statement.on_conflict_do_update(index_elements=key_names, set_=updates), rows
    )


class Database:
    """The connection pool of one process.

    `begin()` opens a session that commits on exit; `read()` opens one without a transaction.
    Close a session before waiting on SMTP or a provider, so that a slow peer cannot exhaust
    the pool.
    """

    def __init__(self, settings: Settings) -> None:
        self._engine = create_async_engine(
            build_sqlalchemy_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SEC,
            pool_pre_ping=True,
            hide_parameters=True,
            # The best search plan depends on the words, so statements are never prepared.
            connect_args={**LIBPQ_PARAMETERS, "prepare_threshold": None},
        )
        self.begin = async_sessionmaker(self._engine, expire_on_commit=False).begin
        self.read = async_sessionmaker(self._engine.execution_options(isolation_level="AUTOCOMMIT"))

    async def connect_unpooled(self) -> psycopg.AsyncConnection:
        """Open a connection for state that must end with it: `LISTEN` and advisory locks."""
        # libpq's own URL parser is stricter than the pool's, and its errors quote the password.
        _, url_parameters = self._engine.dialect.create_connect_args(self._engine.url)
        parameters: dict[str, Any] = {**url_parameters, **LIBPQ_PARAMETERS}
        return await psycopg.AsyncConnection.connect(autocommit=True, **parameters)

    async def aclose(self) -> None:
        await self._engine.dispose()
