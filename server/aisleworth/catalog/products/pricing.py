"""Offers, and the price that a listing is expected to sell at."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from pydantic import TypeAdapter

from aisleworth.catalog.products.response_cache import CacheEntry, ResponseCache
from aisleworth.catalog.products.schemas import Offer, OfferSummary, PriceSource
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.buy_boxes import BuyBoxPrices, fetch_buy_box_prices
from aisleworth.integrations.amazon.offers import (
    ItemOffers,
    OffersQuery,
    fetch_offers,
    fetch_offers_batch,
)
from aisleworth.integrations.amazon.operations import (
    GET_COMPETITIVE_PRICING,
    GET_ITEM_OFFERS,
    GET_ITEM_OFFERS_BATCH,
)
from aisleworth.seller_links.access import AmazonAccess

_offers_cache = ResponseCache[OffersQuery, ItemOffers]("offers", TypeAdapter(ItemOffers))
_buy_box_cache = ResponseCache[str, BuyBoxPrices]("buy_boxes", TypeAdapter(BuyBoxPrices))


class Listing(NamedTuple):
    """A product in the condition that the user would sell it in."""

    asin: str
    condition: Condition

    @property
    def offers_query(self) -> OffersQuery:
        return OffersQuery(self.asin, "New" if self.condition is Condition.NEW else "Used")


@dataclass(frozen=True)
class Price:
    amount: Decimal
    source: PriceSource


async def get_offers(access: AmazonAccess, listing: Listing) -> CacheEntry[ItemOffers]:
    return await _offers_cache.get_entry(access, listing.offers_query, fetch_offers)


def summarize_offers(item_offers: ItemOffers) -> OfferSummary:
    return OfferSummary(
        offer_count=item_offers.offer_count,
        fba_offer_count=item_offers.fba_offer_count,
        is_sold_by_amazon=any(offer.is_amazon for offer in item_offers.offers),
        offers=[Offer.model_validate(offer) for offer in item_offers.offers],
    )


def select_price(item_offers: ItemOffers, condition: Condition) -> Price | None:
    """Return the buy box price of `condition`, or else its lowest price.

    All used grades share one buy box, which counts only for the grade that holds it. A grade with
    no offer of its own gets the lowest used price.
    """
    buy_box_price, lowest_price = item_offers.buy_box_price, item_offers.lowest_price
    if condition is not Condition.NEW:
        offers = [offer for offer in item_offers.offers if offer.condition is condition]
        buy_box_price = next((offer.price for offer in offers if offer.is_buy_box_winner), None)
        lowest_price = min((offer.price for offer in offers), default=lowest_price)
    if buy_box_price:
        return Price(buy_box_price, PriceSource.BUY_BOX)
    if lowest_price:
        return Price(lowest_price, PriceSource.LOWEST)
    return None


async def get_prices(
    access: AmazonAccess, listings: Sequence[Listing]
) -> dict[Listing, CacheEntry[Price | None]]:
    """Return an entry for each listing. Only those with no buy box need the slow offers calls."""
    prices = await _get_buy_box_prices(access, listings)
    unpriced_listings = [listing for listing in listings if listing not in prices]
    offers_by_query = await _offers_cache.get_entries(
        access, [listing.offers_query for listing in unpriced_listings], _fetch_many_offers
    )
    for listing in unpriced_listings:
        offers = offers_by_query.get(listing.offers_query, CacheEntry(ItemOffers()))
        price = select_price(offers.value, listing.condition)
        prices[listing] = CacheEntry(price, offers.fetched_at)
    return prices


async def _get_buy_box_prices(
    access: AmazonAccess, listings: Sequence[Listing]
) -> dict[Listing, CacheEntry[Price | None]]:
    """Skip listings with cached offers, so that a batch agrees with the product's detail."""
    cached_offers = await _offers_cache.read_entries(
        access, [listing.offers_query for listing in listings]
    )
    listings = [listing for listing in listings if listing.offers_query not in cached_offers]
    buy_boxes_by_asin = await _buy_box_cache.get_entries(
        access, [listing.asin for listing in listings], _fetch_buy_boxes_if_faster
    )
    prices: dict[Listing, CacheEntry[Price | None]] = {}
    for listing in listings:
        buy_boxes = buy_boxes_by_asin.get(listing.asin)
        if buy_boxes and (amount := buy_boxes.value.get(listing.condition)):
            prices[listing] = CacheEntry(Price(amount, PriceSource.BUY_BOX), buy_boxes.fetched_at)
    return prices


async def _fetch_buy_boxes_if_faster(
    access: AmazonAccess, asins: Sequence[str]
) -> dict[str, BuyBoxPrices]:
    """Fetch nothing if the offers, which include the buy box, can be fetched as soon."""
    if await access.should_batch(
        item_count=len(asins),
        single_operation=GET_ITEM_OFFERS,
        batch_operation=GET_COMPETITIVE_PRICING,
    ):
        return await fetch_buy_box_prices(access, asins)
    return {}


async def _fetch_many_offers(
    access: AmazonAccess, queries: Sequence[OffersQuery]
) -> dict[OffersQuery, ItemOffers]:
    """Single calls run one at a time, so that they never fill the queue ahead of a live scan."""
    offers_by_query: dict[OffersQuery, ItemOffers] = {}
    for index, query in enumerate(queries):
        remaining_queries = queries[index:]
        if await access.should_batch(
            item_count=len(remaining_queries),
            single_operation=GET_ITEM_OFFERS,
            batch_operation=GET_ITEM_OFFERS_BATCH,
        ):
            return offers_by_query | await fetch_offers_batch(access, remaining_queries)
        offers_by_query[query] = await fetch_offers(access, query)
    return offers_by_query
