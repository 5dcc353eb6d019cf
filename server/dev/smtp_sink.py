"""An SMTP server on a free loopback port that keeps messages instead of delivering them."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from dozemark.auth.schemas import CODE_LENGTH
from dozemark.schemas import ApiModel


class EmailedCode(ApiModel):
    email: str
    code: str


class SmtpSink:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[EmailMessage] = []

    def find_latest_code(self, email: str | None = None) -> EmailedCode | None:
        codes = map(_extract_code, reversed(self.messages))
        return next((code for code in codes if email in {None, code.email}), None)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        emailed = _extract_code(message)
        print(f"Sign-in code for {emailed.email}: {emailed.code}", flush=True)
        return "250 OK"


@asynccontextmanager
async def run_smtp_sink() -> AsyncIterator[SmtpSink]:
    sink = SmtpSink()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        sink.port = server.sockets[0].getsockname()[1]
        yield sink


def _extract_code(message: EmailMessage) -> EmailedCode:
    (code,) = re.findall(rf"\d{{{CODE_LENGTH}}}", message["Subject"])
    return EmailedCode(email=str(message["To"]), code=code)
