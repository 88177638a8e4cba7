"""Runs the Amazon calls of a barcode that was scanned before in parallel.

An unseen barcode needs three calls in sequence: the catalog gives the ASIN, the offers give the
price, and the fees depend on the price. For a known barcode, the last ASIN and price are good
guesses. The calls made with them only fill the caches, so a wrong guess is never shown.
"""

from aisleworth.catalog.lookups.schemas import LookupOptions
from aisleworth.catalog.products.fees import get_fee_estimates
from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.products.models import CodeMatchRecord
from aisleworth.catalog.products.offers import get_available_offers
from aisleworth.catalog.rank_history.service import find_last_price
from aisleworth.catalog.restrictions.service import get_restrictions
from aisleworth.core.concurrency import create_task_group, start_background_task
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import Condition, FulfillmentChannel
from aisleworth.integrations.amazon.catalog import IdentifierType, get_identifier_type
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.seller_links.access import AmazonAccess


def start_prefetch(
    context: AppContext, access: AmazonAccess, match: CodeMatchRecord, options: LookupOptions
) -> None:
    """Start fetching the offers, fees and restriction of `match`, if it has a single listing."""
    if len(match.asins) == 1:
        is_book = get_identifier_type(match.code) is IdentifierType.ISBN
        key = AsinCondition(match.asins[0], options.select_condition(is_book=is_book))
        start_background_task(_fill_caches(context, access, key, options.channel))


async def _fill_caches(
    context: AppContext, access: AmazonAccess, key: AsinCondition, channel: FulfillmentChannel
) -> None:
    async with create_task_group() as task_group:
        task_group.create_task(get_available_offers(context, access, [key]))
        task_group.create_task(get_restrictions(context, access, [key]))
        price = await find_last_price(context, marketplace_id=access.marketplace_id, asin=key.asin)
        if price and key.condition is Condition.NEW:
            await get_fee_estimates(context, access, [FeesQuery(key.asin, price, channel)])
