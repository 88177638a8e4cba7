"""The price fields and used grades that the pricing operations' responses share."""

from decimal import Decimal

from aisleworth.core.schemas import Condition
from aisleworth.integrations.amazon.wire import MoneyAmount, PascalCaseModel

USED_GRADES = {
    "mint": Condition.USED_LIKE_NEW,
    "likenew": Condition.USED_LIKE_NEW,
    "verygood": Condition.USED_VERY_GOOD,
    "good": Condition.USED_GOOD,
    "acceptable": Condition.USED_ACCEPTABLE,
}


class PriceFields(PascalCaseModel):
    listing_price: MoneyAmount
    shipping: MoneyAmount | None = None
    landed_price: MoneyAmount | None = None

    @property
    def shipping_amount(self) -> Decimal:
        return self.shipping.amount if self.shipping else Decimal(0)

    @property
    def landed_amount(self) -> Decimal:
        if self.landed_price:
            return self.landed_price.amount
        return self.listing_price.amount + self.shipping_amount


def parse_used_grade(subcondition: str) -> Condition | None:
    """Parse a used grade in any of Amazon's spellings: "very_good", "VeryGood", "Very Good"."""
    return USED_GRADES.get(subcondition.lower().replace("_", "").replace(" ", ""))
