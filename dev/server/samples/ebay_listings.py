"""The eBay listings of a sample product."""

from dataclasses import dataclass
from decimal import Decimal

from aisleworth.core.money import round_to_cents
from dev.server.samples.product import SampleProduct

# Multiples of the Amazon price.
LOW_PRICE_FACTOR = Decimal("0.78")
MEDIAN_PRICE_FACTOR = Decimal("1.08")
HIGH_PRICE_FACTOR = Decimal("1.76")
MAX_TITLE_LENGTH = 80
# Listings cycle through these: title suffix, shipping cost and units sold.
LISTING_VARIANTS = [
    ("Original Packaging", Decimal(0), 41),
    ("Ships Today", Decimal("5.95"), None),
    ("Trusted Seller", Decimal(0), 12),
    ("Free Returns", Decimal(0), 3),
    ("Shelf Pull", Decimal(0), None),
]


@dataclass(frozen=True)
class SampleEbayListing:
    index: int
    title: str
    item_price: Decimal
    shipping_cost: Decimal | None


def build_ebay_listings(product: SampleProduct, *, is_used: bool) -> list[SampleEbayListing]:
    """Return the listings cheapest first; none in a condition that has no Amazon price."""
    amazon_price = min(product.used_prices.values(), default=None) if is_used else product.price
    if amazon_price is None:
        return []
    return [
        build_ebay_listing(product, amazon_price, index)
        for index in range(product.ebay.listing_count)
    ]


def build_ebay_listing(
    product: SampleProduct, amazon_price: Decimal, index: int
) -> SampleEbayListing:
    title_suffix, shipping_cost, _ = LISTING_VARIANTS[index % len(LISTING_VARIANTS)]
    quantile = Decimal(index) / max(product.ebay.listing_count - 1, 1)
    total_price = round_to_cents(amazon_price * interpolate_price_factor(quantile))
    return SampleEbayListing(
        index=index,
        title=f"{product.title} - {title_suffix}"[:MAX_TITLE_LENGTH],
        item_price=total_price - shipping_cost,
        shipping_cost=None if index < product.ebay.unknown_shipping_count else shipping_cost,
    )


def get_sold_quantity(index: int) -> int | None:
    _, _, sold_quantity = LISTING_VARIANTS[index % len(LISTING_VARIANTS)]
    return sold_quantity


def interpolate_price_factor(quantile: Decimal) -> Decimal:
    distance_from_median = 2 * quantile - 1
    extreme_factor = HIGH_PRICE_FACTOR if distance_from_median > 0 else LOW_PRICE_FACTOR
    return MEDIAN_PRICE_FACTOR + (extreme_factor - MEDIAN_PRICE_FACTOR) * distance_from_median**2
