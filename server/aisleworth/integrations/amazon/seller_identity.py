"""Finds the seller that a refresh token belongs to."""

from pydantic import JsonValue

from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.operations import GET_FEES_ESTIMATE, ApiRequest
from aisleworth.integrations.amazon.wire import Envelope, PascalCaseModel
from aisleworth.integrations.transport import parse_response
from aisleworth.marketplaces import MarketplaceId

# Any well-formed ASIN works, because a failed estimate also has a SellerId.
PROBE_ASIN = "0007269706"


class _EstimateIdentifier(PascalCaseModel):
    seller_id: str


class _EstimateResult(PascalCaseModel):
    fees_estimate_identifier: _EstimateIdentifier


class _EstimatePayload(PascalCaseModel):
    fees_estimate_result: _EstimateResult


async def fetch_seller_id(
    client: AmazonClient, *, refresh_token: str, marketplace_id: MarketplaceId
) -> str:
    """Return the id of the seller that `refresh_token` belongs to.

    The Sellers API does not return that id, so this reads it from a fee estimate.
    """
    estimate_request: JsonValue = {
        "MarketplaceId": marketplace_id,
        "Identifier": PROBE_ASIN,
        "PriceToEstimateFees": {
            "ListingPrice": {"CurrencyCode": marketplace_id.currency, "Amount": 10}
        },
    }
    request = ApiRequest(
        GET_FEES_ESTIMATE,
        f"/products/fees/v0/items/{PROBE_ASIN}/feesEstimate",
        body={"FeesEstimateRequest": estimate_request},
    )
    body = await client.send_request(request, refresh_token=refresh_token)
    result = parse_response(Envelope[_EstimatePayload], body).payload.fees_estimate_result
    return result.fees_estimate_identifier.seller_id
