from enum import StrEnum

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Timestamp
from aisleworth.seller_links.schemas import SellerLinkStatus


class RestrictionStatus(StrEnum):
    ALLOWED = "allowed"
    RESTRICTED = "restricted"
    APPROVAL_AVAILABLE = "approval_available"
    UNKNOWN = "unknown"


class Restriction(ApiModel):
    asin: str
    status: RestrictionStatus
    reason_text: str | None = None
    approval_url: str | None = None
    checked_at: Timestamp
    seller_link_status: SellerLinkStatus


class FbaEligibility(ApiModel):
    is_eligible: bool
    reasons: list[str] = Field(description="Worded for the user. Can be empty when ineligible.")
