"""The fake marketplaces. Canada's prices and ranks are scaled from the US ones."""

from dataclasses import dataclass
from decimal import Decimal
from math import ceil

from aisleworth.core.money import round_to_cents


@dataclass(frozen=True)
class SampleMarketplace:
    id: str
    currency: str
    domain_suffix: str
    amazon_seller_id: str
    exchange_rate: Decimal
    rank_divisor: int
    # FBA is cheaper below this price.
    low_price_limit: Decimal

    def convert_price(self, us_price: Decimal) -> Decimal:
        return round_to_cents(us_price * self.exchange_rate)

    def convert_rank(self, us_rank: int) -> int:
        return ceil(us_rank / self.rank_divisor)


UNITED_STATES = SampleMarketplace(
    id="ATVPDKIKX0DER",
    currency="USD",
    domain_suffix="com",
    amazon_seller_id="ATVPDKIKX0DER",
    exchange_rate=Decimal(1),
    rank_divisor=1,
    low_price_limit=Decimal(10),
)
CANADA = SampleMarketplace(
    id="A2EUQ1WTGCTBG2",
    currency="CAD",
    domain_suffix="ca",
    amazon_seller_id="A3DWYIK6Y9EEQB",
    exchange_rate=Decimal("1.4"),
    rank_divisor=4,
    low_price_limit=Decimal(14),
)
MARKETPLACES = {marketplace.id: marketplace for marketplace in (UNITED_STATES, CANADA)}
