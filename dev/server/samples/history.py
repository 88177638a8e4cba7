"""Past ranks and prices of a sample listing, ending at its current ones."""

import math
from dataclasses import dataclass
from decimal import Decimal
from random import Random

from aisleworth.core.money import round_to_cents
from dev.server.samples.product import SampleProduct

GAP_AGES_DAYS = {*range(18, 27), 44, *range(58, 64)}
RANK_CYCLE_DAYS = 75
PRICE_PERIOD_DAYS = 6


@dataclass(frozen=True)
class SampleSnapshot:
    age_days: int
    rank: int
    price: Decimal | None


def build_snapshots(product: SampleProduct) -> list[SampleSnapshot]:
    if product.rank is None:
        return []
    return [
        SampleSnapshot(
            age_days=age_days,
            rank=round(product.rank * calculate_rank_factor(product, age_days)),
            price=calculate_buy_box_price(product, age_days),
        )
        for age_days in range(product.history.day_count)
        if not (product.history.has_gaps and age_days in GAP_AGES_DAYS)
    ]


def calculate_rank_factor(product: SampleProduct, age_days: int) -> float:
    if age_days == 0:
        return 1
    trend = 1.1 + 0.33 * math.sin(math.tau * age_days / RANK_CYCLE_DAYS)
    return trend * Random(f"{product.asin}:{age_days}").uniform(0.88, 1.14)


def calculate_buy_box_price(product: SampleProduct, age_days: int) -> Decimal | None:
    if product.price is None or not product.has_buy_box:
        return None
    period_index = age_days // PRICE_PERIOD_DAYS
    if period_index == 0:
        return product.price
    percent = Random(f"{product.asin}:{period_index}").randint(92, 110)
    return round_to_cents((product.history.usual_price or product.price) * percent / 100)
