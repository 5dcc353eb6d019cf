from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import dozemark.services  # noqa: F401 (registers every model with Base.metadata)
from dozemark.database import Base, build_sqlalchemy_url
from dozemark.settings import DatabaseSettings

ADVISORY_LOCK_KEY = int.from_bytes(b"dozemigr")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool).begin() as connection:
    # Serializes processes that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        # Celery's broker creates and owns the `kombu_` tables.
        include_name=lambda name, _type, _parents: not (name or "").startswith("kombu_"),
    )
    context.run_migrations()
