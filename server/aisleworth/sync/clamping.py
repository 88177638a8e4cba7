"""Replaces a future timestamp, with which a write would win over every edit until that time."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aisleworth.sync.models import ClampedWriteRecord
from aisleworth.sync.schemas import Write
from aisleworth.sync.versions import build_version

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
# A client repeats only its latest writes.
MAX_CLAMPED_WRITES_PER_USER = 1000


async def clamp_write_time(
    session: AsyncSession, *, user_id: UUID, write: Write
) -> datetime | None:
    """Return `write.updated_at`, or the time of its first arrival if that is in the future."""
    now = datetime.now(UTC)
    if write.updated_at is None or write.updated_at <= now:
        return write.updated_at
    requested_version = build_version(write.updated_at, write.write_id)
    if stored_write := await session.get(ClampedWriteRecord, (user_id, requested_version)):
        return stored_write.assigned_at

    newest_times = (
        select(ClampedWriteRecord.assigned_at)
        .filter_by(user_id=user_id)
        .order_by(ClampedWriteRecord.assigned_at.desc())
    )
    # Writes that arrive within one millisecond keep their order.
    previous_time = await session.scalar(newest_times.limit(1))
    assigned_at = max(now, previous_time or now) + TIMESTAMP_RESOLUTION
    session.add(
        ClampedWriteRecord(
            user_id=user_id, requested_version=requested_version, assigned_at=assigned_at
        )
    )
    eviction_time = newest_times.offset(MAX_CLAMPED_WRITES_PER_USER).limit(1).scalar_subquery()
    await session.execute(
        delete(ClampedWriteRecord).where(
            ClampedWriteRecord.user_id == user_id, ClampedWriteRecord.assigned_at <= eviction_time
        )
    )
    return assigned_at
