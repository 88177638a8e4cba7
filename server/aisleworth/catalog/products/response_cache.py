"""The one-hour cache for upstream responses that belong to one credential and marketplace."""

from collections.abc import Awaitable, Callable, Iterable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from aisleworth.catalog.products.models import CachedResponseRecord, get_cache_cutoff
from aisleworth.catalog.products.upsert import upsert_rows
from aisleworth.core.single_flight import LeasedSingleFlight
from aisleworth.integrations.amazon.operations import split_into_batches
from aisleworth.seller_links.access import AmazonAccess

Query = TypeVar("Query", bound=str | tuple[object, ...])
Value = TypeVar("Value")


@dataclass(frozen=True)
class CacheEntry(Generic[Value]):
    value: Value
    fetched_at: datetime = field(default_factory=lambda: datetime.now(UTC))


class ResponseCache(Generic[Query, Value]):
    """Stores values as JSON. Change `name` along with any incompatible change to `Value`."""

    def __init__(self, name: str, value_adapter: TypeAdapter[Value]) -> None:
        self._name = name
        self._value_adapter = value_adapter
        self._single_flight = LeasedSingleFlight[CacheEntry[Value]]()

    async def get_entry(
        self,
        access: AmazonAccess,
        query: Query,
        fetch_value: Callable[[AmazonAccess, Query], Awaitable[Value]],
    ) -> CacheEntry[Value]:
        """Fetch on a miss. Concurrent callers, in any process, share one fetch."""

        async def read_or_fetch_entry() -> CacheEntry[Value]:
            entry = (await self.read_entries(access, [query])).get(query)
            if entry is None:
                entry = CacheEntry(await fetch_value(access, query))
                await self.write_entries(access, {query: entry})
            return entry

        return await self._single_flight.run(
            access.context.autocommit_database, self.build_key(access, query), read_or_fetch_entry
        )

    async def get_entries(
        self,
        access: AmazonAccess,
        queries: Sequence[Query],
        fetch_values: Callable[[AmazonAccess, Sequence[Query]], Awaitable[Mapping[Query, Value]]],
    ) -> dict[Query, CacheEntry[Value]]:
        """Fetch the misses 20 at a time. A query that `fetch_values` omits has no entry."""
        entries = await self.read_entries(access, queries)
        missed_queries = [query for query in dict.fromkeys(queries) if query not in entries]
        for batch in split_into_batches(missed_queries):
            values = await fetch_values(access, batch)
            fetched_entries = {query: CacheEntry(value) for query, value in values.items()}
            await self.write_entries(access, fetched_entries)
            entries |= fetched_entries
        return entries

    async def read_entries(
        self, access: AmazonAccess, queries: Iterable[Query]
    ) -> dict[Query, CacheEntry[Value]]:
        queries_by_key = {self.build_key(access, query): query for query in queries}
        statement = select(CachedResponseRecord).where(
            CachedResponseRecord.key.in_(queries_by_key),
            CachedResponseRecord.fetched_at > get_cache_cutoff(),
        )
        async with access.context.autocommit_database() as session:
            rows = await session.scalars(statement)
            return {queries_by_key[row.key]: self.parse_row(row) for row in rows}

    async def write_entries(
        self, access: AmazonAccess, entries: Mapping[Query, CacheEntry[Value]]
    ) -> None:
        rows = [
            {
                "key": self.build_key(access, query),
                "seller_link_id": access.seller.link_id if access.seller else None,
                "value": self._value_adapter.dump_python(entry.value, mode="json"),
                "fetched_at": entry.fetched_at,
            }
            for query, entry in entries.items()
        ]
        # The foreign key fails if the user unlinked during the fetch; then nothing may be kept.
        with suppress(IntegrityError):
            async with access.context.autocommit_database() as session:
                await upsert_rows(session, CachedResponseRecord, rows)

    def build_key(self, access: AmazonAccess, query: Query) -> str:
        credential = access.seller.link_id if access.seller else "operator"
        query_parts = query if isinstance(query, tuple) else (query,)
        return ":".join(map(str, (self._name, credential, access.marketplace_id, *query_parts)))

    def parse_row(self, row: CachedResponseRecord) -> CacheEntry[Value]:
        return CacheEntry(self._value_adapter.validate_python(row.value), row.fetched_at)
