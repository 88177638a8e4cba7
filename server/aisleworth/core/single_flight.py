"""Deduplication of concurrent work by key."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from aisleworth.core.database.engine import Database
from aisleworth.core.database.leases import hold_lease

Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Gives one process's concurrent callers with an equal key the result or error of one call."""

    def __init__(self) -> None:
        self._calls: dict[Hashable, asyncio.Future[Result]] = {}

    async def run(self, key: Hashable, load: Callable[[], Awaitable[Result]]) -> Result:
        call = self._calls.get(key)
        if call is None:
            call = self._calls[key] = asyncio.ensure_future(load())
            call.add_done_callback(lambda _: self._remove_call(key))
        # A cancelled caller must not cancel the call for the others.
        return await asyncio.shield(call)

    def _remove_call(self, key: Hashable) -> None:
        call = self._calls.pop(key)
        if not call.cancelled():
            # If every caller was cancelled, asyncio would log the error as never retrieved.
            call.exception()


class LeasedSingleFlight(Generic[Result]):
    """A SingleFlight whose call also waits for that of any other process."""

    def __init__(self) -> None:
        self._single_flight = SingleFlight[Result]()

    async def run(
        self, database: Database, key: str, load: Callable[[], Awaitable[Result]]
    ) -> Result:
        """`load` must first read the cache in which another process leaves its result."""

        async def load_under_lease() -> Result:
            async with hold_lease(database, key):
                return await load()

        return await self._single_flight.run(key, load_under_lease)
