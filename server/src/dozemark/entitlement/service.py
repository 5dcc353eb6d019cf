from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Row, bindparam, select, update

from dozemark.database import Database, upsert_rows
from dozemark.entitlement.models import EntitlementRecord
from dozemark.entitlement.plans import PERIOD_BY_PLAN, PLANS
from dozemark.entitlement.schemas import Entitlement, Plan, PlanId
from dozemark.user_changes import notify_user_change

SELECT_RECORD = select(EntitlementRecord.plan, EntitlementRecord.expires_at).where(
    EntitlementRecord.user_id == bindparam("user_id")
)


class EntitlementService:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def get_entitlement(self, user_id: UUID) -> Entitlement:
        record = await self._find_record(user_id)
        now = datetime.now(UTC)
        if record is None or record.expires_at <= now:
            return Entitlement(premium=False, checked_at=now)
        return Entitlement(
            premium=True,
            plan=PlanId(record.plan),
            expires_at=record.expires_at.astimezone(UTC),
            checked_at=now,
        )

    async def list_plans(self, user_id: UUID | None) -> list[Plan]:
        is_new_customer = user_id is None or await self._find_record(user_id) is None
        return [
            plan.model_copy(update={"trial_eligible": is_new_customer and plan.trial_days > 0})
            for plan in PLANS
        ]

    async def grant_premium(
        self, user_id: UUID, plan: PlanId, duration: timedelta | None = None
    ) -> None:
        """Set Premium to end `duration` from now; the default is one period of `plan`."""
        row = {
            "user_id": user_id,
            "plan": plan,
            "expires_at": datetime.now(UTC) + (duration or PERIOD_BY_PLAN[plan]),
        }
        async with self._database.begin() as session:
            await upsert_rows(session, EntitlementRecord, [row])
            await notify_user_change(session, user_id)

    async def revoke_premium(self, user_id: UUID) -> None:
        async with self._database.begin() as session:
            await session.execute(
                update(EntitlementRecord)
                .where(EntitlementRecord.user_id == user_id)
                .values(expires_at=datetime.now(UTC))
            )
            await notify_user_change(session, user_id)

    async def _find_record(self, user_id: UUID) -> Row[str, datetime] | None:
        return (await self._database.execute(SELECT_RECORD, {"user_id": user_id})).first()
