from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from rosette.billing.checkout import PAYMENT_EVENT_TYPES, PurchaseOutcome
from rosette.billing.entitlements import EntitlementStatus
from rosette.billing.models import BillingEventType
from rosette.billing.plans import PlanId, Tier
from rosette.market.schemas import MoneySchema
from rosette.schemas import RequestSchema, ResponseSchema, create_enum_field, describe_field

PLAUSIBLE_TIMES = validate.Range(datetime(2000, 1, 1, tzinfo=UTC), datetime(2200, 1, 1, tzinfo=UTC))


class EntitlementSchema(ResponseSchema):
    tier = create_enum_field(
        Tier, metadata=describe_field("The tier in effect: `free` once expired.")
    )
    status = create_enum_field(EntitlementStatus)
    expires_at = fields.DateTime(allow_none=True)
    will_renew = fields.Boolean()
    is_premium = fields.Boolean()
    is_trial_available = fields.Boolean()
    manage_url = fields.String(
        allow_none=True,
        metadata=describe_field("Where a paid subscription is changed or canceled."),
    )


class UsageSchema(ResponseSchema):
    scans_used = fields.Integer()
    scans_left = fields.Integer()
    daily_limit = fields.Integer()
    resets_at = fields.DateTime()


class PlanSchema(ResponseSchema):
    id = create_enum_field(PlanId)
    price = fields.Nested(MoneySchema)
    trial_days = fields.Integer()
    daily_scan_limit = fields.Integer()


class PlanOfferSchema(ResponseSchema):
    plans = fields.List(fields.Nested(PlanSchema))
    is_trial_available = fields.Boolean()
    is_checkout_available = fields.Boolean()
    has_sale_records = fields.Boolean(
        metadata=describe_field("Promise sold prices only when true.")
    )


class PurchaseRequestSchema(RequestSchema):
    plan_id = create_enum_field(PlanId, required=True)


class PurchaseSchema(ResponseSchema):
    outcome = create_enum_field(PurchaseOutcome)
    checkout_url = fields.String(allow_none=True)
    entitlement = fields.Nested(EntitlementSchema)


class BillingEventSchema(RequestSchema):
    id = fields.String(required=True, validate=validate.Length(1, 200))
    type = create_enum_field(BillingEventType, required=True)
    reference = fields.String(
        required=True, metadata=describe_field("The `reference` parameter of the checkout address.")
    )
    occurred_at = fields.AwareDateTime(required=True, validate=PLAUSIBLE_TIMES)
    plan_id = create_enum_field(PlanId, metadata=describe_field("The plan that was paid for."))
    expires_at = fields.AwareDateTime(
        validate=PLAUSIBLE_TIMES, metadata=describe_field("The end of the paid period.")
    )

    @validates_schema
    def require_paid_period(self, data: dict[str, Any], **_options: Any) -> None:
        if data["type"] in PAYMENT_EVENT_TYPES and not {"plan_id", "expires_at"} <= data.keys():
            raise ValidationError(f"{data['type']} requires planId and expiresAt.", "type")
