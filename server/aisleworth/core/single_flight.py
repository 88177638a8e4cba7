"""Deduplication of concurrent work by key, within one process."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Sequence
from typing import Generic, TypeVar

Key = TypeVar("Key", bound=Hashable)
Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Gives concurrent callers with an equal key the result or error of one call."""

    def __init__(self) -> None:
        self._calls: dict[Hashable, asyncio.Future[Result]] = {}

    async def run(self, key: Hashable, load: Callable[[], Awaitable[Result]]) -> Result:
        """Call `load`, unless a call for `key` is already running, and return the result."""
        [result] = await self.run_many([key], lambda _keys: load())
        return result

    async def run_many(
        self, keys: Sequence[Key], load: Callable[[list[Key]], Awaitable[Result]]
    ) -> list[Result]:
        """Call `load` once with the `keys` that no running call covers.

        Returns the result of every call that covers one of `keys`.
        """
        if new_keys := [key for key in dict.fromkeys(keys) if key not in self._calls]:
            call = asyncio.ensure_future(load(new_keys))
            self._calls.update((key, call) for key in new_keys)
            call.add_done_callback(lambda _: self._remove_call(call, new_keys))
        calls = {self._calls[key] for key in keys}
        # A cancelled caller must not cancel a call for the others.
        return [await asyncio.shield(call) for call in calls]

    def _remove_call(self, call: asyncio.Future[Result], keys: Sequence[Hashable]) -> None:
        for key in keys:
            del self._calls[key]
        if not call.cancelled():
            # If every caller was cancelled, asyncio would log the error as never retrieved.
            call.exception()
