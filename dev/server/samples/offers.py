"""The sellers' offers on a sample listing."""

from dataclasses import dataclass
from decimal import Decimal
from random import Random

from dev.server.samples.marketplaces import SampleMarketplace
from dev.server.samples.product import SampleProduct

PRICE_STEP_RATE = Decimal("0.02")
MERCHANT_SHIPPING = Decimal("3.99")
OFFER_COUNT_PER_USED_GRADE = 2


@dataclass(frozen=True)
class SampleOffer:
    seller_id: str
    subcondition: str
    landed_price: Decimal
    is_fba: bool
    is_buy_box_winner: bool

    @property
    def condition(self) -> str:
        return "new" if self.subcondition == "new" else "used"

    @property
    def shipping(self) -> Decimal:
        return Decimal(0) if self.is_fba else MERCHANT_SHIPPING


def build_offers(product: SampleProduct, marketplace: SampleMarketplace) -> list[SampleOffer]:
    """Return the New and used offers, cheapest first."""
    offers = build_new_offers(product, marketplace) + build_used_offers(product, marketplace)
    return sorted(offers, key=lambda offer: offer.landed_price)


def build_new_offers(product: SampleProduct, marketplace: SampleMarketplace) -> list[SampleOffer]:
    if product.price is None:
        return []
    seller_ids = [f"A1NEWSELLER{index:02}" for index in range(product.offer_count)]
    if product.is_sold_by_amazon:
        seller_ids[0] = marketplace.amazon_seller_id
    cheapest_seller_id, *other_seller_ids = seller_ids
    Random(product.asin).shuffle(other_seller_ids)
    fba_seller_ids = [cheapest_seller_id, *other_seller_ids][: product.fba_offer_count]
    return [
        SampleOffer(
            seller_id=seller_id,
            subcondition="new",
            landed_price=marketplace.convert_price(product.price * (1 + PRICE_STEP_RATE * index)),
            is_fba=seller_id in fba_seller_ids,
            is_buy_box_winner=product.has_buy_box and index == 0,
        )
        for index, seller_id in enumerate(seller_ids)
    ]


def build_used_offers(product: SampleProduct, marketplace: SampleMarketplace) -> list[SampleOffer]:
    """Return two offers for each used grade. Only the Very Good grade holds the buy box."""
    return [
        SampleOffer(
            seller_id=f"A1USEDSELLER{index}",
            subcondition=grade,
            landed_price=marketplace.convert_price(price * (1 + PRICE_STEP_RATE * index)),
            is_fba=index == 0,
            is_buy_box_winner=product.has_buy_box and grade == "very_good" and index == 0,
        )
        for grade, price in product.used_prices.items()
        for index in range(OFFER_COUNT_PER_USED_GRADE)
    ]
