"""Finds products in Amazon's catalog, through the shared one-hour cache."""

import math
from collections.abc import Mapping, Sequence
from typing import NamedTuple

from aisleworth.catalog.products.catalog_cache import read_code_matches, read_products, write_items
from aisleworth.catalog.products.models import CodeMatchRecord
from aisleworth.catalog.products.schemas import Product, ProductSearch, ProductSearchPage
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.context import AppContext
from aisleworth.core.errors import InvalidInputError, NotFoundError
from aisleworth.core.single_flight import SingleFlight
from aisleworth.integrations.amazon.catalog import (
    IdentifierType,
    fetch_items,
    fetch_items_by_asin,
    get_identifier_type,
    search_by_keywords,
)
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.operations import GET_CATALOG_ITEM, SEARCH_CATALOG_ITEMS
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.batching import BatchCall, RequestBatcher, SingleCall
from aisleworth.seller_links.throttling import Priority

# Bounds the work for a placeholder barcode that hundreds of listings claim.
MAX_MATCHES_PER_CODE = 20


class _FetchKey(NamedTuple):
    code: str
    marketplace_id: MarketplaceId
    # A live scan must not wait for a job's low-priority call.
    is_background: bool


_search_call = BatchCall(SEARCH_CATALOG_ITEMS, fetch_items)
_single_calls = {IdentifierType.ASIN: SingleCall(GET_CATALOG_ITEM, fetch_items_by_asin)}
# One call takes one type of identifier.
_batchers = {
    identifier_type: RequestBatcher(_search_call, _single_calls.get(identifier_type))
    for identifier_type in IdentifierType
}
_fetches = SingleFlight[dict[str, list[str]]]()


async def get_product(context: AppContext, access: AmazonAccess, *, asin: str) -> Product:
    """Return the product of `asin`, or raise NotFoundError."""
    if products := (await match_codes(context, access, codes=[asin]))[asin]:
        return products[0]
    raise NotFoundError(f"ASIN {asin} has no sellable listing in this marketplace")


async def match_codes(
    context: AppContext, access: AmazonAccess, *, codes: Sequence[str]
) -> dict[str, list[Product]]:
    """Return the listings of each GTIN-14 or ASIN in `codes`, best rank first."""
    stored_matches = await read_code_matches(context, access.marketplace_id, codes)
    return await resolve_matches(context, access, codes=codes, stored_matches=stored_matches)


async def resolve_matches(
    context: AppContext,
    access: AmazonAccess,
    *,
    codes: Sequence[str],
    stored_matches: Mapping[str, CodeMatchRecord],
) -> dict[str, list[Product]]:
    """Return the listings of `codes`, fetching those that have no fresh `stored_matches` entry."""
    asins_by_code = {code: match.asins for code, match in stored_matches.items() if match.is_fresh}
    uncached_codes = [code for code in codes if code not in asins_by_code]
    asins_by_code |= await _fetch_matches(context, access, uncached_codes)

    matched_asins = {asin for code in codes for asin in asins_by_code[code]}
    products = await read_products(context, access.marketplace_id, matched_asins)
    return {
        code: _select_best_ranked([products[asin] for asin in asins_by_code[code]])
        for code in codes
    }


async def search_products(
    context: AppContext, access: AmazonAccess, *, search: ProductSearch
) -> ProductSearchPage:
    """Return one page of a keyword search, and cache its products."""
    try:
        page = await search_by_keywords(access, search.q, search.page_token)
    except RequestRejectedError as error:
        field_name = "pageToken" if search.page_token else "q"
        raise InvalidInputError(f"{field_name}: Amazon rejected the value") from error
    items_by_asin = {item.asin: [item] for item in page.items}
    await write_items(context, access.marketplace_id, items_by_asin)
    products = await read_products(context, access.marketplace_id, items_by_asin)
    return ProductSearchPage(
        products=[products[asin] for asin in items_by_asin], next_page_token=page.next_page_token
    )


async def _fetch_matches(
    context: AppContext, access: AmazonAccess, codes: Sequence[str]
) -> dict[str, list[str]]:
    """Fetch and store the ASINs of `codes`, joining the calls that are already running."""

    async def fetch_and_store(keys: list[_FetchKey]) -> dict[str, list[str]]:
        items_by_code = await map_concurrently(
            lambda code: _batchers[get_identifier_type(code)].fetch_value(access, code),
            [key.code for key in keys],
            max_concurrency=len(keys),
        )
        await write_items(context, access.marketplace_id, items_by_code)
        return {code: [item.asin for item in items] for code, items in items_by_code.items()}

    is_background = access.priority is Priority.BACKGROUND
    keys = [_FetchKey(code, access.marketplace_id, is_background) for code in codes]
    results = await _fetches.run_many(keys, fetch_and_store)
    return {code: asins for result in results for code, asins in result.items()}


def _select_best_ranked(products: Sequence[Product]) -> list[Product]:
    ranked_products = sorted(products, key=lambda product: product.current_rank or math.inf)
    return ranked_products[:MAX_MATCHES_PER_CODE]
