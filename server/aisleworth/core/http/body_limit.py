"""Bounds request bodies. Starlette's own limit answers in plain text, not as an ErrorResponse."""

from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MB = 1024 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_content_mb: int
    # For the multipart or JSON encoding of files. The route checks the size of the files.
    encoding_overhead_mb: int = 0

    def check_size(self, byte_count: int) -> None:
        if byte_count > (self.max_content_mb + self.encoding_overhead_mb) * BYTES_PER_MB:
            # FastAPI turns any other exception raised while it reads a body into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The request body exceeds {self.max_content_mb} MB",
            )


DEFAULT_LIMIT = BodyLimit(max_content_mb=1)


@dataclass(frozen=True)
class BodyLimitMiddleware:
    app: ASGIApp
    limits_by_path: Mapping[str, BodyLimit]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = self.limits_by_path.get(scope["path"], DEFAULT_LIMIT)
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            # A chunked body declares no length.
            received_byte_count += len(message.get("body", b""))
            limit.check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
