from fastapi import APIRouter

from dozemark.auth.dependencies import CurrentSession, OptionalSession
from dozemark.entitlement.schemas import Entitlement, Plan
from dozemark.errors import ErrorCode, describe_errors
from dozemark.services import AppServices

router = APIRouter(tags=["entitlement"], responses=describe_errors(ErrorCode.UNAUTHORIZED))


@router.get("/entitlement")
async def get_entitlement(session: CurrentSession, services: AppServices) -> Entitlement:
    """Returns the caller's Premium status. The `/entitlement/live` WebSocket pushes changes."""
    return await services.entitlements.get_entitlement(session.user_id)


# In OpenAPI, an empty security requirement makes the token optional.
@router.get("/plans", openapi_extra={"security": [{}]})
async def list_plans(session: OptionalSession, services: AppServices) -> list[Plan]:
    """Lists the plans in display order. A caller without a token counts as a new customer."""
    return await services.entitlements.list_plans(session.user_id if session else None)
