"""What the fake services know about a listing. Amounts are in US dollars by default."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import Literal

from pydantic import BaseModel, ConfigDict

ImageShape = Literal[
    "bag", "bin", "book", "bottle", "box", "jar", "mixer", "mug", "shirt", "speaker"
]
UsedGrade = Literal["like_new", "very_good", "good", "acceptable"]
RestrictionCode = Literal["APPROVAL_REQUIRED", "NOT_ELIGIBLE"]


@dataclass(frozen=True)
class Category:
    display_group: str
    referral_rate: Decimal = Decimal("0.15")
    # By currency: the highest price with the reduced referral rate.
    reduced_rate_max_prices: dict[str, int] = field(default_factory=dict)
    closing_fee: Decimal = Decimal(0)


CATEGORIES = {
    "Beauty & Personal Care": Category(
        "beauty_display_on_website", reduced_rate_max_prices={"USD": 10, "CAD": 15}
    ),
    "Books": Category("book_display_on_website", closing_fee=Decimal("1.80")),
    "Clothing, Shoes & Jewelry": Category("fashion_display_on_website", Decimal("0.17")),
    "Electronics": Category("ce_display_on_website", Decimal("0.08")),
    "Grocery & Gourmet Food": Category(
        "grocery_display_on_website", reduced_rate_max_prices={"USD": 15, "CAD": 20}
    ),
    "Handmade Products": Category("handmade_display_on_website"),
    "Health & Household": Category(
        "health_and_beauty_display_on_website", reduced_rate_max_prices={"USD": 10, "CAD": 15}
    ),
    "Home & Kitchen": Category("home_garden_display_on_website"),
    "Kitchen & Dining": Category("kitchen_display_on_website"),
    "Office Products": Category("office_product_display_on_website"),
    "Pet Supplies": Category("pet_products_display_on_website"),
    "Sports & Outdoors": Category("sports_display_on_website"),
    "Toys & Games": Category("toy_display_on_website"),
}


class SampleModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class SampleImage(SampleModel):
    shape: ImageShape
    color: str


class SampleVariation(SampleModel):
    parent_asin: str
    color: str | None = None
    size: str | None = None
    style: str | None = None


class HistoryProfile(SampleModel):
    day_count: int = 90
    has_gaps: bool = False
    usual_price: Decimal | None = None


class EbayProfile(SampleModel):
    listing_count: int = 12
    has_barcode: bool = True
    unknown_shipping_count: int = 0


class SampleProduct(SampleModel):
    asin: str
    state: str
    """What a scan of the first of `codes` demonstrates."""
    codes: list[str]
    title: str
    brand: str | None = None
    category: str
    image: SampleImage | None = None
    rank: int | None = None
    weight_lb: Decimal | None = None
    package_sides_in: tuple[float, float, float] = (8, 6, 3)
    """Reported only together with `weight_lb`."""
    package_quantity: int = 1
    variation: SampleVariation | None = None
    price: Decimal | None = None
    """The lowest landed price in New condition; None when there are no New offers."""
    used_prices: dict[UsedGrade, Decimal] = {}
    has_buy_box: bool = True
    offer_count: int = 6
    fba_offer_count: int = 3
    is_sold_by_amazon: bool = False
    has_fee_estimate: bool = True
    has_fba_fee_estimate: bool = True
    fulfillment_fee: Decimal = Decimal("4.20")
    restriction_code: RestrictionCode | None = None
    fba_ineligibility_codes: list[str] = []
    history: HistoryProfile = HistoryProfile()
    ebay: EbayProfile = EbayProfile()

    def get_image_url(self, public_url: str) -> str | None:
        if self.image is None:
            return None
        return f"{public_url}/dev/images/{self.image.shape}/{self.image.color}.png"
