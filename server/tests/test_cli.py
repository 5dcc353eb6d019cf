import asyncio
from functools import partial

import pytest
from typer.testing import CliRunner

from dozemark.catalog.models import LibriVoxBook
from dozemark.cli import app
from dozemark.entitlement.schemas import PlanId
from dozemark.services import open_services
from tests.support.constants import EMAIL
from tests.support.providers import build_handler, build_records
from tests.support.rows import count_rows


@pytest.fixture
def run_command(environment, monkeypatch, transport):
    monkeypatch.setenv("SYNC_REQUEST_INTERVAL_SEC", "0")
    monkeypatch.setattr("dozemark.jobs.open_services", partial(open_services, transport=transport))
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, app, arguments)


async def test_grant_premium_sets_the_plan_and_duration(run_command, services, user_id):
    await run_command("grant-premium", EMAIL.upper(), "--plan", "monthly", "--days", "10")
    entitlement = await services.entitlements.get_entitlement(user_id)
    assert entitlement.plan == "monthly"
    assert (entitlement.expires_at - entitlement.checked_at).days == 9


async def test_revoke_premium_ends_it(run_command, services, user_id):
    await services.entitlements.grant_premium(user_id, PlanId.ANNUAL)
    await run_command("revoke-premium", EMAIL)
    assert not (await services.entitlements.get_entitlement(user_id)).premium


async def test_unknown_account_is_an_error(run_command):
    result = await run_command("grant-premium", "nobody@example.com")
    assert result.exit_code != 0
    assert "No account" in result.output


async def test_sync_catalog_loads_the_books(run_command, services, librivox):
    librivox.records = build_records(2)
    await run_command("sync-catalog", "--full")
    assert await count_rows(services.database, LibriVoxBook) == 2


async def test_failed_sync_is_an_error(run_command, librivox):
    librivox.handler = build_handler(500)
    result = await run_command("sync-catalog")
    assert result.exit_code != 0
    assert "HTTP 500" in result.output


@pytest.mark.parametrize("arguments", [["sync-catalog"], ["revoke-premium", EMAIL]])
async def test_database_outage_prints_one_line(run_command, monkeypatch, closed_port, arguments):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/dozemark")
    (line,) = (await run_command(*arguments)).output.splitlines()
    assert line.startswith("Cannot use PostgreSQL")
