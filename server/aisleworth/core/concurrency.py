"""Structured concurrency for code whose errors become HTTP responses."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Hashable, Iterable
from contextlib import asynccontextmanager
from typing import TypeVar

Key = TypeVar("Key", bound=Hashable)
Result = TypeVar("Result")


@asynccontextmanager
async def create_task_group() -> AsyncIterator[asyncio.TaskGroup]:
    """Create a TaskGroup that raises its first error itself, not an ExceptionGroup."""
    try:
        async with asyncio.TaskGroup() as task_group:
            yield task_group
    except ExceptionGroup as errors:
        first_error = errors.exceptions[0]
        raise first_error from first_error.__cause__


async def map_concurrently(
    load: Callable[[Key], Awaitable[Result]], keys: Iterable[Key], *, max_concurrency: int
) -> dict[Key, Result]:
    """Await `load` for each key. The first error cancels the remaining calls."""
    semaphore = asyncio.Semaphore(max_concurrency)

    async def load_with_limit(key: Key) -> Result:
        async with semaphore:
            return await load(key)

    async with create_task_group() as task_group:
        tasks = {key: task_group.create_task(load_with_limit(key)) for key in keys}
    return {key: task.result() for key, task in tasks.items()}
