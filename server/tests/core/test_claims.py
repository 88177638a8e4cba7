from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from aisleworth.catalog.rank_history.models import TrackedProductRecord
from aisleworth.core.jobs.claims import claim_due_records


@pytest.fixture
def add_record(context):
    async def add(asin, *, due_in=timedelta()):
        record = TrackedProductRecord(
            marketplace_id="ATVPDKIKX0DER", asin=asin, next_snapshot_at=datetime.now(UTC) + due_in
        )
        async with context.database.begin() as session:
            session.add(record)

    return add


async def claim_asins(session):
    records = await claim_due_records(
        session,
        select(TrackedProductRecord).order_by(TrackedProductRecord.asin),
        due_at_column=TrackedProductRecord.next_snapshot_at,
        claim_duration=timedelta(minutes=5),
    )
    return [record.asin for record in records]


async def test_record_that_is_not_due_is_not_claimed(context, add_record):
    await add_record("A", due_in=timedelta(minutes=1))

    async with context.database.begin() as session:
        assert await claim_asins(session) == []


async def test_concurrent_transactions_claim_different_records(context, add_record):
    await add_record("A")
    await add_record("B")

    async with context.database.begin() as first, context.database.begin() as second:
        assert (await claim_asins(first), await claim_asins(second)) == (["A"], ["B"])


@pytest.mark.parametrize(("elapsed_minutes", "expected_asins"), [(4, []), (6, ["A"])])
async def test_claim_expires_after_its_duration(
    context, add_record, advance_time, elapsed_minutes, expected_asins
):
    await add_record("A")
    async with context.database.begin() as session:
        await claim_asins(session)
    advance_time(minutes=elapsed_minutes)

    async with context.database.begin() as session:
        assert await claim_asins(session) == expected_asins
