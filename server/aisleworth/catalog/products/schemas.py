from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import (
    ApiModel,
    Condition,
    Currency,
    DecimalString,
    FeeEstimate,
    Money,
    Text,
    Timestamp,
)
from aisleworth.marketplaces import MarketplaceId


def _normalize_gtin(code: str) -> str:
    gtin = parse_gtin(code)
    if gtin is None:
        raise ValueError("expected 8, 12, 13 or 14 digits with a valid check digit")
    return gtin


Gtin = Annotated[str, AfterValidator(_normalize_gtin)]


class Product(ApiModel):
    asin: str
    marketplace_id: MarketplaceId
    currency: Currency
    upc: list[str] = Field(description="Every barcode of the listing, as GTIN-14.")
    title: str
    brand: str | None
    category: str | None
    image_url: str | None
    weight_lb: DecimalString | None
    current_rank: int | None
    sales_estimate: int | None = Field(description="Approximate units sold in 30 days.")
    pack_size: int | None = Field(description="2 or more; null unless known to be a multipack.")
    is_rank_shared: bool = Field(description="The rank belongs to a family of variations.")
    listing_url: str
    fetched_at: Timestamp

    @property
    def is_book(self) -> bool:
        return self.category == "Books"


class ProductMatches(ApiModel):
    products: list[Product] = Field(description="Best rank first.")


class ProductSearch(ApiModel):
    q: Annotated[Text, StringConstraints(strip_whitespace=True, min_length=3, max_length=200)]
    page_token: Annotated[Text, Field(max_length=4000)] | None = None


class ProductSearchPage(ApiModel):
    products: list[Product]
    next_page_token: str | None


class CategoryList(ApiModel):
    categories: list[str]


class PriceSource(StrEnum):
    BUY_BOX = "buy_box"
    LOWEST = "lowest"


class Offer(ApiModel):
    price: Money = Field(description="The landed price, shipping included.")
    shipping: Money
    condition: Condition
    is_fba: bool
    is_amazon: bool
    is_buy_box_winner: bool
    feedback_count: int | None
    positive_feedback_percent: int | None


class OfferSummary(ApiModel):
    """The new offers, or the used offers of every grade."""

    offer_count: int
    fba_offer_count: int
    is_sold_by_amazon: bool = Field(description="False proves nothing: `offers` is partial.")
    offers: list[Offer] = Field(description="At most 20, cheapest first.")


class FeeEstimateResult(ApiModel):
    fee_estimate: FeeEstimate | None
