from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import current_app, request
from flask_jwt_extended import jwt_required

from rosette.accounts.auth import get_user
from rosette.api import Blueprint
from rosette.billing import checkout
from rosette.billing.entitlements import PlanState, get_plan_state
from rosette.billing.plans import PlanId, list_plans
from rosette.billing.schemas import (
    BillingEventSchema,
    EntitlementSchema,
    PlanOfferSchema,
    PurchaseRequestSchema,
    PurchaseSchema,
)
from rosette.market.sales import has_sale_records

blueprint = Blueprint("billing", __name__, url_prefix="/billing")


def require_signature(view: Callable[..., Any]) -> Callable[..., Any]:
    @wraps(view)
    def verify_and_call() -> Any:
        checkout.verify_signature(request.get_data(), request.headers.get("X-Signature", ""))
        return view()

    return verify_and_call


@blueprint.route("/plans")
@jwt_required()
@blueprint.response(200, PlanOfferSchema)
def get_plans() -> dict[str, Any]:
    """Get the plans with their prices and trial lengths."""
    plan_state = get_plan_state(get_user())
    return {
        "plans": list_plans(),
        "is_trial_available": plan_state.is_trial_available,
        "is_checkout_available": bool(current_app.config["CHECKOUT_URL"]),
        "has_sale_records": has_sale_records(),
    }


@blueprint.route("/purchase", methods=["POST"])
@jwt_required()
@blueprint.arguments(PurchaseRequestSchema, as_kwargs=True)
@blueprint.response(200, PurchaseSchema)
def purchase_plan(plan_id: PlanId) -> checkout.Purchase:
    """Start the one free trial, or get the checkout address once it is used."""
    return checkout.purchase_plan(get_user(), plan_id)


@blueprint.route("/entitlement")
@jwt_required()
@blueprint.response(200, EntitlementSchema)
def get_entitlement() -> PlanState:
    """Get the entitlement. Restoring a purchase is fetching it again."""
    return get_plan_state(get_user())


@blueprint.route("/events", methods=["POST"])
@blueprint.doc(security=[{"eventSignature": []}])
@require_signature
@blueprint.arguments(BillingEventSchema, as_kwargs=True)
@blueprint.response(204)
def record_billing_event(reference: str, **event_values: Any) -> None:
    """Report a payment event from the operator's checkout. Idempotent, and in any order."""
    checkout.record_event(reference, event_values)
