"""The one-hour cache of upstream responses, shared by all server processes."""

import asyncio
import time
from collections.abc import Awaitable, Callable, Iterable, Sequence
from datetime import datetime, timedelta
from typing import Generic, TypeAlias, TypeVar

import structlog
from pydantic import TypeAdapter

from aisleworth.catalog.products.models import CACHE_LIFETIME, get_cache_cutoff
from aisleworth.catalog.products.response_store import CacheEntry, CacheScope, ResponseStore
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.errors import ApiError, UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.integrations.transport import UpstreamTimeoutError

POLL_INTERVAL_SECONDS = 0.05
# Longer than the rate limiter's wait and the upstream timeout together.
DEFAULT_TIMEOUT_SECONDS = 300

Query = TypeVar("Query", bound=str | tuple[object, ...])
Value = TypeVar("Value")

UpstreamError: TypeAlias = UpstreamRateLimitError | UpstreamUnavailableError
FetchResult: TypeAlias = CacheEntry[Value] | UpstreamError

logger = structlog.get_logger()


class ResponseCache(Generic[Query, Value]):
    """Caches values, and never a failure. Change `name` when `Value` changes its shape.

    A request claims the rows that it is about to fetch. Concurrent requests, in any process, wait
    for those rows instead of repeating the upstream call.
    """

    def __init__(
        self, name: str, value_adapter: TypeAdapter[Value], retention: timedelta = CACHE_LIFETIME
    ) -> None:
        self._name = name
        self.store = ResponseStore[Query, Value](name, value_adapter, retention)

    async def get_entry(
        self,
        scope: CacheScope,
        query: Query,
        fetch_value: Callable[[Query], Awaitable[Value]],
        *,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
        fetched_after: datetime | None = None,
    ) -> CacheEntry[Value]:
        """Return the result of `get_results` for one query, or raise it if it is an error."""
        results = await self.get_results(
            scope,
            [query],
            fetch_value,
            timeout_seconds=timeout_seconds,
            fetched_after=fetched_after,
        )
        if isinstance(result := results[query], CacheEntry):
            return result
        raise result

    async def get_results(
        self,
        scope: CacheScope,
        queries: Iterable[Query],
        fetch_value: Callable[[Query], Awaitable[Value]],
        *,
        timeout_seconds: float,
        fetched_after: datetime | None = None,
    ) -> dict[Query, FetchResult[Value]]:
        """Return an entry or an upstream error for each query, fetching the misses concurrently.

        An entry is a miss unless it is newer than `fetched_after`, by default an hour ago.
        """
        deadline = time.monotonic() + timeout_seconds
        timeout_error = UpstreamTimeoutError(
            f"{self._name} timed out after {timeout_seconds:.1f} s"
        )
        fetched_after = fetched_after or get_cache_cutoff()

        async def fetch_result(query: Query) -> FetchResult[Value]:
            try:
                async with asyncio.timeout(deadline - time.monotonic()):
                    return CacheEntry(await fetch_value(query))
            except TimeoutError:
                return timeout_error
            except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
                return error

        results: dict[Query, FetchResult[Value]] = {}
        missing_queries = list(dict.fromkeys(queries))
        while missing_queries and time.monotonic() < deadline:
            entries, claimed_queries = await self.store.read_or_claim(
                scope, missing_queries, fetched_after
            )
            results |= entries
            if claimed_queries:
                results |= await self._fetch_claimed_queries(scope, claimed_queries, fetch_result)
            if missing_queries := [query for query in missing_queries if query not in results]:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return results | dict.fromkeys(missing_queries, timeout_error)

    async def _fetch_claimed_queries(
        self,
        scope: CacheScope,
        queries: Sequence[Query],
        fetch_result: Callable[[Query], Awaitable[FetchResult[Value]]],
    ) -> dict[Query, FetchResult[Value]]:
        """Fetch `queries`, store the successes, and release the claims of the others.

        After a database error or a cancellation the claims are left to expire, so that a 503 is
        not delayed.
        """
        try:
            results = await map_concurrently(fetch_result, queries, max_concurrency=len(queries))
        except ApiError:
            await self.store.release_claims(scope, queries)
            raise
        entries = {
            query: result for query, result in results.items() if isinstance(result, CacheEntry)
        }
        if entries:
            await self.store.write_entries(scope, entries)
        if failed_queries := [query for query in queries if query not in entries]:
            await self.store.release_claims(scope, failed_queries)
        _log_outages(results.values())
        return results


def _log_outages(results: Iterable[FetchResult[Value]]) -> None:
    """Log each distinct outage, because a request with a failed part still succeeds."""
    errors = (result for result in results if isinstance(result, UpstreamUnavailableError))
    for message in {error.message for error in errors}:
        logger.warning("upstream_unavailable", reason=message)
