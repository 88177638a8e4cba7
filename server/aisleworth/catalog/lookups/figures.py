"""A product's figures: its price, its fees at that price, and the summary of its history."""

import time
from collections.abc import Mapping, Sequence

from aisleworth.catalog.lookups.schemas import LookupOptions, ProductDetail, Quote
from aisleworth.catalog.products.fees import get_fee_estimates
from aisleworth.catalog.products.fetching import (
    AsinCondition,
    build_fetch_status,
    calculate_timeout_seconds,
    get_fetched_value,
)
from aisleworth.catalog.products.offers import get_offers, summarize_offers
from aisleworth.catalog.products.pricing import get_buy_box_prices, get_prices
from aisleworth.catalog.products.schemas import PriceSource, Product
from aisleworth.catalog.products.service import match_codes
from aisleworth.catalog.rank_history.models import RankSnapshotRecord, TrackedProductRecord
from aisleworth.catalog.rank_history.recording import (
    UPSERT_SNAPSHOTS,
    UPSERT_TRACKED_PRODUCTS,
    build_snapshot_rows,
    build_tracked_product_rows,
)
from aisleworth.catalog.rank_history.schemas import HistorySummary
from aisleworth.catalog.rank_history.service import summarize_histories
from aisleworth.core.concurrency import create_task_group
from aisleworth.core.context import AppContext
from aisleworth.core.database.statements import bind_rows, combine_inserts
from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import Condition, FulfillmentChannel
from aisleworth.integrations.amazon.fees import FeesQuery
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess

_RECORD_LOOKUPS = combine_inserts(UPSERT_SNAPSHOTS, UPSERT_TRACKED_PRODUCTS)


async def look_up_figures(
    context: AppContext, access: AmazonAccess, *, codes: Sequence[str], options: LookupOptions
) -> dict[str, list[ProductDetail]]:
    """Return the listings of each GTIN or ASIN in `codes` with their figures, and track none.

    Only a failure of the catalog raises. A failed price or fee is reported in its status.
    """
    products_by_code = await match_raw_codes(context, access, codes)
    products = list_unique_products(products_by_code)
    prices = await get_buy_box_prices(context, access, list(map(options.build_key, products)))
    priced_asins = {key.asin for key in prices}
    priced_products = [product for product in products if product.asin in priced_asins]
    unpriced_products = [product for product in products if product.asin not in priced_asins]
    # A product with no buy box waits up to 10 s for its offers. The others' fees do not wait.
    async with create_task_group() as task_group:
        priced_task = task_group.create_task(get_details(context, access, priced_products, options))
        details = await get_details(context, access, unpriced_products, options)
    details |= priced_task.result()
    return {code: [details[product.asin] for product in products_by_code[code]] for code in codes}


async def match_raw_codes(
    context: AppContext, access: AmazonAccess, codes: Sequence[str]
) -> dict[str, list[Product]]:
    """Return the listings of each of `codes`, whose GTINs can have any length."""
    normalized_codes = {code: parse_gtin(code) or code for code in codes}
    products_by_code = await match_codes(context, access, codes=list(normalized_codes.values()))
    return {code: products_by_code[normalized_codes[code]] for code in codes}


def list_unique_products(products_by_code: Mapping[str, Sequence[Product]]) -> list[Product]:
    products = (product for matches in products_by_code.values() for product in matches)
    return list({product.asin: product for product in products}.values())


async def get_details(
    context: AppContext,
    access: AmazonAccess,
    products: Sequence[Product],
    options: LookupOptions,
    *,
    include_offers: bool = False,
    track: bool = False,
) -> dict[str, ProductDetail]:
    """Return `products` with their figures, by ASIN, and record today's snapshots.

    `include_offers` also requests the offers that no price needed. `track` adds the products to
    the daily job, which spends the operator's rate limit on them from then on.
    """
    if not products:
        return {}
    keys = [options.build_key(product) for product in products]
    quotes = await _get_quotes(context, access, keys, options.channel, include_offers)
    await record_lookups(context, access.marketplace_id, products, quotes=quotes, track=track)
    histories = await summarize_histories(
        context, marketplace_id=access.marketplace_id, asins=quotes
    )
    return {
        product.asin: _build_detail(product, quotes[product.asin], histories[product.asin])
        for product in products
    }


