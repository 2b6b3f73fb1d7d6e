"""Turns every failure into the one JSON error shape."""

import logging
import math
from datetime import UTC, datetime

from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, UnprocessableEntity

from rosette.clock import get_now
from rosette.errors import STATUS_BY_CODE, ApiError, ErrorCode
from rosette.extensions import limiter
from rosette.schemas import ApiErrorSchema, flatten_messages

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(UnprocessableEntity, _handle_validation_failure)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    for outage in (OperationalError, PoolTimeoutError, OSError):
        app.register_error_handler(outage, _handle_outage)


def render_error(error: ApiError) -> Response:
    response = jsonify(ApiErrorSchema().dump(error))
    response.status_code = STATUS_BY_CODE[error.code]
    if error.retry_at:
        response.retry_after = max(1, math.ceil((error.retry_at - get_now()).total_seconds()))
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.code or 500, ErrorCode.BAD_REQUEST)
    response = render_error(ApiError(code, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def _handle_validation_failure(error: UnprocessableEntity) -> Response:
    (messages,) = error.data["messages"].values()  # type: ignore[attr-defined]
    field_errors = dict(flatten_messages(messages))
    summary = "; ".join(f"{name}: {' '.join(texts)}" for name, texts in field_errors.items())
    return render_error(ApiError(ErrorCode.VALIDATION_FAILED, summary, field_errors=field_errors))


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    limit = limiter.current_limit
    retry_at = datetime.fromtimestamp(limit.reset_at, UTC) if limit else None
    message = f"Rate limit of {error.description} exceeded"
    return render_error(ApiError(ErrorCode.RATE_LIMITED, message, retry_at=retry_at))


def _handle_outage(error: Exception) -> Response:
    logger.error("Database or image storage failed", exc_info=error)
    message = "The database or the image storage is unavailable; retry later"
    return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))
