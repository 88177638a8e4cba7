"""Whether the linked seller may sell a product."""

from datetime import UTC, datetime

from pydantic import TypeAdapter

from aisleworth.catalog.products.pricing import Listing
from aisleworth.catalog.products.response_cache import CacheEntry, ResponseCache
from aisleworth.catalog.restrictions.schemas import Restriction, RestrictionStatus
from aisleworth.core.errors import SellerLinkRequiredError
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.restrictions import (
    RestrictionReason,
    fetch_restriction_reasons,
)
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.schemas import SellerLinkStatus

STATUSES_WORST_FIRST = (
    RestrictionStatus.RESTRICTED,
    RestrictionStatus.APPROVAL_AVAILABLE,
    RestrictionStatus.UNKNOWN,
)

_reasons_cache = ResponseCache[Listing, list[RestrictionReason]](
    "restrictions", TypeAdapter(list[RestrictionReason])
)


async def get_restriction(
    access: AmazonAccess, listing: Listing, *, bypass_cache: bool = False
) -> Restriction:
    seller = access.seller
    if seller is None:
        return build_unknown_restriction(listing.asin, access.link_status)

    async def fetch_reasons(access: AmazonAccess, listing: Listing) -> list[RestrictionReason]:
        return await fetch_restriction_reasons(
            access, seller_id=seller.seller_id, asin=listing.asin, condition=listing.condition
        )

    try:
        if bypass_cache:
            reasons = CacheEntry(await fetch_reasons(access, listing))
            await _reasons_cache.write_entries(access, {listing: reasons})
        else:
            reasons = await _reasons_cache.get_entry(access, listing, fetch_reasons)
    except SellerLinkRequiredError:
        return build_unknown_restriction(listing.asin, SellerLinkStatus.EXPIRED)
    except RequestRejectedError:
        return build_unknown_restriction(listing.asin, SellerLinkStatus.LINKED)
    return _build_restriction(listing.asin, reasons)


def build_unknown_restriction(asin: str, link_status: SellerLinkStatus) -> Restriction:
    return Restriction(
        asin=asin,
        status=RestrictionStatus.UNKNOWN,
        checked_at=datetime.now(UTC),
        seller_link_status=link_status,
    )


def _build_restriction(asin: str, reasons: CacheEntry[list[RestrictionReason]]) -> Restriction:
    restriction = Restriction(
        asin=asin,
        status=RestrictionStatus.ALLOWED,
        checked_at=reasons.fetched_at,
        seller_link_status=SellerLinkStatus.LINKED,
    )
    if reasons.value:
        worst_reason = min(
            reasons.value, key=lambda reason: STATUSES_WORST_FIRST.index(_classify_reason(reason))
        )
        restriction.status = _classify_reason(worst_reason)
        restriction.reason_text = worst_reason.message
        if restriction.status is RestrictionStatus.APPROVAL_AVAILABLE:
            restriction.approval_url = worst_reason.approval_url
    return restriction


def _classify_reason(reason: RestrictionReason) -> RestrictionStatus:
    if reason.code == "APPROVAL_REQUIRED" and reason.approval_url:
        return RestrictionStatus.APPROVAL_AVAILABLE
    if reason.code == "ASIN_NOT_FOUND":
        return RestrictionStatus.UNKNOWN
    # NOT_ELIGIBLE, an approval that cannot be requested, or a code that Amazon has added since.
    return RestrictionStatus.RESTRICTED
