"""eBay's token endpoint and the two Browse API operations that the server calls."""

from decimal import Decimal
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel, Field

from dev.server.samples.catalog import find_products_by_code, search_products
from dev.server.samples.ebay_listings import (
    SampleEbayListing,
    build_ebay_listings,
    get_sold_quantity,
)
from dev.server.samples.marketplaces import CANADA, UNITED_STATES, SampleMarketplace
from dev.server.samples.product import SampleProduct
from dev.server.state import DevStateDep
from dev.server.upstream import FakeServiceError, JsonObject, simulate_call, verify_client

ACCESS_TOKEN = "dev-ebay-access-token"
ACCESS_TOKEN_LIFETIME_SECONDS = 7200


class EbayError(FakeServiceError):
    def __init__(self, status_code: int, error_id: int, message: str) -> None:
        error = {"errorId": error_id, "category": "REQUEST", "message": message}
        super().__init__(status_code, {"errors": [error]})


class SearchQuery(BaseModel):
    gtin: str = ""
    q: str = Field(default="", max_length=100, pattern=r"^[^*]*$")
    filter: str = ""
    limit: int = Field(default=50, ge=1, le=200)
    offset: int = Field(default=0, ge=0)


async def admit_call(
    request: Request, state: DevStateDep, authorization: Annotated[str, Header()] = ""
) -> None:
    if authorization != f"Bearer {ACCESS_TOKEN}":
        raise EbayError(401, 1001, "Invalid access token")
    operation = request.scope["route"].operation_id
    await simulate_call(state, operation, EbayError(429, 2001, "Too many requests."))


router = APIRouter(prefix="/ebay")
browse_router = APIRouter(prefix="/buy/browse/v1", dependencies=[Depends(admit_call)])


@router.post("/identity/v1/oauth2/token")
async def issue_token(
    credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())], state: DevStateDep
) -> JsonObject:
    state.call_counts["ebayToken"] += 1
    verify_client(credentials.username, credentials.password)
    return {
        "access_token": ACCESS_TOKEN,
        "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
        "token_type": "Application Access Token",
    }


@browse_router.get("/item_summary/search", operation_id="ebaySearch")
async def search_items(
    request: Request,
    query: Annotated[SearchQuery, Query()],
    state: DevStateDep,
    x_ebay_c_marketplace_id: Annotated[str, Header()] = "",
) -> JsonObject:
    marketplace = CANADA if x_ebay_c_marketplace_id == "EBAY_CA" else UNITED_STATES
    product = find_matching_product(query)
    is_used = "conditions:{USED}" in query.filter
    listings = build_ebay_listings(product, is_used=is_used) if product else []
    end_index = query.offset + query.limit

    body: JsonObject = {"total": len(listings), "limit": query.limit, "offset": query.offset}
    if product and listings:
        body["itemSummaries"] = [
            serialize_listing(listing, product, marketplace, state.public_url)
            for listing in listings[query.offset : end_index]
        ]
    if end_index < len(listings):
        body["next"] = str(request.url.include_query_params(offset=end_index))
    return body


@browse_router.get("/item/v1|{asin}|{index}", operation_id="ebayGetItem")
async def get_item(asin: str, index: int) -> JsonObject:
    availability: JsonObject = {"estimatedAvailabilityStatus": "IN_STOCK"}
    if sold_quantity := get_sold_quantity(index):
        availability["estimatedSoldQuantity"] = sold_quantity
    return {"itemId": f"v1|{asin}|{index}", "estimatedAvailabilities": [availability]}


router.include_router(browse_router)


def find_matching_product(query: SearchQuery) -> SampleProduct | None:
    if bool(query.gtin) == bool(query.q):
        raise EbayError(400, 12001, "The call must have either 'q' or 'gtin'.")
    if query.q:
        return next(iter(search_products(query.q)), None)
    products = find_products_by_code(query.gtin)
    return next((product for product in products if product.ebay.has_barcode), None)


def serialize_listing(
    listing: SampleEbayListing,
    product: SampleProduct,
    marketplace: SampleMarketplace,
    public_url: str,
) -> JsonObject:
    shipping_option: JsonObject = {"shippingCostType": "CALCULATED"}
    if listing.shipping_cost is not None:
        shipping_cost = serialize_amount(listing.shipping_cost, marketplace)
        shipping_option = {"shippingCostType": "FIXED", "shippingCost": shipping_cost}
    site_url = f"https://www.ebay.{marketplace.domain_suffix}"
    summary: JsonObject = {
        "itemId": f"v1|{product.asin}|{listing.index}",
        "title": listing.title,
        "itemWebUrl": f"{site_url}/itm/{product.asin}-{listing.index}",
        "price": serialize_amount(listing.item_price, marketplace),
        "shippingOptions": [shipping_option],
        "buyingOptions": ["FIXED_PRICE"],
    }
    if image_url := product.get_image_url(public_url):
        summary["image"] = {"imageUrl": image_url}
    return summary


def serialize_amount(us_amount: Decimal, marketplace: SampleMarketplace) -> JsonObject:
    return {"value": str(marketplace.convert_price(us_amount)), "currency": marketplace.currency}
