"""Operator commands."""

import logging
from datetime import timedelta
from typing import Annotated
from uuid import UUID

import typer
import uvicorn

from dozemark.auth.schemas import normalize_email
from dozemark.catalog.providers.errors import ProviderError
from dozemark.database import DATABASE_UNAVAILABLE_ERRORS, format_database_error
from dozemark.entitlement.schemas import PlanId
from dozemark.jobs import Job, run_job
from dozemark.request_limits import MAX_BODY_BYTES
from dozemark.services import Services
from dozemark.settings import load_settings

MAX_GRANT_DAYS = 36_500
# With uvicorn's default of 5 s, a busy host restarts workers that are still importing.
WORKER_HEALTHCHECK_TIMEOUT_SEC = 60

EmailArgument = Annotated[str, typer.Argument(parser=normalize_email, metavar="EMAIL")]

app = typer.Typer(
    help=__doc__, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Run the API."""
    # Checked here so that invalid settings fail once instead of in every worker.
    load_settings()
    uvicorn.run(
        "dozemark.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # Unlike httptools, h11 limits the size of request headers.
        http="h11",
        # The app applies the proxy headers itself.
        proxy_headers=False,
        ws_max_size=MAX_BODY_BYTES,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SEC,
    )


@app.command()
def grant_premium(
    email: EmailArgument,
    plan: PlanId = PlanId.ANNUAL,
    days: Annotated[
        int | None, typer.Option(min=1, max=MAX_GRANT_DAYS, show_default="one period of the plan")
    ] = None,
) -> None:
    """Give an account Premium, starting now."""

    async def run_grant(services: Services) -> None:
        user_id = await _get_user_id(services, email)
        await services.entitlements.grant_premium(user_id, plan, timedelta(days) if days else None)
        entitlement = await services.entitlements.get_entitlement(user_id)
        typer.echo(f"{email} has Premium until {entitlement.expires_at:%Y-%m-%d}.")

    _run_command(run_grant)


@app.command()
def revoke_premium(email: EmailArgument) -> None:
    """End an account's Premium now."""

    async def run_revocation(services: Services) -> None:
        await services.entitlements.revoke_premium(await _get_user_id(services, email))
        typer.echo(f"{email} no longer has Premium.")

    _run_command(run_revocation)


@app.command()
def sync_catalog(
    full: Annotated[
        bool, typer.Option("--full", help="Copy every book, not only new ones.")
    ] = False,
) -> None:
    """Copy LibriVox's catalog now, resuming an interrupted run."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dozemark").setLevel(logging.INFO)
    try:
        _run_command(lambda services: services.catalog_sync.run_sync(force_full=full))
    except ProviderError as error:
        raise SystemExit(f"The sync stopped and will resume on the next run: {error}") from None
    typer.echo("The catalog is up to date.")


def _run_command(job: Job) -> None:
    try:
        run_job(job)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        raise SystemExit(format_database_error(error)) from None


async def _get_user_id(services: Services, email: str) -> UUID:
    user_id = await services.accounts.find_user_id(email)
    if user_id is None:
        raise typer.BadParameter(f"No account has the address {email}.")
    return user_id
