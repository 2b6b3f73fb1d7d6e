"""Decides a user's plan from their entitlements."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from flask import current_app
from sqlalchemy import delete, select, update

from rosette.accounts.models import User
from rosette.billing.models import Entitlement, EntitlementSource
from rosette.billing.plans import DAILY_SCAN_LIMITS, PlanId, Tier
from rosette.clock import get_now
from rosette.extensions import db


class EntitlementStatus(StrEnum):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


@dataclass(frozen=True)
class PlanState:
    """The entitlement in effect now. `tier` is free once it has expired."""

    is_trial_available: bool
    tier: Tier = Tier.FREE
    status: EntitlementStatus = EntitlementStatus.NONE
    expires_at: datetime | None = None
    will_renew: bool = False
    manage_url: str | None = None

    @property
    def is_premium(self) -> bool:
        return self.tier is not Tier.FREE

    @property
    def daily_scan_limit(self) -> int:
        return DAILY_SCAN_LIMITS[self.tier]


def get_plan_state(user: User) -> PlanState:
    """The entitlement that expires last applies."""
    latest = db.session.scalar(
        select(Entitlement)
        .filter_by(user_id=user.id)
        .order_by(Entitlement.expires_at.desc().nulls_last())
        .limit(1)
    )
    is_trial_available = not user.has_used_trial
    if latest is None or latest.expires_at is None:
        return PlanState(is_trial_available)
    if latest.expires_at <= get_now():
        return PlanState(
            is_trial_available, status=EntitlementStatus.EXPIRED, expires_at=latest.expires_at
        )
    is_trial = latest.source is EntitlementSource.TRIAL
    is_subscription = latest.source is EntitlementSource.CHECKOUT
    return PlanState(
        is_trial_available=False,
        tier=Tier(latest.plan_id),
        status=EntitlementStatus.TRIAL if is_trial else EntitlementStatus.ACTIVE,
        expires_at=latest.expires_at,
        will_renew=latest.will_renew,
        manage_url=current_app.config["MANAGE_PLAN_URL"] if is_subscription else None,
    )


def has_premium(user: User) -> bool:
    return get_plan_state(user).is_premium


def add_entitlement(
    user: User, source: EntitlementSource, plan_id: PlanId, expires_at: datetime
) -> None:
    user.has_used_trial |= source is EntitlementSource.TRIAL
    db.session.add(
        Entitlement(user_id=user.id, source=source, plan_id=plan_id, expires_at=expires_at)
    )
    db.session.commit()


def delete_extra_trials(user: User) -> None:
    """Keep the trial that ends first, so that a merge of accounts grants no second one."""
    extra_trial_ids = (
        select(Entitlement.id)
        .filter_by(user_id=user.id, source=EntitlementSource.TRIAL)
        .order_by(Entitlement.expires_at)
        .offset(1)
    )
    db.session.execute(delete(Entitlement).where(Entitlement.id.in_(extra_trial_ids)))


def end_entitlements(user: User) -> None:
    now = get_now()
    db.session.execute(
        update(Entitlement)
        .where(Entitlement.user_id == user.id, Entitlement.expires_at > now)
        .values(expires_at=now, will_renew=False)
    )
    db.session.commit()
