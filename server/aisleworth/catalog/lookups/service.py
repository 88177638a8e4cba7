"""A single scan: the listings of a barcode, and then the detail of one of them."""

import asyncio
from collections.abc import Sequence

from aisleworth.catalog.lookups.figures import get_details, record_lookups
from aisleworth.catalog.lookups.prefetch import start_prefetch
from aisleworth.catalog.lookups.schemas import (
    BarcodeLookupOptions,
    LookupOptions,
    ProductDetail,
    ProductMatches,
)
from aisleworth.catalog.products.catalog_cache import read_code_matches
from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import get_product, resolve_matches
from aisleworth.core.concurrency import start_background_task
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import FulfillmentChannel
from aisleworth.core.single_flight import SingleFlight
from aisleworth.seller_links.access import AmazonAccess

# A known barcode's detail is usually ready with its listings, and saves the app a round trip.
KNOWN_DETAIL_WAIT_SECONDS = 0.4

# Lets the app's request for a detail join the prefetch that its barcode lookup started.
_detail_lookups = SingleFlight[ProductDetail]()


async def look_up_barcode(
    context: AppContext, access: AmazonAccess, *, gtin: str, options: BarcodeLookupOptions
) -> ProductMatches:
    """Return and track the listings of `gtin`. `options.prefetch` starts loading a detail."""
    stored_matches = await read_code_matches(context, access.marketplace_id, [gtin])
    is_known = gtin in stored_matches
    if is_known and options.prefetch:
        start_prefetch(context, access, stored_matches[gtin], options)
    matches = await resolve_matches(context, access, codes=[gtin], stored_matches=stored_matches)
    products = matches[gtin]
    if not _should_prefetch_detail(products, options):
        await record_lookups(context, access.marketplace_id, products, quotes={}, track=True)
        return ProductMatches(products=products)

    key = options.build_key(products[0])
    detail_task = start_background_task(
        get_detail(context, access, key=key, channel=options.channel, known_product=products[0])
    )
    if is_known:
        await asyncio.wait([detail_task], timeout=KNOWN_DETAIL_WAIT_SECONDS)
    detail = detail_task.result() if detail_task.done() else None
    return ProductMatches(products=products, detail=detail)


def _should_prefetch_detail(products: Sequence[Product], options: BarcodeLookupOptions) -> bool:
    """Return whether the listing and condition of the app's next request are known."""
    if not options.prefetch or len(products) != 1:
        return False
    return not products[0].is_book or bool(options.condition or options.book_condition)


async def get_detail(
    context: AppContext,
    access: AmazonAccess,
    *,
    key: AsinCondition,
    channel: FulfillmentChannel,
    known_product: Product | None = None,
) -> ProductDetail:
    """Return a product's figures and offers, and track it. `known_product` skips its query."""

    async def load_detail() -> ProductDetail:
        product = known_product or await get_product(context, access, asin=key.asin)
        options = LookupOptions(condition=key.condition, channel=channel)
        details = await get_details(
            context, access, [product], options, include_offers=True, track=True
        )
        return details[product.asin]

    return await _detail_lookups.run((access, key, channel), load_detail)
