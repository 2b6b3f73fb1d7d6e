"""The plans on offer."""

from dataclasses import dataclass
from enum import StrEnum

from flask import current_app


class PlanId(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


class Tier(StrEnum):
    FREE = "free"
    MONTHLY = "monthly"
    ANNUAL = "annual"


DAILY_SCAN_LIMITS = {Tier.FREE: 3, Tier.MONTHLY: 30, Tier.ANNUAL: 200}
TRIAL_DAYS = {PlanId.MONTHLY: 3, PlanId.ANNUAL: 7}


@dataclass(frozen=True)
class Plan:
    id: PlanId
    price: dict[str, float | str]
    trial_days: int
    daily_scan_limit: int


def list_plans() -> list[Plan]:
    config = current_app.config
    prices = {PlanId.ANNUAL: config["ANNUAL_PRICE"], PlanId.MONTHLY: config["MONTHLY_PRICE"]}
    return [
        Plan(
            id=plan_id,
            price={"amount": amount, "currency": config["PLAN_CURRENCY"]},
            trial_days=TRIAL_DAYS[plan_id],
            daily_scan_limit=DAILY_SCAN_LIMITS[Tier(plan_id)],
        )
        for plan_id, amount in prices.items()
    ]
