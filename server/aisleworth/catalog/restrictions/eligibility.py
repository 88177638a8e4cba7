"""Whether FBA accepts a product, with Amazon's reason codes worded for the user."""

from pydantic import TypeAdapter

from aisleworth.catalog.products.response_cache import ResponseCache
from aisleworth.catalog.restrictions.schemas import FbaEligibility
from aisleworth.integrations.amazon.eligibility import EligibilityPreview, fetch_inbound_eligibility
from aisleworth.seller_links.access import AmazonAccess

# The numbers of Amazon's FBA_INB_nnnn codes. Codes that explain nothing are left out.
CODE_NUMBERS_BY_REASON = {
    "Under hazmat review": (7, 8, 9, 10, 11, 12, 13, 14),
    "Dangerous goods (hazmat)": (15, 16, 97),
    "The listing is missing details that FBA needs": (4, 18, 19),
    "Not listed in this marketplace": (17,),
    "Needs its own Amazon barcode label": (34, 35, 65, 95, 104, 342, 465),
    "Limits apply to products that expire": (36, 68, 103),
    "No fulfillment center can receive it": (50,),
    "Blocked by FBA": (51,),
    "Too large or too heavy to ship": (53,),
    "Its region code isn't allowed here": (55,),
    "Not accepted in used condition": (56,),
    "Needs safety and compliance documents": (197,),
    "The seller account can't send it in": (37, 98, 99, 100),
}
REASONS_BY_CODE = {
    f"FBA_INB_{number:04}": reason
    for reason, numbers in CODE_NUMBERS_BY_REASON.items()
    for number in numbers
}

_preview_cache = ResponseCache[str, EligibilityPreview](
    "eligibility", TypeAdapter(EligibilityPreview)
)


async def get_fba_eligibility(access: AmazonAccess, *, asin: str) -> FbaEligibility:
    preview = (await _preview_cache.get_entry(access, asin, fetch_inbound_eligibility)).value
    reasons = [REASONS_BY_CODE[code] for code in preview.reason_codes if code in REASONS_BY_CODE]
    return FbaEligibility(is_eligible=preview.is_eligible, reasons=list(dict.fromkeys(reasons)))
