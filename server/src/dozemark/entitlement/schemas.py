from datetime import datetime
from enum import StrEnum, auto
from typing import Literal

from dozemark.schemas import ApiModel


class PlanId(StrEnum):
    MONTHLY = auto()
    ANNUAL = auto()


class Plan(ApiModel):
    id: PlanId
    price_cents: int
    """The price of one period, in hundredths of `currency`."""
    currency: str
    """An ISO 4217 code."""
    period_months: int
    trial_days: int
    """0 for a plan without a free trial."""
    trial_eligible: bool = False
    """Whether the plan has a trial and the caller has never had Premium."""


class Entitlement(ApiModel):
    premium: bool
    plan: PlanId | None = None
    """Null unless `premium` is true."""
    expires_at: datetime | None = None
    """Null unless `premium` is true."""
    checked_at: datetime


class AuthenticateMessage(ApiModel):
    """The client's first and only message on the `/entitlement/live` WebSocket."""

    type: Literal["authenticate"]
    token: str


class EntitlementMessage(ApiModel):
    """Sent on the `/entitlement/live` WebSocket after authentication and after each change."""

    type: Literal["entitlement"] = "entitlement"
    entitlement: Entitlement
