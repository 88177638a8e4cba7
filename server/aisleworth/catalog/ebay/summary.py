"""Searches eBay for a product and reduces the listings to the figures that the app shows."""

import asyncio
from dataclasses import asdict
from decimal import Decimal
from statistics import median

from aisleworth.catalog.ebay.schemas import EbayListing, EbayMatchType, EbaySummary
from aisleworth.catalog.products.schemas import Product
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.gtin import remove_gtin_padding
from aisleworth.core.money import round_to_cents
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.integrations.ebay.listings import (
    EbaySearch,
    EbaySearchHit,
    ReserveCalls,
    build_sold_listings_url,
    convert_to_keywords,
    fetch_sold_quantity,
    search_listings,
)
from aisleworth.marketplaces import MarketplaceId

CHEAPEST_LISTING_COUNT = 5
# The first page of a barcode search and of a title search, and getItem for each of the cheapest.
BASE_CALL_COUNT = 2 + CHEAPEST_LISTING_COUNT


async def fetch_summary(
    client: EbayClient, product: Product, *, is_used: bool, reserve_calls: ReserveCalls
) -> EbaySummary:
    """Return the price statistics and the cheapest eBay listings of `product`."""
    await reserve_calls(BASE_CALL_COUNT)
    for search in _list_searches(product, is_used=is_used):
        result = await search_listings(client, search, reserve_calls)
        if result.listings:
            break
    total_prices = [
        _calculate_total_price(listing)
        for listing in result.listings
        if listing.shipping_cost is not None
    ]
    listings_by_price = sorted(
        result.listings,
        key=lambda listing: (listing.shipping_cost is None, _calculate_total_price(listing)),
    )
    cheapest_listings = await asyncio.gather(
        *(
            _add_sold_quantity(client, listing, product.marketplace_id)
            for listing in listings_by_price[:CHEAPEST_LISTING_COUNT]
        )
    )
    has_every_price = bool(total_prices) and not result.is_truncated
    return EbaySummary(
        match_type=EbayMatchType.BARCODE if search.parameter == "gtin" else EbayMatchType.TITLE,
        currency=product.currency,
        listing_count=result.total_count,
        sampled_listing_count=len(total_prices),
        low_price=min(total_prices, default=None),
        median_price=round_to_cents(median(total_prices)) if has_every_price else None,
        high_price=max(total_prices) if has_every_price else None,
        cheapest_listings=cheapest_listings,
        sold_listings_url=build_sold_listings_url(search),
    )


def _list_searches(product: Product, *, is_used: bool) -> list[EbaySearch]:
    """Return the searches to try in order: by barcode where it is reliable, then by title."""
    keywords = convert_to_keywords(product.title)
    title_search = EbaySearch(product.marketplace_id, is_used, "q", keywords)
    # A multipack usually carries the barcode of a single unit, which would match the wrong prices.
    if not product.upc or product.pack_size is not None:
        return [title_search]
    barcode = remove_gtin_padding(product.upc[0])
    return [EbaySearch(product.marketplace_id, is_used, "gtin", barcode), title_search]


def _calculate_total_price(listing: EbaySearchHit) -> Decimal:
    return listing.item_price + (listing.shipping_cost or 0)


async def _add_sold_quantity(
    client: EbayClient, listing: EbaySearchHit, marketplace_id: MarketplaceId
) -> EbayListing:
    try:
        sold_quantity = await fetch_sold_quantity(
            client, listing_id=listing.id, marketplace_id=marketplace_id
        )
    except (UpstreamRateLimitError, UpstreamUnavailableError):
        # The prices are useful without it, and a listing can end between the two calls.
        sold_quantity = None
    return EbayListing(
        **asdict(listing), total_price=_calculate_total_price(listing), sold_quantity=sold_quantity
    )
