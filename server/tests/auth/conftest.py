import pytest

from tests.support.helpers import EMAIL


@pytest.fixture
def request_code(anonymous_client, smtp_sink):
    async def request(email=EMAIL):
        (await anonymous_client.post("/auth/code", json={"email": email})).raise_for_status()
        return smtp_sink.find_latest_code().code

    return request


@pytest.fixture
def verify_code(anonymous_client):
    async def verify(code, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return verify
