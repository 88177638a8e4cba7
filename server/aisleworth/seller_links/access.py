"""Sends a caller's requests to Amazon with the right credential."""

import time
from contextlib import suppress
from dataclasses import dataclass, replace
from functools import partial
from typing import Self
from uuid import UUID

from aisleworth.core.errors import SellerLinkRequiredError, UpstreamRateLimitError
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.errors import InvalidGrantError
from aisleworth.integrations.amazon.operations import ApiRequest
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.callers import Caller, load_caller
from aisleworth.seller_links.service import expire_seller_link
from aisleworth.seller_links.throttling import Priority, Throttle


@dataclass(frozen=True)
class AmazonAccess:
    """Implements `AmazonApi` with the caller's credential, or the operator's if they have none."""

    client: AmazonClient
    caller: Caller
    priority: Priority

    @property
    def marketplace_id(self) -> MarketplaceId:
        return self.caller.marketplace_id

    def build_throttle(self) -> Throttle:
        seller_id = self.caller.credential.seller_id if self.caller.credential else None
        return Throttle(self.client.context, seller_id, self.caller.user_id, self.priority)

    def drop_credential(self) -> Self:
        """Return a copy that uses the operator's credential."""
        return replace(self, caller=replace(self.caller, credential=None))

    async def send_request(self, request: ApiRequest, *, is_reserved: bool = False) -> bytes:
        """Wait for the rate limit, send `request`, and return the body of a successful response.

        `is_reserved` skips the wait, because the rate limit token was already acquired. A revoked
        credential expires the seller link, and the request is repeated with the operator's.
        """
        context, credential = self.client.context, self.caller.credential
        if credential is None:
            if request.operation.is_seller_specific:
                raise SellerLinkRequiredError(f"{request.operation.name} needs a linked seller")
            operator_token = context.settings.amazon_refresh_token.get_secret_value()
            return await self._send_throttled(request, operator_token, is_reserved)
        try:
            seller_token = context.cipher.decrypt(credential.encrypted_refresh_token)
            return await self._send_throttled(request, seller_token, is_reserved)
        except InvalidGrantError:
            async with context.database.begin() as session:
                await expire_seller_link(
                    session,
                    link_id=credential.link_id,
                    encrypted_refresh_token=credential.encrypted_refresh_token,
                )
        return await self.drop_credential().send_request(request)

    async def _send_throttled(
        self, request: ApiRequest, refresh_token: str, is_reserved: bool
    ) -> bytes:
        # Obtain the access token first: a refresh after the wait would delay this call, and
        # Amazon would throttle the next one for following it too closely.
        await self.client.tokens.get_access_token(refresh_token)
        throttle = self.build_throttle()
        if not is_reserved:
            await throttle.acquire_token(request.operation)
        if self.priority is Priority.BACKGROUND:
            return await self._send_with_retries(request, refresh_token)
        return await self.client.send_request(request, refresh_token=refresh_token)

    async def _send_with_retries(self, request: ApiRequest, refresh_token: str) -> bytes:
        """Send a job's request. After a 429, repeat it at once, and then with a new token.

        A job calls at the full rate, so network jitter makes some calls arrive milliseconds early.
        """
        send = partial(self.client.send_request, request, refresh_token=refresh_token)
        throttle = self.build_throttle()
        start_time = time.monotonic()
        with suppress(UpstreamRateLimitError):
            return await send()
        await throttle.build_bucket(request.operation).postpone(time.monotonic() - start_time)
        with suppress(UpstreamRateLimitError):
            return await send()
        await throttle.acquire_token(request.operation)
        return await send()


async def load_amazon_access(
    client: AmazonClient, *, user_id: UUID, priority: Priority
) -> AmazonAccess:
    """Return the access of a job that works for `user_id`."""
    return AmazonAccess(client, await load_caller(client.context, user_id=user_id), priority)
