"""The switches that make the server's own API fail."""

from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from aisleworth.core.errors import ErrorCode, ErrorResponse
from dev.server.state import DevState

UNAUTHORIZED_BODY = ErrorResponse(code=ErrorCode.UNAUTHORIZED, message="The api401 switch is on")


class ApiFaultMiddleware:
    def __init__(self, app: ASGIApp, state: DevState) -> None:
        self._app = app
        self._state = state

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._select_handler(scope)(scope, receive, send)

    def _select_handler(self, scope: Scope) -> ASGIApp:
        if scope["type"] == "lifespan" or scope["path"].startswith("/dev"):
            return self._app
        if self._state.switches.api_offline:
            return drop_connection
        if self._state.switches.api_401 and has_token(HTTPConnection(scope)):
            return JSONResponse(UNAUTHORIZED_BODY.model_dump(), 401)
        return self._app


def has_token(connection: HTTPConnection) -> bool:
    return "authorization" in connection.headers or connection.url.path == "/auth/refresh"


async def drop_connection(scope: Scope, _receive: Receive, send: Send) -> None:
    if scope["type"] == "websocket":
        await send({"type": "websocket.close"})
    else:
        # Uvicorn closes the socket after an unfinished response: a network error for the client.
        await send({"type": "http.response.start", "status": 503})