async def record_lookups(
    context: AppContext,
    marketplace_id: MarketplaceId,
    products: Sequence[Product],
    *,
    quotes: Mapping[str, Quote],
    track: bool,
) -> None:
    """Write today's snapshots of `products` and, with `track`, add them to the daily job."""
    ranks = {product.asin: product.current_rank for product in products}
    new_quotes = {asin: quote for asin, quote in quotes.items() if quote.condition is Condition.NEW}
    new_prices = dict.fromkeys(ranks) | {asin: quote.price for asin, quote in new_quotes.items()}
    buy_box_prices = {
        asin: quote.price
        for asin, quote in new_quotes.items()
        if quote.price_source is PriceSource.BUY_BOX
    }
    snapshot_rows = build_snapshot_rows(
        marketplace_id, ranks_by_asin=ranks, prices_by_asin=buy_box_prices
    )
    tracked_rows = build_tracked_product_rows(marketplace_id, new_prices) if track else []
    parameters = {
        **bind_rows(RankSnapshotRecord, snapshot_rows),
        **bind_rows(TrackedProductRecord, tracked_rows),
    }
    async with context.autocommit_database() as session:
        await session.execute(_RECORD_LOOKUPS, parameters)


async def _get_quotes(
    context: AppContext,
    access: AmazonAccess,
    keys: Sequence[AsinCondition],
    channel: FulfillmentChannel,
    include_offers: bool,
) -> dict[str, Quote]:
    offers_deadline = time.monotonic() + calculate_timeout_seconds(access.priority, len(keys))
    prices, offers = await get_prices(context, access, keys)
    fees_queries = {
        key: FeesQuery(key.asin, price.amount, channel)
        for key, result in prices.items()
        if (price := get_fetched_value(result))
    }
    keys_without_offers = [key for key in keys if include_offers and key not in offers]
    timeout_seconds = offers_deadline - time.monotonic()
    async with create_task_group() as task_group:
        offers_task = task_group.create_task(
            get_offers(
                context,
                access,
                keys_without_offers,
                timeout_seconds=timeout_seconds,
                is_optional=True,
            )
        )
        fees_by_query = await get_fee_estimates(context, access, list(fees_queries.values()))
    offers |= offers_task.result()
    fees = {key: fees_by_query[query] for key, query in fees_queries.items()}

    def build_quote(key: AsinCondition) -> Quote:
        price = get_fetched_value(prices[key])
        offer_summary = summarize_offers(offers.get(key))
        offer_count_source = offer_summary or price
        return Quote(
            condition=key.condition,
            channel=channel,
            price=price.amount if price else None,
            price_source=price.source if price else None,
            price_condition=price.condition if price else None,
            price_status=build_fetch_status(prices[key]),
            fee_estimate=get_fetched_value(fees.get(key)),
            fee_status=build_fetch_status(fees.get(key)),
            offer_count=offer_count_source.offer_count if offer_count_source else None,
            offer_summary=offer_summary,
            offers_status=build_fetch_status(offers.get(key)),
        )

    return {key.asin: build_quote(key) for key in keys}


def _build_detail(product: Product, quote: Quote, history: HistorySummary) -> ProductDetail:
    statuses = (quote.price_status, quote.fee_status, quote.offers_status)
    fetch_times = [status.fetched_at for status in statuses if status.fetched_at]
    fields = dict(product) | dict(quote) | {"fetched_at": min([product.fetched_at, *fetch_times])}
    return ProductDetail(**fields, history=history)
