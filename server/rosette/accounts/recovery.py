"""The recovery email: linking it to an account, and restoring an album with it."""

import hashlib
import hmac
from collections.abc import Sequence
from enum import StrEnum

from flask import current_app
from kombu.exceptions import OperationalError
from sqlalchemy import delete, func, or_, select

from rosette.accounts.auth import lock_user
from rosette.accounts.codes import CODE_LIFETIME, MAX_ATTEMPT_COUNT, derive_code
from rosette.accounts.models import RecoveryChallenge, User
from rosette.accounts.service import merge_accounts
from rosette.accounts.tasks import send_recovery_code
from rosette.clock import get_now
from rosette.errors import ApiError, ErrorCode, FieldError
from rosette.extensions import db, limiter
from rosette.mailer import is_mail_configured


class RecoveryOutcome(StrEnum):
    LINKED = "linked"
    RESTORED = "restored"


def request_code(user: User, email: str) -> None:
    """Mail a code, in the same way whether or not an account has this address."""
    if not is_mail_configured():
        message = "MAIL_SERVER and MAIL_DEFAULT_SENDER are not set"
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
    email_digest = hashlib.sha256(email.encode()).hexdigest()
    with limiter.limit(current_app.config["CODE_RATE_LIMIT"], key_func=lambda: email_digest):
        lock_user(user)
        db.session.execute(delete(RecoveryChallenge).filter_by(user_id=user.id))
        challenge = RecoveryChallenge(user_id=user.id, email=email)
        db.session.add(challenge)
        db.session.commit()
    try:
        send_recovery_code.delay(challenge.id)
    except OperationalError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The task queue is unreachable") from error


def verify_code(user: User, email: str, code: str) -> RecoveryOutcome:
    """Make `email` the user's recovery email, merging in the account that had it before."""
    locked_users = _lock_both_accounts(user, email)
    _consume_challenge(user, email, code)
    previous_owner = next((other for other in locked_users if other.id != user.id), None)
    if previous_owner:
        merge_accounts(source=previous_owner, target=user)
    user.recovery_email = email
    db.session.commit()
    return RecoveryOutcome.RESTORED if previous_owner else RecoveryOutcome.LINKED


def remove_recovery_email(user: User) -> None:
    lock_user(user)
    user.recovery_email = None
    db.session.commit()


def _lock_both_accounts(user: User, email: str) -> Sequence[User]:
    """Lock the address too, since two accounts may claim it before any row has it."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    return db.session.scalars(
        select(User)
        .where(or_(User.id == user.id, User.recovery_email == email))
        .order_by(User.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).all()


def _consume_challenge(user: User, email: str, code: str) -> None:
    challenge = db.session.scalar(
        select(RecoveryChallenge).where(
            RecoveryChallenge.user_id == user.id,
            RecoveryChallenge.email == email,
            RecoveryChallenge.created_at > get_now() - CODE_LIFETIME,
            RecoveryChallenge.attempt_count < MAX_ATTEMPT_COUNT,
        )
    )
    if challenge is None:
        raise FieldError("code", "Expired or attempted too often.", ErrorCode.CODE_EXPIRED)
    if not hmac.compare_digest(code, derive_code(challenge)):
        challenge.attempt_count += 1
        db.session.commit()
        raise FieldError("code", "Does not match the mailed code.", ErrorCode.INVALID_CODE)
    db.session.delete(challenge)
