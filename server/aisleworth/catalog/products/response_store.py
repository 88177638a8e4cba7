"""The rows of the response cache in PostgreSQL."""

from collections.abc import Iterable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, case, select, update
from sqlalchemy.exc import IntegrityError

from aisleworth.catalog.products.models import CachedResponseRecord
from aisleworth.core.database.engine import Database
from aisleworth.core.database.statements import bind_rows, build_insert, build_upsert
from aisleworth.core.schemas import EPOCH
from aisleworth.marketplaces import MarketplaceId

# A fetch that takes longer than this, or whose process crashed, no longer makes others wait.
CLAIM_DURATION = timedelta(seconds=5)

Query = TypeVar("Query", bound=str | tuple[object, ...])
Value = TypeVar("Value")

_UPSERT_ROWS = build_upsert(CachedResponseRecord)
_IS_CLAIMABLE = (CachedResponseRecord.fetched_at <= bindparam("fetched_after")) & (
    CachedResponseRecord.claimed_until <= bindparam("now")
)
_INSERT_ROWS = build_insert(CachedResponseRecord)
# Returns every requested row, after claiming those that are missing or claimable.
_READ_OR_CLAIM_ROWS = _INSERT_ROWS.on_conflict_do_update(
    index_elements=[CachedResponseRecord.key],
    set_={
        "claimed_until": case(
            (_IS_CLAIMABLE, _INSERT_ROWS.excluded.claimed_until),
            else_=CachedResponseRecord.claimed_until,
        )
    },
).returning(*_INSERT_ROWS.table.columns)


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


class ResponseStore(Generic[Query, Value]):
    """Reads, claims and writes the rows of one `ResponseCache`. Values are stored as JSON."""

    def __init__(self, name: str, value_adapter: TypeAdapter[Value], retention: timedelta) -> None:
        self._name = name
        self._value_adapter = value_adapter
        self._retention = retention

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
            rows = await session.scalars(statement)
            return {
                queries_by_key[row.key]: self._parse_entry(row.value, row.fetched_at)
                for row in rows
            }

    async def read_or_claim(
        self, scope: CacheScope, queries: Sequence[Query], fetched_after: datetime
    ) -> tuple[dict[Query, CacheEntry[Value]], Sequence[Query]]:
        """Return the fresh entries, and the queries that this call claimed for fetching."""
        now = datetime.now(UTC)
        claimed_until = now + CLAIM_DURATION
        new_rows = [
            self._build_empty_row(scope, query) | {"claimed_until": claimed_until}
            for query in queries
        ]
        parameters = {
            "now": now,
            "fetched_after": fetched_after,
            **bind_rows(CachedResponseRecord, new_rows),
        }
        try:
            async with scope.database() as session:
                rows = await session.execute(_READ_OR_CLAIM_ROWS, parameters)
        except IntegrityError:
            # The seller link was deleted during the request, so its rows cannot exist.
            return {}, queries
        rows_by_key = {row.key: row for row in rows}
        entries, claimed_queries = {}, []
        for query in queries:
            row = rows_by_key[self._build_key(scope, query)]
            if row.fetched_at > fetched_after:
                entries[query] = self._parse_entry(row.value, row.fetched_at)
            elif row.claimed_until == claimed_until:
                claimed_queries.append(query)
        return entries, claimed_queries

    async def write_entries(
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
                await session.execute(_UPSERT_ROWS, bind_rows(CachedResponseRecord, rows))

    async def release_claims(self, scope: CacheScope, queries: Sequence[Query]) -> None:
        keys = [self._build_key(scope, query) for query in queries]
        # Lock the rows in key order, as `build_insert` does, which prevents deadlocks.
        locked_keys = (
            select(CachedResponseRecord.key)
            .where(CachedResponseRecord.key.in_(keys))
            .order_by(CachedResponseRecord.key)
            .with_for_update()
        )
        async with scope.database() as session:
            await session.execute(
                update(CachedResponseRecord)
                .where(CachedResponseRecord.key.in_(locked_keys))
                .values(claimed_until=EPOCH)
            )

    def _parse_entry(self, value: object, fetched_at: datetime) -> CacheEntry[Value]:
        return CacheEntry(self._value_adapter.validate_python(value), fetched_at)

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
