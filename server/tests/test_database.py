from contextlib import aclosing

import psycopg
import pytest
from sqlalchemy import text

from dozemark.database import Database
from tests.support.api import get_error
from tests.support.constants import EMAIL


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/health"),
        ("POST", "/auth/code"),
        ("GET", "/discover/search"),
        ("GET", "/entitlement"),
        ("GET", "/media/covers/librivox/1.jpg"),
    ],
)
async def test_database_outage_is_reported(create_client, token, closed_port, method, path):
    client = await create_client(
        token=token, database_url=f"postgresql://127.0.0.1:{closed_port}/dozemark"
    )
    response = await client.request(method, path, json={"email": EMAIL})
    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("POST", "/auth/code")])
async def test_dropped_database_connections_are_replaced(client, services, method, path):
    await client.request(method, path, json={"email": EMAIL})
    await services.database.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )
    )
    assert (await client.request(method, path, json={"email": EMAIL})).status_code == 200


async def test_open_transactions_do_not_block_reads(settings):
    settings.database_pool_size = 1
    async with aclosing(Database(settings)) as database, database.begin() as session:
        await session.execute(text("SELECT 1"))
        assert (await database.execute(text("SELECT 2"))).scalar() == 2


async def test_connection_error_does_not_quote_the_password(settings, closed_port):
    settings.database_url = f"postgresql://app:100%secret@127.0.0.1:{closed_port}/dozemark"
    with pytest.raises(psycopg.Error) as raised:
        await Database(settings).connect_unpooled()
    assert "secret" not in str(raised.value)
