from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, Field

from aisleworth.core.schemas import ApiModel, Currency, Text, Timestamp
from aisleworth.marketplaces import MarketplaceId

OAuthParameter = Annotated[Text, Field(max_length=2000)]


class SellerLinkStatus(StrEnum):
    LINKED = "linked"
    EXPIRED = "expired"
    UNLINKED = "unlinked"


class SellerLink(ApiModel):
    """marketplaceId is the one that lookups use: the link's, even if expired, or else the US."""

    status: SellerLinkStatus
    marketplace_id: MarketplaceId
    currency: Currency
    seller_id: str | None
    linked_at: Timestamp | None


class SellerLinkStart(ApiModel):
    marketplace_id: MarketplaceId = MarketplaceId.US
    redirect_uri: OAuthParameter | None = Field(
        default=None, description="Defaults to the first of the server's REDIRECT_URIS."
    )


class SellerLinkAuthorization(ApiModel):
    authorization_url: str


class ConsentCallback(BaseModel):
    """Amazon's query parameters. A seller who declines brings only `state` and `error`."""

    state: OAuthParameter
    selling_partner_id: OAuthParameter | None = None
    spapi_oauth_code: OAuthParameter | None = None
    error: OAuthParameter | None = None


class SellerLinkCompletion(ApiModel):
    code: OAuthParameter
