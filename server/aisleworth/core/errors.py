"""Errors that become an HTTP response. Their messages are sent to the client."""

from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar

from aisleworth.core.schemas import ApiModel


class ErrorCode(StrEnum):
    VALIDATION_ERROR = "validation_error"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    RATE_LIMITED = "rate_limited"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UPSTREAM_UNAVAILABLE = "upstream_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"
    SELLER_LINK_REQUIRED = "seller_link_required"
    MAIL_UNAVAILABLE = "mail_unavailable"
    CONFLICT = "conflict"
    DATABASE_RESTORED = "database_restored"
    RECORD_LIMIT_REACHED = "record_limit_reached"
    SHEET_UNREADABLE = "sheet_unreadable"
    SHEET_UNSUPPORTED_FORMAT = "sheet_unsupported_format"
    SHEET_EMPTY = "sheet_empty"
    SHEET_TOO_MANY_ROWS = "sheet_too_many_rows"
    SHEET_TOO_MANY_COLUMNS = "sheet_too_many_columns"
    SHEET_TOO_COMPLEX = "sheet_too_complex"
    SHEET_LIMIT_REACHED = "sheet_limit_reached"
    INTERNAL_ERROR = "internal_error"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.VALIDATION_ERROR


class UnknownStateError(InvalidInputError):
    """An OAuth callback's `state` matches no stored request, so its redirect URI is unknown."""

    def __init__(self) -> None:
        super().__init__("state: Value is unknown, expired or already used")


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHORIZED


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE


class SellerLinkRequiredError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.SELLER_LINK_REQUIRED


class UpstreamRateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED


class UpstreamUnavailableError(ApiError):
    """`message` is also logged, so it must not quote a URL, a request or a response body."""

    status_code = HTTPStatus.BAD_GATEWAY
    code = ErrorCode.UPSTREAM_UNAVAILABLE
