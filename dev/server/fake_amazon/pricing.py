"""Product Pricing API v0."""

from collections import Counter, defaultdict
from http import HTTPStatus
from random import Random
from typing import Annotated, Literal

from fastapi import APIRouter, Query
from pydantic import BaseModel, Field
from pydantic.alias_generators import to_pascal

from dev.server.fake_amazon.gateway import (
    MAX_BATCH_SIZE,
    InvalidInputError,
    PascalCaseModel,
    get_marketplace,
    serialize_money,
    split_identifiers,
)
from dev.server.samples.catalog import find_product_by_asin
from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.samples.offers import SampleOffer, build_offers
from dev.server.upstream import JsonObject

MAX_LISTED_OFFER_COUNT = 20
COMPETITIVE_PRICE_IDS = {"new": "1", "used": "2"}

router = APIRouter()


class OffersQuery(PascalCaseModel):
    marketplace_id: str
    item_condition: Literal["New", "Used", "Collectible", "Refurbished", "Club"]


class OffersRequest(OffersQuery):
    uri: str = Field(alias="uri", pattern=r"^/products/pricing/v0/items/\w+/offers$")
    method: Literal["GET"] = Field(alias="method")


class OffersBatchRequest(BaseModel):
    requests: list[OffersRequest] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class CompetitivePricingQuery(PascalCaseModel):
    marketplace_id: str
    item_type: Literal["Asin"]
    asins: str


@router.get("/products/pricing/v0/items/{asin}/offers", operation_id="getItemOffers")
async def get_item_offers(asin: str, query: Annotated[OffersQuery, Query()]) -> JsonObject:
    return {"payload": build_offers_payload(asin, query)}


@router.post("/batches/products/pricing/v0/itemOffers", operation_id="getItemOffersBatch")
async def get_item_offers_batch(batch: OffersBatchRequest) -> JsonObject:
    return {"responses": [build_batch_response(request) for request in batch.requests]}


@router.get("/products/pricing/v0/competitivePrice", operation_id="getCompetitivePricing")
async def get_competitive_pricing(query: Annotated[CompetitivePricingQuery, Query()]) -> JsonObject:
    marketplace = get_marketplace(query.marketplace_id)
    asins = split_identifiers(query.asins)
    return {"payload": [build_competitive_pricing(asin, marketplace) for asin in asins]}


def build_batch_response(request: OffersRequest) -> JsonObject:
    asin = request.uri.split("/")[-2]
    body: object
    try:
        status, body = HTTPStatus.OK, {"payload": build_offers_payload(asin, request)}
    except InvalidInputError as error:
        status, body = HTTPStatus.BAD_REQUEST, error.body
    return {
        "status": {"statusCode": status.value, "reasonPhrase": status.phrase},
        "body": body,
        "request": {"Asin": asin, **request.model_dump(by_alias=True, exclude={"uri", "method"})},
    }


def build_offers_payload(asin: str, query: OffersQuery) -> JsonObject:
    marketplace = get_marketplace(query.marketplace_id)
    product = find_product_by_asin(asin)
    if product is None:
        raise InvalidInputError(f"{asin} is an invalid ASIN for marketplace {marketplace.id}")
    all_offers = build_offers(product, marketplace)
    offers = [offer for offer in all_offers if offer.condition == query.item_condition.lower()]
    identifier = {"ASIN": asin, "ItemCondition": query.item_condition}
    return {
        **identifier,
        "marketplaceId": marketplace.id,
        "status": "Success" if offers else "NoBuyableOffers",
        "Identifier": {**identifier, "MarketplaceId": marketplace.id},
        # As on Amazon, the summary covers every condition, whichever one was requested.
        "Summary": serialize_summary(all_offers, marketplace),
        "Offers": [
            serialize_offer(offer, marketplace) for offer in offers[:MAX_LISTED_OFFER_COUNT]
        ],
    }


def build_competitive_pricing(asin: str, marketplace: SampleMarketplace) -> JsonObject:
    product = find_product_by_asin(asin)
    if product is None:
        return {"ASIN": asin, "status": "ClientError"}
    offers = build_offers(product, marketplace)
    offer_counts = {**Counter(offer.condition.title() for offer in offers), "Any": len(offers)}
    competitive_prices = [
        {
            "CompetitivePriceId": COMPETITIVE_PRICE_IDS[offer.condition],
            "Price": serialize_price(offer, marketplace),
            "condition": offer.condition.title(),
            "subcondition": to_pascal(offer.subcondition),
            "belongsToRequester": False,
        }
        for offer in offers
        if offer.is_buy_box_winner
    ]
    return {
        "ASIN": asin,
        "status": "Success",
        "Product": {
            "Identifiers": {"MarketplaceASIN": {"MarketplaceId": marketplace.id, "ASIN": asin}},
            "CompetitivePricing": {
                "CompetitivePrices": competitive_prices,
                "NumberOfOfferListings": [
                    {"condition": condition, "Count": count}
                    for condition, count in offer_counts.items()
                ],
            },
        },
    }


def serialize_summary(offers: list[SampleOffer], marketplace: SampleMarketplace) -> JsonObject:
    """Summarize `offers`, which are sorted by price. As on Amazon, empty lists are omitted."""
    groups = defaultdict(list)
    for offer in offers:
        groups[offer.condition, "Amazon" if offer.is_fba else "Merchant"].append(offer)
    lists: defaultdict[str, list[JsonObject]] = defaultdict(list)
    for (condition, channel), group in groups.items():
        group_key = {"condition": condition, "fulfillmentChannel": channel}
        lists["NumberOfOffers"].append({**group_key, "OfferCount": len(group)})
        lists["LowestPrices"].append({**group_key, **serialize_price(group[0], marketplace)})
    for offer in offers:
        if offer.is_buy_box_winner:
            price = serialize_price(offer, marketplace)
            lists["BuyBoxPrices"].append({"condition": offer.condition, **price})
    return {"TotalOfferCount": len(offers), **lists}


def serialize_price(offer: SampleOffer, marketplace: SampleMarketplace) -> JsonObject:
    return {
        "LandedPrice": serialize_money(offer.landed_price, marketplace),
        **serialize_price_components(offer, marketplace),
    }


def serialize_price_components(offer: SampleOffer, marketplace: SampleMarketplace) -> JsonObject:
    return {
        "ListingPrice": serialize_money(offer.landed_price - offer.shipping, marketplace),
        "Shipping": serialize_money(offer.shipping, marketplace),
    }


def serialize_offer(offer: SampleOffer, marketplace: SampleMarketplace) -> JsonObject:
    random = Random(offer.seller_id)
    return {
        **serialize_price_components(offer, marketplace),
        "SellerId": offer.seller_id,
        "SubCondition": offer.subcondition,
        "SellerFeedbackRating": {
            "FeedbackCount": random.randint(12, 9000),
            "SellerPositiveFeedbackRating": float(random.randint(86, 100)),
        },
        "ShippingTime": {"minimumHours": 0, "maximumHours": 48, "availabilityType": "NOW"},
        "IsFulfilledByAmazon": offer.is_fba,
        "IsBuyBoxWinner": offer.is_buy_box_winner,
    }
