"""Purchases, and the signed events by which the operator's checkout reports payments."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any
from urllib.parse import urlencode, urlsplit

from flask import current_app
from itsdangerous import BadSignature, Signer
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rosette.accounts.auth import lock_user
from rosette.accounts.models import User
from rosette.billing.entitlements import PlanState, add_entitlement, get_plan_state
from rosette.billing.models import BillingEvent, BillingEventType, Entitlement, EntitlementSource
from rosette.billing.plans import TRIAL_DAYS, PlanId
from rosette.clock import get_now
from rosette.errors import ApiError, ErrorCode, FieldError, NotFoundError
from rosette.extensions import db

PAYMENT_EVENT_TYPES = (BillingEventType.ACTIVATED, BillingEventType.RENEWED)


class PurchaseOutcome(StrEnum):
    TRIAL_STARTED = "trial_started"
    CHECKOUT_REQUIRED = "checkout_required"


@dataclass(frozen=True)
class Purchase:
    outcome: PurchaseOutcome
    entitlement: PlanState
    checkout_url: str | None = None


def purchase_plan(user: User, plan_id: PlanId) -> Purchase:
    """Start the account's one trial, or return the address at which to pay."""
    lock_user(user)
    plan_state = get_plan_state(user)
    if plan_state.is_trial_available:
        expires_at = get_now() + timedelta(days=TRIAL_DAYS[plan_id])
        add_entitlement(user, EntitlementSource.TRIAL, plan_id, expires_at)
        return Purchase(PurchaseOutcome.TRIAL_STARTED, get_plan_state(user))
    checkout_url = _create_checkout_url(user, plan_id)
    return Purchase(PurchaseOutcome.CHECKOUT_REQUIRED, plan_state, checkout_url)


def _create_checkout_url(user: User, plan_id: PlanId) -> str:
    if not current_app.config["CHECKOUT_URL"]:
        raise ApiError(ErrorCode.CHECKOUT_UNAVAILABLE, "CHECKOUT_URL is not set")
    entitlement = _find_open_subscription(user) or Entitlement(
        user_id=user.id, source=EntitlementSource.CHECKOUT, plan_id=plan_id
    )
    db.session.add(entitlement)
    db.session.commit()

    reference = _get_signer().sign(entitlement.id).decode()
    url = urlsplit(current_app.config["CHECKOUT_URL"])
    parameters = urlencode({"plan": plan_id, "reference": reference})
    return str(url._replace(query="&".join(filter(None, (url.query, parameters)))).geturl())


def _find_open_subscription(user: User) -> Entitlement | None:
    """Return a renewing or still unpaid one, so that a change of plan starts no second one."""
    return db.session.scalar(
        select(Entitlement)
        .filter_by(user_id=user.id, source=EntitlementSource.CHECKOUT)
        .where(Entitlement.will_renew | Entitlement.expires_at.is_(None))
        .order_by(Entitlement.expires_at.desc().nulls_last())
        .limit(1)
    )


def verify_signature(body: bytes, signature: str) -> None:
    secret = current_app.config["BILLING_EVENT_SECRET"]
    if not secret or not hmac.compare_digest(
        signature.encode(), hmac.digest(secret.encode(), body, "sha256").hex().encode()
    ):
        message = "X-Signature is not the HMAC-SHA256 of the body under BILLING_EVENT_SECRET"
        raise ApiError(ErrorCode.UNAUTHORIZED, message)


def record_event(reference: str, event_values: dict[str, Any]) -> None:
    """Store the event once, then replay all events so that their arrival order is irrelevant."""
    try:
        entitlement_id = _get_signer().unsign(reference).decode()
    except BadSignature:
        raise FieldError("reference", "Was not issued by this server.") from None
    entitlement = db.session.get(Entitlement, entitlement_id, with_for_update=True)
    if entitlement is None:
        raise NotFoundError("Account for reference", reference)
    db.session.execute(
        insert(BillingEvent)
        .values(entitlement_id=entitlement_id, **event_values)
        .on_conflict_do_nothing()
    )
    events = db.session.scalars(select(BillingEvent).filter_by(entitlement_id=entitlement_id))
    entitlement.expires_at = None
    event_order = list(BillingEventType)
    for event in sorted(events, key=lambda e: (e.occurred_at, event_order.index(e.type), e.id)):
        _apply_event(entitlement, event)
    db.session.commit()


def _apply_event(entitlement: Entitlement, event: BillingEvent) -> None:
    entitlement.will_renew = event.type in PAYMENT_EVENT_TYPES
    if event.type in PAYMENT_EVENT_TYPES:
        entitlement.plan_id = event.plan_id or entitlement.plan_id
        entitlement.expires_at = event.expires_at
    elif event.type is BillingEventType.REFUNDED and entitlement.expires_at:
        entitlement.expires_at = min(entitlement.expires_at, event.occurred_at)


def _get_signer() -> Signer:
    return Signer(current_app.config["SECRET_KEY"], salt="checkout-reference")
