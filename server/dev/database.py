"""Creates and migrates databases for development, tests and evaluations."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import errors, sql
from sqlalchemy import make_url

from dev.settings import DevSettings
from dozemark.database import CONNECT_TIMEOUT_SEC

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply the migrations."""
    try:
        _open_connection(database_url).close()
    except psycopg.OperationalError:
        # Another process may create it first.
        with suppress(errors.DuplicateDatabase, errors.UniqueViolation):
            _execute_on_server(
                database_url, sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            )
        _open_connection(database_url).close()
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server of `DATABASE_URL`, or on the local one."""
    server_url = DevSettings().get_database_url()
    database_url = _replace_database_name(server_url, f"dozemark_tmp_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def _execute_on_server(database_url: str, template: sql.SQL) -> None:
    """Run `template` with the database's name, connected to the `postgres` database."""
    name = sql.Identifier(make_url(database_url).database or "")
    with _open_connection(_replace_database_name(database_url, "postgres")) as connection:
        connection.execute(template.format(name))


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _open_connection(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC)
