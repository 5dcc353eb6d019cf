from fastapi import APIRouter, status

from dozemark.auth.codes import CODE_LIFETIME
from dozemark.auth.dependencies import Caller
from dozemark.auth.schemas import CodeRequest, CodeResponse, Session, VerifyRequest
from dozemark.client_id import ClientId
from dozemark.errors import ErrorCode, describe_errors
from dozemark.services import AppServices

RESEND_DELAY_SEC = 30
SIGN_IN_ERRORS = (ErrorCode.INVALID_EMAIL, ErrorCode.BODY_TOO_LARGE, ErrorCode.RATE_LIMITED)

router = APIRouter(tags=["auth"])


@router.post("/auth/code", responses=describe_errors(*SIGN_IN_ERRORS, ErrorCode.EMAIL_UNAVAILABLE))
async def request_code(
    body: CodeRequest, client_id: ClientId, services: AppServices
) -> CodeResponse:
    """Emails a sign-in code, which replaces any earlier code for the address."""
    await services.sign_in_codes.send_code(body.email, client_id)
    return CodeResponse(
        expires_in_sec=int(CODE_LIFETIME.total_seconds()), resend_after_sec=RESEND_DELAY_SEC
    )


@router.post(
    "/auth/verify",
    responses=describe_errors(
        *SIGN_IN_ERRORS, ErrorCode.WRONG_CODE, ErrorCode.EXPIRED_CODE, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
async def verify_code(body: VerifyRequest, client_id: ClientId, services: AppServices) -> Session:
    """Exchanges a code for a bearer token. The first sign-in creates the account."""
    await services.sign_in_codes.consume_code(body.email, body.code, client_id)
    return await services.accounts.create_session(body.email)


@router.post(
    "/auth/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def sign_out(caller: Caller, services: AppServices) -> None:
    """Revokes this token. Other devices stay signed in."""
    await services.accounts.revoke_session(caller)


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)
async def delete_account(caller: Caller, services: AppServices) -> None:
    """Deletes the account with its entitlement, and revokes all of its tokens."""
    await services.accounts.delete_account(caller.user_id)
