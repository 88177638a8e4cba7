import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from aisleworth.sync import clamping
from aisleworth.sync.models import ClampedWriteRecord

FUTURE = "2099-01-01T00:00:00.000Z"


@pytest.fixture
def update_item_now(update_item):
    async def update(**fields):
        # A clamped write is stamped 1 ms after its arrival.
        await asyncio.sleep(0.002)
        return await update_item(**fields, updatedAt=datetime.now(UTC).isoformat())

    return update


async def test_write_with_a_future_timestamp_applies(update_item):
    assert (await update_item(quantity=5, updatedAt=FUTURE))["quantity"] == 5


async def test_later_edit_wins_over_a_future_timestamp(update_item, update_item_now):
    await update_item(quantity=5, updatedAt=FUTURE)

    assert (await update_item_now(quantity=9))["quantity"] == 9


async def test_repeated_future_write_does_not_undo_a_later_edit(update_item, update_item_now):
    await update_item(quantity=5, updatedAt=FUTURE)
    await update_item_now(quantity=9)

    assert (await update_item(quantity=5, updatedAt=FUTURE))["quantity"] == 9


async def test_stored_clamped_writes_are_bounded(context, update_item, monkeypatch):
    monkeypatch.setattr(clamping, "MAX_CLAMPED_WRITES_PER_USER", 2)

    for year in range(2090, 2095):
        await update_item(updatedAt=f"{year}-01-01T00:00:00Z")

    async with context.database() as session:
        assert await session.scalar(select(func.count()).select_from(ClampedWriteRecord)) == 2
