"""Bearer token authentication."""

from typing import Any

from flask import Response, current_app
from flask_jwt_extended import get_current_user
from sqlalchemy import select

from rosette.accounts.models import Session, User
from rosette.error_handlers import render_error
from rosette.errors import ApiError, ErrorCode
from rosette.extensions import db, jwt, limiter


@jwt.user_lookup_loader
def find_session(_header: dict[str, Any], claims: dict[str, Any]) -> Session | None:
    session = db.session.get(Session, claims["sub"])
    # Return the connection to the pool: a phone may take minutes to send the request's body.
    db.session.commit()
    return session


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def reject_token(*_details: object) -> Response:
    message = "The bearer token is missing, invalid, expired or revoked"
    return render_error(ApiError(ErrorCode.UNAUTHORIZED, message))


def get_session() -> Session:
    session: Session = get_current_user()
    return session


def get_user() -> User:
    return get_session().credential.user


def lock_user(user: User) -> None:
    """Serialize the writes to one account until the transaction ends.

    A transaction takes this lock before any other, so it cannot deadlock with a merge or a
    deletion, and it learns of either here and not from a foreign key violation.
    """
    query = select(User).filter_by(id=user.id).with_for_update()
    if db.session.scalar(query.execution_options(populate_existing=True)) is None:
        raise ApiError(ErrorCode.CONFLICT, "The account was deleted or merged during the request")


def limit_per_user(setting_name: str) -> Any:
    """Return a decorator; the routes that name the same setting share one allowance."""
    return limiter.shared_limit(
        lambda: current_app.config[setting_name], scope=setting_name, key_func=lambda: get_user().id
    )
