"""Many codes at once: the catalog, then prices and fees in parallel with restrictions."""

from collections.abc import Sequence

from aisleworth.catalog.lookups.details import build_product_detail, build_quote, record_details
from aisleworth.catalog.lookups.schemas import CodeLookup, ProductMatch, Quote
from aisleworth.catalog.products.fees import get_fee_estimates
from aisleworth.catalog.products.pricing import Listing, get_prices
from aisleworth.catalog.products.response_cache import CacheEntry
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import match_codes
from aisleworth.catalog.restrictions.schemas import Restriction
from aisleworth.catalog.restrictions.service import build_unknown_restriction, get_restriction
from aisleworth.core.concurrency import create_task_group, map_concurrently
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.throttling import Priority

# Enough to reach the restrictions rate limit without queueing ahead of a live scan.
RESTRICTION_CONCURRENCY = 2
# Its restriction calls take 12 s, which covers the 10 s between getItemOffersBatch calls.
BACKGROUND_CHUNK_SIZE = 60
# More failed restriction calls than this share of a chunk is an outage, which a job waits out.
MAX_ISOLATED_FAILURE_RATIO = 0.1


async def look_up_codes(
    access: AmazonAccess, *, codes: Sequence[str], book_condition: Condition = Condition.NEW
) -> list[CodeLookup]:
    """Return one result for each GTIN or ASIN in `codes`, in the same order."""
    products_by_code = await _match_raw_codes(access, codes)
    products_by_listing = {
        Listing(product.asin, book_condition if product.is_book else Condition.NEW): product
        for products in products_by_code.values()
        for product in products
    }
    matches_by_asin = await _build_matches(access, products_by_listing)
    await record_details(access, [match.product for match in matches_by_asin.values()])
    return [
        CodeLookup(
            code=code, matches=[matches_by_asin[product.asin] for product in products_by_code[code]]
        )
        for code in codes
    ]


async def look_up_chunk(
    access: AmazonAccess, *, codes: Sequence[str], next_codes: Sequence[str]
) -> list[CodeLookup]:
    """Look up `codes` while caching the catalog data of `next_codes`.

    Restrictions are the bottleneck of a long list, and this lets the next chunk's start at once.
    """
    async with create_task_group() as task_group:
        task_group.create_task(_match_raw_codes(access, next_codes))
        return await look_up_codes(access, codes=codes)


async def _match_raw_codes(access: AmazonAccess, codes: Sequence[str]) -> dict[str, list[Product]]:
    normalized_codes = {code: parse_gtin(code) or code for code in codes}
    products_by_code = await match_codes(access, codes=list(normalized_codes.values()))
    return {code: products_by_code[normalized_codes[code]] for code in codes}


async def _build_matches(
    access: AmazonAccess, products_by_listing: dict[Listing, Product]
) -> dict[str, ProductMatch]:
    listings = list(products_by_listing)
    async with create_task_group() as task_group:
        quotes_task = task_group.create_task(_get_quotes(access, listings))
        restrictions = await _get_restrictions(access, listings)
    quotes = quotes_task.result()
    return {
        listing.asin: ProductMatch(
            product=build_product_detail(product, quotes[listing]),
            restriction=restrictions[listing],
        )
        for listing, product in products_by_listing.items()
    }


async def _get_quotes(
    access: AmazonAccess, listings: Sequence[Listing]
) -> dict[Listing, CacheEntry[Quote]]:
    prices = await get_prices(access, listings)
    fees_queries = {
        listing: FeesQuery(listing.asin, price.value.amount)
        for listing, price in prices.items()
        if price.value
    }
    fee_estimates = {}
    try:
        entries = await get_fee_estimates(access, list(fees_queries.values()))
        fee_estimates = {listing: entries.get(query) for listing, query in fees_queries.items()}
    except UpstreamUnavailableError:
        # A user who is waiting gets the parts that worked. A job retries the whole chunk.
        if access.priority is Priority.BACKGROUND:
            raise
    return {
        listing: build_quote(listing.condition, prices[listing], fee_estimates.get(listing))
        for listing in listings
    }


async def _get_restrictions(
    access: AmazonAccess, listings: Sequence[Listing]
) -> dict[Listing, Restriction]:
    """A failed call gives an unknown restriction, so that one product cannot block a job."""
    errors: list[UpstreamUnavailableError] = []

    async def get_or_mark_unknown(listing: Listing) -> Restriction:
        try:
            return await get_restriction(access, listing)
        except UpstreamUnavailableError as error:
            errors.append(error)
            is_outage = len(errors) > len(listings) * MAX_ISOLATED_FAILURE_RATIO
            if is_outage and access.priority is Priority.BACKGROUND:
                raise
            return build_unknown_restriction(listing.asin, access.link_status)

    return await map_concurrently(
        get_or_mark_unknown, listings, max_concurrency=RESTRICTION_CONCURRENCY
    )
