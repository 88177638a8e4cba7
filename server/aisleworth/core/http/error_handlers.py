"""Turns exceptions into `ErrorResponse` bodies."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse, Response
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from aisleworth.core.database.engine import DATABASE_OUTAGE_ERRORS
from aisleworth.core.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    UnknownStateError,
    UpstreamUnavailableError,
)
from aisleworth.core.http.pages import render_page
from aisleworth.core.schemas import NUL_FREE_PATTERN

MAX_REPORTED_ERROR_COUNT = 5
MAX_FIELD_PATH_LENGTH = 150
FRAMEWORK_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}
UNKNOWN_STATE_PAGE = render_page(
    title="This page has expired",
    message="It was open for too long, or was already used.",
    app_url="aisleworth://callback?error=expired",
    footnote="If signing in or linking Amazon didn't finish, start it again from the app.",
)

logger = structlog.get_logger()


def build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    structlog.contextvars.bind_contextvars(error_code=code)
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def _describe_validation_error(details: ErrorDetails) -> str:
    source, *field_path = details["loc"]
    if details["type"] == "json_invalid":
        return f"{source}: Invalid JSON"
    field = ".".join(map(str, field_path))[:MAX_FIELD_PATH_LENGTH] or source
    if details.get("ctx", {}).get("pattern") == NUL_FREE_PATTERN:
        return f"{field}: String should not contain a NUL character"
    return f"{field}: {details['msg']}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, UpstreamUnavailableError):
            logger.warning("upstream_unavailable", reason=error.message)
        return build_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(UnknownStateError)
    async def handle_unknown_state(request: Request, error: UnknownStateError) -> Response:
        """Answer a browser with a page, because its user sees this response."""
        if "text/html" in request.headers.get("Accept", ""):
            return HTMLResponse(UNKNOWN_STATE_PAGE, error.status_code)
        return build_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        causes = map(_describe_validation_error, error.errors()[:MAX_REPORTED_ERROR_COUNT])
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_ERROR, "; ".join(causes)
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_ERROR)
        return build_error_response(error.status_code, code, error.detail, error.headers)

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.DATABASE_UNAVAILABLE,
            "The database is unavailable",
        )

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
