import pytest

from tests.support.constants import EMAIL


@pytest.fixture
def request_code(anonymous_client, smtp_sink):
    async def post_email(email=EMAIL):
        (await anonymous_client.post("/auth/code", json={"email": email})).raise_for_status()
        return smtp_sink.find_latest_code().code

    return post_email


@pytest.fixture
def verify_code(anonymous_client):
    async def post_code(code, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return post_code
