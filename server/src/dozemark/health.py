from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dozemark.errors import describe_errors
from dozemark.schemas import ApiModel
from dozemark.services import AppServices

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors())
async def get_health(services: AppServices) -> Health:
    """Succeeds when this process can query the database."""
    await services.database.execute(select(1))
    return Health()
