"""Bounds request bodies. Starlette's own limit answers in plain text, not as an ErrorResponse."""

from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MB = 1024 * 1024
DEFAULT_LIMIT_MB = 1


@dataclass(frozen=True)
class BodyLimitMiddleware:
    app: ASGIApp
    limits_mb_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_mb = self.limits_mb_by_path.get(scope["path"], DEFAULT_LIMIT_MB)
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_size(int(Headers(scope=scope).get("content-length", 0)), limit_mb)
            message = await receive()
            # A chunked body declares no length.
            received_byte_count += len(message.get("body", b""))
            _check_size(received_byte_count, limit_mb)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_size(byte_count: int, limit_mb: int) -> None:
    if byte_count > limit_mb * BYTES_PER_MB:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {limit_mb} MB"
        )
