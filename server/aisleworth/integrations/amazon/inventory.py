"""getInventorySummaries: the units that a seller has at Amazon, or on the way there."""

from dataclasses import dataclass

from pydantic import Field

from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.operations import (
    GET_INVENTORY_SUMMARIES,
    AmazonApi,
    ApiRequest,
)
from aisleworth.integrations.amazon.transactions import unescape_sku
from aisleworth.integrations.amazon.wire import CamelCaseModel
from aisleworth.integrations.transport import parse_response

MAX_PAGINATION_ATTEMPTS = 3


@dataclass(frozen=True)
class SkuInventory:
    sku: str
    asin: str | None
    fnsku: str | None
    title: str | None
    # None if Amazon names a condition that is neither new nor used.
    is_used: bool | None
    in_stock_count: int
    inbound_count: int


class _ReservedQuantity(CamelCaseModel):
    pending_transshipment_quantity: int = 0
    fc_processing_quantity: int = 0


class _Details(CamelCaseModel):
    fulfillable_quantity: int = 0
    inbound_shipped_quantity: int = 0
    inbound_receiving_quantity: int = 0
    reserved_quantity: _ReservedQuantity = Field(default_factory=_ReservedQuantity)

    @property
    def in_stock_count(self) -> int:
        """The units on sale, and those that Amazon is moving or processing."""
        reserved = self.reserved_quantity
        unsold_count = reserved.pending_transshipment_quantity + reserved.fc_processing_quantity
        return self.fulfillable_quantity + unsold_count

    @property
    def inbound_count(self) -> int:
        """The units that were shipped to Amazon. Those in a planned shipment are not counted."""
        return self.inbound_shipped_quantity + self.inbound_receiving_quantity


class _Summary(CamelCaseModel):
    seller_sku: str
    asin: str | None = None
    fn_sku: str | None = None
    product_name: str | None = None
    condition: str | None = None
    inventory_details: _Details = Field(default_factory=_Details)

    @property
    def is_used(self) -> bool | None:
        condition = (self.condition or "").strip().lower()
        if condition.startswith(("new", "used")):
            return condition.startswith("used")
        return None


class _Payload(CamelCaseModel):
    inventory_summaries: list[_Summary]


class _Pagination(CamelCaseModel):
    next_token: str | None = None


class _Response(CamelCaseModel):
    payload: _Payload
    pagination: _Pagination | None = None


async def fetch_inventory(api: AmazonApi) -> list[SkuInventory]:
    """Return every FBA SKU in the marketplace of `api`. A seller without FBA has none."""
    for _ in range(MAX_PAGINATION_ATTEMPTS):
        try:
            page = await _fetch_page(api, next_token=None)
        except RequestRejectedError:
            return []
        summaries = page.payload.inventory_summaries
        try:
            while page.pagination and page.pagination.next_token:
                page = await _fetch_page(api, next_token=page.pagination.next_token)
                summaries += page.payload.inventory_summaries
        except RequestRejectedError:
            # A nextToken expires after 30 seconds, and the only remedy is to start again.
            continue
        return _read_summaries(summaries)
    raise UpstreamUnavailableError("Amazon rejected a nextToken of getInventorySummaries")


async def _fetch_page(api: AmazonApi, *, next_token: str | None) -> _Response:
    query = {
        "details": "true",
        "granularityType": "Marketplace",
        "granularityId": api.marketplace_id,
        "marketplaceIds": api.marketplace_id,
    }
    if next_token:
        query["nextToken"] = next_token
    request = ApiRequest(GET_INVENTORY_SUMMARIES, "/fba/inventory/v1/summaries", query)
    return parse_response(_Response, await api.send_request(request))


def _read_summaries(summaries: list[_Summary]) -> list[SkuInventory]:
    """Convert `summaries`. SKUs with one FNSKU report the same units, which go to the first."""
    inventory = []
    counted_fnskus = set()
    for summary in summaries:
        fnsku = summary.fn_sku or summary.seller_sku
        details = _Details() if fnsku in counted_fnskus else summary.inventory_details
        counted_fnskus.add(fnsku)
        inventory.append(
            SkuInventory(
                sku=unescape_sku(summary.seller_sku),
                asin=summary.asin,
                fnsku=summary.fn_sku,
                title=summary.product_name,
                is_used=summary.is_used,
                in_stock_count=details.in_stock_count,
                inbound_count=details.inbound_count,
            )
        )
    return inventory
