import asyncio
from unittest.mock import AsyncMock

import pytest

from aisleworth.core.single_flight import SingleFlight


async def test_concurrent_callers_share_one_call_per_key():
    flights = SingleFlight()
    load = AsyncMock(side_effect=[1, 2, 3])

    results = await asyncio.gather(*(flights.run(key, load) for key in ("a", "a", "b")))

    assert results == [1, 1, 2]


async def test_failure_is_not_cached():
    flights = SingleFlight()
    load = AsyncMock(side_effect=[TimeoutError, "value"])
    with pytest.raises(TimeoutError):
        await flights.run("key", load)

    assert await flights.run("key", load) == "value"


async def test_cancelling_one_caller_leaves_the_call_running_for_the_other():
    flights = SingleFlight()
    result = asyncio.Future()
    first, second = (asyncio.create_task(flights.run("key", lambda: result)) for _ in range(2))
    await asyncio.sleep(0)

    first.cancel()
    result.set_result("value")

    assert await second == "value"


async def test_overlapping_callers_load_only_the_keys_that_no_call_covers():
    flights = SingleFlight()
    load = AsyncMock(side_effect="".join)

    first, second = await asyncio.gather(
        flights.run_many(["a", "b"], load), flights.run_many(["b", "c"], load)
    )

    assert (first, sorted(second)) == (["ab"], ["ab", "c"])
