"""Routes that put the caller's account into a chosen state, for previews and end-to-end tests."""

from datetime import timedelta
from typing import Any

from flask_jwt_extended import jwt_required
from marshmallow import fields, validate
from sqlalchemy import delete, select

from dev.seeding import NoteSeed, seed_notes, seed_sales
from rosette.accounts.auth import get_user
from rosette.accounts.codes import derive_code
from rosette.accounts.models import RecoveryChallenge
from rosette.analysis.findings import MatchLevel
from rosette.analysis.report import Category
from rosette.api import Blueprint
from rosette.billing.entitlements import (
    EntitlementStatus,
    PlanState,
    add_entitlement,
    get_plan_state,
)
from rosette.billing.models import DailyUsage, Entitlement, EntitlementSource
from rosette.billing.plans import TRIAL_DAYS, PlanId, Tier
from rosette.billing.schemas import EntitlementSchema
from rosette.catalog import get_catalog
from rosette.catalog.entries import Grade
from rosette.clock import get_now, get_today
from rosette.errors import NotFoundError
from rosette.extensions import db
from rosette.market.pricing import Trend
from rosette.notes.request_schemas import require_catalog_type
from rosette.notes.tasks import refresh_all_stale_notes
from rosette.schemas import RequestSchema, create_enum_field

PAID_DAYS = {PlanId.MONTHLY: 30, PlanId.ANNUAL: 365}

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class PlanSchema(RequestSchema):
    tier = create_enum_field(Tier, required=True)
    status = create_enum_field(EntitlementStatus, load_default=EntitlementStatus.ACTIVE)


class UsageSchema(RequestSchema):
    scans_used = fields.Integer(required=True, validate=validate.Range(0, 1000))


class NoteSeedSchema(RequestSchema):
    catalog_type_id = fields.String(validate=require_catalog_type)
    category = create_enum_field(Category)
    count = fields.Integer(validate=validate.Range(1, 1000))
    value_low_usd = fields.Float()
    value_high_usd = fields.Float()
    serial = fields.String()
    year = fields.Integer()
    grade = create_enum_field(Grade)
    is_star = fields.Boolean()
    has_back = fields.Boolean()
    match_level = create_enum_field(MatchLevel)
    price_paid_usd = fields.Float()


class NoteSeedsSchema(RequestSchema):
    notes = fields.List(fields.Nested(NoteSeedSchema), required=True)


class SaleSeedSchema(RequestSchema):
    catalog_type_id = fields.String(required=True, validate=require_catalog_type)
    price_usd = fields.Float(load_default=120, validate=validate.Range(min=1))
    trend = create_enum_field(Trend, load_default=Trend.UP)


@blueprint.route("/plan", methods=["PUT"])
@jwt_required()
@blueprint.arguments(PlanSchema, as_kwargs=True)
@blueprint.response(200, EntitlementSchema)
def set_plan(tier: Tier, status: EntitlementStatus) -> PlanState:
    user = get_user()
    db.session.execute(delete(Entitlement).filter_by(user_id=user.id))
    user.has_used_trial = tier is not Tier.FREE
    if tier is not Tier.FREE:
        plan_id = PlanId(tier)
        source, days = {
            EntitlementStatus.TRIAL: (EntitlementSource.TRIAL, TRIAL_DAYS[plan_id]),
            EntitlementStatus.EXPIRED: (EntitlementSource.OPERATOR, -1),
        }.get(status, (EntitlementSource.OPERATOR, PAID_DAYS[plan_id]))
        add_entitlement(user, source, plan_id, get_now() + timedelta(days=days))
    db.session.commit()
    return get_plan_state(user)


@blueprint.route("/usage", methods=["PUT"])
@jwt_required()
@blueprint.arguments(UsageSchema, as_kwargs=True)
@blueprint.response(204)
def set_usage(scans_used: int) -> None:
    db.session.merge(DailyUsage(user_id=get_user().id, utc_date=get_today(), scans_used=scans_used))
    db.session.commit()


@blueprint.route("/recovery-code")
@jwt_required()
def get_recovery_code() -> dict[str, str]:
    challenge = db.session.scalar(select(RecoveryChallenge).filter_by(user_id=get_user().id))
    if challenge is None:
        raise NotFoundError("Recovery code of user", get_user().id)
    return {"code": derive_code(challenge)}


@blueprint.route("/notes", methods=["POST"])
@jwt_required()
@blueprint.arguments(NoteSeedsSchema, as_kwargs=True)
def add_sample_notes(notes: list[dict[str, Any]]) -> dict[str, list[str]]:
    seeded_notes = seed_notes(get_user(), [NoteSeed(**seed) for seed in notes])
    return {"noteIds": [note.id for note in seeded_notes]}


@blueprint.route("/sales", methods=["POST"])
@jwt_required()
@blueprint.arguments(SaleSeedSchema, as_kwargs=True)
@blueprint.response(204)
def add_sample_sales(catalog_type_id: str, price_usd: float, trend: Trend) -> None:
    seed_sales(get_catalog().types[catalog_type_id], price_usd, trend)
    refresh_all_stale_notes()
