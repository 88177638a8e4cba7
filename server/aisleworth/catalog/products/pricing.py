"""The price at which a listing is expected to sell."""

import time
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import partial

from pydantic import TypeAdapter

from aisleworth.catalog.products.fetching import (
    AsinCondition,
    build_credential_scope,
    calculate_timeout_seconds,
)
from aisleworth.catalog.products.offers import OfferResults, get_available_offers, get_offers
from aisleworth.catalog.products.response_cache import FetchResult, ResponseCache
from aisleworth.catalog.products.response_store import CacheEntry
from aisleworth.catalog.products.schemas import PriceSource
from aisleworth.core.context import AppContext
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.buy_boxes import BuyBoxes, fetch_buy_boxes
from aisleworth.integrations.amazon.offers import ItemOffers
from aisleworth.integrations.amazon.operations import GET_COMPETITIVE_PRICING
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.batching import BatchCall, RequestBatcher

# Multiplies the timeout for a price, which can need several calls in sequence. The price and fee
# timeouts together must stay within the request's deadline.
PRICE_TIMEOUT_FACTOR = 1.5

_buy_box_cache = ResponseCache[str, BuyBoxes]("buy_boxes", TypeAdapter(BuyBoxes))
_buy_box_batcher = RequestBatcher(BatchCall(GET_COMPETITIVE_PRICING, fetch_buy_boxes))


@dataclass(frozen=True)
class Price:
    amount: Decimal
    source: PriceSource
    # The condition of the offer that has this price. None for a used offer of unknown grade.
    condition: Condition | None
    offer_count: int | None


# A value of None is Amazon's answer that there are no offers.
PriceResults = dict[AsinCondition, FetchResult[Price | None]]


async def get_prices(
    context: AppContext, access: AmazonAccess, keys: Sequence[AsinCondition]
) -> tuple[PriceResults, OfferResults]:
    """Return the price of each key, and whatever offers were read or requested to find it.

    The sources are, in order: offers that are available at once, the buy box, and queued offers.
    """
    timeout_seconds = calculate_timeout_seconds(access.priority, len(keys)) * PRICE_TIMEOUT_FACTOR
    deadline = time.monotonic() + timeout_seconds
    offers = await get_available_offers(context, access, keys)
    keys_without_offers = [key for key in keys if not isinstance(offers.get(key), CacheEntry)]
    prices = await get_buy_box_prices(context, access, keys_without_offers)
    unpriced_keys = [key for key in keys if key not in prices]
    offers |= await get_offers(
        context,
        access,
        [key for key in unpriced_keys if key not in offers],
        timeout_seconds=deadline - time.monotonic(),
    )
    for key in unpriced_keys:
        if isinstance(result := offers[key], CacheEntry):
            prices[key] = CacheEntry(_select_price(result.value, key.condition), result.fetched_at)
        else:
            prices[key] = result
    return prices, offers


def _select_price(item_offers: ItemOffers, condition: Condition) -> Price | None:
    """Return the buy box price of `condition`, or else its lowest price.

    All used grades share one buy box, which counts only for the grade that holds it. A grade with
    no offer of its own gets the lowest used price, together with the grade of that price.
    """
    buy_box_price, lowest_price = item_offers.buy_box_price, item_offers.lowest_price
    lowest_condition: Condition | None = condition
    if condition is not Condition.NEW:
        offers = [offer for offer in item_offers.offers if offer.condition is condition]
        buy_box_price = next((offer.price for offer in offers if offer.is_buy_box_winner), None)
        if offers:
            lowest_price = min(offer.price for offer in offers)
        else:
            lowest_offers = (offer for offer in item_offers.offers if offer.price == lowest_price)
            lowest_condition = next((offer.condition for offer in lowest_offers), None)
    if buy_box_price:
        return Price(buy_box_price, PriceSource.BUY_BOX, condition, item_offers.offer_count)
    if lowest_price:
        return Price(lowest_price, PriceSource.LOWEST, lowest_condition, item_offers.offer_count)
    return None


async def get_buy_box_prices(
    context: AppContext, access: AmazonAccess, keys: Sequence[AsinCondition]
) -> PriceResults:
    """Return the prices of the keys whose condition holds a buy box. Failures are omitted too."""
    results = await _buy_box_cache.get_results(
        build_credential_scope(context, access.caller),
        [key.asin for key in keys],
        partial(_buy_box_batcher.fetch_value, access),
        timeout_seconds=calculate_timeout_seconds(access.priority, len(keys)),
    )
    prices: PriceResults = {}
    for key in keys:
        result = results[key.asin]
        if isinstance(result, CacheEntry) and (amount := result.value.prices.get(key.condition)):
            is_new = key.condition is Condition.NEW
            offer_count = result.value.new_offer_count if is_new else result.value.used_offer_count
            price = Price(amount, PriceSource.BUY_BOX, key.condition, offer_count)
            prices[key] = CacheEntry(price, result.fetched_at)
    return prices
