"""Structured concurrency for code whose errors become HTTP responses."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine, Hashable, Iterable
from contextlib import asynccontextmanager
from typing import TypeVar

import structlog

from aisleworth.core.errors import ApiError

Key = TypeVar("Key", bound=Hashable)
Result = TypeVar("Result")

logger = structlog.get_logger()
# The event loop holds only weak references to its tasks.
_background_tasks: set[asyncio.Task[object]] = set()


@asynccontextmanager
async def create_task_group() -> AsyncIterator[asyncio.TaskGroup]:
    """Create a TaskGroup that raises its first error instead of an ExceptionGroup."""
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


def start_background_task(coroutine: Coroutine[object, object, Result]) -> asyncio.Task[Result]:
    """Run `coroutine` independently of the current request, and log any unexpected error."""
    task = asyncio.create_task(coroutine)
    _background_tasks.add(task)
    task.add_done_callback(_finish_background_task)
    return task


async def cancel_background_tasks() -> None:
    """Cancel the tasks of `start_background_task` and wait for them to end."""
    for task in _background_tasks:
        task.cancel()
    await asyncio.gather(*_background_tasks, return_exceptions=True)


def _finish_background_task(task: asyncio.Task[object]) -> None:
    _background_tasks.remove(task)
    error = None if task.cancelled() else task.exception()
    if error and not isinstance(error, ApiError):
        logger.error("background_task_failed", exc_info=error)
