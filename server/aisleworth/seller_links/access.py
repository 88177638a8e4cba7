"""Calls to Amazon on behalf of a user or a job."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.access_tokens import AccessTokenClaims
from aisleworth.auth.models import SignInRecord
from aisleworth.core.context import AppContext
from aisleworth.core.errors import (
    SellerLinkRequiredError,
    UnauthorizedError,
    UpstreamRateLimitError,
)
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.errors import InvalidGrantError
from aisleworth.integrations.amazon.operations import ApiRequest, Operation
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.models import SellerLinkRecord
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.service import (
    build_seller_link,
    expire_seller_link,
    find_seller_link_row,
)
from aisleworth.seller_links.throttling import Priority, Throttle

# Authenticates and finds the link in one query, because every product route needs both.
_SIGN_IN_WITH_LINK = (
    select(SignInRecord.user_id, SellerLinkRecord)
    .outerjoin(SellerLinkRecord, SellerLinkRecord.user_id == SignInRecord.user_id)
    .where(SignInRecord.id == bindparam("sign_in_id"))
)


@dataclass(frozen=True)
class SellerCredential:
    link_id: UUID
    seller_id: str
    encrypted_refresh_token: str


@dataclass
class AmazonAccess:
    """Implements `AmazonApi` with the seller's credential, or the operator's if there is none.

    If a call finds the seller's token revoked, `link_status` becomes EXPIRED and that call and
    later ones use the operator's credential.
    """

    client: AmazonClient
    marketplace_id: MarketplaceId
    priority: Priority
    user_id: UUID | None = None
    seller: SellerCredential | None = None
    link_status: SellerLinkStatus = SellerLinkStatus.UNLINKED

    @property
    def context(self) -> AppContext:
        return self.client.context

    async def send_request(self, request: ApiRequest) -> bytes:
        if seller := self._get_authorized_seller():
            refresh_token = self.context.cipher.decrypt(seller.encrypted_refresh_token)
            try:
                return await self._send_throttled(request, refresh_token)
            except InvalidGrantError:
                self.link_status = SellerLinkStatus.EXPIRED
                async with self.context.database.begin() as session:
                    await expire_seller_link(session, link_id=seller.link_id)
        if request.operation.is_seller_specific:
            raise SellerLinkRequiredError(f"{request.operation.name} needs a linked seller account")
        operator_refresh_token = self.context.settings.amazon_refresh_token.get_secret_value()
        return await self._send_throttled(request, operator_refresh_token)

    async def should_batch(
        self, *, item_count: int, single_operation: Operation, batch_operation: Operation
    ) -> bool:
        """Return whether one batch call would finish sooner than `item_count` single calls."""
        if self.priority is Priority.BACKGROUND:
            # Live scans depend on the single operations.
            return True
        throttle = self._build_throttle()
        single_bucket = throttle.build_bucket(single_operation)
        batch_wait_seconds = await throttle.build_bucket(batch_operation).estimate_wait_seconds()
        return batch_wait_seconds < await single_bucket.estimate_wait_seconds(item_count)

    async def _send_throttled(self, request: ApiRequest, refresh_token: str) -> bytes:
        # Refreshing after the wait would delay this call into the next call's interval.
        await self.client.tokens.get_access_token(refresh_token)
        throttle = self._build_throttle()
        if self.priority is Priority.BACKGROUND:
            # Jitter can still get a call throttled. The app retries its requests, and this extra
            # attempt does the same for a job, which would otherwise lose its whole batch.
            await throttle.acquire_token(request.operation)
            with suppress(UpstreamRateLimitError):
                return await self.client.send_request(request, refresh_token=refresh_token)
        await throttle.acquire_token(request.operation)
        return await self.client.send_request(request, refresh_token=refresh_token)

    def _get_authorized_seller(self) -> SellerCredential | None:
        return self.seller if self.link_status is SellerLinkStatus.LINKED else None

    def _build_throttle(self) -> Throttle:
        seller = self._get_authorized_seller()
        return Throttle(
            self.context,
            seller_id=seller.seller_id if seller else None,
            user_id=self.user_id,
            priority=self.priority,
        )


async def authenticate_access(
    session: AsyncSession, client: AmazonClient, *, claims: AccessTokenClaims
) -> AmazonAccess:
    """Return the access of a request's user, or raise if their sign-in no longer exists."""
    sign_in = (await session.execute(_SIGN_IN_WITH_LINK, {"sign_in_id": claims.sign_in_id})).first()
    if sign_in is None:
        raise UnauthorizedError("The access token's sign-in was revoked")
    user_id, row = sign_in
    return _build_access(client, user_id=user_id, row=row, priority=Priority.INTERACTIVE)


async def load_amazon_access(
    client: AmazonClient, *, user_id: UUID, priority: Priority
) -> AmazonAccess:
    async with client.context.autocommit_database() as session:
        row = await find_seller_link_row(session, user_id=user_id)
    return _build_access(client, user_id=user_id, row=row, priority=priority)


def _build_access(
    client: AmazonClient, *, user_id: UUID, row: SellerLinkRecord | None, priority: Priority
) -> AmazonAccess:
    link = build_seller_link(row)
    seller = None
    if row and row.encrypted_refresh_token:
        seller = SellerCredential(row.id, row.seller_id, row.encrypted_refresh_token)
    return AmazonAccess(client, link.marketplace_id, priority, user_id, seller, link.status)
