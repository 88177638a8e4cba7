"""Requests to eBay's Browse API, authenticated with the operator's application token."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx
import structlog
from pydantic import BaseModel

from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.schemas import EPOCH
from aisleworth.core.single_flight import SingleFlight
from aisleworth.integrations.transport import parse_response, send_http_request
from aisleworth.marketplaces import MARKETPLACES, EbaySite, MarketplaceId

OAUTH_SCOPE = "https://api.ebay.com/oauth/api_scope"
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)

logger = structlog.get_logger()


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class EbayClient:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._access_token = ""
        self._refresh_at = EPOCH
        self._refreshes = SingleFlight[None]()

    async def fetch_body(
        self, path: str, *, params: dict[str, str], marketplace_id: MarketplaceId
    ) -> bytes:
        """GET `path`. A rejected token is replaced once; any other failure raises."""
        site = MARKETPLACES[marketplace_id].ebay_site
        if datetime.now(UTC) >= self._refresh_at:
            await self._refresh_token()
        response = await self._send_get(path, params, site)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            await self._refresh_token()
            response = await self._send_get(path, params, site)
        return _read_successful_body(response)

    async def _send_get(self, path: str, params: dict[str, str], site: EbaySite) -> httpx.Response:
        request = self._context.http_client.build_request(
            "GET",
            f"{self._context.settings.ebay_api_url}/buy/browse/v1{path}",
            params=params,
            headers={
                "Authorization": f"Bearer {self._access_token}",
                "X-EBAY-C-MARKETPLACE-ID": site.id,
                "X-EBAY-C-ENDUSERCTX": f"contextualLocation={quote(site.delivery_location)}",
            },
        )
        return await send_http_request(self._context, request)

    async def _refresh_token(self) -> None:
        await self._refreshes.run("application", self._fetch_token)

    async def _fetch_token(self) -> None:
        settings = self._context.settings
        credentials = f"{settings.ebay_client_id}:{settings.ebay_client_secret.get_secret_value()}"
        request = self._context.http_client.build_request(
            "POST",
            settings.ebay_token_url,
            data={"grant_type": "client_credentials", "scope": OAUTH_SCOPE},
            headers={"Authorization": f"Basic {b64encode(credentials.encode()).decode()}"},
        )
        response = await send_http_request(self._context, request)
        token = parse_response(_TokenResponse, _read_successful_body(response))
        expires_at = datetime.now(UTC) + timedelta(seconds=token.expires_in)
        self._access_token = token.access_token
        self._refresh_at = expires_at - TOKEN_EXPIRY_MARGIN


def _read_successful_body(response: httpx.Response) -> bytes:
    if not response.is_success:
        logger.warning("ebay_request_failed", status_code=response.status_code)
        raise UpstreamUnavailableError(f"eBay answered HTTP {response.status_code}")
    return response.content
