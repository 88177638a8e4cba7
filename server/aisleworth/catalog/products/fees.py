"""Fee estimates, each with the price range in which the app can recompute it."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import partial

from pydantic import TypeAdapter

from aisleworth.catalog.products.fetching import build_credential_scope, calculate_timeout_seconds
from aisleworth.catalog.products.rate_models import FeePriceBandRecord
from aisleworth.catalog.products.rates import get_rates
from aisleworth.catalog.products.response_cache import FetchResult, ResponseCache
from aisleworth.core.context import AppContext
from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import FeeEstimate
from aisleworth.integrations.amazon.fees import Fees, FeesQuery, fetch_fees, fetch_fees_batch
from aisleworth.integrations.amazon.operations import GET_FEES_ESTIMATE, GET_FEES_ESTIMATES
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.batching import BatchCall, RequestBatcher, SingleCall

WHOLE_PERCENT = Decimal("0.01")
# Fine enough to reproduce a referral fee to the cent at any price.
EXACT_RATE_PRECISION = Decimal("0.00000001")

# None is cached too: it is Amazon's answer that it has no estimate.
_cache = ResponseCache[FeesQuery, FeeEstimate | None]("fees", TypeAdapter(FeeEstimate | None))
_batcher = RequestBatcher(
    BatchCall(GET_FEES_ESTIMATES, fetch_fees_batch), SingleCall(GET_FEES_ESTIMATE, fetch_fees)
)


async def get_fee_estimate(
    context: AppContext, access: AmazonAccess, query: FeesQuery
) -> FeeEstimate | None:
    """Return the estimate for `query`, or None if Amazon has none. A failed call raises."""
    if query.price == 0:
        return None
    scope = build_credential_scope(context, access.caller)
    entry = await _cache.get_entry(scope, query, partial(_fetch_fee_estimate, context, access))
    return entry.value


async def get_fee_estimates(
    context: AppContext, access: AmazonAccess, queries: Sequence[FeesQuery]
) -> dict[FeesQuery, FetchResult[FeeEstimate | None]]:
    """Return the estimate or the failure of each query."""
    return await _cache.get_results(
        build_credential_scope(context, access.caller),
        queries,
        partial(_fetch_fee_estimate, context, access),
        timeout_seconds=calculate_timeout_seconds(access.priority, len(queries)),
    )


async def _fetch_fee_estimate(
    context: AppContext, access: AmazonAccess, query: FeesQuery
) -> FeeEstimate | None:
    fees = await _batcher.fetch_value(access, query)
    if fees is None:
        return None
    rates = await get_rates(context, access.marketplace_id)
    return _build_fee_estimate(fees, query, rates.price_bands)


def _build_fee_estimate(
    fees: Fees, query: FeesQuery, bands: Sequence[FeePriceBandRecord]
) -> FeeEstimate:
    price = query.price
    referral_fee = sum(line.amount for line in fees.lines if line.type == "ReferralFee")
    exact_rate = (referral_fee / price).quantize(EXACT_RATE_PRECISION)
    rounded_rate = exact_rate.quantize(WHOLE_PERCENT, ROUND_HALF_UP)
    # False for a minimum fee or a tiered rate.
    is_proportional = round_to_cents(price * rounded_rate) == referral_fee

    band = None
    if is_proportional and not fees.has_promotion:
        band = next((band for band in bands if band.min_price <= price <= band.max_price), None)
    return FeeEstimate(
        fulfillment_channel=query.channel,
        price=price,
        total=sum(line.amount for line in fees.lines),
        lines=fees.lines,
        referral_rate=rounded_rate if is_proportional else exact_rate,
        min_price=band.min_price if band else price,
        max_price=band.max_price if band else price,
    )
