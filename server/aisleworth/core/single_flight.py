"""Deduplication of concurrent work inside one process."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Gives concurrent callers with an equal key the result, or the error, of one call."""

    def __init__(self) -> None:
        self._calls: dict[Hashable, asyncio.Future[Result]] = {}

    async def run(self, key: Hashable, load: Callable[[], Awaitable[Result]]) -> Result:
        call = self._calls.get(key)
        if call is None:
            call = self._calls[key] = asyncio.ensure_future(load())
            call.add_done_callback(lambda _: self._calls.pop(key))
        # A cancelled caller must not cancel the call for the others.
        return await asyncio.shield(call)
