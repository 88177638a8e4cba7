"""getMyFeesEstimateForASIN and getMyFeesEstimates."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from pydantic import Field, JsonValue, OnErrorOmit, RootModel

from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.schemas import FeeLine, FulfillmentChannel
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.operations import (
    GET_FEES_ESTIMATE,
    GET_FEES_ESTIMATES,
    AmazonApi,
    ApiRequest,
)
from aisleworth.integrations.amazon.wire import Envelope, MoneyAmount, PascalCaseModel
from aisleworth.integrations.transport import parse_response

# Result statuses that are worth a retry. The live service and Amazon's model spell it differently.
TRANSIENT_STATUSES = ("ServerError", "ServiceError")
MAX_ATTEMPT_COUNT = 2


class FeesQuery(NamedTuple):
    asin: str
    price: Decimal
    channel: FulfillmentChannel

    @property
    def identifier(self) -> str:
        return f"{self.asin}-{self.price}-{self.channel}"


@dataclass(frozen=True)
class Fees:
    lines: list[FeeLine]
    has_promotion: bool


class _FeeDetail(PascalCaseModel):
    # IncludedFeeDetailList is not read: FinalFee already counts it.
    fee_type: str
    final_fee: MoneyAmount
    fee_promotion: MoneyAmount | None = None


class _FeesEstimate(PascalCaseModel):
    fee_detail_list: list[_FeeDetail] = Field(default_factory=list)


class _Result(PascalCaseModel):
    status: str = ""
    fees_estimate: _FeesEstimate = _FeesEstimate()


class _SinglePayload(PascalCaseModel):
    fees_estimate_result: _Result


class _ResultIdentifier(PascalCaseModel):
    seller_input_identifier: str


class _BatchResult(_Result):
    fees_estimate_identifier: _ResultIdentifier


async def fetch_fees(api: AmazonApi, query: FeesQuery) -> Fees | None:
    """Return the fees for `query`, or None if Amazon has no usable estimate."""
    request = ApiRequest(
        GET_FEES_ESTIMATE,
        f"/products/fees/v0/items/{query.asin}/feesEstimate",
        body=_build_request_body(api, query),
    )
    for _ in range(MAX_ATTEMPT_COUNT):
        try:
            body = await api.send_request(request)
        except RequestRejectedError:
            return None
        result = parse_response(Envelope[_SinglePayload], body).payload.fees_estimate_result
        if result.status not in TRANSIENT_STATUSES:
            return _read_fees(result, query.channel)
    raise UpstreamUnavailableError(f"Amazon's fee estimate failed {MAX_ATTEMPT_COUNT} times")


async def fetch_fees_batch(
    api: AmazonApi, queries: Sequence[FeesQuery]
) -> dict[FeesQuery, Fees | None]:
    """Return the results of up to 20 queries, without those whose every attempt failed."""
    fees_by_query: dict[FeesQuery, Fees | None] = {}
    pending_queries = {query.identifier: query for query in queries}
    for _ in range(MAX_ATTEMPT_COUNT):
        for result in await _send_batch(api, list(pending_queries.values())):
            identifier = result.fees_estimate_identifier.seller_input_identifier
            if identifier in pending_queries and result.status not in TRANSIENT_STATUSES:
                query = pending_queries.pop(identifier)
                fees_by_query[query] = _read_fees(result, query.channel)
        if not pending_queries:
            break
    return fees_by_query


async def _send_batch(api: AmazonApi, queries: Sequence[FeesQuery]) -> list[_BatchResult]:
    requests: list[JsonValue] = [
        {"IdType": "ASIN", "IdValue": query.asin, **_build_request_body(api, query)}
        for query in queries
    ]
    body = await api.send_request(
        ApiRequest(GET_FEES_ESTIMATES, "/products/fees/v0/feesEstimate", body=requests)
    )
    return parse_response(RootModel[list[OnErrorOmit[_BatchResult]]], body).root


def _build_request_body(api: AmazonApi, query: FeesQuery) -> dict[str, JsonValue]:
    # Amount is a JSON number. A float with two decimal places is serialized exactly.
    price: JsonValue = {"CurrencyCode": api.marketplace_id.currency, "Amount": float(query.price)}
    return {
        "FeesEstimateRequest": {
            "MarketplaceId": api.marketplace_id,
            "IsAmazonFulfilled": query.channel is FulfillmentChannel.AMAZON,
            "PriceToEstimateFees": {"ListingPrice": price},
            "Identifier": query.identifier,
        }
    }


def _read_fees(result: _Result, channel: FulfillmentChannel) -> Fees | None:
    details = result.fees_estimate.fee_detail_list
    lines = [
        FeeLine(type=detail.fee_type, amount=detail.final_fee.amount)
        for detail in details
        if detail.final_fee.amount != 0
    ]
    if result.status != "Success" or not lines:
        return None
    has_fba_fee = any(detail.fee_type == "FBAFees" for detail in details)
    if channel is FulfillmentChannel.AMAZON and not has_fba_fee:
        return None
    promotions = [detail.fee_promotion.amount for detail in details if detail.fee_promotion]
    return Fees(lines, has_promotion=any(promotions))
