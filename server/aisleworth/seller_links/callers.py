"""The identity on whose behalf the server calls Amazon."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, select

from aisleworth.auth.access_tokens import AccessTokenClaims
from aisleworth.auth.models import SignInRecord
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UnauthorizedError
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.models import SellerLinkRecord
from aisleworth.seller_links.schemas import SellerLinkStatus
from aisleworth.seller_links.service import NO_SELLER_LINK, find_seller_link_row

_SELECT_USER_AND_LINK = (
    select(SignInRecord.user_id, SellerLinkRecord)
    .outerjoin(SellerLinkRecord, SellerLinkRecord.user_id == SignInRecord.user_id)
    .where(SignInRecord.id == bindparam("sign_in_id"))
)


@dataclass(frozen=True)
class SellerCredential:
    link_id: UUID
    seller_id: str
    encrypted_refresh_token: str = field(repr=False)


@dataclass(frozen=True)
class Caller:
    """A user and their seller link, as of when they were loaded. The operator has no `user_id`."""

    marketplace_id: MarketplaceId
    user_id: UUID | None = None
    # An expired link has a `link_id` but no `credential`.
    link_id: UUID | None = None
    credential: SellerCredential | None = None

    @property
    def link_status(self) -> SellerLinkStatus:
        if self.credential:
            return SellerLinkStatus.LINKED
        return SellerLinkStatus.EXPIRED if self.link_id else SellerLinkStatus.UNLINKED


async def authenticate_caller(context: AppContext, *, claims: AccessTokenClaims) -> Caller:
    """Return the user of an access token with their link, or raise if the sign-in was revoked."""
    parameters = {"sign_in_id": claims.sign_in_id}
    async with context.autocommit_database() as session:
        sign_in = (await session.execute(_SELECT_USER_AND_LINK, parameters)).first()
    if sign_in is None:
        raise UnauthorizedError("The access token's sign-in was revoked")
    user_id, link = sign_in
    return _build_caller(user_id, link)


async def load_caller(context: AppContext, *, user_id: UUID) -> Caller:
    async with context.autocommit_database() as session:
        return _build_caller(user_id, await find_seller_link_row(session, user_id=user_id))


def _build_caller(user_id: UUID, link: SellerLinkRecord | None) -> Caller:
    if link is None:
        return Caller(NO_SELLER_LINK.marketplace_id, user_id)
    credential = None
    if link.encrypted_refresh_token:
        credential = SellerCredential(link.id, link.seller_id, link.encrypted_refresh_token)
    return Caller(link.marketplace_id, user_id, link.id, credential)
