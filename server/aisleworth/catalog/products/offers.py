"""The cached offers of listings, which have the lowest rate limit of any part of a lookup."""

from collections.abc import Sequence
from functools import partial

from pydantic import TypeAdapter

from aisleworth.catalog.products.fetching import (
    AsinCondition,
    build_credential_scope,
    calculate_timeout_seconds,
    get_fetched_value,
)
from aisleworth.catalog.products.models import get_cache_cutoff
from aisleworth.catalog.products.response_cache import FetchResult, ResponseCache
from aisleworth.catalog.products.schemas import Offer, OfferSummary
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamRateLimitError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.offers import (
    ItemOffers,
    OffersQuery,
    fetch_offers,
    fetch_offers_batch,
)
from aisleworth.integrations.amazon.operations import GET_ITEM_OFFERS, GET_ITEM_OFFERS_BATCH
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.batching import BatchCall, RequestBatcher, ReservedApi, SingleCall
from aisleworth.seller_links.throttling import Priority

OfferResults = dict[AsinCondition, FetchResult[ItemOffers]]

_cache = ResponseCache[OffersQuery, ItemOffers]("offers", TypeAdapter(ItemOffers))
_batcher = RequestBatcher(
    BatchCall(GET_ITEM_OFFERS_BATCH, fetch_offers_batch), SingleCall(GET_ITEM_OFFERS, fetch_offers)
)


async def get_offers(
    context: AppContext,
    access: AmazonAccess,
    keys: Sequence[AsinCondition],
    *,
    timeout_seconds: float,
    is_optional: bool = False,
) -> OfferResults:
    """Return the offers or the failure of each key. `is_optional` queues them behind others."""
    queries = {key: _build_query(key) for key in keys}
    results = await _cache.get_results(
        build_credential_scope(context, access.caller),
        queries.values(),
        partial(_batcher.fetch_value, access, is_optional=is_optional),
        timeout_seconds=timeout_seconds,
    )
    return {key: results[query] for key, query in queries.items()}


async def get_available_offers(
    context: AppContext, access: AmazonAccess, keys: Sequence[AsinCondition]
) -> OfferResults:
    """Return the offers that need no wait for the rate limit, and omit the other keys.

    Those are the cached ones and, in a live lookup of one key, those of an immediate call.
    """
    scope = build_credential_scope(context, access.caller)
    queries = {key: _build_query(key) for key in keys}
    if len(keys) != 1 or access.priority is Priority.BACKGROUND:
        entries = await _cache.store.read_entries(scope, queries.values(), get_cache_cutoff())
        return {key: entries[query] for key, query in queries.items() if query in entries}

    results = await _cache.get_results(
        scope,
        queries.values(),
        partial(_fetch_without_waiting, access),
        timeout_seconds=calculate_timeout_seconds(access.priority, len(keys)),
    )
    [result] = results.values()
    return {} if isinstance(result, UpstreamRateLimitError) else {keys[0]: result}


def summarize_offers(result: FetchResult[ItemOffers] | None) -> OfferSummary | None:
    """Convert fetched offers for the API. Returns None if they failed or were not requested."""
    item_offers = get_fetched_value(result)
    if item_offers is None:
        return None
    return OfferSummary(
        offer_count=item_offers.offer_count,
        fba_offer_count=item_offers.fba_offer_count,
        is_sold_by_amazon=any(offer.is_amazon for offer in item_offers.offers),
        offers=[Offer.model_validate(offer) for offer in item_offers.offers],
    )


async def _fetch_without_waiting(access: AmazonAccess, query: OffersQuery) -> ItemOffers:
    await access.build_throttle().build_bucket(GET_ITEM_OFFERS).acquire(max_wait_seconds=0)
    return await fetch_offers(ReservedApi(access), query)


def _build_query(key: AsinCondition) -> OffersQuery:
    return OffersQuery(key.asin, "New" if key.condition is Condition.NEW else "Used")
