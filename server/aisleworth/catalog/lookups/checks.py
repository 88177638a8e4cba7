"""The checks that Amazon's rate limits make slow in bulk: restriction, offers and eligibility."""

from collections.abc import Sequence

from aisleworth.catalog.lookups.schemas import ProductChecks, ProductDetail
from aisleworth.catalog.products.fetching import (
    AsinCondition,
    build_fetch_status,
    calculate_timeout_seconds,
    get_fetched_value,
)
from aisleworth.catalog.products.offers import get_offers, summarize_offers
from aisleworth.catalog.restrictions.eligibility import get_fba_eligibilities
from aisleworth.catalog.restrictions.schemas import RestrictionStatus
from aisleworth.catalog.restrictions.service import get_restrictions
from aisleworth.core.concurrency import create_task_group
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import FulfillmentChannel
from aisleworth.seller_links.access import AmazonAccess


async def check_products(
    context: AppContext, access: AmazonAccess, *, products: Sequence[ProductDetail]
) -> dict[str, ProductChecks]:
    """Return the checks of `products` by ASIN. A failed check is reported, not raised.

    A restricted product gets no other check, and a self-shipped one no FBA eligibility.
    """
    channels = {
        AsinCondition(product.asin, product.condition): product.channel for product in products
    }
    restrictions = await get_restrictions(context, access, list(channels))
    sellable_keys = [
        key for key in channels if restrictions[key].status is not RestrictionStatus.RESTRICTED
    ]
    fba_asins = [key.asin for key in sellable_keys if channels[key] is FulfillmentChannel.AMAZON]
    timeout_seconds = calculate_timeout_seconds(access.priority, len(sellable_keys))
    async with create_task_group() as task_group:
        offers_task = task_group.create_task(
            get_offers(
                context, access, sellable_keys, timeout_seconds=timeout_seconds, is_optional=True
            )
        )
        eligibilities = await get_fba_eligibilities(context, access, fba_asins)
    offers = offers_task.result()
    return {
        key.asin: ProductChecks(
            restriction=restriction,
            offer_summary=summarize_offers(offers.get(key)),
            offers_status=build_fetch_status(offers.get(key)),
            eligibility=get_fetched_value(eligibilities.get(key.asin)),
            eligibility_status=build_fetch_status(eligibilities.get(key.asin)),
        )
        for key, restriction in restrictions.items()
    }
