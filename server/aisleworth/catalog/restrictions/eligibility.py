"""Whether FBA accepts a product, with Amazon's reason codes worded for the user."""

from collections.abc import Sequence
from functools import partial

from pydantic import TypeAdapter

from aisleworth.catalog.products.fetching import build_credential_scope
from aisleworth.catalog.products.response_cache import FetchResult, ResponseCache
from aisleworth.catalog.products.response_store import CacheEntry
from aisleworth.catalog.restrictions.schemas import FbaEligibility
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.integrations.amazon.eligibility import EligibilityPreview, fetch_inbound_eligibility
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.callers import load_caller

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
# These codes describe the calling seller's account (tax documents, standing, barcode preference,
# brand registry), not the product. They are ignored in a call with the operator's credential.
ACCOUNT_CODES = {
    f"FBA_INB_{number:04}" for number in (6, 34, 35, 36, 37, 65, 68, 98, 99, 100, 104, 342, 465)
}
# Enough to reach the rate limit of one call a second.
MAX_CONCURRENT_CALLS = 2

_preview_cache = ResponseCache[str, EligibilityPreview](
    "eligibility", TypeAdapter(EligibilityPreview)
)


async def get_fba_eligibility(
    context: AppContext, access: AmazonAccess, *, asin: str
) -> CacheEntry[FbaEligibility]:
    """Return whether FBA accepts `asin`, ignoring objections to the operator's account."""
    scope = build_credential_scope(context, access.caller)
    entry = await _preview_cache.get_entry(scope, asin, partial(fetch_inbound_eligibility, access))
    is_eligible, codes = entry.value.is_eligible, entry.value.reason_codes
    if ACCOUNT_CODES.intersection(codes) and not await _has_own_credential(context, access):
        codes = [code for code in codes if code not in ACCOUNT_CODES]
        is_eligible = not codes
    reasons = [REASONS_BY_CODE[code] for code in codes if code in REASONS_BY_CODE]
    eligibility = FbaEligibility(is_eligible=is_eligible, reasons=list(dict.fromkeys(reasons)))
    return CacheEntry(eligibility, entry.fetched_at)


async def get_fba_eligibilities(
    context: AppContext, access: AmazonAccess, asins: Sequence[str]
) -> dict[str, FetchResult[FbaEligibility]]:
    """Return the eligibility or the failure of each ASIN."""

    async def get_result(asin: str) -> FetchResult[FbaEligibility]:
        try:
            return await get_fba_eligibility(context, access, asin=asin)
        except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
            return error

    return await map_concurrently(get_result, asins, max_concurrency=MAX_CONCURRENT_CALLS)


async def _has_own_credential(context: AppContext, access: AmazonAccess) -> bool:
    """Reload the caller, because a call falls back to the operator if it finds the link revoked."""
    user_id = access.caller.user_id
    if user_id is None or access.caller.credential is None:
        return False
    return (await load_caller(context, user_id=user_id)).credential is not None
