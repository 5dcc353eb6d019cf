import pytest

from dozemark.entitlement.models import EntitlementRecord
from dozemark.entitlement.schemas import PlanId
from tests.support.rows import backdate_rows


async def get_trial_eligibility(client):
    return {plan["id"]: plan["trialEligible"] for plan in (await client.get("/plans")).json()}


async def test_new_account_has_no_premium(client):
    body = (await client.get("/entitlement")).json()
    assert (body["premium"], body["plan"], body["expiresAt"]) == (False, None, None)


@pytest.mark.parametrize(("age_days", "expected_plan"), [(30, "monthly"), (31, None)])
async def test_premium_lasts_one_period(client, services, user_id, age_days, expected_plan):
    await services.entitlements.grant_premium(user_id, PlanId.MONTHLY)
    await backdate_rows(services.database, EntitlementRecord.expires_at, days=age_days)
    body = (await client.get("/entitlement")).json()
    assert (body["premium"], body["plan"]) == (expected_plan is not None, expected_plan)


async def test_new_account_is_eligible_for_the_annual_trial(client):
    assert await get_trial_eligibility(client) == {"annual": True, "monthly": False}


async def test_plans_are_listed_without_sign_in(anonymous_client):
    assert await get_trial_eligibility(anonymous_client) == {"annual": True, "monthly": False}


async def test_former_subscriber_is_not_eligible_for_a_trial(client, services, user_id):
    await services.entitlements.grant_premium(user_id, PlanId.MONTHLY)
    await services.entitlements.revoke_premium(user_id)
    assert await get_trial_eligibility(client) == {"annual": False, "monthly": False}


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/entitlement", 405), ("/dev/purchase", 404)]
)
async def test_client_cannot_grant_itself_premium(client, path, expected_status):
    response = await client.post(path, json={"plan": "annual", "premium": True})
    assert response.status_code == expected_status
