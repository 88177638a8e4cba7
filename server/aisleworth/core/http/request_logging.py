"""Gives each request an id and one log line, and answers an unhandled exception with a 500."""

import time
from dataclasses import dataclass
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from aisleworth.core.errors import ErrorCode
from aisleworth.core.http.error_handlers import build_error_response

logger = structlog.get_logger()


@dataclass(frozen=True)
class RequestLoggingMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("unhandled_exception")
            response = build_error_response(
                HTTPStatus.INTERNAL_SERVER_ERROR,
                ErrorCode.INTERNAL_ERROR,
                f"Internal error in request {request_id}",
            )
            await response(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The template, because the actual path and query hold barcodes, prices and codes.
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
