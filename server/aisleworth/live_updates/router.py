"""The WebSocket that tells a phone which kind of data changed. The phone then pulls it."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from aisleworth.auth.access_tokens import AccessTokenClaims, decode_access_token
from aisleworth.auth.sign_ins import get_signed_in_user
from aisleworth.core.context import AppContext, Context
from aisleworth.core.database.engine import DATABASE_OUTAGE_ERRORS
from aisleworth.core.database.notifications import Topic
from aisleworth.core.errors import InvalidInputError, UnauthorizedError
from aisleworth.live_updates.listener import ChangeListener
from aisleworth.live_updates.schemas import READY_TOPIC, Authentication, LiveMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.get("/live", tags=["sync"])
async def refuse_plain_request() -> LiveMessage:
    """Refuse a request without a WebSocket upgrade, which a proxy may have removed.

    On the WebSocket, the client sends {"accessToken"} and then receives this response model.
    """
    raise InvalidInputError("/live requires the header Upgrade: websocket")


@router.websocket("/live")
async def stream_changes(context: Context, websocket: WebSocket) -> None:
    """Send a LiveMessage for each change to the user's data, until the access token expires."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_client(context, websocket)
        except (UnauthorizedError, ValidationError, TimeoutError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_client(context: AppContext, websocket: WebSocket) -> None:
    # The token arrives in the first message, because proxies log URLs.
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        authentication = Authentication.model_validate_json(await _receive_text(websocket))
    claims = decode_access_token(authentication.access_token, context.settings.jwt_secret)
    tasks = [
        asyncio.create_task(_wait_for_disconnect(websocket)),
        asyncio.create_task(_send_topics(context, websocket, claims)),
    ]
    try:
        async with asyncio.timeout((claims.expires_at - datetime.now(UTC)).total_seconds()):
            await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _send_topics(
    context: AppContext, websocket: WebSocket, claims: AccessTokenClaims
) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    with listener.open_subscription(claims.user_id) as subscription:
        while True:
            topic = await subscription.take_topic()
            if topic in {READY_TOPIC, Topic.ACCOUNT}:
                # Raises UnauthorizedError if the user was deleted or signed out.
                await get_signed_in_user(context, claims=claims)
            await websocket.send_text(LiveMessage(topic=topic).model_dump_json())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Receive one frame's text. Unlike WebSocket.receive_text, return "" for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""
