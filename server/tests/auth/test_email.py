import pytest

from tests.support.helpers import EMAIL, get_error


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_email_shows_the_code_and_its_lifetime(smtp_sink, request_code, subtype):
    code = await request_code()
    body = smtp_sink.messages[0].get_body([subtype]).get_content()
    assert code in body
    assert "10 minutes" in body


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_code_is_not_sent_to_a_server_without_tls(create_client, smtp_sink, security):
    client = await create_client(smtp_security=security)
    response = await client.post("/auth/code", json={"email": EMAIL})
    assert get_error(response) == (503, "email_unavailable")
    assert smtp_sink.messages == []


async def test_smtp_outage_keeps_the_previous_code(
    create_client, closed_port, request_code, verify_code
):
    code = await request_code()
    client = await create_client(smtp_port=closed_port)
    response = await client.post("/auth/code", json={"email": EMAIL})
    assert get_error(response) == (503, "email_unavailable")
    assert (await verify_code(code)).status_code == 200


async def test_smtp_outage_does_not_count_toward_the_address_limit(
    create_client, closed_port, request_code
):
    client = await create_client(smtp_port=closed_port)
    for _ in range(6):
        await client.post("/auth/code", json={"email": EMAIL})
    assert await request_code()
