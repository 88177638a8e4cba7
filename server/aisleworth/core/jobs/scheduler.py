"""The scheduler that runs the background jobs of one server process."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC
from functools import wraps

from apscheduler.schedulers.asyncio import AsyncIOScheduler


class JobScheduler:
    """Wraps APScheduler so that stopping it cancels the running jobs and waits for them.

    APScheduler alone logs each cancelled job as an error, and returns while the job may still be
    using the database pool that is about to close.
    """

    def __init__(self) -> None:
        self._scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        self._running_jobs: set[asyncio.Future[None]] = set()

    def add_job(self, job: Callable[..., Awaitable[None]], trigger: str, **options: object) -> None:
        """Schedule `job`. `trigger` and `options` are those of APScheduler's `add_job`."""

        @wraps(job)
        async def run_until_cancelled(*arguments: object) -> None:
            running_job = asyncio.ensure_future(job(*arguments))
            self._running_jobs.add(running_job)
            running_job.add_done_callback(self._running_jobs.discard)
            with suppress(asyncio.CancelledError):
                await running_job

        self._scheduler.add_job(run_until_cancelled, trigger, **options)

    def get_job_names(self) -> set[str]:
        return {job.name for job in self._scheduler.get_jobs()}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Run the scheduled jobs until the block ends."""
        self._scheduler.start()
        try:
            yield
        finally:
            self._scheduler.pause()
            # Yields once, so that a job that was already submitted starts and can be cancelled.
            await asyncio.sleep(0)
            for running_job in self._running_jobs:
                running_job.cancel()
            await asyncio.gather(*self._running_jobs, return_exceptions=True)
            self._scheduler.shutdown()
