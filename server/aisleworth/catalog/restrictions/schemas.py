from enum import StrEnum

from pydantic import Field

from aisleworth.catalog.products.schemas import FetchFailure
from aisleworth.core.schemas import ApiModel, Timestamp
from aisleworth.seller_links.schemas import SellerLinkStatus


class RestrictionStatus(StrEnum):
    ALLOWED = "allowed"
    RESTRICTED = "restricted"
    APPROVAL_AVAILABLE = "approval_available"
    UNKNOWN = "unknown"


class Restriction(ApiModel):
    """Whether the linked seller may sell a product.

    After a `failure` or with an expired link, it is the last known answer, if there is one.
    """

    asin: str
    status: RestrictionStatus
    reason_text: str | None = None
    approval_url: str | None = None
    checked_at: Timestamp
    seller_link_status: SellerLinkStatus
    failure: FetchFailure | None = None


class FbaEligibility(ApiModel):
    is_eligible: bool
    reasons: list[str] = Field(description="Worded for the user. Can be empty when ineligible.")
