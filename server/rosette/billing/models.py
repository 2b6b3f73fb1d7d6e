from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rosette.billing.plans import PlanId
from rosette.database import Base, GeneratedId, OwnerId, Timestamp


class EntitlementSource(StrEnum):
    TRIAL = "trial"
    CHECKOUT = "checkout"
    OPERATOR = "operator"


class BillingEventType(StrEnum):
    ACTIVATED = "activated"
    RENEWED = "renewed"
    CANCELED = "canceled"
    REFUNDED = "refunded"


class Entitlement(Base):
    """One trial, subscription or grant. `expires_at` is null until a checkout is paid."""

    __tablename__ = "entitlements"

    id: Mapped[GeneratedId]
    user_id: Mapped[OwnerId]
    source: Mapped[EntitlementSource]
    plan_id: Mapped[PlanId]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)


class BillingEvent(Base):
    """An event from the operator's checkout. `id` is theirs, and makes delivery idempotent."""

    __tablename__ = "billing_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    entitlement_id: Mapped[str] = mapped_column(
        ForeignKey(Entitlement.id, ondelete="CASCADE"), index=True
    )
    type: Mapped[BillingEventType]
    occurred_at: Mapped[datetime]
    plan_id: Mapped[PlanId | None]
    expires_at: Mapped[datetime | None]
    received_at: Mapped[Timestamp]


class DailyUsage(Base):
    __tablename__ = "daily_usage"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    utc_date: Mapped[date] = mapped_column(primary_key=True)
    scans_used: Mapped[int]
