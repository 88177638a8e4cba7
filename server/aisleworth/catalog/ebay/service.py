"""Serves eBay summaries within the operator's daily call limit."""

from dataclasses import replace
from datetime import timedelta

from pydantic import TypeAdapter

from aisleworth.catalog.ebay.schemas import EbaySummary
from aisleworth.catalog.ebay.summary import MAX_CALLS_PER_SUMMARY, fetch_summary
from aisleworth.catalog.products.response_cache import ResponseCache
from aisleworth.catalog.products.service import get_product
from aisleworth.core.database.rate_limiter import TokenBucket
from aisleworth.core.errors import UpstreamRateLimitError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.seller_links.access import AmazonAccess

# A user may spend this fraction of EBAY_DAILY_CALL_LIMIT at once and regains it over a day, so
# one user spends at most twice as much in any day.
DAILY_LIMIT_SHARE_PER_USER = 0.15

_summary_cache = ResponseCache[tuple[str, bool], EbaySummary]("ebay", TypeAdapter(EbaySummary))


async def get_summary(
    client: EbayClient, access: AmazonAccess, *, asin: str, condition: Condition
) -> EbaySummary:
    """All used grades share one summary, because eBay's filter has only NEW and USED."""
    is_used = condition is not Condition.NEW

    async def fetch_on_cache_miss(*_cache_key: object) -> EbaySummary:
        product = await get_product(access, asin=asin)
        await _acquire_user_share(access)
        return await fetch_summary(client, product, is_used=is_used)

    # The summary does not depend on the seller, so all users share the operator's cache entry.
    operator_access = replace(access, seller=None)
    entry = await _summary_cache.get_entry(operator_access, (asin, is_used), fetch_on_cache_miss)
    return entry.value


async def _acquire_user_share(access: AmazonAccess) -> None:
    daily_call_count = access.context.settings.ebay_daily_call_limit * DAILY_LIMIT_SHARE_PER_USER
    daily_summary_count = daily_call_count / MAX_CALLS_PER_SUMMARY
    bucket = TokenBucket(
        access.context.autocommit_database,
        key=f"ebay:{access.user_id}",
        rate_per_second=daily_summary_count / timedelta(days=1).total_seconds(),
        burst=max(1, int(daily_summary_count)),
    )
    if not await bucket.try_acquire():
        raise UpstreamRateLimitError("The user's share of the daily eBay call limit is used up")
