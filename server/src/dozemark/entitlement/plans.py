from datetime import timedelta

from dozemark.entitlement.schemas import Plan, PlanId

PLANS = (
    Plan(id=PlanId.ANNUAL, price_cents=1999, currency="USD", period_months=12, trial_days=7),
    Plan(id=PlanId.MONTHLY, price_cents=299, currency="USD", period_months=1, trial_days=0),
)

PERIOD_BY_PLAN = {PlanId.ANNUAL: timedelta(days=365), PlanId.MONTHLY: timedelta(days=31)}
