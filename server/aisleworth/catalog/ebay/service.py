"""Serves eBay summaries within the operator's daily call limit."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from pydantic import TypeAdapter

from aisleworth.catalog.ebay.schemas import EbaySummary
from aisleworth.catalog.ebay.summary import BASE_CALL_COUNT, fetch_summary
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
        reserve_calls = partial(_reserve_user_calls, context, user_id)
        return await fetch_summary(client, product, is_used=is_used, reserve_calls=reserve_calls)

    scope = CacheScope(context.autocommit_database, product.marketplace_id)
    entry = await _summary_cache.get_entry(scope, (product.asin, is_used), fetch_on_cache_miss)
    return entry.value


async def _reserve_user_calls(context: AppContext, user_id: UUID, call_count: int) -> None:
    """Take `call_count` calls from the user's share of the daily limit, or raise."""
    daily_call_count = context.settings.ebay_daily_call_limit * DAILY_LIMIT_SHARE_PER_USER
    bucket = TokenBucket(
        context.autocommit_database,
        key=f"ebay:{user_id}",
        rate_per_second=daily_call_count / timedelta(days=1).total_seconds(),
        burst=max(BASE_CALL_COUNT, int(daily_call_count)),
    )
    for _ in range(call_count):
        if not await bucket.try_acquire():
            raise UpstreamRateLimitError("The user's share of the daily eBay call limit is used up")
