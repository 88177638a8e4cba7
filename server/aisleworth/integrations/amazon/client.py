"""Authenticated calls to the Selling Partner API."""

from datetime import UTC, datetime
from http import HTTPStatus

import httpx
import structlog

from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.integrations.amazon.authorization import TokenProvider
from aisleworth.integrations.amazon.errors import (
    InternalFailureError,
    MissingRoleError,
    RequestRejectedError,
)
from aisleworth.integrations.amazon.operations import ApiRequest
from aisleworth.integrations.transport import send_http_request

USER_AGENT = "Aisleworth/2.0 (Language=Python)"

logger = structlog.get_logger()


class AmazonClient:
    """Sends one process's requests. Callers choose the credential and wait for the rate limit."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.tokens = TokenProvider(context)

    async def send_request(self, request: ApiRequest, *, refresh_token: str) -> bytes:
        """Send `request` and return the response body. A rejected access token is renewed once."""
        access_token = await self.tokens.get_access_token(refresh_token)
        response = await self._send_with_token(request, access_token)
        if _is_access_token_rejected(response):
            access_token = await self.tokens.refresh_access_token(refresh_token)
            response = await self._send_with_token(request, access_token)
        if response.is_success:
            return response.content

        operation_name = request.operation.name
        logger.warning("amazon_call_failed", operation=operation_name, status=response.status_code)
        message = f"Amazon answered {operation_name} with HTTP {response.status_code}"
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            raise RequestRejectedError(message)
        if response.status_code == HTTPStatus.INTERNAL_SERVER_ERROR:
            raise InternalFailureError(message)
        if _is_role_missing(response):
            raise MissingRoleError(message)
        raise UpstreamUnavailableError(message)

    async def _send_with_token(self, request: ApiRequest, access_token: str) -> httpx.Response:
        http_request = self.context.http_client.build_request(
            "GET" if request.body is None else "POST",
            self.context.settings.amazon_api_url + request.path,
            params=request.query,
            json=request.body,
            headers={
                "x-amz-access-token": access_token,
                "x-amz-date": f"{datetime.now(UTC):%Y%m%dT%H%M%SZ}",
                "User-Agent": USER_AGENT,
            },
        )
        return await send_http_request(self.context, http_request)


def _is_access_token_rejected(response: httpx.Response) -> bool:
    # An expired client secret and a missing role have the same status and error code.
    return response.status_code == HTTPStatus.FORBIDDEN and "access token" in response.text.lower()


def _is_role_missing(response: httpx.Response) -> bool:
    names_credential = any(name in response.text.lower() for name in ("access token", "secret"))
    return response.status_code == HTTPStatus.FORBIDDEN and not names_credential
