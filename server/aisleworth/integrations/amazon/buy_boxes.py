"""getCompetitivePricing: the buy box prices of up to 20 products."""

from collections.abc import Sequence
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

# Landed prices, by the condition of the offer that holds the buy box.
BuyBoxPrices = dict[Condition, Decimal]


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


class _CompetitivePricing(PascalCaseModel):
    competitive_prices: list[_CompetitivePrice]


class _Product(PascalCaseModel):
    competitive_pricing: _CompetitivePricing


class _PricingResult(PascalCaseModel):
    asin: str = Field(alias="ASIN")
    product: _Product


async def fetch_buy_box_prices(api: AmazonApi, asins: Sequence[str]) -> dict[str, BuyBoxPrices]:
    """Return an entry for each ASIN, which is empty if Amazon reports no buy box or a failure."""
    query = {"MarketplaceId": api.marketplace_id, "ItemType": "Asin", "Asins": ",".join(asins)}
    body = await api.send_request(
        ApiRequest(GET_COMPETITIVE_PRICING, "/products/pricing/v0/competitivePrice", query)
    )
    prices_by_asin: dict[str, BuyBoxPrices] = {asin: {} for asin in asins}
    for result in parse_response(Envelope[list[OnErrorOmit[_PricingResult]]], body).payload:
        prices_by_asin[result.asin] = {
            buy_box.condition: buy_box.price.landed_amount
            for buy_box in result.product.competitive_pricing.competitive_prices
            if buy_box.condition
        }
    return prices_by_asin
