"""Sign-in, sign-out and the life cycle of an account."""

import hashlib
from dataclasses import dataclass
from datetime import datetime

from flask import current_app
from flask_jwt_extended import create_access_token
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import IntegrityError

from rosette.accounts.auth import lock_user
from rosette.accounts.models import DEFAULT_CURRENCY, DeviceCredential, Session, User
from rosette.billing import quota
from rosette.billing.entitlements import PlanState, delete_extra_trials, get_plan_state
from rosette.billing.models import Entitlement
from rosette.extensions import db, limiter
from rosette.images.tasks import purge_images
from rosette.notes.models import Note
from rosette.scans.models import Scan
from rosette.task_queue import enqueue_task


@dataclass(frozen=True)
class Account:
    id: str
    display_currency: str
    recovery_email: str | None
    created_at: datetime
    device_count: int
    entitlement: PlanState
    usage: quota.Usage


def get_account(user: User) -> Account:
    plan_state = get_plan_state(user)
    device_count = select(func.count()).where(DeviceCredential.user_id == user.id)
    return Account(
        id=user.id,
        display_currency=user.display_currency,
        recovery_email=user.recovery_email,
        created_at=user.created_at,
        device_count=db.session.scalars(device_count).one(),
        entitlement=plan_state,
        usage=quota.get_usage(user, plan_state),
    )


def sign_in(device_secret: str) -> tuple[str, User]:
    """Return a new session token and its user. An unknown secret creates an account."""
    auth_subject = hashlib.sha256(device_secret.encode()).hexdigest()
    credential = db.session.get(DeviceCredential, auth_subject) or _register_device(auth_subject)
    session = Session(credential=credential)
    db.session.add(session)
    db.session.commit()
    return create_access_token(identity=session.id), credential.user


def _register_device(auth_subject: str) -> DeviceCredential:
    with limiter.limit(current_app.config["ACCOUNT_RATE_LIMIT"]):
        db.session.add(DeviceCredential(auth_subject=auth_subject, user=User()))
    try:
        db.session.commit()
    except IntegrityError:  # A parallel request registered the same secret.
        db.session.rollback()
    return db.session.get_one(DeviceCredential, auth_subject)


def sign_out(session: Session) -> None:
    db.session.execute(delete(Session).filter_by(id=session.id))
    db.session.commit()


def revoke_other_devices(credential: DeviceCredential) -> None:
    db.session.execute(
        delete(DeviceCredential).where(
            DeviceCredential.user_id == credential.user_id,
            DeviceCredential.auth_subject != credential.auth_subject,
        )
    )
    db.session.commit()


def set_display_currency(user: User, currency_code: str) -> None:
    lock_user(user)
    user.display_currency = currency_code
    db.session.commit()


def delete_account(user: User) -> None:
    """Foreign keys delete every row of the user and detach their images."""
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.commit()
    enqueue_task(purge_images)


def merge_accounts(source: User, target: User) -> None:
    """Move everything of `source` to `target` and delete `source`. Both must be locked."""
    for model in (DeviceCredential, Entitlement, Scan, Note):
        db.session.execute(update(model).filter_by(user_id=source.id).values(user_id=target.id))
    delete_extra_trials(target)
    quota.merge_usage(source, target)
    target.has_used_trial |= source.has_used_trial
    target.created_at = min(target.created_at, source.created_at)
    if target.display_currency == DEFAULT_CURRENCY:
        target.display_currency = source.display_currency
    db.session.execute(delete(User).filter_by(id=source.id))
