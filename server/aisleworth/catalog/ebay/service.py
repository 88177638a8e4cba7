"""Serves eBay summaries within the operator's daily call limit."""

from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter

from aisleworth.catalog.ebay.schemas import EbaySummary
from aisleworth.catalog.ebay.summary import MAX_CALLS_PER_SUMMARY, fetch_summary
from aisleworth.catalog.products.response_cache import ResponseCache
from aisleworth.catalog.products.response_store import CacheScope
from aisleworth.catalog.products.schemas import Product
from aisleworth.core.context import AppContext
from aisleworth.core.database.rate_limiter import TokenBucket
from aisleworth.core.errors import UpstreamRateLimitError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.ebay.client import EbayClient

# A user may spend this fraction of EBAY_DAILY_CALL_LIMIT at once and regains it over a day, so
# one user spends at most twice as much in any day.
DAILY_LIMIT_SHARE_PER_USER = 0.15

_summary_cache = ResponseCache[tuple[str, bool], EbaySummary]("ebay", TypeAdapter(EbaySummary))


async def get_summary(
    context: AppContext,
    client: EbayClient,
    *,
    user_id: UUID,
    product: Product,
    condition: Condition,
) -> EbaySummary:
    """Return the summary of `product` from a cache that all users share.

    All used grades have the same summary, because eBay's filter has only NEW and USED.
    """
    is_used = condition is not Condition.NEW

    async def fetch_on_cache_miss(_query: object) -> EbaySummary:
        await _acquire_user_share(context, user_id)
        return await fetch_summary(client, product, is_used=is_used)

    scope = CacheScope(context.autocommit_database, product.marketplace_id)
    entry = await _summary_cache.get_entry(scope, (product.asin, is_used), fetch_on_cache_miss)
    return entry.value


async def _acquire_user_share(context: AppContext, user_id: UUID) -> None:
    daily_call_count = context.settings.ebay_daily_call_limit * DAILY_LIMIT_SHARE_PER_USER
    daily_summary_count = daily_call_count / MAX_CALLS_PER_SUMMARY
    bucket = TokenBucket(
        context.autocommit_database,
        key=f"ebay:{user_id}",
        rate_per_second=daily_summary_count / timedelta(days=1).total_seconds(),
        burst=max(1, int(daily_summary_count)),
    )
    if not await bucket.try_acquire():
        raise UpstreamRateLimitError("The user's share of the daily eBay call limit is used up")
