"""getItemOffers and getItemOffersBatch."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from http import HTTPStatus
from typing import Literal, NamedTuple

from pydantic import BaseModel, Field, JsonValue, OnErrorOmit

from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.operations import (
    GET_ITEM_OFFERS,
    GET_ITEM_OFFERS_BATCH,
    AmazonApi,
    ApiRequest,
)
from aisleworth.integrations.amazon.prices import PriceFields, parse_used_grade
from aisleworth.integrations.amazon.wire import CamelCaseModel, Envelope, PascalCaseModel
from aisleworth.integrations.transport import parse_response
from aisleworth.marketplaces import MARKETPLACES, MarketplaceId

BATCH_PATH = "/batches/products/pricing/v0/itemOffers"
# Amazon has not computed the offers of a new listing yet, which does not mean that it has none.
NOT_READY_STATUS = "ActiveButTooSoonForProcessing"


class OffersQuery(NamedTuple):
    asin: str
    item_condition: Literal["New", "Used"]


@dataclass(frozen=True)
class ItemOffer:
    price: Decimal
    shipping: Decimal
    condition: Condition
    is_fba: bool
    is_amazon: bool
    is_buy_box_winner: bool
    feedback_count: int | None
    positive_feedback_percent: int | None


@dataclass(frozen=True)
class ItemOffers:
    """The new or the used offers of a listing, with landed prices.

    `offers` holds at most 20 of them, cheapest first.
    """

    buy_box_price: Decimal | None = None
    lowest_price: Decimal | None = None
    offer_count: int = 0
    fba_offer_count: int = 0
    offers: list[ItemOffer] = field(default_factory=list)


class _SummaryEntry(PascalCaseModel):
    condition: str = Field(default="", alias="condition")

    def matches_query(self, query: OffersQuery) -> bool:
        # A summary covers every condition, whichever was requested.
        return self.condition.lower() == query.item_condition.lower()


class _SummaryPrice(_SummaryEntry, PriceFields):
    pass


class _OfferCount(_SummaryEntry):
    fulfillment_channel: str = Field(default="", alias="fulfillmentChannel")
    offer_count: int = 0


class _Summary(PascalCaseModel):
    # The live service can send an entry without a price.
    buy_box_prices: list[OnErrorOmit[_SummaryPrice]] = Field(default_factory=list)
    lowest_prices: list[OnErrorOmit[_SummaryPrice]] = Field(default_factory=list)
    number_of_offers: list[_OfferCount] = Field(default_factory=list)


class _Feedback(PascalCaseModel):
    feedback_count: int | None = None
    seller_positive_feedback_rating: float | None = None

    @property
    def positive_percent(self) -> int | None:
        # A seller without feedback is reported as 0% positive.
        if not self.feedback_count or self.seller_positive_feedback_rating is None:
            return None
        return round(self.seller_positive_feedback_rating)


class _Offer(PriceFields):
    sub_condition: str
    is_fulfilled_by_amazon: bool
    is_buy_box_winner: bool = False
    seller_id: str | None = None
    seller_feedback_rating: _Feedback = _Feedback()


class _OffersResult(PascalCaseModel):
    status: str = Field(default="", alias="status")
    summary: _Summary = _Summary()
    offers: list[_Offer] = Field(default_factory=list)


class _BatchEntryRequest(PascalCaseModel):
    asin: str
    item_condition: Literal["New", "Used"]


class _BatchEntryStatus(CamelCaseModel):
    status_code: int | None = None


class _BatchEntryBody(BaseModel):
    payload: _OffersResult | None = None


class _BatchEntry(BaseModel):
    request: _BatchEntryRequest
    status: _BatchEntryStatus = _BatchEntryStatus()
    body: _BatchEntryBody


class _BatchResponse(BaseModel):
    responses: list[OnErrorOmit[_BatchEntry]]


async def fetch_offers(api: AmazonApi, query: OffersQuery) -> ItemOffers:
    """Return the offers for `query`, or raise if Amazon does not know them yet."""
    request = ApiRequest(GET_ITEM_OFFERS, _build_path(query), _build_parameters(api, query))
    try:
        body = await api.send_request(request)
    except RequestRejectedError:
        # Amazon rejects ASINs that are in the catalog but cannot be offered in this marketplace.
        return ItemOffers()
    result = parse_response(Envelope[_OffersResult], body).payload
    if result.status == NOT_READY_STATUS:
        raise UpstreamUnavailableError(f"Amazon answered getItemOffers with {NOT_READY_STATUS}")
    return _read_result(result, query, api.marketplace_id)


async def fetch_offers_batch(
    api: AmazonApi, queries: Sequence[OffersQuery]
) -> dict[OffersQuery, ItemOffers]:
    """Return the results of up to 20 queries, without those that failed individually."""
    requests: list[JsonValue] = [
        {"method": "GET", "uri": _build_path(query), **_build_parameters(api, query)}
        for query in queries
    ]
    body = await api.send_request(
        ApiRequest(GET_ITEM_OFFERS_BATCH, BATCH_PATH, body={"requests": requests})
    )
    offers_by_query = {}
    for entry in parse_response(_BatchResponse, body).responses:
        query = OffersQuery(entry.request.asin, entry.request.item_condition)
        result = entry.body.payload
        if entry.status.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            offers_by_query[query] = ItemOffers()
        elif result and result.status != NOT_READY_STATUS:
            offers_by_query[query] = _read_result(result, query, api.marketplace_id)
    return offers_by_query


def _build_path(query: OffersQuery) -> str:
    return f"/products/pricing/v0/items/{query.asin}/offers"


def _build_parameters(api: AmazonApi, query: OffersQuery) -> dict[str, str]:
    return {"MarketplaceId": api.marketplace_id, "ItemCondition": query.item_condition}


def _read_result(
    result: _OffersResult, query: OffersQuery, marketplace_id: MarketplaceId
) -> ItemOffers:
    summary = result.summary
    summary_buy_boxes = [price for price in summary.buy_box_prices if price.matches_query(query)]
    winning_offers = [offer for offer in result.offers if offer.is_buy_box_winner]
    buy_boxes: Sequence[PriceFields] = summary_buy_boxes or winning_offers
    lowest_prices = [price for price in summary.lowest_prices if price.matches_query(query)]
    counts = [count for count in summary.number_of_offers if count.matches_query(query)]
    fba_counts = [count for count in counts if count.fulfillment_channel == "Amazon"]
    prices: list[PriceFields] = [*lowest_prices, *result.offers]
    offers = [_read_offer(offer, query, marketplace_id) for offer in result.offers]
    return ItemOffers(
        buy_box_price=min((price.landed_amount for price in buy_boxes), default=None),
        lowest_price=min((price.landed_amount for price in prices), default=None),
        offer_count=sum(count.offer_count for count in counts),
        fba_offer_count=sum(count.offer_count for count in fba_counts),
        offers=sorted((offer for offer in offers if offer), key=lambda offer: offer.price),
    )


def _read_offer(
    offer: _Offer, query: OffersQuery, marketplace_id: MarketplaceId
) -> ItemOffer | None:
    """Convert `offer`, or return None if its grade has no `Condition`, such as "poor"."""
    is_new = query.item_condition == "New"
    condition = Condition.NEW if is_new else parse_used_grade(offer.sub_condition)
    if condition is None:
        return None
    return ItemOffer(
        price=offer.landed_amount,
        shipping=offer.shipping_amount,
        condition=condition,
        is_fba=offer.is_fulfilled_by_amazon,
        is_amazon=offer.seller_id == MARKETPLACES[marketplace_id].amazon_seller_id,
        is_buy_box_winner=offer.is_buy_box_winner,
        feedback_count=offer.seller_feedback_rating.feedback_count,
        positive_feedback_percent=offer.seller_feedback_rating.positive_percent,
    )
