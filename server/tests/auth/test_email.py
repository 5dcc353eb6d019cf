import pytest

from tests.support.api import get_error
from tests.support.constants import EMAIL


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


@pytest.mark.parametrize(
    ("smtp_reply", "expected_error"),
    [
        ("550 5.1.1 User unknown", (422, "invalid_email")),
        ("550 5.1.2 Domain not found", (422, "invalid_email")),
        ("554 5.7.1 Relay access denied", (503, "email_unavailable")),
        ("450 4.2.0 Greylisted", (503, "email_unavailable")),
    ],
)
async def test_refused_recipient_is_invalid_only_when_it_does_not_exist(
    anonymous_client, smtp_sink, smtp_reply, expected_error
):
    async def refuse_recipient(server, session, envelope, address, options):
        return smtp_reply

    smtp_sink.handle_RCPT = refuse_recipient
    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})
    assert get_error(response) == expected_error
