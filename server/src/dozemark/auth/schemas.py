from datetime import datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from dozemark.schemas import ApiModel

CODE_LENGTH = 6
MAX_EMAIL_INPUT_LENGTH = 320


def normalize_email(address: str) -> str:
    """Return `address` in lowercase ASCII, or raise `ValueError` when it is malformed."""
    parsed = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    if "=?" in parsed.local_part:
        # Mail libraries decode an RFC 2047 encoded word, which would change the recipient.
        raise ValueError("The part before the @-sign must not contain '=?'.")
    return f"{parsed.local_part}@{parsed.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_INPUT_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeResponse(ApiModel):
    expires_in_sec: int
    resend_after_sec: int
    """How long a client should wait before it offers to send another code."""


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{CODE_LENGTH}}}$")
    ]


class Session(ApiModel):
    token: str
    """Send it as `Authorization: Bearer <token>`."""
    expires_at: datetime
    email: str
    """The account's normalized address."""
