import re
from typing import Annotated

from pydantic import AfterValidator, Field

from aisleworth.catalog.products.fetching import AsinCondition
from aisleworth.catalog.products.schemas import FetchStatus, OfferSummary, PriceSource, Product
from aisleworth.catalog.rank_history.schemas import HistorySummary
from aisleworth.catalog.restrictions.schemas import FbaEligibility, Restriction
from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import (
    ASIN_PATTERN,
    ApiModel,
    Condition,
    FeeEstimate,
    FulfillmentChannel,
    Money,
)
from aisleworth.integrations.amazon.operations import MAX_BATCH_SIZE


def _check_product_code(code: str) -> str:
    if not (parse_gtin(code) or re.fullmatch(ASIN_PATTERN, code)):
        raise ValueError("expected an ASIN, or a GTIN with a valid check digit")
    return code


ProductCode = Annotated[str, AfterValidator(_check_product_code)]


class Quote(ApiModel):
    """The part of a product's detail that depends on the credential, condition and channel."""

    condition: Condition
    channel: FulfillmentChannel
    price: Money | None
    price_source: PriceSource | None
    price_condition: Condition | None = Field(
        description="The condition of the offer that has this price. It differs from `condition` "
        "for a used grade without offers, and is null if Amazon does not give the grade."
    )
    price_status: FetchStatus
    fee_estimate: FeeEstimate | None
    fee_status: FetchStatus = Field(description="Fees are not requested without a price.")
    offer_count: int | None
    offer_summary: OfferSummary | None
    offers_status: FetchStatus = Field(description="A batch requests offers only to find a price.")


class ProductDetail(Quote, Product):
    """A product with its figures. fetchedAt is the time of its oldest part."""

    history: HistorySummary


class ProductMatches(ApiModel):
    products: list[Product] = Field(description="Best rank first.")
    detail: ProductDetail | None = Field(
        default=None,
        exclude_if=lambda detail: detail is None,
        description="The prefetched detail. Omitted unless it was ready in time.",
    )


class ProductChecks(ApiModel):
    """The parts that a bulk lookup requests only for products that could be worth buying."""

    restriction: Restriction
    offer_summary: OfferSummary | None
    offers_status: FetchStatus
    eligibility: FbaEligibility | None
    eligibility_status: FetchStatus


class LookupOptions(ApiModel):
    condition: Condition | None = Field(default=None, description="The condition of every product.")
    book_condition: Condition | None = Field(
        default=None, description="The condition of books, unless `condition` is given."
    )
    channel: FulfillmentChannel = FulfillmentChannel.AMAZON

    def select_condition(self, *, is_book: bool) -> Condition:
        return self.condition or (self.book_condition if is_book else None) or Condition.NEW

    def build_key(self, product: Product) -> AsinCondition:
        return AsinCondition(product.asin, self.select_condition(is_book=product.is_book))


class BarcodeLookupOptions(LookupOptions):
    prefetch: bool = False


class BatchLookupRequest(LookupOptions):
    codes: list[ProductCode] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
    track: bool = Field(default=True, description="Record the products' ranks daily from now on.")


class ProductMatch(ApiModel):
    product: ProductDetail
    restriction: Restriction


class CodeLookup(ApiModel):
    code: str
    matches: list[ProductMatch] = Field(description="Best rank first.")


class BatchLookup(ApiModel):
    results: list[CodeLookup] = Field(description="In request order.")
