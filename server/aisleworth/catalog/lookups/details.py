"""What single and batch lookups have in common."""

from collections.abc import Sequence

from aisleworth.catalog.lookups.schemas import ProductDetail, Quote
from aisleworth.catalog.products.pricing import Price
from aisleworth.catalog.products.response_cache import CacheEntry
from aisleworth.catalog.products.schemas import OfferSummary, PriceSource, Product
from aisleworth.catalog.rank_history.service import record_lookups
from aisleworth.core.schemas import Condition, FeeEstimate
from aisleworth.seller_links.access import AmazonAccess


def build_quote(
    condition: Condition,
    price: CacheEntry[Price | None],
    fee_estimate: CacheEntry[FeeEstimate | None] | None,
    offer_summary: OfferSummary | None = None,
) -> CacheEntry[Quote]:
    """Combine the parts under the `fetched_at` of the oldest, so that none outlives its hour."""
    fee_estimate = fee_estimate or CacheEntry(None)
    quote = Quote(
        condition=condition,
        price=price.value.amount if price.value else None,
        price_source=price.value.source if price.value else None,
        fee_estimate=fee_estimate.value,
        offer_summary=offer_summary,
    )
    return CacheEntry(quote, min(price.fetched_at, fee_estimate.fetched_at))


def build_product_detail(product: Product, quote: CacheEntry[Quote]) -> ProductDetail:
    fetched_at = min(product.fetched_at, quote.fetched_at)
    return ProductDetail(**dict(product) | dict(quote.value) | {"fetched_at": fetched_at})


async def record_details(access: AmazonAccess, details: Sequence[ProductDetail]) -> None:
    buy_box_prices_by_asin = {
        detail.asin: detail.price
        for detail in details
        if detail.condition is Condition.NEW and detail.price_source is PriceSource.BUY_BOX
    }
    await record_lookups(access, details, buy_box_prices_by_asin)
