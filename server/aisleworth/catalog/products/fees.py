"""Fee estimates, each with the price range in which the app can recompute it."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import partial

from pydantic import TypeAdapter
from sqlalchemy import select

from aisleworth.catalog.products.models import FeePriceBandRecord
from aisleworth.catalog.products.response_cache import CacheEntry, ResponseCache
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.money import round_to_cents
from aisleworth.core.schemas import FeeEstimate
from aisleworth.integrations.amazon.fees import Fees, FeesQuery, fetch_fees, fetch_fees_batch
from aisleworth.integrations.amazon.operations import (
    GET_FEES_ESTIMATE,
    GET_FEES_ESTIMATES,
    MAX_BATCH_SIZE,
)
from aisleworth.seller_links.access import AmazonAccess

WHOLE_PERCENT = Decimal("0.01")
# Fine enough to reproduce a referral fee to the cent at any price.
EXACT_RATE_PRECISION = Decimal("0.00000001")

# None is cached too: it is Amazon's answer that it has no estimate.
_fee_cache = ResponseCache[FeesQuery, FeeEstimate | None]("fees", TypeAdapter(FeeEstimate | None))


async def get_fee_estimate(
    access: AmazonAccess, query: FeesQuery
) -> CacheEntry[FeeEstimate | None]:
    if query.price == 0:
        return CacheEntry(None)
    return await _fee_cache.get_entry(access, query, _fetch_fee_estimate)


async def get_fee_estimates(
    access: AmazonAccess, queries: Sequence[FeesQuery]
) -> dict[FeesQuery, CacheEntry[FeeEstimate | None]]:
    return await _fee_cache.get_entries(access, queries, _fetch_fee_estimates)


async def _fetch_fee_estimate(access: AmazonAccess, query: FeesQuery) -> FeeEstimate | None:
    fees = await fetch_fees(access, query)
    return _build_fee_estimate(fees, query.price, await _read_price_bands(access)) if fees else None


async def _fetch_fee_estimates(
    access: AmazonAccess, queries: Sequence[FeesQuery]
) -> dict[FeesQuery, FeeEstimate | None]:
    if await access.should_batch(
        item_count=len(queries),
        single_operation=GET_FEES_ESTIMATE,
        batch_operation=GET_FEES_ESTIMATES,
    ):
        bands = await _read_price_bands(access)
        return {
            query: _build_fee_estimate(fees, query.price, bands) if fees else None
            for query, fees in (await fetch_fees_batch(access, queries)).items()
        }
    return await map_concurrently(
        partial(_fetch_fee_estimate, access), queries, max_concurrency=MAX_BATCH_SIZE
    )


async def _read_price_bands(access: AmazonAccess) -> list[FeePriceBandRecord]:
    statement = select(FeePriceBandRecord).where(
        FeePriceBandRecord.marketplace_id == access.marketplace_id
    )
    async with access.context.autocommit_database() as session:
        return list(await session.scalars(statement))


def _build_fee_estimate(
    fees: Fees, price: Decimal, bands: Sequence[FeePriceBandRecord]
) -> FeeEstimate:
    referral_fee = sum(line.amount for line in fees.lines if line.type == "ReferralFee")
    exact_rate = (referral_fee / price).quantize(EXACT_RATE_PRECISION)
    rounded_rate = exact_rate.quantize(WHOLE_PERCENT, ROUND_HALF_UP)
    # False for a minimum fee or a tiered rate.
    is_proportional = round_to_cents(price * rounded_rate) == referral_fee

    band = None
    if is_proportional and not fees.has_promotion:
        band = next((band for band in bands if band.min_price <= price <= band.max_price), None)
    return FeeEstimate(
        price=price,
        total=sum(line.amount for line in fees.lines),
        lines=fees.lines,
        referral_rate=rounded_rate if is_proportional else exact_rate,
        min_price=band.min_price if band else price,
        max_price=band.max_price if band else price,
    )
