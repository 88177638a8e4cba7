"""Finds products in Amazon's catalog, through the shared one-hour cache."""

import math
from collections.abc import Sequence

from sqlalchemy import select

from aisleworth.catalog.products.catalog_cache import (
    read_code_matches,
    read_products,
    write_code_matches,
    write_products,
)
from aisleworth.catalog.products.models import CategoryCurveRecord, get_cache_cutoff
from aisleworth.catalog.products.schemas import Product, ProductSearch, ProductSearchPage
from aisleworth.core.context import AppContext
from aisleworth.core.errors import InvalidInputError, NotFoundError
from aisleworth.core.single_flight import LeasedSingleFlight
from aisleworth.integrations.amazon.catalog import fetch_items, search_by_keywords
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.seller_links.access import AmazonAccess

# Bounds the work for a placeholder barcode that hundreds of listings claim.
MAX_MATCHES_PER_CODE = 20

_single_flight = LeasedSingleFlight[dict[str, list[Product]]]()


async def get_product(access: AmazonAccess, *, asin: str) -> Product:
    if product := await find_cached_product(access, asin=asin):
        return product
    if products := await match_code(access, code=asin):
        return products[0]
    raise NotFoundError(f"ASIN {asin} has no sellable listing in this marketplace")


async def find_cached_product(access: AmazonAccess, *, asin: str) -> Product | None:
    async with access.context.autocommit_database() as session:
        product = (await read_products(session, access.marketplace_id, [asin])).get(asin)
    return product if product and product.fetched_at > get_cache_cutoff() else None


async def match_code(access: AmazonAccess, *, code: str) -> list[Product]:
    """Match one code. Concurrent callers, in any process, share one call to Amazon."""
    products_by_code = await _single_flight.run(
        access.context.autocommit_database,
        key=f"catalog:{access.marketplace_id}:{code}",
        load=lambda: match_codes(access, codes=[code]),
    )
    return products_by_code[code]


async def match_codes(access: AmazonAccess, *, codes: Sequence[str]) -> dict[str, list[Product]]:
    """Return the listings of each GTIN-14 or ASIN in `codes`, best rank first."""
    async with access.context.autocommit_database() as session:
        asins_by_code = await read_code_matches(session, access.marketplace_id, codes)
    if uncached_codes := [code for code in dict.fromkeys(codes) if code not in asins_by_code]:
        asins_by_code |= await _fetch_code_matches(access, uncached_codes)

    matched_asins = {asin for asins in asins_by_code.values() for asin in asins}
    async with access.context.autocommit_database() as session:
        products = await read_products(session, access.marketplace_id, matched_asins)
    return {
        code: _select_best_ranked([products[asin] for asin in asins])
        for code, asins in asins_by_code.items()
    }


async def search_products(access: AmazonAccess, *, search: ProductSearch) -> ProductSearchPage:
    try:
        page = await search_by_keywords(access, search.q, search.page_token)
    except RequestRejectedError as error:
        field_name = "pageToken" if search.page_token else "q"
        raise InvalidInputError(f"{field_name}: Amazon rejected the value") from error
    asins = [item.asin for item in page.items]
    async with access.context.database.begin() as session:
        await write_products(session, access.marketplace_id, page.items)
        products = await read_products(session, access.marketplace_id, asins)
    return ProductSearchPage(
        products=[products[asin] for asin in asins], next_page_token=page.next_page_token
    )


async def list_categories(context: AppContext) -> list[str]:
    statement = (
        select(CategoryCurveRecord.category).distinct().order_by(CategoryCurveRecord.category)
    )
    async with context.autocommit_database() as session:
        return list(await session.scalars(statement))


async def _fetch_code_matches(access: AmazonAccess, codes: Sequence[str]) -> dict[str, list[str]]:
    items = await fetch_items(access, codes)
    # Amazon does not say which requested code an item matched.
    asins_by_code = {
        code: [item.asin for item in items if code == item.asin or code in item.gtins]
        for code in codes
    }
    async with access.context.database.begin() as session:
        await write_products(session, access.marketplace_id, items)
        await write_code_matches(session, access.marketplace_id, asins_by_code)
    return asins_by_code


def _select_best_ranked(products: Sequence[Product]) -> list[Product]:
    ranked_products = sorted(products, key=lambda product: product.current_rank or math.inf)
    return ranked_products[:MAX_MATCHES_PER_CODE]
