"""The Browse API's search and getItem operations."""

import re
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from textwrap import shorten
from typing import Annotated, Literal
from urllib.parse import quote, urlencode

import structlog
from pydantic import Field, OnErrorOmit

from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.errors import UpstreamUnavailableError
from aisleworth.core.schemas import ApiModel, Currency, Money
from aisleworth.integrations.ebay.client import EbayClient
from aisleworth.integrations.transport import parse_response
from aisleworth.marketplaces import MARKETPLACES, MarketplaceId

PAGE_SIZE = 200
# eBay returns at most 10,000 listings of one search.
MAX_PAGE_COUNT = 50
MAX_CONCURRENT_PAGE_COUNT = 10
MAX_KEYWORDS_LENGTH = 100
INVALID_GTIN_WARNING_ID = 12022
# eBay's condition ids. The used ones are Like New, Used, Very Good, Good and Acceptable.
NEW_CONDITION_IDS = "1000"
USED_CONDITION_IDS = "2750|3000|4000|5000|6000"

# Counts the given number of eBay calls against a limit, or raises if they exceed it.
ReserveCalls = Callable[[int], Awaitable[None]]

logger = structlog.get_logger()


@dataclass(frozen=True)
class EbaySearch:
    marketplace_id: MarketplaceId
    is_used: bool
    parameter: Literal["gtin", "q"]
    term: str


@dataclass(frozen=True)
class EbaySearchHit:
    id: str
    title: str
    image_url: str | None
    url: str
    item_price: Decimal
    shipping_cost: Decimal | None


@dataclass(frozen=True)
class EbaySearchResult:
    total_count: int
    listings: list[EbaySearchHit]
    # True if the most expensive listings are missing, because there are over MAX_PAGE_COUNT pages.
    is_truncated: bool


class _Amount(ApiModel):
    value: Money
    currency: str


class _ShippingOption(ApiModel):
    shipping_cost: _Amount | None = None


class _Image(ApiModel):
    image_url: str | None = None


class _ItemSummary(ApiModel):
    item_id: str
    title: str
    item_web_url: Annotated[str, Field(pattern=r"^https://")]
    price: _Amount
    image: _Image = _Image()
    shipping_options: tuple[_ShippingOption, ...] = ()


class _Warning(ApiModel):
    error_id: int


class _SearchResponse(ApiModel):
    total: int = 0
    next: str | None = None
    # A listing without a price or an https link is left out.
    item_summaries: tuple[OnErrorOmit[_ItemSummary], ...] = ()
    warnings: tuple[_Warning, ...] = ()


class _Availability(ApiModel):
    estimated_sold_quantity: int | None = None


class _ItemResponse(ApiModel):
    estimated_availabilities: tuple[_Availability, ...] = ()


def convert_to_keywords(title: str) -> str:
    """Return the whole words of `title` that fit `q`, without eBay's search operators."""
    # `*` is refused. Parentheses, commas, quotes and a leading hyphen change a query's meaning.
    words = re.sub(r'[*(),"]', " ", title).split()
    keywords = " ".join(word.lstrip("-") for word in words)
    return shorten(keywords, MAX_KEYWORDS_LENGTH, placeholder="")


def build_sold_listings_url(search: EbaySearch) -> str:
    """Return eBay's own page of sold listings, since no open API gives sold prices."""
    condition_ids = USED_CONDITION_IDS if search.is_used else NEW_CONDITION_IDS
    query = urlencode(
        {"_nkw": search.term, "LH_Sold": 1, "LH_Complete": 1, "LH_ItemCondition": condition_ids}
    )
    return f"{MARKETPLACES[search.marketplace_id].ebay_site.url}/sch/i.html?{query}"


async def search_listings(
    client: EbayClient, search: EbaySearch, reserve_calls: ReserveCalls
) -> EbaySearchResult:
    """Return every active fixed-price listing. Pages after the first go through `reserve_calls`."""
    first_page = await _fetch_page(client, search, offset=0)
    page_count = ceil(first_page.total / PAGE_SIZE) if first_page.next else 1
    further_page_indexes = range(1, min(page_count, MAX_PAGE_COUNT))
    await reserve_calls(len(further_page_indexes))
    further_pages = await map_concurrently(
        lambda page_index: _fetch_page(client, search, offset=page_index * PAGE_SIZE),
        further_page_indexes,
        max_concurrency=MAX_CONCURRENT_PAGE_COUNT,
    )
    currency = search.marketplace_id.currency
    # Keyed by id because a listing can move to the next page between two requests.
    listings_by_id = {
        summary.item_id: _read_listing(summary, currency)
        for page in (first_page, *further_pages.values())
        for summary in page.item_summaries
        if summary.price.currency == currency
    }
    return EbaySearchResult(
        # eBay's total is approximate.
        total_count=max(first_page.total, len(listings_by_id)),
        listings=list(listings_by_id.values()),
        is_truncated=page_count > MAX_PAGE_COUNT,
    )


async def fetch_sold_quantity(
    client: EbayClient, *, listing_id: str, marketplace_id: MarketplaceId
) -> int | None:
    body = await client.fetch_body(
        f"/item/{quote(listing_id, safe='')}",
        params={"fieldgroups": "COMPACT"},
        marketplace_id=marketplace_id,
    )
    availabilities = parse_response(_ItemResponse, body).estimated_availabilities
    return availabilities[0].estimated_sold_quantity if availabilities else None


async def _fetch_page(client: EbayClient, search: EbaySearch, *, offset: int) -> _SearchResponse:
    condition = "USED" if search.is_used else "NEW"
    params = {
        search.parameter: search.term,
        "filter": f"buyingOptions:{{FIXED_PRICE}},conditions:{{{condition}}}",
        "sort": "price",
        "limit": str(PAGE_SIZE),
        "offset": str(offset),
    }
    body = await client.fetch_body(
        "/item_summary/search", params=params, marketplace_id=search.marketplace_id
    )
    page = parse_response(_SearchResponse, body)
    # A warning means that eBay ignored a parameter, so the listings are not the requested ones.
    warning_ids = [warning.error_id for warning in page.warnings]
    if INVALID_GTIN_WARNING_ID in warning_ids:
        return _SearchResponse()
    if warning_ids:
        logger.error("ebay_parameter_ignored", warning_ids=warning_ids)
        raise UpstreamUnavailableError(f"eBay ignored a search parameter: warnings {warning_ids}")
    return page


def _read_listing(summary: _ItemSummary, currency: Currency) -> EbaySearchHit:
    shipping_costs = [
        option.shipping_cost.value
        for option in summary.shipping_options
        if option.shipping_cost and option.shipping_cost.currency == currency
    ]
    return EbaySearchHit(
        id=summary.item_id,
        title=summary.title,
        image_url=summary.image.image_url,
        url=summary.item_web_url,
        item_price=summary.price.value,
        shipping_cost=min(shipping_costs, default=None),
    )
