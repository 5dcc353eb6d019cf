import pytest

from dev.background_server import serve_in_background
from dev.providers import handle_provider_request
from dev.settings import UNREACHABLE_RATE_LIMIT
from tests.support.processes import run_module

CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# These revoke the token, which would hide every other operation behind a 401.
REVOKING_OPERATIONS = "signOut|deleteAccount"


@pytest.mark.parametrize("selection", ["exclude", "include"])
async def test_generated_requests_get_documented_responses(
    start_app, services, token, librivox, archive, selection
):
    librivox.handler = archive.handler = handle_provider_request
    await services.catalog_sync.run_sync()
    app = await start_app(
        codes_per_client_per_hour=UNREACHABLE_RATE_LIMIT,
        verifications_per_client_per_hour=UNREACHABLE_RATE_LIMIT,
    )
    async with (
        serve_in_background(app) as origin,
        run_module(
            "schemathesis.cli",
            "run",
            f"{origin}/openapi.json",
            f"--header=Authorization: Bearer {token}",
            f"--checks={','.join(CHECKS)}",
            f"--{selection}-operation-id-regex={REVOKING_OPERATIONS}",
            "--max-examples=25",
            "--generation-deterministic",
            "--suppress-health-check=too_slow",
        ) as schemathesis,
    ):
        output, _ = await schemathesis.communicate()
    assert schemathesis.returncode == 0, output.decode()
