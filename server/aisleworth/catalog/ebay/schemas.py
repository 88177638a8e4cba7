from enum import StrEnum

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Currency, Money


class EbayMatchType(StrEnum):
    BARCODE = "barcode"
    TITLE = "title"


class EbayListing(ApiModel):
    id: str
    title: str
    image_url: str | None
    url: str
    item_price: Money
    shipping_cost: Money | None = Field(description="Null means unknown, not free")
    total_price: Money = Field(description="itemPrice alone when shippingCost is null")
    sold_quantity: int | None = Field(description="eBay's estimate, over no stated period")


class EbaySummary(ApiModel):
    match_type: EbayMatchType
    currency: Currency
    listing_count: int
    sampled_listing_count: int = Field(
        description="The listings behind the three prices: those that have a shippingCost"
    )
    low_price: Money | None
    median_price: Money | None
    high_price: Money | None
    cheapest_listings: list[EbayListing] = Field(
        description="By totalPrice; listings with no shippingCost come last"
    )
    sold_listings_url: str
