"""The Selling Partner API operations in use, with Amazon's published limits per seller."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from pydantic import JsonValue

from aisleworth.marketplaces import MarketplaceId

MAX_BATCH_SIZE = 20


@dataclass(frozen=True)
class Operation:
    name: str
    rate_per_second: float
    burst: int
    # The answer describes the calling seller, so the operator's credential is no fallback.
    is_seller_specific: bool = False


SEARCH_CATALOG_ITEMS = Operation("searchCatalogItems", rate_per_second=2, burst=2)
GET_CATALOG_ITEM = Operation("getCatalogItem", rate_per_second=2, burst=2)
GET_ITEM_OFFERS = Operation("getItemOffers", rate_per_second=0.5, burst=1)
GET_ITEM_OFFERS_BATCH = Operation("getItemOffersBatch", rate_per_second=0.1, burst=1)
GET_COMPETITIVE_PRICING = Operation("getCompetitivePricing", rate_per_second=0.5, burst=1)
GET_FEES_ESTIMATE = Operation("getMyFeesEstimateForASIN", rate_per_second=1, burst=2)
GET_FEES_ESTIMATES = Operation("getMyFeesEstimates", rate_per_second=0.5, burst=1)
GET_ITEM_ELIGIBILITY = Operation("getItemEligibilityPreview", rate_per_second=1, burst=1)
GET_LISTINGS_RESTRICTIONS = Operation(
    "getListingsRestrictions", rate_per_second=5, burst=10, is_seller_specific=True
)
LIST_TRANSACTIONS = Operation(
    "listTransactions", rate_per_second=0.5, burst=10, is_seller_specific=True
)
GET_INVENTORY_SUMMARIES = Operation(
    "getInventorySummaries", rate_per_second=2, burst=2, is_seller_specific=True
)


@dataclass(frozen=True)
class ApiRequest:
    """A call of `operation`: a POST if it has a `body`, otherwise a GET."""

    operation: Operation
    path: str
    query: Mapping[str, str] | None = None
    body: JsonValue = None


class AmazonApi(Protocol):
    """Sends requests for one marketplace, with a credential and within its rate limits."""

    @property
    def marketplace_id(self) -> MarketplaceId: ...

    async def send_request(self, request: ApiRequest) -> bytes:
        """Return the body of a successful response."""
