import re
from typing import Annotated

from pydantic import AfterValidator, Field

from aisleworth.catalog.products.schemas import OfferSummary, PriceSource, Product
from aisleworth.catalog.restrictions.schemas import Restriction
from aisleworth.core.gtin import parse_gtin
from aisleworth.core.schemas import ASIN_PATTERN, ApiModel, Condition, FeeEstimate, Money
from aisleworth.integrations.amazon.operations import MAX_BATCH_SIZE


def _check_product_code(code: str) -> str:
    if not (parse_gtin(code) or re.fullmatch(ASIN_PATTERN, code)):
        raise ValueError("expected an ASIN, or a GTIN with a valid check digit")
    return code


ProductCode = Annotated[str, AfterValidator(_check_product_code)]


class Quote(ApiModel):
    """The part of a product's detail that depends on the credential and the condition."""

    condition: Condition
    price: Money | None
    price_source: PriceSource | None
    fee_estimate: FeeEstimate | None
    offer_summary: OfferSummary | None = Field(description="Null only in a batch.")


class ProductDetail(Quote, Product):
    """fetchedAt is that of its oldest part."""


class BatchLookupRequest(ApiModel):
    codes: list[ProductCode] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
    book_condition: Condition = Field(
        default=Condition.NEW, description="The condition of products in Books; others are new."
    )


class ProductMatch(ApiModel):
    product: ProductDetail
    restriction: Restriction


class CodeLookup(ApiModel):
    code: str
    matches: list[ProductMatch] = Field(description="Best rank first.")


class BatchLookup(ApiModel):
    results: list[CodeLookup] = Field(description="In request order.")
