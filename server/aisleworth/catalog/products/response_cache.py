"""The one-hour cache of upstream responses, shared by all server processes."""

import asyncio
import time
from collections.abc import Awaitable, Callable, Iterable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeAlias, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from aisleworth.catalog.products.models import (
    CACHE_LIFETIME,
    CachedResponseRecord,
    get_cache_cutoff,
)
from aisleworth.core.concurrency import map_concurrently
from aisleworth.core.database.engine import Database
from aisleworth.core.database.statements import build_upsert, execute_inserts
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.core.schemas import EPOCH
from aisleworth.integrations.transport import UpstreamTimeoutError
from aisleworth.marketplaces import MarketplaceId

# A fetch that takes longer than this, or whose process crashed, no longer makes others wait.
CLAIM_DURATION = timedelta(seconds=5)
POLL_INTERVAL_SECONDS = 0.05
# Longer than the rate limiter's wait and the upstream timeout together.
DEFAULT_TIMEOUT_SECONDS = 300

Query = TypeVar("Query", bound=str | tuple[object, ...])
Value = TypeVar("Value")


@dataclass(frozen=True)
class CacheScope:
    """Selects the entries of one marketplace: those of a seller link, or else the shared ones."""

    database: Database
    marketplace_id: MarketplaceId
    seller_link_id: UUID | None = None


@dataclass(frozen=True)
class CacheEntry(Generic[Value]):
    value: Value
    fetched_at: datetime = field(default_factory=lambda: datetime.now(UTC))


UpstreamError: TypeAlias = UpstreamRateLimitError | UpstreamUnavailableError
FetchResult: TypeAlias = CacheEntry[Value] | UpstreamError


class ResponseCache(Generic[Query, Value]):
    """Stores values as JSON, and never a failure. Change `name` when `Value` changes its shape.

    A request claims the rows that it is about to fetch. Concurrent requests, in any process, wait
    for those rows instead of repeating the upstream call.
    """

    def __init__(
        self, name: str, value_adapter: TypeAdapter[Value], retention: timedelta = CACHE_LIFETIME
    ) -> None:
        self._name = name
        self._value_adapter = value_adapter
        self._retention = retention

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
        timeout_error = UpstreamTimeoutError(f"{self._name} timed out after {timeout_seconds:g} s")
        fetched_after = fetched_after or get_cache_cutoff()

        async def fetch_result(query: Query) -> FetchResult[Value]:
            try:
                async with asyncio.timeout(deadline - time.monotonic()):
                    return CacheEntry(await fetch_value(query))
            except TimeoutError:
                return timeout_error
            except (UpstreamRateLimitError, UpstreamUnavailableError) as error:
                return error

        unique_queries = list(dict.fromkeys(queries))
        results: dict[Query, FetchResult[Value]] = {}

        def list_missing_queries() -> list[Query]:
            return [query for query in unique_queries if query not in results]

        while list_missing_queries() and time.monotonic() < deadline:
            if claimed := await self._claim_queries(scope, list_missing_queries(), fetched_after):
                results |= await self._fetch_claimed_queries(scope, claimed, fetch_result)
            results |= await self.read_entries(scope, list_missing_queries(), fetched_after)
            if list_missing_queries():
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return results | dict.fromkeys(list_missing_queries(), timeout_error)

    async def read_entries(
        self, scope: CacheScope, queries: Iterable[Query], fetched_after: datetime
    ) -> dict[Query, CacheEntry[Value]]:
        """Return the stored entries that are newer than `fetched_after`, without fetching."""
        queries_by_key = {self._build_key(scope, query): query for query in queries}
        if not queries_by_key:
            return {}
        statement = select(CachedResponseRecord).where(
            CachedResponseRecord.key.in_(queries_by_key),
            CachedResponseRecord.fetched_at > fetched_after,
        )
        async with scope.database() as session:
            return {
                queries_by_key[row.key]: CacheEntry(
                    self._value_adapter.validate_python(row.value), row.fetched_at
                )
                for row in await session.scalars(statement)
            }

    async def _claim_queries(
        self, scope: CacheScope, queries: Sequence[Query], fetched_after: datetime
    ) -> Sequence[Query]:
        """Claim and return the `queries` that have neither a fresh entry nor another claim."""
        now = datetime.now(UTC)
        claim = {"claimed_until": now + CLAIM_DURATION}
        rows = [self._build_empty_row(scope, query) | claim for query in queries]
        statement = (
            insert(CachedResponseRecord)
            # Locking rows in key order prevents deadlocks between overlapping claims.
            .values(sorted(rows, key=lambda row: str(row["key"])))
            .on_conflict_do_update(
                index_elements=[CachedResponseRecord.key],
                set_=claim,
                where=(CachedResponseRecord.fetched_at <= fetched_after)
                & (CachedResponseRecord.claimed_until <= now),
            )
            .returning(CachedResponseRecord.key)
        )
        try:
            async with scope.database() as session:
                claimed_keys = set(await session.scalars(statement))
        except IntegrityError:
            # The seller link was deleted during the request, so its rows cannot exist.
            return queries
        return [query for query in queries if self._build_key(scope, query) in claimed_keys]

    async def _fetch_claimed_queries(
        self,
        scope: CacheScope,
        queries: Sequence[Query],
        fetch_result: Callable[[Query], Awaitable[FetchResult[Value]]],
    ) -> dict[Query, FetchResult[Value]]:
        """Fetch `queries`, store the successes, and release the claims of the others."""
        entries: dict[Query, CacheEntry[Value]] = {}
        try:
            results = await map_concurrently(fetch_result, queries, max_concurrency=len(queries))
            entries = {
                query: result for query, result in results.items() if isinstance(result, CacheEntry)
            }
            await self._write_entries(scope, entries)
            return results
        finally:
            if failed_queries := [query for query in queries if query not in entries]:
                await self._release_claims(scope, failed_queries)

    async def _write_entries(
        self, scope: CacheScope, entries: Mapping[Query, CacheEntry[Value]]
    ) -> None:
        rows = [
            {
                **self._build_empty_row(scope, query),
                "value": self._value_adapter.dump_python(entry.value, mode="json"),
                "fetched_at": entry.fetched_at,
            }
            for query, entry in entries.items()
        ]
        # The foreign key fails if the user unlinked during the fetch; then nothing may be stored.
        with suppress(IntegrityError):
            async with scope.database() as session:
                await execute_inserts(session, build_upsert(CachedResponseRecord, rows))

    async def _release_claims(self, scope: CacheScope, queries: Sequence[Query]) -> None:
        keys = [self._build_key(scope, query) for query in queries]
        locked_keys = (
            select(CachedResponseRecord.key)
            .where(CachedResponseRecord.key.in_(keys))
            .order_by(CachedResponseRecord.key.collate("C"))
            .with_for_update()
        )
        async with scope.database() as session:
            await session.execute(
                update(CachedResponseRecord)
                .where(CachedResponseRecord.key.in_(locked_keys))
                .values(claimed_until=EPOCH)
            )

    def _build_empty_row(self, scope: CacheScope, query: Query) -> dict[str, object]:
        return {
            "key": self._build_key(scope, query),
            "seller_link_id": scope.seller_link_id,
            "value": None,
            "fetched_at": EPOCH,
            "claimed_until": EPOCH,
            "retention": self._retention,
        }

    def _build_key(self, scope: CacheScope, query: Query) -> str:
        query_parts = query if isinstance(query, tuple) else (query,)
        owner = scope.seller_link_id or "shared"
        return ":".join(map(str, (self._name, owner, scope.marketplace_id, *query_parts)))
