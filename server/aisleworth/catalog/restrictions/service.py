"""Whether the linked seller may sell a product."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from pydantic import TypeAdapter

from aisleworth.catalog.products.fetching import (
    AsinCondition,
    calculate_timeout_seconds,
    classify_failure,
)
from aisleworth.catalog.products.response_cache import DEFAULT_TIMEOUT_SECONDS, ResponseCache
from aisleworth.catalog.products.response_store import CacheEntry, CacheScope
from aisleworth.catalog.products.schemas import FetchFailure
from aisleworth.catalog.restrictions.schemas import Restriction, RestrictionStatus
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.context import AppContext
from aisleworth.core.errors import (
    SellerLinkRequiredError,
    UpstreamRateLimitError,
    UpstreamUnavailableError,
)
from aisleworth.core.schemas import EPOCH
from aisleworth.integrations.amazon.errors import RequestRejectedError
from aisleworth.integrations.amazon.restrictions import (
    RestrictionReason,
    fetch_restriction_reasons,
)
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.callers import Caller
from aisleworth.seller_links.schemas import SellerLinkStatus

STATUSES_WORST_FIRST = (
    RestrictionStatus.RESTRICTED,
    RestrictionStatus.APPROVAL_AVAILABLE,
    RestrictionStatus.UNKNOWN,
)
# How long an answer remains available as the last known one.
RETENTION = timedelta(days=30)
# Enough to reach the rate limit without queueing many calls ahead of a live scan.
MAX_CONCURRENT_CALLS = 2

_reasons_cache = ResponseCache[AsinCondition, list[RestrictionReason]](
    "restrictions", TypeAdapter(list[RestrictionReason]), RETENTION
)


async def get_restriction(
    context: AppContext,
    access: AmazonAccess,
    key: AsinCondition,
    *,
    bypass_cache: bool = False,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> Restriction:
    """Return the restriction of `key`, or the last known one if the seller link has expired."""
    try:
        reasons = await _get_reasons(context, access, key, bypass_cache, timeout_seconds)
    except SellerLinkRequiredError:
        return await _get_last_known(context, access.drop_credential().caller, key)
    except RequestRejectedError as error:
        return await _get_last_known(context, access.caller, key, classify_failure(error))
    return _build_restriction(key.asin, reasons)


async def get_restrictions(
    context: AppContext, access: AmazonAccess, keys: Sequence[AsinCondition]
) -> dict[AsinCondition, Restriction]:
    """Return the restriction of each key. A failed call gives the last known one with `failure`.

    After one timeout the remaining keys fail at once, instead of each waiting as long again.
    """
    timeout_seconds = calculate_timeout_seconds(access.priority, item_count=1)
    failures: set[FetchFailure] = set()

    async def get_or_report_failure(key: AsinCondition) -> Restriction:
        if FetchFailure.TIMEOUT in failures:
            return await _get_last_known(context, access.caller, key, FetchFailure.TIMEOUT)
        try:
            return await get_restriction(context, access, key, timeout_seconds=timeout_seconds)
        except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
            failure = classify_failure(error)
            failures.add(failure)
            return await _get_last_known(context, access.caller, key, failure)

    return await map_concurrently(get_or_report_failure, keys, max_concurrency=MAX_CONCURRENT_CALLS)


async def _get_reasons(
    context: AppContext,
    access: AmazonAccess,
    key: AsinCondition,
    bypass_cache: bool,
    timeout_seconds: float,
) -> CacheEntry[list[RestrictionReason]]:
    credential = access.caller.credential
    if credential is None:
        raise SellerLinkRequiredError("Restrictions need a linked seller")
    started_at = datetime.now(UTC)

    async def get_entry(fetched_after: datetime | None) -> CacheEntry[list[RestrictionReason]]:
        return await _reasons_cache.get_entry(
            _build_link_scope(context, access.caller),
            key,
            lambda key: fetch_restriction_reasons(
                access, seller_id=credential.seller_id, asin=key.asin, condition=key.condition
            ),
            timeout_seconds=timeout_seconds,
            fetched_after=fetched_after,
        )

    reasons = await get_entry(fetched_after=started_at if bypass_cache else None)
    # Approval can be granted at any time, so a cached APPROVAL_REQUIRED is fetched again.
    needs_approval = any(reason.code == "APPROVAL_REQUIRED" for reason in reasons.value)
    if needs_approval and reasons.fetched_at < started_at:
        return await get_entry(fetched_after=started_at)
    return reasons


async def _get_last_known(
    context: AppContext, caller: Caller, key: AsinCondition, failure: FetchFailure | None = None
) -> Restriction:
    """Return the last stored restriction of `key`, whatever its age, or an unknown one."""
    entries = {}
    if caller.link_id:
        scope = _build_link_scope(context, caller)
        entries = await _reasons_cache.store.read_entries(scope, [key], fetched_after=EPOCH)
    if key in entries:
        changes = {"seller_link_status": caller.link_status, "failure": failure}
        return _build_restriction(key.asin, entries[key]).model_copy(update=changes)
    return Restriction(
        asin=key.asin,
        status=RestrictionStatus.UNKNOWN,
        checked_at=datetime.now(UTC),
        seller_link_status=caller.link_status,
        failure=failure,
    )


def _build_link_scope(context: AppContext, caller: Caller) -> CacheScope:
    """Return the scope of the caller's seller link, even if the link has expired."""
    return CacheScope(context.autocommit_database, caller.marketplace_id, caller.link_id)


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
