"""Product Fees API v0."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Literal

from fastapi import APIRouter, Body

from dev.server.fake_amazon.gateway import (
    MAX_BATCH_SIZE,
    PascalCaseModel,
    SellerIdDep,
    get_marketplace,
    serialize_money,
)
from dev.server.samples.catalog import find_product_by_asin
from dev.server.samples.fees import calculate_fees
from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.samples.product import SampleProduct
from dev.server.upstream import JsonObject

CLIENT_ERROR = {
    "Type": "Sender",
    "Code": "InvalidParameterValue",
    "Message": "There is a client-side error. Please verify your inputs.",
    "Detail": [],
}

router = APIRouter(prefix="/products/fees/v0")


class Money(PascalCaseModel):
    currency_code: str
    amount: Decimal


class PriceToEstimateFees(PascalCaseModel):
    listing_price: Money


class FeesEstimateRequest(PascalCaseModel):
    marketplace_id: str
    identifier: str
    price_to_estimate_fees: PriceToEstimateFees
    is_amazon_fulfilled: bool = False


class SingleRequest(PascalCaseModel):
    fees_estimate_request: FeesEstimateRequest


class BatchEntry(SingleRequest):
    id_type: Literal["ASIN"]
    id_value: str


@router.post("/items/{asin}/feesEstimate", operation_id="getMyFeesEstimateForASIN")
async def get_fees_estimate(asin: str, body: SingleRequest, seller_id: SellerIdDep) -> JsonObject:
    result = build_result(asin, body.fees_estimate_request, seller_id)
    return {"payload": {"FeesEstimateResult": result}}


@router.post("/feesEstimate", operation_id="getMyFeesEstimates")
async def get_fees_estimates(
    entries: Annotated[list[BatchEntry], Body(max_length=MAX_BATCH_SIZE)], seller_id: SellerIdDep
) -> list[JsonObject]:
    # Amazon does not promise the request's order, so a client must match by identifier.
    return [
        build_result(entry.id_value, entry.fees_estimate_request, seller_id)
        for entry in reversed(entries)
    ]


def build_result(asin: str, request: FeesEstimateRequest, seller_id: str) -> JsonObject:
    marketplace = get_marketplace(request.marketplace_id)
    price = request.price_to_estimate_fees.listing_price
    identifier = {
        "MarketplaceId": marketplace.id,
        "SellerId": seller_id,
        "IdType": "ASIN",
        "IdValue": asin,
        "IsAmazonFulfilled": request.is_amazon_fulfilled,
        "PriceToEstimateFees": {"ListingPrice": serialize_money(price.amount, marketplace)},
        "SellerInputIdentifier": request.identifier,
    }
    product = find_product_by_asin(asin)
    is_price_valid = price.amount > 0 and price.currency_code == marketplace.currency
    if product is None or not has_estimate(product, request) or not is_price_valid:
        return {
            "Status": "ClientError",
            "FeesEstimateIdentifier": identifier,
            "Error": CLIENT_ERROR,
        }

    fees = calculate_fees(product, price.amount, marketplace)
    if not request.is_amazon_fulfilled:
        del fees["FBAFees"]
    return {
        "Status": "Success",
        "FeesEstimateIdentifier": identifier,
        "FeesEstimate": {
            "TimeOfFeesEstimation": datetime.now(UTC),
            "TotalFeesEstimate": serialize_money(sum(fees.values(), Decimal(0)), marketplace),
            "FeeDetailList": [
                serialize_fee(fee_type, amount, marketplace) for fee_type, amount in fees.items()
            ],
        },
    }


def has_estimate(product: SampleProduct, request: FeesEstimateRequest) -> bool:
    if request.is_amazon_fulfilled and not product.has_fba_fee_estimate:
        return False
    return product.has_fee_estimate


def serialize_fee(fee_type: str, amount: Decimal, marketplace: SampleMarketplace) -> JsonObject:
    fee: JsonObject = {
        "FeeType": fee_type,
        "FeeAmount": serialize_money(amount, marketplace),
        "FeePromotion": serialize_money(Decimal(0), marketplace),
        "FinalFee": serialize_money(amount, marketplace),
    }
    if fee_type == "FBAFees":
        fee["IncludedFeeDetailList"] = [serialize_fee("FBAPickAndPack", amount, marketplace)]
    return fee
