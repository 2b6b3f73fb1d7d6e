from typing import Any

from flask_jwt_extended import jwt_required

from rosette.accounts import recovery, service
from rosette.accounts.auth import get_session, get_user, limit_per_user
from rosette.accounts.schemas import (
    AccountSchema,
    AccountUpdateSchema,
    RecoveryCodeRequestSchema,
    RecoveryResultSchema,
    RecoveryVerificationSchema,
    SessionRequestSchema,
    SessionSchema,
)
from rosette.api import Blueprint

blueprint = Blueprint("account", __name__)


@blueprint.route("/auth/session", methods=["POST"])
@blueprint.doc(security=[])
@blueprint.arguments(SessionRequestSchema, as_kwargs=True)
@blueprint.response(201, SessionSchema)
def create_session(device_secret: str) -> dict[str, Any]:
    """Sign in. An unknown device secret creates an account."""
    token, user = service.sign_in(device_secret)
    return {"token": token, "account": service.get_account(user)}


@blueprint.route("/auth/session", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def delete_session() -> None:
    """Sign out. The device secret stays valid."""
    service.sign_out(get_session())


@blueprint.route("/account")
@jwt_required()
@blueprint.response(200, AccountSchema)
def get_account() -> service.Account:
    """Get the account with its entitlement and today's usage."""
    return service.get_account(get_user())


@blueprint.route("/account", methods=["PATCH"])
@jwt_required()
@blueprint.arguments(AccountUpdateSchema, as_kwargs=True)
@blueprint.response(200, AccountSchema)
def update_account(display_currency: str) -> service.Account:
    """Change the display currency."""
    service.set_display_currency(get_user(), display_currency)
    return service.get_account(get_user())


@blueprint.route("/account", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account with all its sessions, notes and images."""
    service.delete_account(get_user())


@blueprint.route("/account/other-devices", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def revoke_other_devices() -> None:
    """Revoke the secrets and sessions of all other devices, such as a lost phone."""
    service.revoke_other_devices(get_session().credential)


@blueprint.route("/account/recovery-code", methods=["POST"])
@jwt_required()
@limit_per_user("CODE_RATE_LIMIT")
@blueprint.arguments(RecoveryCodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_recovery_code(email: str) -> None:
    """Mail a one-time code. The answer is the same for known and unknown addresses."""
    recovery.request_code(get_user(), email)


@blueprint.route("/account/recovery-email", methods=["PUT"])
@jwt_required()
@blueprint.arguments(RecoveryVerificationSchema, as_kwargs=True)
@blueprint.response(200, RecoveryResultSchema)
def verify_recovery_email(email: str, code: str) -> dict[str, Any]:
    """Set the recovery email. The account that had it is merged into this one."""
    outcome = recovery.verify_code(get_user(), email, code)
    return {"outcome": outcome, "account": service.get_account(get_user())}


@blueprint.route("/account/recovery-email", methods=["DELETE"])
@jwt_required()
@blueprint.response(204)
def remove_recovery_email() -> None:
    """Remove the recovery email."""
    recovery.remove_recovery_email(get_user())
