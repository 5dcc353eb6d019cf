from fastapi import APIRouter

from dozemark.auth.dependencies import Caller, OptionalCaller
from dozemark.entitlement.schemas import Entitlement, Plan
from dozemark.errors import ErrorCode, describe_errors
from dozemark.services import AppServices

router = APIRouter(tags=["entitlement"], responses=describe_errors(ErrorCode.UNAUTHORIZED))


@router.get("/entitlement")
async def get_entitlement(caller: Caller, services: AppServices) -> Entitlement:
    """Returns the caller's Premium status. The `/entitlement/live` WebSocket pushes changes."""
    return await services.entitlements.get_entitlement(caller.user_id)


# In OpenAPI, an empty security requirement makes the token optional.
@router.get("/plans", openapi_extra={"security": [{}]})
async def list_plans(caller: OptionalCaller, services: AppServices) -> list[Plan]:
    """Lists the plans in display order. A caller without a token counts as a new customer."""
    return await services.entitlements.list_plans(caller.user_id if caller else None)
