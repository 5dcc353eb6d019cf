import logging
import re
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from importlib.resources import files
from string import Template

import aiosmtplib

from dozemark.errors import ApiError, ErrorCode
from dozemark.settings import Settings

SMTP_TIMEOUT_SEC = 10
# The enhanced status codes for a bad destination mailbox, domain or syntax (RFC 3463, RFC 7505).
UNKNOWN_RECIPIENT_STATUS = re.compile(r"5\.1\.(1|2|3|10)\b")

TEMPLATE_DIRECTORY = files("dozemark.auth") / "templates"
TEXT_TEMPLATE = Template((TEMPLATE_DIRECTORY / "sign_in_code.txt").read_text("utf-8"))
HTML_TEMPLATE = Template((TEMPLATE_DIRECTORY / "sign_in_code.html").read_text("utf-8"))

logger = logging.getLogger(__name__)


async def send_code_email(
    settings: Settings, recipient: str, code: str, lifetime: timedelta
) -> None:
    try:
        await aiosmtplib.send(
            _build_message(str(settings.smtp_sender), recipient, code, lifetime),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SEC,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        if _is_unknown_recipient(error):
            raise ApiError(ErrorCode.INVALID_EMAIL, "The address cannot receive email.") from error
        # An SMTP reply can quote the recipient or the subject, so only its type is logged.
        logger.error(
            "SMTP delivery through %s failed: %s", settings.smtp_host, type(error).__name__
        )
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE, "The email could not be sent.") from error


def _is_unknown_recipient(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and any(
        UNKNOWN_RECIPIENT_STATUS.match(refusal.message) for refusal in error.recipients
    )


def _build_message(sender: str, recipient: str, code: str, lifetime: timedelta) -> EmailMessage:
    values = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Dozemark sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(TEXT_TEMPLATE.substitute(values))
    message.add_alternative(HTML_TEMPLATE.substitute(values), subtype="html")
    return message
