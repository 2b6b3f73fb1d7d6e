"""The errors that the API reports."""

from datetime import datetime
from enum import StrEnum
from http import HTTPStatus


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    CHECKOUT_UNAVAILABLE = "checkout_unavailable"
    REQUEST_TOO_LARGE = "request_too_large"
    VALIDATION_FAILED = "validation_failed"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.CHECKOUT_UNAVAILABLE: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_CODE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.CODE_EXPIRED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """`field_errors` maps a dotted request field to its messages; `retry_at` goes with a 429."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        retry_at: datetime | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}
        self.retry_at = retry_at


class NotFoundError(ApiError):
    """Also raised for another user's resource, whose existence is not revealed."""

    def __init__(self, resource_name: str, resource_id: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id!r} not found")


class FieldError(ApiError):
    def __init__(
        self, field_name: str, message: str, code: ErrorCode = ErrorCode.VALIDATION_FAILED
    ) -> None:
        super().__init__(code, f"{field_name}: {message}", field_errors={field_name: [message]})
