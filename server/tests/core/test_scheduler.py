import asyncio
import logging

import pytest

from aisleworth.core.jobs.scheduler import JobScheduler


@pytest.fixture
def stop_during_job():
    """Stops a scheduler while its job runs, and returns the order of what followed."""

    async def stop():
        events = []
        has_started = asyncio.Event()

        async def run_forever():
            has_started.set()
            try:
                await asyncio.Event().wait()
            finally:
                await asyncio.sleep(0.01)
                events.append("job cleaned up")

        scheduler = JobScheduler()
        scheduler.add_job(run_forever, "date")
        async with scheduler.run_in_background():
            await has_started.wait()
        events.append("scheduler stopped")
        await asyncio.sleep(0.05)
        return events

    return stop


async def test_stop_waits_for_a_cancelled_job(stop_during_job):
    assert await stop_during_job() == ["job cleaned up", "scheduler stopped"]


async def test_stop_logs_no_error(stop_during_job, caplog):
    caplog.set_level(logging.ERROR)

    await stop_during_job()

    assert caplog.records == []
