"""A single scan: the catalog, then the offers, then the fees at the offers' price."""

from contextlib import suppress

from pydantic import TypeAdapter
from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.auth.access_tokens import AccessTokenClaims
from aisleworth.catalog.lookups.details import build_product_detail, build_quote, record_details
from aisleworth.catalog.lookups.schemas import ProductDetail, Quote
from aisleworth.catalog.products.catalog_cache import PRODUCTS_WITH_CURVES, build_product
from aisleworth.catalog.products.fees import get_fee_estimate
from aisleworth.catalog.products.models import CachedResponseRecord, ProductRecord, get_cache_cutoff
from aisleworth.catalog.products.pricing import Listing, get_offers, select_price, summarize_offers
from aisleworth.catalog.products.response_cache import CacheEntry, ResponseCache
from aisleworth.catalog.products.schemas import Product
from aisleworth.catalog.products.service import get_product, match_code
from aisleworth.catalog.rank_history.service import record_lookups
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.client import AmazonClient
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.seller_links.access import AmazonAccess, authenticate_access

# Offers and fees have caches of their own. This one lets a repeated lookup take a single query.
_quote_cache = ResponseCache[Listing, Quote]("quotes", TypeAdapter(Quote))
_CACHED_DETAIL = (
    PRODUCTS_WITH_CURVES.add_columns(CachedResponseRecord)
    .join_from(
        ProductRecord, CachedResponseRecord, CachedResponseRecord.key == bindparam("quote_key")
    )
    .where(
        ProductRecord.asin == bindparam("asin"),
        ProductRecord.fetched_at > bindparam("cutoff"),
        CachedResponseRecord.fetched_at > bindparam("cutoff"),
    )
)


async def look_up_barcode(access: AmazonAccess, *, gtin: str) -> list[Product]:
    products = await match_code(access, code=gtin)
    await record_lookups(access, products)
    return products


async def prefetch_detail(access: AmazonAccess, matches: list[Product]) -> None:
    """Start on the detail that the app requests next. That request joins the calls in flight."""
    # With several matches the user chooses the product, and with a book the condition.
    if len(matches) != 1 or matches[0].is_book:
        return
    # The app's own request reports a failure.
    with suppress(UpstreamRateLimitError, UpstreamUnavailableError):
        await _assemble_detail(access, Listing(matches[0].asin, Condition.NEW))


async def look_up_listing(
    amazon_client: AmazonClient, *, claims: AccessTokenClaims, listing: Listing
) -> ProductDetail:
    # Authenticates here instead of in a dependency so that a cache hit checks out one connection.
    # A checkout costs about as much as a query.
    async with amazon_client.context.autocommit_database() as session:
        access = await authenticate_access(session, amazon_client, claims=claims)
        cached_detail = await _read_cached_detail(session, access, listing)
    return cached_detail or await _assemble_detail(access, listing)


async def _read_cached_detail(
    session: AsyncSession, access: AmazonAccess, listing: Listing
) -> ProductDetail | None:
    parameters = {
        "marketplace_id": access.marketplace_id,
        "asin": listing.asin,
        "quote_key": _quote_cache.build_key(access, listing),
        "cutoff": get_cache_cutoff(),
    }
    rows = (await session.execute(_CACHED_DETAIL, parameters)).first()
    if rows is None:
        return None
    product_row, curve, quote_row = rows
    product = build_product(product_row, curve)
    return build_product_detail(product, _quote_cache.parse_row(quote_row))


async def _assemble_detail(access: AmazonAccess, listing: Listing) -> ProductDetail:
    product = await get_product(access, asin=listing.asin)
    offers = await get_offers(access, listing)
    price = select_price(offers.value, listing.condition)
    fee_estimate = None
    if price:
        # The price and offers are still worth showing, and the app retries the fees alone.
        with suppress(UpstreamRateLimitError, UpstreamUnavailableError):
            fee_estimate = await get_fee_estimate(access, FeesQuery(listing.asin, price.amount))

    quote = build_quote(
        listing.condition,
        CacheEntry(price, offers.fetched_at),
        fee_estimate,
        summarize_offers(offers.value),
    )
    detail = build_product_detail(product, quote)
    # Recorded before the quote is cached, because a cache hit records nothing.
    await record_details(access, [detail])
    has_fee_call_failed = price is not None and fee_estimate is None
    if not has_fee_call_failed:
        await _quote_cache.write_entries(access, {listing: quote})
    return detail
