import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update

from aisleworth.core.database.rate_limiter import TokenBucket, TokenBucketRecord, purge_full_buckets
from aisleworth.core.errors import UpstreamRateLimitError
from tests.queries import count_rows

REFILL_SECONDS = 1000


@pytest.fixture
def bucket(context):
    database = context.autocommit_database
    return TokenBucket(database, key="test", rate_per_second=1 / REFILL_SECONDS, burst=2)


@pytest.fixture
async def empty_bucket(bucket):
    await count_granted_tokens(bucket)
    return bucket


@pytest.fixture
def sleep_durations(monkeypatch):
    """A queue of the durations passed to asyncio.sleep, which then never returns."""
    durations = asyncio.Queue()

    async def sleep_forever(seconds):
        durations.put_nowait(seconds)
        await asyncio.Future()

    monkeypatch.setattr(asyncio, "sleep", sleep_forever)
    return durations


async def count_granted_tokens(bucket):
    return sum(await asyncio.gather(*(bucket.try_acquire() for _ in range(8))))


async def refill_bucket(bucket, *, refill_count):
    elapsed_time = timedelta(seconds=refill_count * REFILL_SECONDS)
    async with bucket.database.begin() as session:
        await session.execute(
            update(TokenBucketRecord).values(full_at=TokenBucketRecord.full_at - elapsed_time)
        )


async def test_concurrent_callers_get_only_the_burst(bucket):
    assert await count_granted_tokens(bucket) == 2


async def test_keys_are_independent(empty_bucket):
    assert await replace(empty_bucket, key="other").try_acquire()


@pytest.mark.parametrize(("refill_count", "expected"), [(1, 1), (50, 2)])
async def test_bucket_refills_up_to_its_burst(empty_bucket, refill_count, expected):
    await refill_bucket(empty_bucket, refill_count=refill_count)

    assert await count_granted_tokens(empty_bucket) == expected


@pytest.mark.parametrize("acquire", [TokenBucket.acquire, TokenBucket.acquire_at_low_priority])
async def test_wait_over_the_maximum_is_refused(empty_bucket, acquire):
    with pytest.raises(UpstreamRateLimitError):
        await acquire(empty_bucket, max_wait_seconds=5)


@pytest.mark.parametrize(
    ("acquire", "expected_wait_seconds"),
    [(TokenBucket.acquire, 2000), (TokenBucket.acquire_at_low_priority, 1000)],
)
async def test_only_a_normal_waiter_delays_later_callers(
    empty_bucket, sleep_durations, acquire, expected_wait_seconds
):
    waiter = asyncio.create_task(acquire(empty_bucket, max_wait_seconds=5000))
    await sleep_durations.get()

    wait_seconds = await empty_bucket.estimate_wait_seconds()

    waiter.cancel()
    assert wait_seconds == pytest.approx(expected_wait_seconds, abs=100)


async def test_waiter_sleeps_until_its_token_without_a_connection(
    context, empty_bucket, sleep_durations
):
    waiter = asyncio.create_task(empty_bucket.acquire(max_wait_seconds=5000))

    sleep_seconds = await sleep_durations.get()

    assert sleep_seconds == pytest.approx(1000, abs=100)
    assert context.engine.pool.checkedout() == 0
    waiter.cancel()


@pytest.mark.parametrize(("refill_count", "expected_row_count"), [(1, 1), (3, 0)])
async def test_purge_deletes_only_full_buckets(
    context, empty_bucket, refill_count, expected_row_count
):
    await refill_bucket(empty_bucket, refill_count=refill_count)

    await purge_full_buckets(empty_bucket.database)

    assert await count_rows(context, TokenBucketRecord) == expected_row_count


async def test_postponing_delays_the_next_token(empty_bucket):
    await empty_bucket.postpone(500)

    assert await empty_bucket.estimate_wait_seconds() == pytest.approx(1500, abs=60)
