"""Lists the variations that share a product's parent."""

from functools import partial

from pydantic import TypeAdapter

from aisleworth.catalog.products.models import ProductRecord
from aisleworth.catalog.products.response_cache import ResponseCache
from aisleworth.catalog.products.response_store import CacheScope
from aisleworth.catalog.products.schemas import VariationPage
from aisleworth.catalog.products.service import get_product, match_codes
from aisleworth.core.context import AppContext
from aisleworth.integrations.amazon.catalog import fetch_child_asins
from aisleworth.integrations.amazon.operations import MAX_BATCH_SIZE
from aisleworth.seller_links.access import AmazonAccess

_child_asins_cache = ResponseCache[str, list[str]]("child_asins", TypeAdapter(list[str]))


async def list_variations(
    context: AppContext, access: AmazonAccess, *, asin: str, start_index: int
) -> VariationPage:
    """Return the page of the family of `asin` that starts at `start_index`."""
    family_asins = await _get_family_asins(context, access, asin)
    end_index = start_index + MAX_BATCH_SIZE
    matches = await match_codes(context, access, codes=family_asins[start_index:end_index])
    return VariationPage(
        products=[product for products in matches.values() for product in products],
        total_count=len(family_asins),
        next_page_token=str(end_index) if end_index < len(family_asins) else None,
    )


async def _get_family_asins(context: AppContext, access: AmazonAccess, asin: str) -> list[str]:
    """Return `asin` and then its siblings, or an empty list if it is no variation."""
    product = await get_product(context, access, asin=asin)
    async with context.autocommit_database() as session:
        row = await session.get_one(ProductRecord, (access.marketplace_id, product.asin))
    if row.parent_asin is None:
        return []
    children = await _child_asins_cache.get_entry(
        CacheScope(context.autocommit_database, access.marketplace_id),
        row.parent_asin,
        partial(fetch_child_asins, access),
    )
    return [asin, *sorted(set(children.value) - {asin})]
