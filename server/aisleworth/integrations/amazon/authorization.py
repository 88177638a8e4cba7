"""Seller consent and the Login with Amazon token endpoint."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

import structlog
from pydantic import BaseModel

from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.settings import Settings
from aisleworth.core.single_flight import SingleFlight
from aisleworth.integrations.amazon.errors import InvalidGrantError
from aisleworth.integrations.transport import parse_response, send_http_request
from aisleworth.marketplaces import MARKETPLACES, MarketplaceId

# Longer than any rate limiter wait between obtaining a token and sending it.
TOKEN_EXPIRY_MARGIN = timedelta(minutes=2)

logger = structlog.get_logger()


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class _CodeExchangeResponse(_TokenResponse):
    refresh_token: str


class _TokenErrorResponse(BaseModel):
    error: str


@dataclass(frozen=True)
class _AccessToken:
    value: str = field(repr=False)
    refresh_at: datetime

    @property
    def is_fresh(self) -> bool:
        return datetime.now(UTC) < self.refresh_at


def build_consent_url(
    settings: Settings, *, marketplace_id: MarketplaceId, state: str, callback_url: str
) -> str:
    seller_central_url = MARKETPLACES[marketplace_id].get_seller_central_url(settings)
    query = {
        "application_id": settings.amazon_application_id,
        "state": state,
        "redirect_uri": callback_url,
    }
    if settings.amazon_is_draft_application:
        query["version"] = "beta"
    return f"{seller_central_url}/apps/authorize/consent?{urlencode(query)}"


class TokenProvider:
    """Obtains access tokens, and caches them by refresh token for this process."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._access_tokens: dict[str, _AccessToken] = {}
        self._refreshes = SingleFlight[str]()

    async def get_access_token(self, refresh_token: str) -> str:
        access_token = self._access_tokens.get(refresh_token)
        if access_token and access_token.is_fresh:
            return access_token.value
        return await self.refresh_access_token(refresh_token)

    async def refresh_access_token(self, refresh_token: str) -> str:
        async def fetch_access_token() -> str:
            body = await self._post_grant(grant_type="refresh_token", refresh_token=refresh_token)
            response = parse_response(_TokenResponse, body)
            self._cache_access_token(refresh_token, response)
            return response.access_token

        return await self._refreshes.run(refresh_token, fetch_access_token)

    async def exchange_code(self, code: str, *, callback_url: str) -> str:
        """Return the seller's refresh token for the `code` of a consent."""
        body = await self._post_grant(
            grant_type="authorization_code", code=code, redirect_uri=callback_url
        )
        response = parse_response(_CodeExchangeResponse, body)
        self._cache_access_token(response.refresh_token, response)
        return response.refresh_token

    def _cache_access_token(self, refresh_token: str, response: _TokenResponse) -> None:
        self._access_tokens = {
            key: token for key, token in self._access_tokens.items() if token.is_fresh
        }
        expires_at = datetime.now(UTC) + timedelta(seconds=response.expires_in)
        self._access_tokens[refresh_token] = _AccessToken(
            response.access_token, refresh_at=expires_at - TOKEN_EXPIRY_MARGIN
        )

    async def _post_grant(self, **grant: str) -> bytes:
        settings = self._context.settings
        form = grant | {
            "client_id": settings.amazon_client_id,
            "client_secret": settings.amazon_client_secret.get_secret_value(),
        }
        http_client = self._context.http_client
        request = http_client.build_request("POST", settings.amazon_token_url, data=form)
        response = await send_http_request(self._context, request)
        if response.is_success:
            return response.content
        error_code = parse_response(_TokenErrorResponse, response.content).error
        logger.warning("amazon_grant_refused", error_code=error_code)
        message = f"Amazon's token endpoint answered {error_code}"
        if error_code == "invalid_grant":
            raise InvalidGrantError(message)
        raise UpstreamUnavailableError(message)
