import asyncio

import pytest

from aisleworth.core.database.leases import LeaseRecord, hold_lease, purge_expired_leases
from aisleworth.core.schemas import EPOCH
from tests.queries import read_rows


@pytest.fixture
async def abandoned_lease(context):
    async with context.database.begin() as session:
        session.add(LeaseRecord(key="abandoned", expires_at=EPOCH))


async def test_holders_of_one_key_run_one_at_a_time(context):
    events = []

    async def run_under_lease():
        async with hold_lease(context.database, "key"):
            events.append("enter")
            await read_rows(context, LeaseRecord)
            events.append("exit")

    await asyncio.gather(*(run_under_lease() for _ in range(3)))

    assert events == ["enter", "exit"] * 3


async def test_error_releases_the_lease(context):
    with pytest.raises(TimeoutError):
        async with hold_lease(context.database, "key"):
            raise TimeoutError

    assert await read_rows(context, LeaseRecord) == []


@pytest.mark.usefixtures("abandoned_lease")
async def test_expired_lease_is_taken_over(context):
    async with hold_lease(context.database, "abandoned"):
        [lease] = await read_rows(context, LeaseRecord)

    assert lease.expires_at > EPOCH


@pytest.mark.usefixtures("abandoned_lease")
async def test_purge_deletes_only_expired_leases(context):
    async with hold_lease(context.database, "held"):
        await purge_expired_leases(context.database)

        assert [lease.key for lease in await read_rows(context, LeaseRecord)] == ["held"]
