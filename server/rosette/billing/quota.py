"""The daily scan allowance. The caller commits."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import literal, select, update
from sqlalchemy.dialects.postgresql import insert

from rosette.accounts.models import User
from rosette.billing.entitlements import PlanState, get_plan_state
from rosette.billing.models import DailyUsage
from rosette.clock import get_today
from rosette.errors import ApiError, ErrorCode
from rosette.extensions import db

PRIMARY_KEY = (DailyUsage.user_id, DailyUsage.utc_date)


@dataclass(frozen=True)
class Usage:
    scans_used: int
    daily_limit: int
    resets_at: datetime

    @property
    def scans_left(self) -> int:
        return max(0, self.daily_limit - self.scans_used)


def get_usage(user: User, plan_state: PlanState) -> Usage:
    today = get_today()
    query = select(DailyUsage.scans_used).filter_by(user_id=user.id, utc_date=today)
    return Usage(db.session.scalar(query) or 0, plan_state.daily_scan_limit, _get_reset_time(today))


def require_remaining_scan(user: User) -> None:
    """Refuse early, before an upload is decoded and stored. Only `charge_scan` is atomic."""
    usage = get_usage(user, get_plan_state(user))
    if usage.scans_left == 0:
        raise _create_quota_error(usage.daily_limit, usage.resets_at)


def charge_scan(user: User) -> date:
    """Count one scan and return the UTC date that it was charged to."""
    today = get_today()
    daily_limit = get_plan_state(user).daily_scan_limit
    scans_used = db.session.scalar(
        insert(DailyUsage)
        .values(user_id=user.id, utc_date=today, scans_used=1)
        .on_conflict_do_update(
            index_elements=PRIMARY_KEY,
            set_={"scans_used": DailyUsage.scans_used + 1},
            where=DailyUsage.scans_used < daily_limit,
        )
        .returning(DailyUsage.scans_used)
    )
    if scans_used is None:
        raise _create_quota_error(daily_limit, _get_reset_time(today))
    return today


def refund_scan(user_id: str, charged_on: date) -> None:
    db.session.execute(
        update(DailyUsage)
        .filter_by(user_id=user_id, utc_date=charged_on)
        .values(scans_used=DailyUsage.scans_used - 1)
    )


def merge_usage(source: User, target: User) -> None:
    """Add up every date, since a pending scan may still be refunded to an earlier one."""
    source_rows = select(literal(target.id), DailyUsage.utc_date, DailyUsage.scans_used).where(
        DailyUsage.user_id == source.id
    )
    statement = insert(DailyUsage).from_select(["user_id", "utc_date", "scans_used"], source_rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=PRIMARY_KEY,
            set_={"scans_used": DailyUsage.scans_used + statement.excluded.scans_used},
        )
    )


def _get_reset_time(utc_date: date) -> datetime:
    return datetime.combine(utc_date + timedelta(days=1), time.min, UTC)


def _create_quota_error(daily_limit: int, resets_at: datetime) -> ApiError:
    message = f"The daily limit of {daily_limit} scans is spent"
    return ApiError(ErrorCode.QUOTA_EXCEEDED, message, retry_at=resets_at)
