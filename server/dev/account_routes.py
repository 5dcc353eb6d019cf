"""Routes that stand in for a mailbox and a store, and that force expiry."""

from fastapi import APIRouter, Request, status
from sqlalchemy import delete

from dev.smtp_sink import EmailedCode, SmtpSink
from dozemark.auth.dependencies import Caller
from dozemark.auth.models import UserSession
from dozemark.auth.schemas import CodeRequest, EmailAddress, Session
from dozemark.entitlement.schemas import Entitlement, PlanId
from dozemark.errors import ApiError, ErrorCode
from dozemark.schemas import ApiModel
from dozemark.services import AppServices
from dozemark.user_changes import notify_user_change

router = APIRouter(prefix="/dev", tags=["development"])


class PurchaseRequest(ApiModel):
    plan: PlanId


@router.get("/code")
async def get_latest_code(request: Request, email: EmailAddress | None = None) -> EmailedCode:
    """Returns the latest code sent to `email`, or to any address."""
    sink: SmtpSink = request.app.state.smtp_sink
    code = sink.find_latest_code(email)
    if code is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No code has been sent.")
    return code


@router.post("/sign-in")
async def sign_in_without_code(body: CodeRequest, services: AppServices) -> Session:
    return await services.accounts.create_session(body.email)


@router.post("/purchase")
async def report_purchase(
    body: PurchaseRequest, caller: Caller, services: AppServices
) -> Entitlement:
    await services.entitlements.grant_premium(caller.user_id, body.plan)
    return await services.entitlements.get_entitlement(caller.user_id)


@router.post("/expire-premium")
async def expire_premium(caller: Caller, services: AppServices) -> Entitlement:
    await services.entitlements.revoke_premium(caller.user_id)
    return await services.entitlements.get_entitlement(caller.user_id)


@router.post("/expire-tokens", status_code=status.HTTP_204_NO_CONTENT)
async def expire_tokens(caller: Caller, services: AppServices) -> None:
    """Invalidates every token of the caller's account."""
    async with services.database.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.user_id == caller.user_id))
        await notify_user_change(session, caller.user_id)
