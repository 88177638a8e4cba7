"""A simplified fee schedule that, like Amazon's, changes at certain prices."""

from decimal import Decimal

from aisleworth.core.money import round_to_cents
from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.samples.product import CATEGORIES, SampleProduct

REDUCED_REFERRAL_RATE = Decimal("0.08")
MIN_REFERRAL_FEE = Decimal("0.30")
LOW_PRICE_FULFILLMENT_DISCOUNT = Decimal("0.77")


def calculate_fees(
    product: SampleProduct, price: Decimal, marketplace: SampleMarketplace
) -> dict[str, Decimal]:
    """Return the amounts by Amazon's FeeType. `price` is in the marketplace's currency."""
    category = CATEGORIES[product.category]
    has_reduced_rate = price <= category.reduced_rate_max_prices.get(marketplace.currency, 0)
    referral_rate = REDUCED_REFERRAL_RATE if has_reduced_rate else category.referral_rate
    discount = LOW_PRICE_FULFILLMENT_DISCOUNT if price < marketplace.low_price_limit else 0
    return {
        "ReferralFee": max(round_to_cents(price * referral_rate), MIN_REFERRAL_FEE),
        "VariableClosingFee": marketplace.convert_price(category.closing_fee),
        "PerItemFee": Decimal(0),
        "FBAFees": marketplace.convert_price(product.fulfillment_fee - discount),
    }
