"""Limits the size of request bodies, and reads a large one only from an authenticated caller.

FastAPI parses a body before it runs the route's authentication dependency. Starlette's own limit
answers in plain text, not as an ErrorResponse.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cache, partial
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MB = 1024 * 1024
# The sign-in routes take no access token, and their bodies are a few kilobytes.
MAX_UNAUTHENTICATED_BYTES = 32 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_content_mb: int
    # For the multipart or JSON encoding of files. The route checks the size of the files.
    encoding_overhead_mb: int = 0

    def check_size(self, byte_count: int, is_authenticated: Callable[[], bool]) -> None:
        """Raise HTTPException, since FastAPI turns any other error from a body into a 400."""
        if byte_count > (self.max_content_mb + self.encoding_overhead_mb) * BYTES_PER_MB:
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The request body exceeds {self.max_content_mb} MB",
            )
        if byte_count > MAX_UNAUTHENTICATED_BYTES and not is_authenticated():
            raise HTTPException(
                HTTPStatus.UNAUTHORIZED,
                "The access token is missing, invalid or expired",
                headers={"WWW-Authenticate": "Bearer"},
            )


DEFAULT_LIMIT = BodyLimit(max_content_mb=1)


@dataclass(frozen=True)
class BodyLimitMiddleware:
    app: ASGIApp
    limits_by_path: Mapping[str, BodyLimit]
    has_valid_token: Callable[[HTTPConnection], bool]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        connection = HTTPConnection(scope)
        limit = self.limits_by_path.get(scope["path"], DEFAULT_LIMIT)
        is_authenticated = cache(partial(self.has_valid_token, connection))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            limit.check_size(int(connection.headers.get("content-length", 0)), is_authenticated)
            message = await receive()
            # A chunked body declares no length.
            received_byte_count += len(message.get("body", b""))
            limit.check_size(received_byte_count, is_authenticated)
            return message

        await self.app(scope, receive_within_limit, send)
