"""Cache scopes, timeouts and statuses for the parts of a lookup, such as its price and fees."""

from typing import NamedTuple, TypeVar

from aisleworth.catalog.products.response_cache import (
    DEFAULT_TIMEOUT_SECONDS,
    FetchResult,
    UpstreamError,
)
from aisleworth.catalog.products.response_store import CacheEntry, CacheScope
from aisleworth.catalog.products.schemas import FetchFailure, FetchStatus
from aisleworth.core.context import AppContext
from aisleworth.core.errors import UpstreamRateLimitError
from aisleworth.core.schemas import Condition
from aisleworth.integrations.transport import UpstreamTimeoutError
from aisleworth.seller_links.callers import Caller
from aisleworth.seller_links.throttling import Priority

# One item gets 4.5 s in all: enough for two attempts at a call that Amazon allows every 2 s.
BASE_TIMEOUT_SECONDS = 4
# A batch gets longer, because the app sends several at once and they wait for one rate limit.
TIMEOUT_SECONDS_PER_ITEM = 0.5

Value = TypeVar("Value")


class AsinCondition(NamedTuple):
    """A listing, and the condition in which the user would sell it."""

    asin: str
    condition: Condition


def build_credential_scope(context: AppContext, caller: Caller) -> CacheScope:
    """Return the scope of the responses that depend on the credential that `caller` uses."""
    link_id = caller.credential.link_id if caller.credential else None
    return CacheScope(context.autocommit_database, caller.marketplace_id, link_id)


def calculate_timeout_seconds(priority: Priority, item_count: int) -> float:
    """Return how long a lookup waits for one part before it responds without it."""
    if priority is Priority.BACKGROUND:
        return DEFAULT_TIMEOUT_SECONDS
    return BASE_TIMEOUT_SECONDS + TIMEOUT_SECONDS_PER_ITEM * item_count


def get_fetched_value(result: FetchResult[Value] | None) -> Value | None:
    return result.value if isinstance(result, CacheEntry) else None


def build_fetch_status(result: FetchResult[Value] | None) -> FetchStatus:
    """Describe `result` for the API. None stands for a part that was not requested."""
    if isinstance(result, CacheEntry):
        return FetchStatus(fetched_at=result.fetched_at)
    return FetchStatus(failure=classify_failure(result) if result else None)


def classify_failure(error: UpstreamError) -> FetchFailure:
    if isinstance(error, UpstreamRateLimitError):
        return FetchFailure.RATE_LIMITED
    if isinstance(error, UpstreamTimeoutError):
        return FetchFailure.TIMEOUT
    return FetchFailure.UPSTREAM_UNAVAILABLE
