"""The Amazon stores that the server supports, with everything that differs between them."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from aisleworth.core.schemas import Currency
from aisleworth.core.settings import Settings


class MarketplaceId(StrEnum):
    US = "ATVPDKIKX0DER"
    CA = "A2EUQ1WTGCTBG2"

    @property
    def currency(self) -> Currency:
        return MARKETPLACES[self].currency


@dataclass(frozen=True)
class EbaySite:
    id: str
    url: str
    # eBay omits calculated shipping without a destination. The user's is unknown, so each site
    # has a central one.
    delivery_location: str


@dataclass(frozen=True)
class Marketplace:
    currency: Currency
    store_url: str
    get_seller_central_url: Callable[[Settings], str]
    # The seller id on the offers that Amazon itself sells.
    amazon_seller_id: str
    ebay_site: EbaySite


MARKETPLACES = {
    MarketplaceId.US: Marketplace(
        currency=Currency.USD,
        store_url="https://www.amazon.com",
        get_seller_central_url=lambda settings: settings.amazon_seller_central_us_url,
        amazon_seller_id="ATVPDKIKX0DER",
        ebay_site=EbaySite("EBAY_US", "https://www.ebay.com", "country=US,zip=64106"),
    ),
    MarketplaceId.CA: Marketplace(
        currency=Currency.CAD,
        store_url="https://www.amazon.ca",
        get_seller_central_url=lambda settings: settings.amazon_seller_central_ca_url,
        amazon_seller_id="A3DWYIK6Y9EEQB",
        ebay_site=EbaySite("EBAY_CA", "https://www.ebay.ca", "country=CA,zip=M5H2N2"),
    ),
}
