"""Claims the due records of a queue in PostgreSQL for a background job.

A queue is any table with a column that holds the time at which each record is next due.
"""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from aisleworth.core.database.engine import Base

Record = TypeVar("Record", bound=Base)


async def claim_due_records(
    session: AsyncSession,
    query: Select[Record],
    *,
    due_at_column: InstrumentedAttribute[datetime | None],
    claim_duration: timedelta,
    limit: int = 1,
) -> Sequence[Record]:
    """Return up to `limit` due records of `query`, and postpone them by `claim_duration`.

    Once `session` commits, no other process can claim them for that duration. The caller then
    sets `due_at_column` when its work is done. If it fails or is killed, the records become due
    again, so the work must be safe to repeat.
    """
    now = datetime.now(UTC)
    due_query = query.where(due_at_column <= now).limit(limit).with_for_update(skip_locked=True)
    records = (await session.scalars(due_query)).all()
    for record in records:
        setattr(record, due_at_column.key, now + claim_duration)
    return records
