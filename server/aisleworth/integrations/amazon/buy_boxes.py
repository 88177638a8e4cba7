"""getCompetitivePricing: the buy box prices and offer counts of up to 20 products."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pydantic import Field, OnErrorOmit

from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.operations import (
    GET_COMPETITIVE_PRICING,
    AmazonApi,
    ApiRequest,
)
from aisleworth.integrations.amazon.prices import PriceFields, parse_used_grade
from aisleworth.integrations.amazon.wire import Envelope, PascalCaseModel
from aisleworth.integrations.transport import parse_response

NEW_BUY_BOX_ID = "1"
USED_BUY_BOX_ID = "2"


@dataclass(frozen=True)
class BuyBoxes:
    # Landed prices, by the condition of the offer that holds the buy box.
    prices: dict[Condition, Decimal]
    new_offer_count: int | None
    used_offer_count: int | None


class _CompetitivePrice(PascalCaseModel):
    competitive_price_id: str
    price: PriceFields
    subcondition: str = Field(default="", alias="subcondition")

    @property
    def condition(self) -> Condition | None:
        if self.competitive_price_id == NEW_BUY_BOX_ID:
            return Condition.NEW
        if self.competitive_price_id == USED_BUY_BOX_ID:
            return parse_used_grade(self.subcondition)
        return None


class _OfferCount(PascalCaseModel):
    condition: str = Field(alias="condition")
    count: int


class _CompetitivePricing(PascalCaseModel):
    competitive_prices: list[OnErrorOmit[_CompetitivePrice]]
    number_of_offer_listings: list[OnErrorOmit[_OfferCount]] = Field(default_factory=list)


class _Product(PascalCaseModel):
    competitive_pricing: _CompetitivePricing


class _PricingResult(PascalCaseModel):
    asin: str = Field(alias="ASIN")
    product: _Product


async def fetch_buy_boxes(api: AmazonApi, asins: Sequence[str]) -> dict[str, BuyBoxes]:
    """Return the buy boxes of up to 20 ASINs, without those that failed individually."""
    query = {"MarketplaceId": api.marketplace_id, "ItemType": "Asin", "Asins": ",".join(asins)}
    body = await api.send_request(
        ApiRequest(GET_COMPETITIVE_PRICING, "/products/pricing/v0/competitivePrice", query)
    )
    results = parse_response(Envelope[list[OnErrorOmit[_PricingResult]]], body).payload
    return {result.asin: _read_buy_boxes(result.product.competitive_pricing) for result in results}


def _read_buy_boxes(pricing: _CompetitivePricing) -> BuyBoxes:
    counts = {entry.condition.lower(): entry.count for entry in pricing.number_of_offer_listings}
    prices = {
        buy_box.condition: buy_box.price.landed_amount
        for buy_box in pricing.competitive_prices
        if buy_box.condition
    }
    return BuyBoxes(prices, new_offer_count=counts.get("new"), used_offer_count=counts.get("used"))
