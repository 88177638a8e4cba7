"""Deduplication of concurrent work by key, within one process."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine, Hashable, Sequence
from typing import Generic, TypeVar

from aisleworth.core.concurrency import start_background_task

Key = TypeVar("Key", bound=Hashable)
Result = TypeVar("Result")


class SingleFlight(Generic[Result]):
    """Gives concurrent callers with an equal key the result or error of one call."""

    def __init__(self) -> None:
        self._calls: dict[Hashable, asyncio.Future[Result]] = {}

    async def run(self, key: Hashable, load: Callable[[], Awaitable[Result]]) -> Result:
        """Call `load`, unless a call for `key` is already running, and return the result."""

        async def load_key(_keys: list[Hashable]) -> Result:
            return await load()

        [result] = await self.run_many([key], load_key)
        return result

    async def run_many(
        self, keys: Sequence[Key], load: Callable[[list[Key]], Coroutine[object, object, Result]]
    ) -> list[Result]:
        """Call `load` once with the `keys` that no running call covers.

        Returns the result of every call that covers one of `keys`.
        """
        if new_keys := [key for key in dict.fromkeys(keys) if key not in self._calls]:
            call = start_background_task(load(new_keys))
            self._calls.update((key, call) for key in new_keys)
            call.add_done_callback(lambda _: self._remove_keys(new_keys))
        calls = {self._calls[key] for key in keys}
        # A cancelled caller must not cancel a call for the others.
        return [await asyncio.shield(call) for call in calls]

    def _remove_keys(self, keys: Sequence[Hashable]) -> None:
        for key in keys:
            del self._calls[key]
