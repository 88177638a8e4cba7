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


class FetchFailure(StrEnum):
    RATE_LIMITED = "rate_limited"
    TIMEOUT = "timeout"
    UPSTREAM_UNAVAILABLE = "upstream_unavailable"


class FetchStatus(ApiModel):
    """The outcome of one part of a lookup. Both fields are null if it was not requested."""

    fetched_at: Timestamp | None = Field(
        default=None, description="When Amazon answered. A null value then means that it has none."
    )
    failure: FetchFailure | None = None


class StorageRates(ApiModel):
    """What FBA charges to store one unit for one month, not rounded to cents."""

    january_to_september: DecimalString
    october_to_december: DecimalString


class Variation(ApiModel):
    color: str | None
    size: str | None
    style: str | None


class Product(ApiModel):
    asin: str
    marketplace_id: MarketplaceId
    currency: Currency
    upc: list[str] = Field(description="Every barcode of the listing, as GTIN-14.")
    title: str
    brand: str | None
    category: str | None
    is_book: bool
    image_url: str | None
    weight_lb: DecimalString | None
    storage_rates: StorageRates | None = Field(description="Null if the package size is unknown.")
    placement_fee: Money | None = Field(
        description="The middle of the inbound placement fee range for one unit. "
        "Null if the package size is unknown."
    )
    current_rank: int | None
    sales_estimate: int | None = Field(description="Approximate units sold in 30 days.")
    pack_size: int | None = Field(description="2 or more; null unless known to be a multipack.")
    is_rank_shared: bool = Field(description="The rank belongs to a family of variations.")
    variation: Variation | None = Field(description="Null unless the listing is a variation.")
    listing_url: str
    fetched_at: Timestamp


class ProductSearch(ApiModel):
    q: Annotated[Text, StringConstraints(strip_whitespace=True, min_length=3, max_length=200)]
    page_token: Annotated[Text, Field(max_length=4000)] | None = None


class ProductSearchPage(ApiModel):
    products: list[Product]
    next_page_token: str | None


class VariationPage(ApiModel):
    products: list[Product] = Field(description="At most 20. The requested product comes first.")
    total_count: int
    next_page_token: str | None


class CategoryList(ApiModel):
    categories: list[str]


class CategoryRank(ApiModel):
    category: Annotated[Text, Field(max_length=200)]
    rank: int = Field(ge=1, le=2_000_000_000)


class SalesEstimateRequest(ApiModel):
    ranks: list[CategoryRank] = Field(min_length=1, max_length=100)


class SalesEstimate(CategoryRank):
    sales_estimate: int | None = Field(description="Units in 30 days; null without a curve.")


class SalesEstimateList(ApiModel):
    estimates: list[SalesEstimate] = Field(description="In request order.")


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
    is_sold_by_amazon: bool = Field(
        description="Amazon is among `offers`, which can omit its offer."
    )
    offers: list[Offer] = Field(description="At most 20, cheapest first.")


class FeeEstimateResult(ApiModel):
    fee_estimate: FeeEstimate | None
