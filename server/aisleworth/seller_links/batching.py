"""Combines the queries that wait for one rate limit into Amazon's 20-item calls.

Amazon limits calls, not items. A lone query is sent at once. While the limit is exhausted, queries
collect in a queue, and the next call takes as many as it can. All unlinked users share one queue,
because they share the operator's credential. Each server process has its own queues.
"""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable, Hashable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from aisleworth.core.concurrency import start_background_task
from aisleworth.core.errors import UpstreamRateLimitError, UpstreamUnavailableError
from aisleworth.integrations.amazon.operations import (
    MAX_BATCH_SIZE,
    AmazonApi,
    ApiRequest,
    Operation,
)
from aisleworth.marketplaces import MarketplaceId
from aisleworth.seller_links.access import AmazonAccess
from aisleworth.seller_links.callers import Caller
from aisleworth.seller_links.throttling import Priority

Query = TypeVar("Query", bound=Hashable)
Value = TypeVar("Value")


@dataclass(frozen=True)
class SingleCall(Generic[Query, Value]):
    operation: Operation
    fetch_value: Callable[[AmazonApi, Query], Awaitable[Value]]


@dataclass(frozen=True)
class BatchCall(Generic[Query, Value]):
    operation: Operation
    # Omits the queries that failed individually.
    fetch_values: Callable[[AmazonApi, Sequence[Query]], Awaitable[Mapping[Query, Value]]]


class ReservedApi:
    """An `AmazonApi` whose first request uses a rate limit token that was already acquired."""

    def __init__(self, access: AmazonAccess) -> None:
        self.marketplace_id: MarketplaceId = access.marketplace_id
        self._access = access
        self._request_count = 0

    async def send_request(self, request: ApiRequest) -> bytes:
        self._request_count += 1
        return await self._access.send_request(request, is_reserved=self._request_count == 1)


@dataclass(eq=False)
class _Waiter(Generic[Query, Value]):
    query: Query
    user_id: UUID | None
    is_optional: bool
    priority: Priority
    result: asyncio.Future[Value] = field(default_factory=asyncio.Future)


class RequestBatcher(Generic[Query, Value]):
    """Fetches one kind of value through whichever of its calls the rate limits allow first."""

    def __init__(
        self,
        batch_call: BatchCall[Query, Value],
        single_call: SingleCall[Query, Value] | None = None,
    ) -> None:
        self._batch_call = batch_call
        self._single_call = single_call
        self._queues: dict[AmazonAccess, list[_Waiter[Query, Value]]] = {}

    async def fetch_value(
        self, access: AmazonAccess, query: Query, *, is_optional: bool = False
    ) -> Value:
        """Queue `query` and return its value. Cancellation removes it from the queue.

        Queries with `is_optional` are sent last. Otherwise they are sent in order of priority,
        and users take turns. A throttled query is queued once more.
        """
        # At the full rate, network jitter gets some calls throttled, each with many queries.
        with suppress(UpstreamRateLimitError):
            return await self._queue_query(access, query, is_optional)
        return await self._queue_query(access, query, is_optional)

    async def _queue_query(self, access: AmazonAccess, query: Query, is_optional: bool) -> Value:
        shared_access = _build_shared_access(access)
        if shared_access not in self._queues:
            self._queues[shared_access] = []
            start_background_task(self._drain_queue(shared_access))
        queue = self._queues[shared_access]

        waiter = _Waiter[Query, Value](query, access.caller.user_id, is_optional, access.priority)
        queue.append(waiter)
        try:
            return await waiter.result
        finally:
            if waiter in queue:
                queue.remove(waiter)

    async def _drain_queue(self, access: AmazonAccess) -> None:
        queue = self._queues[access]
        try:
            with _forward_errors(queue):
                while queue:
                    operations = self._list_operations(access.priority, query_count=len(queue))
                    operation = await access.build_throttle().acquire_first_token(operations)
                    # Taken after the wait, so that the call includes the queries queued meanwhile.
                    capacity = MAX_BATCH_SIZE if operation is self._batch_call.operation else 1
                    if waiters := _take_waiters(queue, max_query_count=capacity):
                        start_background_task(self._send_call(access, operation, waiters))
        finally:
            del self._queues[access]

    def _list_operations(self, priority: Priority, *, query_count: int) -> list[Operation]:
        """Return the usable operations, best first. Jobs leave the single one to live scans."""
        if self._single_call is None or priority is Priority.BACKGROUND:
            return [self._batch_call.operation]
        if query_count == 1:
            return [self._single_call.operation, self._batch_call.operation]
        return [self._batch_call.operation, self._single_call.operation]

    async def _send_call(
        self, access: AmazonAccess, operation: Operation, waiters: list[_Waiter[Query, Value]]
    ) -> None:
        api = ReservedApi(access)
        queries = list(dict.fromkeys(waiter.query for waiter in waiters))
        values: Mapping[Query, Value]
        with _forward_errors(waiters):
            if self._single_call and operation is self._single_call.operation:
                values = {queries[0]: await self._single_call.fetch_value(api, queries[0])}
            else:
                values = await self._batch_call.fetch_values(api, queries)
            for waiter in waiters:
                if waiter.query in values and not waiter.result.done():
                    waiter.result.set_result(values[waiter.query])
            if any(query not in values for query in queries):
                raise UpstreamUnavailableError(f"An entry of {operation.name} failed")


def _build_shared_access(access: AmazonAccess) -> AmazonAccess:
    """Return an access that is equal for all live requests, or all jobs, of one credential."""
    caller = Caller(access.marketplace_id, credential=access.caller.credential)
    is_background = access.priority is Priority.BACKGROUND
    return AmazonAccess(
        access.client, caller, Priority.BACKGROUND if is_background else Priority.BATCH
    )


def _take_waiters(
    queue: list[_Waiter[Query, Value]], *, max_query_count: int
) -> list[_Waiter[Query, Value]]:
    """Remove and return the waiters of the first `max_query_count` distinct queries."""
    query_counts: Counter[UUID | None] = Counter()
    sort_keys = {}
    for waiter in queue:
        query_counts[waiter.user_id] += 1
        sort_keys[waiter] = (waiter.is_optional, waiter.priority, query_counts[waiter.user_id])
    sorted_queue = sorted(queue, key=lambda waiter: sort_keys[waiter])
    queries = list(dict.fromkeys(waiter.query for waiter in sorted_queue))[:max_query_count]
    waiters = [waiter for waiter in sorted_queue if waiter.query in queries]
    for waiter in waiters:
        queue.remove(waiter)
    return waiters


@contextmanager
def _forward_errors(waiters: list[_Waiter[Query, Value]]) -> Iterator[None]:
    """Give an error of the block to each of `waiters` that has no result yet."""
    try:
        yield
    except Exception as error:
        for waiter in waiters:
            if not waiter.result.done():
                waiter.result.set_exception(error)
        raise
